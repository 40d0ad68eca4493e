import { join } from "node:path";

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@rivalry/core/time";
import { describe, expect, it, vi } from "vitest";

import { outcomeOf, tally, times } from "./support/client.ts";
import { holdReplies, relayed, startRacers } from "./support/race.ts";
import {
  DATABASES,
  HERON,
  OTTER,
  PIKE,
  START_XP,
  emptyPostgres,
  startWorld,
  tempFolder,
} from "./support/world.ts";

describe.each(DATABASES)("the queue to the hiscores on %s", (database) => {
  it.each([
    ["200", null],
    ["503 hiscoresDown", { status: 503 }],
  ])("asks once a minute for a name that gives %s, whoever wants it", async (outcome, fault) => {
    const { stranger, start, hiscores, advanceClock } = await startRacers(database);
    hiscores.fail(OTTER, fault);
    hiscores.delayMs = () => 20;
    const ask = (index) => outcomeOf(stranger(), relayed(index % 2 ? OTTER : "moss_otter"));
    expect(tally(await times(400, ask))).toEqual({ [outcome]: 400 });
    await times(20, () => start());
    expect(hiscores.requestsFor(OTTER)).toHaveLength(1);
    await advanceClock(MINUTE_MS);
    await ask(0);
    expect(hiscores.requestsFor(OTTER)).toHaveLength(2);
  });

  it("gives a new reading to a browser whose own minute ends a moment early", async () => {
    const { stranger, setMining, advanceClock } = await startWorld(database);
    await stranger().ok(relayed(OTTER));
    setMining(OTTER, 7_654_321);
    await advanceClock(MINUTE_MS - SECOND_MS / 2);
    expect(JSON.stringify(await stranger().ok(relayed(OTTER)))).toContain("7654321");
  });

  it("asks five at a time, and for a race before the relay", async () => {
    const { stranger, start, hiscores, context } = await startRacers(database);
    const { release } = holdReplies(hiscores);
    const asked = vi.spyOn(context.hiscores, "ask");
    const untilAsked = (count) => vi.waitUntil(() => asked.mock.calls.length === count, 30_000);
    hiscores.delayMs = () => 5;
    const browsing = times(60, (index) => stranger().call(relayed(`name ${index}`)));
    await untilAsked(60);
    const starting = start();
    await untilAsked(62);
    release();
    await Promise.all([browsing, starting]);

    const first = hiscores.requests.slice(0, 15).map(({ nameKey }) => nameKey);
    expect(first).toEqual(expect.arrayContaining(["moss otter", "tin heron"]));
    expect(hiscores.mostAtOnce).toBe(5);
  });

  it.each([
    [{ status: 429, retryAfter: "3600" }, HOUR_MS],
    [{ status: 503, retryAfter: "600" }, 10 * MINUTE_MS],
    [{ status: 429 }, MINUTE_MS],
  ])("asks nothing after %o for %i ms", async (fault, pauseMs) => {
    const { stranger, start, read, hiscores, setClock, runFor } = await startRacers(database);
    setClock(Date.now());
    hiscores.fail(PIKE, fault);
    await stranger().call(relayed(PIKE));
    const race = await start();
    await runFor(pauseMs - 10 * SECOND_MS);
    const { status, headers } = await stranger().call(relayed(HERON));
    expect([status, headers.get("Retry-After")]).toEqual([429, "10"]);
    expect(hiscores.requests).toHaveLength(1);

    await runFor(10 * MINUTE_MS);
    expect((await read(race)).participants).toMatchObject([
      { startXp: START_XP },
      { startXp: START_XP },
    ]);
  });

  it("passes a pause on to the other processes", async () => {
    const options = {
      env: { SECRET_KEY: "k".repeat(32) },
      database:
        database === "SQLite"
          ? { sqliteFile: join(tempFolder(), "rivalry.sqlite") }
          : { postgresUrl: await emptyPostgres() },
    };
    const [first, second] = [
      await startWorld("SQLite", options),
      await startWorld("SQLite", options),
    ];
    first.hiscores.failAll({ status: 429, retryAfter: "3600" });
    await first.stranger().call(relayed(OTTER));
    await vi.waitUntil(() => second.context.hiscores.pausedUntil > 0, 30_000);
    expect((await second.stranger().call(relayed(HERON))).status).toBe(429);
    expect(second.hiscores.requests).toEqual([]);
  });
});
