import { playerIdsOf } from "@rivalry/core/feed";
import { OVERALL_METRIC } from "@rivalry/core/game";
import { chartLine, rangeWindow } from "@rivalry/core/history";
import { DAY_MS } from "@rivalry/core/time";
import { inventHistory } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";

import { anyStats } from "../../../core/__tests__/arbitraries.ts";
import { addMembers } from "@/data/clans";
import { replaceAllData } from "@/data/open";
import { deleteSnapshot } from "@/data/players/deleteSnapshots";
import { mergePlayers } from "@/data/players/mergePlayers";
import { removePlayer } from "@/data/players/removePlayer";
import { takeSnapshot } from "@/data/players/takeSnapshot";
import { startRivalry } from "@/data/rivalries";
import { decodeChunk, packChunk, unpackChunk } from "@/data/storage/chunk";
import { SaveError, ignoreSaveError, transact } from "@/data/transact";

import {
  START,
  openPhone,
  player,
  reported,
  rest,
  seriesOf,
  skip,
  snapshotsOf,
  state,
  storedEvents,
} from "./phone";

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

/** The player's saved stats after a few hours' play in every skill. */
function grown(name) {
  const skills = Object.entries(player(name).stats.skills).slice(1);
  return buildStats({ xp: Object.fromEntries(skills.map(([key, { xp }]) => [key, xp + 50_000])) });
}

/** All that the user can see. */
async function everything() {
  const { players, rivalries, clans, settings } = state();
  const histories = await Promise.all(
    [...players.values()].map(async ({ name }) => [name, await snapshotsOf(name)]),
  );
  return { histories, rivalries: [...rivalries.values()], clans: [...clans.values()], settings };
}

test("a chunk gives back exactly what went in, all at once or one after another", () => {
  const snapshot = fc.record({
    id: fc.uuid(),
    stats: anyStats,
    takenAt: fc.nat(2 ** 31 - 1),
    heldMs: fc.nat(),
    isBaseline: fc.boolean(),
    source: fc.constantFrom("auto", "manual"),
  });
  fc.assert(
    fc.property(fc.array(snapshot, { minLength: 1, maxLength: 32 }), (drafts) => {
      const snapshots = drafts.map(({ stats, heldMs, ...fields }) => ({
        ...stats,
        ...fields,
        confirmedAt: fields.takenAt + heldMs,
      }));
      expect(unpackChunk(decodeChunk(JSON.parse(JSON.stringify(packChunk(snapshots)))))).toEqual(
        snapshots,
      );

      const [older, newest] = [snapshots.slice(0, -1), snapshots.at(-1)];
      const added = packChunk([newest], packChunk(older), older.length);
      expect(JSON.stringify(added)).toBe(JSON.stringify(packChunk(snapshots)));
      const kept = older.length >> 1;
      expect(unpackChunk(packChunk([newest], added, kept))).toEqual([
        ...older.slice(0, kept),
        newest,
      ]);
    }),
    { numRuns: 50 },
  );
});

describe("what is read and written", () => {
  test("launch reads no history or feed, and a range only its own chunks", async () => {
    const phone = await openPhone(twoPlayers(400));
    expect(phone.storage.keysRead.filter((key) => /history|event/.test(key))).toEqual([]);
    await seriesOf(OTTER, OVERALL_METRIC, rangeWindow("7d", START).from);
    await seriesOf(OTTER, { kind: "boss", key: "Obor" }, rangeWindow("7d", START).from);
    expect(phone.storage.keysRead.filter((key) => /history/.test(key))).toHaveLength(1);
  });

  test("a longer range goes on from the chunks that a shorter one read, and a shorter one stays short", async () => {
    const phone = await openPhone(twoPlayers(400));
    for (const range of ["7d", "30d", "all"])
      await seriesOf(OTTER, OVERALL_METRIC, rangeWindow(range, START).from);
    expect(await seriesOf(OTTER, OVERALL_METRIC)).toHaveLength(400);
    expect(phone.storage.keysRead.filter((key) => /history/.test(key))).toHaveLength(13);
    const week = await seriesOf(OTTER, OVERALL_METRIC, rangeWindow("7d", START).from);
    expect(week.length).toBeLessThan(32);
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
    const lines = [];
    for (const range of ["7d", "30d"]) {
      const window = rangeWindow(range, START);
      lines.push([window, chartLine(await seriesOf(OTTER, OVERALL_METRIC, window.from), window)]);
    }
    const whole = await seriesOf(OTTER, OVERALL_METRIC);
    expect(whole).toHaveLength(600);
    for (const [window, line] of lines) expect(line).toEqual(chartLine(whole, window));
  });

  test("a look-up that finds no change leaves history and the feed alone", async () => {
    const phone = await openPhone(twoPlayers(100));
    const before = new Map(phone.storage.values);
    await phone.pull(OTTER);
    const changed = [...phone.storage.values].filter(([key, value]) => before.get(key) !== value);
    expect(changed.map(([key]) => key).sort()).toEqual([
      `rivalry/1/players/${idOf(OTTER)}`,
      "rivalry/1/sync",
    ]);
  });

  test("no value passes 256 KB, even where two years of history are rewritten at once", async () => {
    const phone = await openPhone(twoPlayers(1_500));
    const write = vi.spyOn(phone.storage, "write");
    await deleteSnapshot(idOf(OTTER), idOf(OTTER, "0"));
    const lengths = write.mock.calls.flat(2).map(([, value]) => value.length);
    expect([player(OTTER).snapshotCount, Math.max(...lengths) < 256_000]).toEqual([1_499, true]);
  });
});

describe("when the storage stops", () => {
  const STEPS = {
    sync: (phone) => phone.play(OTTER, grown(OTTER)),
    snapshot() {
      skip(DAY_MS);
      return takeSnapshot(player(OTTER).id);
    },
    add: (phone, step) => phone.add(`New ${step}`, buildStats()),
    clan: async (_, step) =>
      (await addMembers({ name: `Clan ${step}` }, [OTTER, `Absent ${step}`])).sync,
    rivalry: () => startRivalry(player(OTTER).id, [...state().players.keys()].at(-1)),
    remove: () => player(HERON) && removePlayer(player(HERON).id),
    merge: () =>
      player(HERON) &&
      mergePlayers({ formerId: idOf(HERON), currentId: idOf(OTTER), keptId: idOf(OTTER) }),
    delete: async () => deleteSnapshot(idOf(OTTER), (await snapshotsOf(OTTER)).at(-2)?.id),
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
            const isTracked = (event) => playerIdsOf(event).every((id) => state().players.has(id));
            const [shown, shownEvents] = [
              await everything(),
              (await storedEvents()).filter(isTracked),
            ];

            await phone.restart();
            expect([state().status, state().problem, state().removedPlayers]).toEqual([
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
            [["sync", "delete"], 33],
          ],
        },
      );
    },
    180_000,
  );

  test("a full disk is reported, and a later save works once there is room", async () => {
    const phone = await openPhone(twoPlayers(3));
    phone.storage.fullAfterWrites = 0;
    expect(await phone.play(OTTER, grown(OTTER))).toBe("unfinished");
    expect([state().problem, player(OTTER).snapshotCount]).toEqual(["writeFailed", 3]);
    phone.storage.fullAfterWrites = Infinity;
    expect(await phone.play(OTTER, grown(OTTER))).toBe("changed");
  });

  test("a full disk reaches the crash reports with its cause", async () => {
    const phone = await openPhone(twoPlayers(3));
    phone.storage.fullAfterWrites = 0;
    await expect(transact(({ settings }) => (settings.meId = null))).rejects.toThrow(SaveError);
    expect(reported).toMatchObject([{ cause: { message: "database or disk is full" } }]);
  });

  test("a programming error is reported, and does not read as a full disk", async () => {
    await openPhone(twoPlayers(3));
    await transact((draft) => {
      draft.settings.meId = null;
      draft.players.get("nobody").name = "x";
    }).catch(ignoreSaveError);
    expect([state().problem, state().settings.meId]).toEqual(["changeFailed", idOf(OTTER)]);
    expect(reported.splice(0)).toEqual([expect.any(TypeError)]);
  });

  test.each([OTTER, "Reed Pike"])(
    "on a full disk, removing %s works and makes room",
    async (name) => {
      const saved = twoPlayers(70);
      const phone = await openPhone({
        ...saved,
        players: [...saved.players, played("Reed Pike", 3, 1)],
      });
      phone.storage.fullAfterWrites = 0;
      await removePlayer(idOf(name));
      await rest();
      expect([player(name), state().problem]).toEqual([undefined, null]);
      expect([...phone.storage.values.keys()].filter((key) => key.includes(idOf(name)))).toEqual(
        [],
      );

      const shown = await everything();
      await phone.restart();
      expect([await everything(), state().problem]).toEqual([shown, null]);
      expect([...phone.storage.values.values()].join()).not.toContain(name);
    },
  );

  test("a refused journal is not replayed, though iOS keeps it and stores it later", async () => {
    const phone = await openPhone(twoPlayers(3));
    const { storage } = phone;
    vi.spyOn(storage, "write").mockImplementationOnce(async (entries) => {
      entries.forEach(([key, value]) => storage.values.set(key, value));
      throw new Error("Failed to write manifest file");
    });
    await expect(addMembers({ name: "Fen" }, [OTTER])).rejects.toThrow(SaveError);
    await phone.restart();
    expect(state().clans.size).toBe(1);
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
    [key("events/0"), 70, 1],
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
      await phone.play(OTTER, grown(OTTER));
      await phone.restart();
      expect([
        (await snapshotsOf(OTTER)).length,
        (await snapshotsOf(HERON)).length,
        state().problem,
      ]).toEqual([snapshots + 1, 3, null]);
      expect([...phone.storage.values.values()]).toContain(damaged);
    },
  );

  test("in one setting leaves the others, and its report names the field", async () => {
    await openWith(key("settings"), (text) => text.replace('"7d"', '"fortnight"'));
    expect([state().settings.meId, state().settings.chartRange]).toEqual([idOf(OTTER), "7d"]);
    expect(reported).toMatchObject([{ detail: "settings.chartRange" }]);
  });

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
