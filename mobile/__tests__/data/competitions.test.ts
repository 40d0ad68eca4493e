import { competitorsOf, lastClanSync, phaseOf } from "@rivalry/core/competition";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { inventNames } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";

import { restoreBackup } from "@/data/backup/restoreBackup";
import { writeBackup } from "@/data/backup/writeBackup";
import { addMembers, deleteClan, removeMember, restoreMember } from "@/data/clans";
import { closeCompetition, createCompetition, finishCompetition } from "@/data/competitions";
import { readHistories } from "@/data/history/historyCache";
import { deleteSnapshot } from "@/data/players/deleteSnapshots";
import { mergePlayers } from "@/data/players/mergePlayers";
import { removePlayer } from "@/data/players/removePlayer";
import { renamePlayer } from "@/data/players/renamePlayer";
import { syncOnOpen } from "@/data/sync/automatic";
import { lookUpName } from "@/data/sync/lookUpName";

import { openPhone, player, rest, skip, state, stayOpen } from "./phone";

const NAMES = inventNames(100);
const [OTTER, HERON, PIKE, VOLE] = NAMES;
const CLAN = idOf("clan", "Bog Lanterns");
const MINING = [{ kind: "skill", key: "mining" }];
const mined = (xp, more = {}) =>
  buildStats({ baseLevel: 50, xp: { mining: 200_000 + xp }, ...more });

const competition = () => [...state().competitions.values()][0];
const result = () => competition().result?.scores.map(({ name, gain }) => [name, gain]);
const phase = () => phaseOf(competition(), Date.now());

async function openClan(members = [OTTER, HERON, PIKE], stats = mined(0)) {
  const history = [{ stats, takenAt: Date.now() - HOUR_MS }];
  return openPhone({
    players: members.map((name) => ({ name, history, clanOnly: true })),
    clans: [{ name: "Bog Lanterns", members }],
  });
}

async function start(metrics = MINING) {
  await createCompetition(CLAN, { name: "Mining week", metrics, endAt: Date.now() + 7 * DAY_MS });
  await rest();
}

/** The hiscores show this much Mining gained in all. */
function mine(phone, gains) {
  for (const [name, xp] of Object.entries(gains)) phone.hiscores.set(name, mined(xp));
}

async function nextDay(phone, gains) {
  skip(DAY_MS);
  mine(phone, gains);
  await syncOnOpen();
}

async function reachEnd(lateMs = 0) {
  vi.setSystemTime(competition().endAt + lateMs);
  await stayOpen(1_000);
}

async function finishedWeek() {
  const phone = await openClan();
  await start();
  await nextDay(phone, { [OTTER]: 100, [HERON]: 500 });
  mine(phone, { [OTTER]: 900 });
  await reachEnd();
  return phone;
}

async function findLastSync() {
  const players = competitorsOf(competition(), state().players).map((one) => one.player);
  return lastClanSync(competition(), [...(await readHistories(players, 0)).values()]);
}

describe("what counts", () => {
  test("nothing from before the opening sync, even within a member's minute", async () => {
    const phone = await openClan();
    await phone.pull(OTTER);
    skip(10_000);
    mine(phone, { [OTTER]: 50_000, [HERON]: 70_000 });
    await start();
    await stayOpen(MINUTE_MS);
    mine(phone, { [OTTER]: 50_001, [PIKE]: 2 });
    await reachEnd();
    expect(competition().result).toEqual({
      closedAt: Date.now(),
      entrantCount: 3,
      scores: [
        { playerId: idOf(PIKE), name: PIKE, gain: 2 },
        { playerId: idOf(OTTER), name: OTTER, gain: 1 },
      ],
    });
  });

  test("kills of several bosses add up", async () => {
    const killed = (Zulrah, Vorkath, Kraken) => mined(0, { kills: { Zulrah, Vorkath, Kraken } });
    const phone = await openClan([OTTER, HERON], killed(10, 0, 0));
    await start(["Zulrah", "Vorkath"].map((key) => ({ kind: "boss", key })));
    phone.hiscores.set(OTTER, killed(15, 7, 0)).set(HERON, killed(21, 0, 90));
    await reachEnd();
    expect(result()).toEqual([
      [OTTER, 12],
      [HERON, 11],
    ]);
  });

  test("a late joiner, and a member who missed the opening, count from their first reading", async () => {
    const phone = await openClan([OTTER, HERON]);
    await phone.add(VOLE, mined(0));
    phone.hiscores.fail(HERON, { status: 503 });
    await start();
    phone.hiscores.fail(HERON, null);
    await nextDay(phone, { [HERON]: 9_000, [VOLE]: 9_000 });
    const countedFrom = Date.now();
    await addMembers({ id: CLAN }, [VOLE]);
    mine(phone, { [OTTER]: 30, [HERON]: 9_020, [VOLE]: 9_010 });
    await reachEnd();
    expect(competition().result.scores).toMatchObject([
      { name: OTTER, gain: 30 },
      { name: HERON, gain: 20, countedFrom },
      { name: VOLE, gain: 10, countedFrom },
    ]);
  });

  test("a leaver drops out, and loses nothing if that is undone", async () => {
    const phone = await openClan();
    await start();
    await nextDay(phone, { [OTTER]: 3, [HERON]: 2, [PIKE]: 1 });
    const heron = player(HERON);
    await Promise.all([OTTER, HERON].map((name) => removeMember(CLAN, idOf(name))));
    await restoreMember(CLAN, heron);
    await reachEnd();
    expect(result()).toEqual([
      [HERON, 2],
      [PIKE, 1],
    ]);
  });

  test("a stranger who takes a member's name wins nothing", async () => {
    const phone = await openClan();
    await start();
    await nextDay(phone, { [OTTER]: 100, [HERON]: 500 });
    const countedTo = Date.now();
    phone.hiscores.set(OTTER, buildStats({ baseLevel: 99 }));
    await reachEnd();
    expect(competition().result.scores).toMatchObject([
      { name: HERON },
      { name: OTTER, gain: 100, countedTo },
    ]);
  });
});

describe("the end", () => {
  test("a throttled closing sync of 100 finishes by itself", async () => {
    const phone = await openClan(NAMES);
    await start();
    await stayOpen(2_000);
    NAMES.forEach((name, i) => phone.hiscores.set(name, mined(i + 1)));
    phone.hiscores.throttle(20);
    await reachEnd();
    expect(phase()).toBe("closing");
    await stayOpen(10 * MINUTE_MS);
    expect(result()).toEqual(NAMES.map((name, i) => [name, i + 1]).reverse());
  });

  async function missTheEnd() {
    const phone = await openClan();
    await start();
    skip(5 * DAY_MS);
    await nextDay(phone, { [OTTER]: 100, [HERON]: 200, [PIKE]: 50 });
    const clanSyncAt = Date.now();
    skip(10 * HOUR_MS);
    await phone.play(OTTER, mined(300));
    mine(phone, { [OTTER]: 400, [HERON]: 500, [PIKE]: 600 });
    await phone.restart();
    await reachEnd(30 * HOUR_MS);
    expect(phase()).toBe("overdue");
    return clanSyncAt;
  }

  test("opened 30 hours late, the last sync is one moment for all, whoever was read since", async () => {
    const clanSyncAt = await missTheEnd();
    await removeMember(CLAN, idOf(HERON));
    await finishCompetition(competition().id, await findLastSync());
    expect(competition().result.closedAt).toBe(clanSyncAt);
    expect(result()).toEqual([
      [HERON, 200],
      [OTTER, 100],
      [PIKE, 50],
    ]);
  });

  test("a sync that reached few members, days after the last whole one, is not the clan's", async () => {
    const phone = await openClan();
    await start();
    await nextDay(phone, { [OTTER]: 100, [HERON]: 200, [PIKE]: 50 });
    const clanSyncAt = Date.now();
    skip(3 * DAY_MS);
    await phone.play(OTTER, mined(300));
    mine(phone, { [HERON]: 500, [PIKE]: 600 });
    await reachEnd(30 * HOUR_MS);
    expect(await findLastSync()).toBe(clanSyncAt);
  });

  test("opened 30 hours late, reading everyone gives a result with that real time", async () => {
    await missTheEnd();
    skip(5 * MINUTE_MS);
    await closeCompetition(competition().id);
    await rest();
    expect(competition().result.closedAt).toBe(Date.now());
    expect(result()).toEqual([
      [PIKE, 600],
      [HERON, 500],
      [OTTER, 400],
    ]);
  });
});

describe("a result", () => {
  const AS_IT_STOOD = [
    [OTTER, 900],
    [HERON, 500],
  ];

  test("stands after more play, its winner leaving, a restart and a backup", async () => {
    const phone = await finishedWeek();
    await nextDay(phone, { [OTTER]: 5_000, [HERON]: 9_000 });
    await removeMember(CLAN, idOf(OTTER));
    await phone.restart();
    expect(result()).toEqual(AS_IT_STOOD);

    const pieces = [];
    await writeBackup((text) => pieces.push(text));
    const bytes = Buffer.from(pieces.join(""));
    await openPhone();
    await restoreBackup({
      size: bytes.length,
      read: async (at, length) => bytes.subarray(at, at + length),
    });
    expect(result()).toEqual(AS_IT_STOOD);
  });

  test("keeps its winner through a rename, a merge and their removal", async () => {
    const phone = await finishedWeek();
    await renamePlayer(idOf(OTTER), "Old Otter", null);
    expect(result()[0]).toEqual(["Old Otter", 900]);
    skip(DAY_MS);
    const { id } = (await phone.add("New Otter", mined(7_000))).player;
    await mergePlayers({ formerId: idOf(OTTER), currentId: id, keptId: id });
    expect(competition().result.scores[0]).toEqual({ playerId: id, name: "New Otter", gain: 900 });
    await removePlayer(id);
    await phone.restart();
    expect(competition().result.scores[0]).toEqual({
      playerId: null,
      name: "New Otter",
      gain: 900,
    });
  });

  test("is not won by a snapshot that was deleted", async () => {
    await finishedWeek();
    await deleteSnapshot(idOf(OTTER), player(OTTER).latest.id);
    expect(result()).toEqual([
      [HERON, 500],
      [OTTER, 100],
    ]);
  });

  test("is not won by someone who turns out to be the wrong person", async () => {
    const phone = await finishedWeek();
    skip(HOUR_MS);
    phone.hiscores.set(VOLE, buildStats({ baseLevel: 99 }));
    await renamePlayer(idOf(OTTER), VOLE, await lookUpName(VOLE), "wrongPerson");
    expect(result()).toEqual([[HERON, 500]]);
  });

  test("goes with its clan", async () => {
    await finishedWeek();
    await deleteClan(CLAN, { untrack: true });
    expect(state().competitions.size).toBe(0);
  });
});

test("whatever happens in between, the result is what each member truly gained", async () => {
  const members = [OTTER, HERON, PIKE];
  const step = fc.record({
    name: fc.constantFrom(...members),
    xp: fc.nat(20_000),
    afterMs: fc.nat(12 * HOUR_MS),
    event: fc.constantFrom("pull", "open", "restart", "outage", "stranger", "nothing"),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      const phone = await openClan();
      const gains = Object.fromEntries(members.map((name) => [name, 0]));
      await start();
      for (const { name, xp, afterMs, event } of steps) {
        skip(afterMs);
        gains[name] += xp;
        mine(phone, gains);
        if (event === "stranger") phone.hiscores.set(name, buildStats({ baseLevel: 99 }));
        phone.hiscores.failAll(event === "outage" ? { status: 503 } : null);
        if (event === "restart") await phone.restart();
        else if (event === "open") await syncOnOpen();
        else if (event !== "nothing") await phone.pull(name);
      }
      phone.hiscores.failAll(null);
      mine(phone, gains);
      await reachEnd();
      expect(new Map(result())).toEqual(new Map(Object.entries(gains).filter(([, xp]) => xp > 0)));
      expect(phase()).toBe("finished");
    }),
    { numRuns: 40 },
  );
});
