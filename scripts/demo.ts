// The app on invented players and stand-in hiscores. It needs no network.
import { createServer, request } from "node:http";

import { KNOWN_SKILLS, MAX_SKILL_XP, type Stats } from "@rivalry/core/game";
import { startBackend } from "@rivalry/testing/backend";
import { WRITE_ENTRIES } from "@rivalry/testing/browserStorage";
import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { serveHiscores } from "@rivalry/testing/hiscoresServer";
import { inventHistory, inventNames } from "@rivalry/testing/histories";
import { listenOnLoopback } from "@rivalry/testing/loopback";
import { savedEntries } from "@rivalry/testing/savedData";
import { SHOWCASE_QUIET, showcase } from "@rivalry/testing/showcase";
import { buildStats } from "@rivalry/testing/stats";

/** Its own port gives it its own storage in the browser, apart from that of `npm start`. */
const PORT = Number(process.env.DEMO_PORT ?? 8090);
const PLAY_EVERY_MS = 30_000;
const NAMES = inventNames(140);
const ACTIVE = NAMES.filter((name) => !SHOWCASE_QUIET.includes(name));

const hiscores = new HiscoresStandIn();
hiscores.delayMs = () => 300 + 900 * Math.random();
NAMES.forEach((name, seed) =>
  inventHistory({ seed, count: 1, endAt: 0 }).forEach(({ stats }) => hiscores.set(name, stats)),
);
const entries = JSON.stringify(savedEntries(showcase(Date.now()), hiscores));

/** A little more XP, so that a sync has something to find. */
function trained({ skills, ...counts }: Stats): Stats {
  const gain = (): number => (Math.random() < 0.08 ? Math.floor(12_000 * Math.random()) : 0);
  const xp = Object.fromEntries(
    KNOWN_SKILLS.map((key) => [key, Math.min(MAX_SKILL_XP, (skills[key]?.xp ?? 0) + gain())]),
  );
  return { skills: buildStats({ xp }).skills, ...counts };
}
setInterval(() => ACTIVE.forEach((name) => hiscores.update(name, trained)), PLAY_EVERY_MS);

const { url: hiscoresUrl } = await serveHiscores(hiscores);
const backend = await startBackend({
  hiscoresUrl,
  env: { PUBLIC_URL: `http://127.0.0.1:${PORT}` },
});

const FILLING_PAGE = `<!doctype html><title>Demo</title><body style="background:#0a0a0a"><script type="module">
  await new Promise((done) => (indexedDB.deleteDatabase("keyval-store").onsuccess = done));
  await (${WRITE_ENTRIES})(await (await fetch("/demo/entries")).json());
  location.replace("/");
</script>`;

// The app has no demo mode. A page in front of it fills the browser's storage, and steps aside.
const front = createServer((incoming, response) => {
  if (incoming.url === "/demo")
    return response.setHeader("Content-Type", "text/html").end(FILLING_PAGE);
  if (incoming.url === "/demo/entries") return response.end(entries);

  const { method, headers, url: path } = incoming;
  const onward = request(backend.url, { method, headers, path }, (reply) =>
    reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)),
  );
  return incoming.pipe(onward.on("error", () => response.destroy()));
});
const { url } = await listenOnLoopback(front, PORT);
console.log(`Open ${url}/demo to start the demo afresh. Close its other tabs first.`);
console.log(
  `More players to add: ${NAMES.slice(36, 40).join(", ")}. Sign-in codes are printed here.`,
);
