import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { setImmediate as nextRealTurn } from "node:timers/promises";

import { HISCORES_TIMEOUT_MS } from "@rivalry/core/hiscores";
import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { serveHiscores } from "@rivalry/testing/hiscoresServer";
import { buildStats } from "@rivalry/testing/stats";

// The phone's own call, which the screens' tests replace, against the stand-in on loopback.
jest.mock("axios", () => require("../support/nodeAxios").axios);

const STATS = buildStats({ baseLevel: 50, kills: { Zulrah: 12 } });
let standIn, server, hiscores, lastHeaders;
const noteHeaders = ({ request }) => (lastHeaders = request.headers);

beforeAll(async () => {
  server = await serveHiscores({ get: (url) => standIn.get(url) });
  process.env.EXPO_PUBLIC_HISCORES_URL = server.url;
  require("axios").interceptors.request.use((request) => {
    if (!request.url.startsWith(server.url)) throw new Error("The call would leave loopback");
    return request;
  });
  ({ hiscores } = jest.requireActual("@/lib/hiscores"));
  subscribe("http.server.request.start", noteHeaders);
});

afterAll(() => {
  unsubscribe("http.server.request.start", noteHeaders);
  return server.close();
});

beforeEach(() => {
  jest.useFakeTimers();
  standIn = new HiscoresStandIn().set("Moss Otter", STATS, ["ironman"]);
});

test("a player is read from the table that lists them", async () => {
  expect(await hiscores.lookUp("Moss Otter", "main")).toEqual({ kind: "notFound" });
  expect(await hiscores.lookUp("Moss Otter", "ironman")).toMatchObject({
    kind: "found",
    stats: { skills: STATS.skills, bosses: STATS.bosses },
  });
});

test("the request names the app, and forbids a cached reply", async () => {
  await hiscores.lookUp("Moss Otter", "ironman");
  expect(lastHeaders).toMatchObject({
    "user-agent": "RivalryTracker",
    "cache-control": "no-cache, no-store",
  });
});

test.each([
  [
    { status: 429, retryAfter: "30" },
    { kind: "rateLimited", retryAfterMs: 30_000 },
  ],
  [{ status: 429 }, { kind: "rateLimited", retryAfterMs: null }],
  [{ status: 503 }, { kind: "error" }],
  ["html", { kind: "error" }],
])("the reply %j is %j", async (fault, lookup) => {
  standIn.failAll(fault);
  expect(await hiscores.lookUp("Moss Otter", "ironman")).toEqual(lookup);
  expect(standIn.requests).toHaveLength(1);
});

test("a silent service is given up on at the time-out, and no sooner", async () => {
  standIn.failAll("silence");
  let lookup = null;
  const done = hiscores.lookUp("Moss Otter", "ironman").then((result) => (lookup = result));
  while (standIn.requests.length === 0 && !lookup) await nextRealTurn();

  await jest.advanceTimersByTimeAsync(HISCORES_TIMEOUT_MS - 1);
  expect(lookup).toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(await done).toEqual({ kind: "error" });
});
