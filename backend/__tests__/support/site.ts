import { join } from "node:path";

import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { serveHiscores } from "@rivalry/testing/hiscoresServer";
import { startServerProcess } from "@rivalry/testing/serverProcess";
import { onTestFinished } from "vitest";

import { bundleServer } from "../../../scripts/lib/bundle.js";
import { loadOrCreateSecret } from "../../src/dataDir.ts";
import { openDatabase } from "../../src/db/open.ts";
import { keyedHash } from "../../src/services/secrets.ts";
import { startSession } from "../../src/services/sessions.ts";
import { times } from "./client.ts";
import { closedAfterTest, tempFolder } from "./world.ts";

let bundle;

/** One database, and any number of server processes on it, run from the file that is shipped. */
export async function site(DATABASE_URL?) {
  const hiscores = new HiscoresStandIn();
  const HISCORES_URL = closedAfterTest(await serveHiscores(hiscores)).url;
  const DATA_DIR = tempFolder();
  async function withDatabase(work) {
    const sqliteFile = join(DATA_DIR, "rivalry.sqlite");
    const db = await openDatabase(DATABASE_URL ? { postgresUrl: DATABASE_URL } : { sqliteFile });
    return work(db).finally(() => db.destroy());
  }
  return {
    hiscores,
    withDatabase,
    async launch(env = {}) {
      const settings = { HISCORES_URL, DATA_DIR, DATABASE_URL, TRUST_PROXY: "loopback", ...env };
      const server = await startServerProcess([await (bundle ??= bundleServer())], settings);
      onTestFinished(() => server.stop("SIGKILL"));
      return server;
    },
    tokens: (count) =>
      withDatabase((db) => {
        const context = { db, now: Date.now, hash: keyedHash(loadOrCreateSecret(DATA_DIR)) };
        return times(count, async (index) => (await startSession(context, `user ${index}`)).token);
      }),
  };
}
