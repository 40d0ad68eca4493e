import { randomBytes, randomUUID } from "node:crypto";
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

/** The path of a file in the data folder, which is made on first use. */
export function dataFile(dataDir: string, name: string): string {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return join(dataDir, name);
}

/** The secret of a server that was given none. Accounts are found by it, so it is made once. */
export function loadOrCreateSecret(dataDir: string): string {
  const file = dataFile(dataDir, "secret.key");
  if (!existsSync(file)) {
    // A link appears whole and never replaces, so processes that start together agree.
    const draft = `${file}.${randomUUID()}`;
    writeFileSync(draft, randomBytes(32).toString("hex"), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, "utf8").trim();
}
