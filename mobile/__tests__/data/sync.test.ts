import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { inventNames } from "@rivalry/testing/histories";
import { buildStats } from "@rivalry/testing/stats";
import { describe, expect, test, vi } from "vitest";

import { addMembers } from "@/data/clans";
import { addPlayer } from "@/data/players/addPlayer";
import { planRename, renamePlayer } from "@/data/players/renamePlayer";
import { createRace } from "@/data/races";
import { startRivalry } from "@/data/rivalries";
import { syncOnOpen } from "@/data/sync/automatic";
import { subscribeToNews } from "@/data/sync/news";
import { clanScope, countFinished, useSyncRuns } from "@/data/sync/runStore";
import { retryRun } from "@/data/sync/syncRun";

import { START, openPhone, player, rest, skip, state, storedEvents } from "./phone";

const STATS = buildStats({ baseLevel: 50 });
const NAMES = inventNames(40);
const saved = (names, ageMs = 2 * MINUTE_MS) =>
  names.map((name) => ({ name, history: [{ stats: STATS, takenAt: START - ageMs }] }));
const asked = (phone) => phone.hiscores.requests.map(({ nameKey }) => nameKey);
const keys = (names) => names.map((name) => name.toLowerCase());

async function after(ms, work) {
  await vi.advanceTimersByTimeAsync(ms);
  return work;
}

test("only a 404 is not found, and every failure keeps the saved stats", async () => {
  const names = NAMES.slice(0, 5);
  const phone = await openPhone({ players: saved(names) });
  [{ status: 503 }, "silence", "html"].forEach((fault, i) =>
    phone.hiscores.fail(names[i + 1], fault),
  );
  phone.hiscores.remove(names[4]);

  const run = await after(10_000, phone.pull(...names));
  expect(names.map((name) => player(name).syncState)).toEqual([
    "ok",
    "error",
    "error",
    "error",
    "notFound",
  ]);
  expect(names.map((name) => player(name).stats)).toEqual(names.map(() => STATS));
  expect(run.phase).toBe("done");
});

describe("the queue", () => {
  test("asks five at a time, close players first, and refills a free slot at once", async () => {
    const phone = await openPhone({
      players: saved(NAMES),
      me: NAMES[30],
      rivalries: [[NAMES[30], NAMES[35]]],
    });
    phone.hiscores.delayMs = (key) => (key === "moss otter" ? 9_000 : 1_000);
    await after(10_000, phone.pull(...NAMES));

    expect(asked(phone)).toEqual(
      keys([NAMES[30], NAMES[35], ...NAMES.filter((_, i) => i !== 30 && i !== 35)]),
    );
    expect(phone.hiscores.mostAtOnce).toBe(5);
    expect(phone.hiscores.requests[5].at - START).toBe(1_000);
  });

  test("gives the next free slot to a name that the user is waiting on, and asks no one twice", async () => {
    const phone = await openPhone({ players: saved(NAMES) });
    phone.hiscores.set("Late Comer", STATS).delayMs = () => 1_000;
    const runs = [phone.pull(...NAMES), phone.pull(...NAMES)];
    await after(10_000, Promise.all([...runs, after(500).then(() => addPlayer("Late Comer"))]));
    expect(asked(phone)).toEqual(keys([...NAMES.slice(0, 5), "Late Comer", ...NAMES.slice(5)]));
  });

  test("stops after five errors in a row, and Retry finishes the run", async () => {
    const phone = await openPhone({ players: saved(NAMES) });
    phone.hiscores.failAll({ status: 500 });
    expect((await phone.pull(...NAMES)).phase).toBe("stopped");
    expect(asked(phone).length).toBeLessThan(10);

    phone.hiscores.failAll(null);
    const run = await after(61_000, retryRun("test", [...state().players.keys()]));
    expect([run.phase, countFinished(run), asked(phone).length < 50]).toEqual(["done", 40, true]);
    expect(NAMES.filter((name) => player(name).syncState !== "ok")).toEqual([]);
  });

  test("honours Retry-After, across a restart too", async () => {
    const phone = await openPhone({ players: saved(NAMES) });
    phone.hiscores.failAll({ status: 429, retryAfter: "300" });
    expect((await phone.pull(...NAMES)).phase).toBe("stopped");
    phone.hiscores.failAll(null);
    await phone.restart();
    expect(await addPlayer("Late Comer")).toEqual({ kind: "paused", until: START + 300_000 });

    const run = phone.pull(...NAMES);
    await after(299_000);
    expect([asked(phone).length, useSyncRuns.getState().get("test").phase]).toEqual([5, "waiting"]);
    expect((await after(2_000, run)).phase).toBe("done");
    expect(asked(phone)).toHaveLength(45);
  });
});

describe("once a minute", () => {
  test("holds across a restart, for a failed call too", async () => {
    const phone = await openPhone({ players: saved(["Moss Otter"]) });
    phone.hiscores.failAll({ status: 503 });
    await phone.pull("Moss Otter");
    await phone.restart();
    await after(61_000, phone.pull("Moss Otter"));
    const [first, second] = phone.hiscores.requests;
    expect(second.at - first.at).toBeGreaterThanOrEqual(MINUTE_MS);
  });

  test("does not hold for a stamp in the future", async () => {
    const phone = await openPhone({ players: saved(["Moss Otter"], -DAY_MS) });
    await phone.pull("Moss Otter");
    expect(asked(phone)).toHaveLength(1);
  });

  test("comes after the check for being offline", async () => {
    const phone = await openPhone({ players: saved(["Moss Otter"], 10_000) });
    phone.isOffline = true;
    expect((await phone.pull("Moss Otter")).phase).toBe("offline");
  });
});

test("opening the app syncs me and rivals, and anyone else once a day", async () => {
  const players = [...saved(NAMES.slice(0, 3)), ...saved([NAMES[3]], DAY_MS)];
  const phone = await openPhone({ players, me: NAMES[0], rivalries: [[NAMES[0], NAMES[2]]] });
  await syncOnOpen();
  expect(asked(phone)).toEqual(keys([NAMES[0], NAMES[2], NAMES[3]]));
});

test("a clan's first sync goes on after a kill, without asking anyone twice in a minute", async () => {
  const phone = await openPhone();
  NAMES.forEach((name) => phone.hiscores.set(name, STATS));
  phone.hiscores.delayMs = () => 1_000;
  const { clan } = await addMembers({ name: "Bog Lanterns" }, NAMES);
  await after(2_500);
  await phone.restart();
  expect(NAMES.filter((name) => player(name).stats)).toHaveLength(10);

  await after(70_000, syncOnOpen());
  expect(NAMES.filter((name) => !player(name).stats)).toEqual([]);
  expect(countFinished(useSyncRuns.getState().get(clanScope(clan.id)))).toBe(40);
  const waits = NAMES.map((name) => phone.hiscores.requestsFor(name)).flatMap(([first, second]) =>
    second ? [second.at - first.at] : [],
  );
  expect([waits.length, Math.min(...waits) >= MINUTE_MS]).toEqual([5, true]);
});

test("a low ironman is kept on that board, and tried on the main one once a day", async () => {
  const phone = await openPhone();
  await phone.add("Fen Shrew", STATS, ["ironman"]);
  phone.hiscores.set("Fen Shrew", buildStats({ baseLevel: 50, rankDrift: 9_000 }), [
    "main",
    "ironman",
  ]);
  for (const wait of [MINUTE_MS, DAY_MS, MINUTE_MS]) {
    skip(wait);
    await phone.pull("Fen Shrew");
  }
  expect(phone.hiscores.requests.map(({ board }) => board)).toEqual([
    "main",
    "ironman",
    "ironman",
    "main",
    "main",
  ]);
  expect(player("Fen Shrew")).toMatchObject({ board: "main", snapshotCount: 1 });
  expect(await storedEvents()).toEqual([]);
});

test("a lead is judged after both replies, and a sync's events are announced together", async () => {
  const mining = (xp) => buildStats({ xp: { mining: xp } });
  const players = [
    ["Moss Otter", 101_400],
    ["Tin Heron", 102_000],
  ].map(([name, xp]) => ({ name, history: [{ stats: mining(xp), takenAt: START - DAY_MS }] }));
  const phone = await openPhone({ players, rivalries: [["Moss Otter", "Tin Heron"]] });
  const batches = [];
  const unsubscribe = subscribeToNews((events) =>
    batches.push(events.map(({ type, playerName }) => `${playerName} ${type}`)),
  );
  phone.hiscores.delayMs = (key) => (key === "tin heron" ? 3_000 : 100);

  phone.hiscores.set("Moss Otter", mining(103_000)).set("Tin Heron", mining(104_000));
  await after(3_000, phone.pull("Moss Otter", "Tin Heron"));
  skip(10 * MINUTE_MS);
  phone.hiscores.set("Moss Otter", mining(113_000)).set("Tin Heron", mining(112_000));
  await after(3_000, phone.pull("Moss Otter", "Tin Heron"));
  await rest();
  unsubscribe();
  expect(batches).toEqual([["Moss Otter levelUp", "Tin Heron levelUp", "Moss Otter leadChange"]]);
});

test("members added during a clan's sync are counted with those still queued", async () => {
  const phone = await openPhone();
  NAMES.forEach((name) => phone.hiscores.set(name, STATS));
  phone.hiscores.delayMs = () => 1_000;
  const { clan } = await addMembers({ name: "Bog Lanterns" }, NAMES.slice(0, 35));
  await after(1_500);
  const { sync } = await addMembers(clan, NAMES.slice(35));
  expect([countFinished(await after(10_000, sync)), asked(phone).length]).toEqual([40, 40]);
});

test("Retry asks only for those whom the last run missed", async () => {
  const phone = await openPhone({ players: saved(NAMES) });
  phone.hiscores.fail(NAMES[1], { status: 503 });
  await phone.pull(...NAMES.slice(0, 2));
  await after(61_000, retryRun("test", [...state().players.keys()]));
  expect(asked(phone)).toEqual(keys([NAMES[0], NAMES[1], NAMES[1]]));
});

test("a player who drops off the main board is found again on the ironman board", async () => {
  const phone = await openPhone({ players: saved(["Fen Shrew"]) });
  phone.hiscores.set("Fen Shrew", STATS, ["ironman"]);
  await phone.pull("Fen Shrew");
  skip(MINUTE_MS);
  await phone.pull("Fen Shrew");
  expect(player("Fen Shrew")).toMatchObject({ syncState: "ok", board: "ironman" });
});

test("correcting a racer's name does not win them the race before the other is read", async () => {
  const mining = (gain) => buildStats({ xp: { mining: 100_000 + gain } });
  const phone = await openPhone();
  const [me, rival] = [
    await phone.add("Moss Otter", mining(0)),
    await phone.add("Tin Heron", mining(0)),
  ];
  const rivalry = await startRivalry(me.player.id, rival.player.id);
  await createRace(rivalry.id, { skillKey: "mining", targetXp: 10_000, durationDays: 1 });
  await rest();

  skip(10 * MINUTE_MS);
  phone.hiscores.set("Moss Otter", mining(49_000)).set("New Heron", mining(11_000));
  await renamePlayer(
    rival.player.id,
    "New Heron",
    (await planRename(player("Tin Heron"), "New Heron")).found,
  );
  await rest();
  expect([...state().races.values()]).toMatchObject([{ winnerName: "Moss Otter" }]);
});
