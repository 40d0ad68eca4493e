import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { inventNames } from "@rivalry/testing/histories";
import { buildStats } from "@rivalry/testing/stats";
import { describe, expect, test, vi } from "vitest";

import { addMembers } from "@/data/clans";
import { addPlayer } from "@/data/players/addPlayer";
import { planRename } from "@/data/players/planRename";
import { renamePlayer } from "@/data/players/renamePlayer";
import { createLocalRace } from "@/data/races";
import { startRivalry } from "@/data/rivalries";
import { syncOnOpen } from "@/data/sync/automatic";
import { subscribeToNews } from "@/data/sync/news";

import { START, openPhone, player, rest, skip, state, stayOpen, storedEvents } from "./phone";

const STATS = buildStats({ baseLevel: 50 });
const NAMES = inventNames(40);
const saved = (names, ageMs = 2 * MINUTE_MS) =>
  names.map((name) => ({ name, history: [{ stats: STATS, takenAt: START - ageMs }] }));
const asked = (phone) => phone.hiscores.requests.map(({ nameKey }) => nameKey);
const keys = (names) => names.map((name) => name.toLowerCase());

const unread = () => state().sync.unreadIds.length;
const readSince = (moment) =>
  [...state().players.values()].filter(({ lastSyncedAt }) => lastSyncedAt >= moment).length;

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

  const outcome = await after(10_000, phone.pull(...names));
  expect(names.map((name) => player(name).syncState)).toEqual([
    "ok",
    "error",
    "error",
    "error",
    "notFound",
  ]);
  expect(names.map((name) => player(name).stats)).toEqual(names.map(() => STATS));
  expect(outcome).toBe("unfinished");
});

test("a reply with two skills and no bosses is an error, and the saved stats stay", async () => {
  const phone = await openPhone({ players: saved(["Moss Otter"]) });
  const { overall, attack } = STATS.skills;
  await phone.play("Moss Otter", { skills: { overall, attack }, bosses: {}, activities: {} });
  expect(player("Moss Otter")).toMatchObject({
    syncState: "error",
    stats: STATS,
    snapshotCount: 1,
  });
});

describe("the queue", () => {
  test("asks five at a time, me and my rivals first, and refills a free slot at once", async () => {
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

  test("asks whoever was tried longest ago first", async () => {
    const phone = await openPhone({
      players: NAMES.flatMap((name, i) => saved([name], HOUR_MS + i)),
    });
    await phone.pull(...NAMES);
    expect(asked(phone)).toEqual(keys(NAMES).reverse());
  });

  test("sends nothing for a look-up that is cancelled while it waits", async () => {
    const phone = await openPhone({ players: saved(NAMES) });
    phone.hiscores.set("Late Comer", STATS).delayMs = () => 1_000;
    const form = new AbortController();
    void phone.pull(...NAMES);
    await after(100);
    const adding = addPlayer("Late Comer", { signal: form.signal });
    await after(100);
    form.abort();
    expect(await after(10_000, adding)).toEqual({ kind: "cancelled" });
    expect([asked(phone).length, state().players.size]).toEqual([40, 40]);
  });

  test("saves each player within a second of their reply", async () => {
    const phone = await openPhone({ players: saved(NAMES) });
    phone.hiscores.delayMs = (key) => (key === "moss otter" ? 500 : 9_000);
    void phone.pull(...NAMES);
    await after(1_500);
    await phone.restart();
    expect(readSince(START)).toBe(1);
  });
});

describe("a sync that cannot finish at once", () => {
  const HUNDRED = inventNames(100);
  const clanPhone = () => openPhone({ players: saved(HUNDRED, 3 * DAY_MS) });

  test("pauses after five errors in a row, for twice as long each time, and then finishes", async () => {
    const phone = await clanPhone();
    phone.hiscores.failAll({ status: 500 });
    expect(await phone.pull(...HUNDRED)).toBe("unfinished");
    expect(asked(phone).length).toBeLessThan(10);

    await stayOpen(50 * MINUTE_MS);
    const minutes = phone.hiscores.requests.map(({ at }) => Math.round((at - START) / MINUTE_MS));
    expect([...new Set(minutes)]).toEqual([0, 1, 3, 7, 15, 30, 45]);
    phone.hiscores.failAll(null);
    await stayOpen(11 * MINUTE_MS);
    expect([readSince(START), unread()]).toEqual([100, 0]);
  });

  test.each([429, 503])(
    "honours Retry-After on a %i, across a restart and a pull too",
    async (status) => {
      const phone = await openPhone({ players: saved(NAMES) });
      phone.hiscores.failAll({ status, retryAfter: "300" });
      await phone.pull(...NAMES);
      phone.hiscores.failAll(null);
      await phone.restart();
      expect(await addPlayer("Late Comer")).toEqual({ kind: "paused", until: START + 300_000 });

      expect(await phone.pull(...NAMES)).toBe("waiting");
      await stayOpen(299_000);
      expect(asked(phone)).toHaveLength(5);
      await stayOpen(2_000);
      expect([asked(phone).length, unread()]).toEqual([45, 0]);
    },
  );

  describe.each([429, 403, 503])(
    "where the hiscores allow 20 a minute and then answer %i",
    (status) => {
      async function throttledPhone() {
        const phone = await clanPhone();
        phone.hiscores.delayMs = (key) => 500 + 100 * key.length;
        phone.hiscores.throttle(20, { status });
        return phone;
      }

      test("reads 100 within ten minutes, with no tap", async () => {
        await throttledPhone();
        void syncOnOpen();
        await stayOpen(10 * MINUTE_MS);
        expect([readSince(START), unread()]).toEqual([100, 0]);
      });

      test("reads everyone in every week, opened for 30 s a day", async () => {
        const phone = await throttledPhone();
        for (let day = 1; day <= 21; day++) {
          void syncOnOpen();
          await stayOpen(30_000);
          if (day >= 7) expect(readSince(Math.max(START, Date.now() - 6.5 * DAY_MS))).toBe(100);
          skip(DAY_MS);
          await phone.restart();
        }
      });
    },
  );

  test("is not starved by ten names that always fail, on the first day or any later one", async () => {
    const phone = await clanPhone();
    HUNDRED.slice(0, 10).forEach((name) => phone.hiscores.fail(name, { status: 500 }));
    phone.hiscores.delayMs = (key) => (keys(HUNDRED).indexOf(key) < 10 ? 50 : 1_000);
    for (const openForMs of [2 * MINUTE_MS, 30_000, 30_000]) {
      const openedAt = Date.now();
      void syncOnOpen();
      await stayOpen(openForMs);
      expect([readSince(openedAt), unread()]).toEqual([90, 10]);
      skip(DAY_MS);
      await phone.restart();
    }
  });

  test("still knows whom it missed after a restart, however recently they were read before", async () => {
    const phone = await openPhone({ players: saved(HUNDRED, HOUR_MS) });
    phone.hiscores.throttle(50, { status: 503 });
    await phone.pull(...HUNDRED);
    phone.hiscores.throttle(null);
    await phone.restart();
    expect([readSince(START), unread()]).toEqual([50, 50]);

    phone.hiscores.requests.length = 0;
    await stayOpen(62_000);
    expect([readSince(START), unread(), asked(phone).length]).toEqual([100, 0, 50]);
  });

  test("starts by itself when the network returns", async () => {
    const phone = await openPhone();
    NAMES.forEach((name) => phone.hiscores.set(name, STATS));
    phone.isOffline = true;
    await addMembers({ name: "Bog Lanterns" }, NAMES);
    await stayOpen(5_000);
    expect(asked(phone)).toEqual([]);
    phone.isOffline = false;
    await stayOpen(2_000);
    expect(readSince(START)).toBe(40);
  });

  test("blames no player for a network that went away half-way", async () => {
    const phone = await openPhone({ players: saved(NAMES) });
    phone.hiscores.delayMs = () => 1_000;
    const pull = phone.pull(...NAMES);
    await after(2_500);
    phone.isOffline = true;
    phone.hiscores.failAll("silence");
    expect(await after(11_000, pull)).toBe("offline");
    expect([unread(), NAMES.filter((name) => player(name).syncState !== "ok")]).toEqual([30, []]);
  });
});

describe("once a minute", () => {
  test("holds across a restart, for a failed call too", async () => {
    const phone = await openPhone({ players: saved(["Moss Otter"]) });
    phone.hiscores.failAll({ status: 503 });
    await phone.pull("Moss Otter");
    await phone.restart();
    await phone.pull("Moss Otter");
    await stayOpen(61_000);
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
    expect(await phone.pull("Moss Otter")).toBe("offline");
  });
});

test("a reply that waited while the app was suspended does not pass for a fresh reading", async () => {
  const phone = await openPhone({ players: saved(["Moss Otter"]) });
  phone.hiscores.delayMs = () => 1_000;
  const pull = phone.pull("Moss Otter");
  await after(500);
  skip(8 * HOUR_MS);
  await after(500, pull);
  expect(player("Moss Otter").lastSyncedAt - START).toBe(MINUTE_MS);
});

test("opening the app syncs me and rivals, and anyone else after 20 hours", async () => {
  const players = [...saved(NAMES.slice(0, 3), 19 * HOUR_MS), ...saved([NAMES[3]], 20 * HOUR_MS)];
  const phone = await openPhone({ players, me: NAMES[0], rivalries: [[NAMES[0], NAMES[2]]] });
  await syncOnOpen();
  expect(asked(phone)).toEqual(keys([NAMES[0], NAMES[2], NAMES[3]]));
});

test("a clan's first sync goes on at once after a kill", async () => {
  const phone = await openPhone();
  NAMES.forEach((name) => phone.hiscores.set(name, STATS));
  phone.hiscores.delayMs = () => 1_000;
  await addMembers({ name: "Bog Lanterns" }, NAMES);
  await after(2_900);
  await phone.restart();
  expect(readSince(START)).toBe(10);

  await after(7_000, syncOnOpen());
  expect([readSince(START), asked(phone).length]).toEqual([40, 45]);
});

test("a low ironman is kept on that table, and tried on the main one once a day", async () => {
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
  expect(phone.hiscores.requests.map(({ table }) => table)).toEqual([
    "main",
    "ironman",
    "ironman",
    "main",
    "ironman",
    "main",
  ]);
  expect(player("Fen Shrew")).toMatchObject({ table: "main", snapshotCount: 1 });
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
  await addMembers(clan, NAMES.slice(35));
  await after(400);
  expect(unread()).toBe(35);
  await after(10_000);
  expect([unread(), asked(phone).length]).toEqual([0, 40]);
});

test("a player who drops off the main table is found again on the ironman table", async () => {
  const phone = await openPhone({ players: saved(["Fen Shrew"]) });
  phone.hiscores.set("Fen Shrew", STATS, ["ironman"]);
  await phone.pull("Fen Shrew");
  skip(MINUTE_MS);
  await phone.pull("Fen Shrew");
  expect(player("Fen Shrew")).toMatchObject({ syncState: "ok", table: "ironman" });
});

test("correcting a racer's name does not win them the race before the other is read", async () => {
  const mining = (gain) => buildStats({ xp: { mining: 100_000 + gain } });
  const phone = await openPhone();
  const [me, rival] = [
    await phone.add("Moss Otter", mining(0)),
    await phone.add("Tin Heron", mining(0)),
  ];
  const rivalry = await startRivalry(me.player.id, rival.player.id);
  await createLocalRace(crypto.randomUUID(), rivalry.id, {
    skillKey: "mining",
    targetXp: 10_000,
    durationDays: 1,
  });
  await stayOpen(62_000);

  skip(10 * MINUTE_MS);
  phone.hiscores.set("Moss Otter", mining(49_000)).set("New Heron", mining(11_000));
  await renamePlayer(
    rival.player.id,
    "New Heron",
    (await planRename(player("Tin Heron"), "New Heron")).reading,
  );
  await stayOpen(62_000);
  expect([...state().races.values()]).toMatchObject([{ winnerName: "Moss Otter" }]);
});
