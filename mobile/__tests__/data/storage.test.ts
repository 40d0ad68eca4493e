import { chartLine, rangeStart, trendGain, trendHorizon } from "@rivalry/core/history";
import { DAY_MS } from "@rivalry/core/time";
import { inventHistory } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { anyStats } from "../../../core/__tests__/arbitraries.ts";
import { addMembers } from "@/data/clans";
import { seriesEnds, seriesOf } from "@/data/history/series";
import { replaceAllData } from "@/data/open";
import { mergePlayers } from "@/data/players/mergePlayers";
import { removePlayer } from "@/data/players/removePlayer";
import { takeSnapshot } from "@/data/players/snapshots";
import { startRivalry } from "@/data/rivalries";
import { currentDatabase } from "@/data/database";
import { readArchive } from "@/data/storage/archive";
import { chunkSnapshots, decodeChunk, packChunk } from "@/data/storage/chunk";
import { ignoreSaveError } from "@/data/transact";

import { START, openPhone, player, rest, skip, snapshotsOf, state, storedEvents } from "./phone";

const [OTTER, HERON] = ["Moss Otter", "Tin Heron"];
const played = (name, seed, count) => ({
  name,
  history: inventHistory({ seed, count, endAt: START - DAY_MS, level: 30, bossShare: 0.05 }),
});
const twoPlayers = (count) => ({
  me: OTTER,
  players: [played(OTTER, 1, count), played(HERON, 2, 3)],
  rivalries: [[OTTER, HERON]],
  clans: [{ name: "Bog", members: [OTTER, HERON] }],
  events: "earned",
});

/** All that the user can see. */
async function everything() {
  const { players, rivalries, clans, settings } = state();
  const histories = await Promise.all(
    [...players.values()].map(async ({ name }) => [name, await snapshotsOf(name)]),
  );
  return { histories, rivalries: [...rivalries.values()], clans: [...clans.values()], settings };
}

test("a chunk gives back exactly what went in", () => {
  const snapshot = fc.record({
    id: fc.uuid(),
    stats: anyStats,
    takenAt: fc.nat(2 ** 31 - 1),
    heldMs: fc.nat(),
    source: fc.constantFrom("auto", "manual"),
  });
  fc.assert(
    fc.property(fc.array(snapshot, { minLength: 1, maxLength: 32 }), (drafts) => {
      const snapshots = drafts.map(({ stats, heldMs, ...fields }) => ({
        ...stats,
        ...fields,
        playerId: "p",
        confirmedAt: fields.takenAt + heldMs,
      }));
      expect(
        chunkSnapshots(decodeChunk(JSON.parse(JSON.stringify(packChunk(snapshots)))), "p"),
      ).toEqual(snapshots);
    }),
    { numRuns: 50 },
  );
});

describe("what is read and written", () => {
  test("launch reads no history or feed, and a range only its own chunks", async () => {
    const phone = await openPhone(twoPlayers(400));
    expect(phone.storage.keysRead.filter((key) => /history|feed/.test(key))).toEqual([]);
    await readArchive(currentDatabase().disk, player(OTTER), trendHorizon("7d", START));
    expect(phone.storage.keysRead.filter((key) => /history/.test(key))).toHaveLength(1);
  });

  test("a range read in part gives the same figures as the whole history", async () => {
    await openPhone({
      players: [
        {
          name: OTTER,
          history: inventHistory({ seed: 5, count: 600, spanMs: 60 * DAY_MS, endAt: START }),
        },
      ],
    });
    const read = async (since) => ({
      archive: await readArchive(currentDatabase().disk, player(OTTER), since),
      latest: player(OTTER).latest,
    });
    const row = { kind: "skill", key: "overall" };
    const whole = seriesOf(await read(-Infinity), row, START);
    for (const range of ["7d", "30d", "all"]) {
      const part = await read(trendHorizon(range, START));
      const ends = seriesEnds(part, row, rangeStart(range, START), START);
      expect(chartLine(seriesOf(part, row, START), range, START)).toEqual(
        chartLine(whole, range, START),
      );
      expect([chartLine(ends, range, START).gain, trendGain(ends, range, START)]).toEqual([
        chartLine(whole, range, START).gain,
        trendGain(whole, range, START),
      ]);
    }
  });

  test("a look-up that finds no change writes only a small note", async () => {
    const phone = await openPhone(twoPlayers(100));
    const before = new Map(phone.storage.values);
    await phone.pull(OTTER);
    const changed = [...phone.storage.values]
      .filter(([key, value]) => before.get(key) !== value)
      .map(([key]) => key);
    expect(changed.sort()).toEqual([`rivalry/1/lookups/${idOf(OTTER)}`, "rivalry/1/pace"]);
  });
});

describe("when the storage stops", () => {
  const grown = (name, step) =>
    buildStats({ baseLevel: 45 + step, kills: { Obor: step + name.length } });
  const STEPS = {
    sync: (phone, step) => phone.play(OTTER, grown(OTTER, step)),
    snapshot() {
      skip(DAY_MS);
      return takeSnapshot(player(OTTER).id, "test");
    },
    add: (phone, step) => phone.add(`New ${step}`, grown("", step)),
    clan: async (_, step) =>
      (await addMembers({ name: `Clan ${step}` }, [OTTER, `Absent ${step}`])).sync,
    rivalry: () => startRivalry(player(OTTER).id, [...state().players.keys()].at(-1)),
    remove: () => player(HERON) && removePlayer(player(HERON).id),
    merge: () => player(HERON) && mergePlayers(player(HERON).id, player(OTTER).id),
  };
  const anySteps = fc.array(fc.constantFrom(...Object.keys(STEPS)), { minLength: 2, maxLength: 4 });

  test.each(["maxWrites", "fullAfterWrites"])(
    "after any write (%s), the data opens with all that the user was shown",
    async (limit) => {
      await fc.assert(
        fc.asyncProperty(anySteps, fc.constantFrom(1, 32, 33), async (steps, count) => {
          const phone = await openPhone(twoPlayers(count));
          const before = new Map(phone.storage.values);
          for (let writes = 0, wasStopped = true; wasStopped; writes++) {
            await phone.restart(before);
            phone.storage[limit] = writes;
            for (const [step, name] of steps.entries())
              await STEPS[name](phone, step)?.catch(ignoreSaveError);
            await rest();
            wasStopped = phone.storage.writeCount >= writes;
            const isTracked = ({ playerId, opponent }) =>
              state().players.has(playerId) && (!opponent || state().players.has(opponent.id));
            const [shown, shownEvents] = [
              await everything(),
              (await storedEvents()).filter(isTracked),
            ];

            await phone.restart();
            expect([state().status, state().problem, state().departed]).toEqual([
              "ready",
              null,
              [],
            ]);
            expect(JSON.stringify(await everything(), sortedKeys)).toBe(
              JSON.stringify(shown, sortedKeys),
            );
            const ids = (await storedEvents()).map(({ id }) => id);
            expect([new Set(ids).size, shownEvents.filter(({ id }) => !ids.includes(id))]).toEqual([
              ids.length,
              [],
            ]);
          }
        }),
        {
          numRuns: 4,
          examples: [
            [["sync", "merge", "sync"], 33],
            [["clan", "remove", "snapshot"], 32],
          ],
        },
      );
    },
    180_000,
  );

  test("a full disk is reported, and a later save works once there is room", async () => {
    const phone = await openPhone(twoPlayers(3));
    phone.storage.fullAfterWrites = 0;
    expect(await phone.play(OTTER, grown(OTTER, 1))).toBe("unsaved");
    expect([state().problem, player(OTTER).snapshotCount]).toEqual(["writeFailed", 3]);
    phone.storage.fullAfterWrites = Infinity;
    expect(await phone.play(OTTER, grown(OTTER, 1))).toBe("changed");
  });

  test("replacing all data leaves either the old or the new, whole", async () => {
    const saved = twoPlayers(40);
    const outcomes = new Set();
    for (let writes = 0; writes < 30; writes++) {
      const phone = await openPhone(saved);
      const before = JSON.stringify(await everything());
      phone.storage.maxWrites = writes;
      await replaceAllData(async () => undefined).catch(() => undefined);
      await phone.restart();
      const isWiped = state().players.size === 0;
      outcomes.add(isWiped);
      if (isWiped) expect([...phone.storage.values.values()].join()).not.toContain(OTTER);
      else expect(JSON.stringify(await everything())).toBe(before);
    }
    expect(outcomes).toEqual(new Set([true, false]));
  });
});

describe("a damaged value", () => {
  const SAVED = twoPlayers(70);
  const key = (name) => `rivalry/1/${name}`;

  async function openWith(damagedKey, damage) {
    const phone = await openPhone(SAVED);
    const damaged = damage(phone.storage.values.get(damagedKey));
    await phone.restart(new Map(phone.storage.values).set(damagedKey, damaged));
    return { phone, damaged };
  }

  test.each([
    ["rivalry/root", 70, 1],
    [key("index"), 70, 1],
    [key(`players/${idOf(OTTER)}`), 69, 1],
    [key(`history/${idOf(OTTER)}/0`), 38, 1],
    [key(`history/${idOf(OTTER)}/2`), 65, 1],
    [key(`rivalries/${idOf(OTTER, HERON)}`), 70, 0],
    [key("feed/0"), 70, 1],
  ])(
    "in %s is reported, kept, and costs nothing else",
    async (damagedKey, snapshots, rivalries) => {
      const { phone, damaged } = await openWith(damagedKey, (text) =>
        text.slice(0, text.length / 2),
      );
      await storedEvents();
      expect([(await snapshotsOf(OTTER)).length, state().rivalries.size, state().problem]).toEqual([
        snapshots,
        rivalries,
        "damaged",
      ]);

      skip(DAY_MS);
      await phone.play(OTTER, buildStats({ baseLevel: 99 }));
      await phone.restart();
      expect([
        (await snapshotsOf(OTTER)).length,
        (await snapshotsOf(HERON)).length,
        state().problem,
      ]).toEqual([snapshots + 1, 3, null]);
      expect([...phone.storage.values.values()]).toContain(damaged);
    },
  );

  test("of any kind never stops the rest from opening", async () => {
    const keys = [...(await openPhone(SAVED)).storage.values.keys()].filter(
      (name) => !name.includes(idOf(HERON)) && !/root|index/.test(name),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...keys),
        fc.nat(),
        fc.nat(40),
        fc.oneof(fc.json(), fc.string()),
        async (damagedKey, at, cut, text) => {
          await openWith(
            damagedKey,
            (value) =>
              value.slice(0, at % value.length) + text + value.slice((at % value.length) + cut),
          );
          expect([state().status, state().players.size, (await snapshotsOf(HERON)).length]).toEqual(
            ["ready", 2, 3],
          );
          await expect(Promise.all([everything(), storedEvents()])).resolves.toHaveLength(2);
        },
      ),
    );
  });
});

function sortedKeys(_, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;
}
