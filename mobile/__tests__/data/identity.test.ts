import { OVERALL_METRIC } from "@rivalry/core/game";
import { DAY_MS, HOUR_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { describe, expect, test } from "vitest";

import { deleteSnapshot } from "@/data/players/deleteSnapshots";
import { countMergeLosses, mergePlayers } from "@/data/players/mergePlayers";
import { planRename } from "@/data/players/planRename";
import { renamePlayer } from "@/data/players/renamePlayer";
import { createLocalRace } from "@/data/races";
import { startRivalry } from "@/data/rivalries";

import {
  START,
  gainOf,
  openPhone,
  player,
  rest,
  skip,
  snapshotsOf,
  state,
  stayOpen,
  storedEvents,
} from "./phone";

const [OTTER, HERON] = ["Moss Otter", "Tin Heron"];
const novice = (attack = 9) => buildStats({ baseLevel: 17, levels: { attack } });
const mining = (xp, more) => buildStats({ xp: { mining: xp }, ...more });
const MAXED = buildStats({ baseLevel: 99 });

const saved = (name, ...readings) => ({
  name,
  history: readings.map((stats, i) => ({
    stats,
    takenAt: START - (readings.length - i) * HOUR_MS,
  })),
});
const events = async () => (await storedEvents()).map(({ type, level }) => level ?? type);
const gained = async (name) => (await gainOf(name, OVERALL_METRIC))?.amount ?? 0;
const race = () => [...state().races.values()][0];
const answer = (name, identity) => renamePlayer(player(name).id, name, player(name).held, identity);

/** Tin Heron, a novice, is my rival in a week's race. */
async function racingPhone() {
  const players = [saved(OTTER, buildStats({ baseLevel: 50 })), saved(HERON, novice())];
  const phone = await openPhone({ me: OTTER, players, rivalries: [[OTTER, HERON]] });
  await createLocalRace(crypto.randomUUID(), idOf(OTTER, HERON), {
    skillKey: "attack",
    targetXp: 10_000,
    durationDays: 7,
  });
  await stayOpen(2_000);
  skip(DAY_MS);
  return phone;
}

describe("a doubtful reading", () => {
  test("of a stronger stranger makes no event, gain or win, and the hold ends when the friend is back", async () => {
    const phone = await racingPhone();
    expect(await phone.play(HERON, MAXED)).toBe("held");
    await phone.restart();
    expect([await events(), await gained(HERON), race().status]).toEqual([[], 0, "active"]);
    expect(player(HERON)).toMatchObject({
      stats: novice(),
      held: { stats: MAXED, doubt: "tooMuchXp" },
    });

    skip(DAY_MS);
    expect(await phone.play(HERON, novice(12))).toBe("changed");
    expect(await events()).toEqual([10, 11, 12]);
  });

  test("stays held for a year, through failures, more play and a small rollback", async () => {
    const phone = await racingPhone();
    await phone.play(HERON, MAXED);
    skip(365 * DAY_MS);
    phone.hiscores.failAll({ status: 404 });
    await phone.pull(HERON);
    phone.hiscores.failAll(null);
    for (const attack of [13_034_431, 20e6, 19.9e6]) {
      expect(await phone.play(HERON, buildStats({ baseLevel: 99, xp: { attack } }))).toBe("held");
    }
  });

  test.each([
    [126_000 * 25, {}, "changed"],
    [126_000 * 26, {}, "held"],
    [50e6, { hidden: ["mining"] }, "changed"],
  ])("an hour on, with %i more Mining XP after %j, is %s", async (xp, before, outcome) => {
    const phone = await openPhone({ players: [saved(OTTER, mining(0, before))] });
    expect(await phone.play(OTTER, mining(xp))).toBe(outcome);
  });

  test("with less XP is not stored, and the hold ends once the hiscores recover", async () => {
    const phone = await openPhone({ players: [saved(OTTER, mining(500_000))] });
    expect(await phone.play(OTTER, mining(450_000))).toBe("held");
    expect(await phone.play(OTTER, mining(500_000))).toBe("unchanged");
    expect([player(OTTER).snapshotCount, await events()]).toEqual([1, []]);
  });

  test("once accepted as a rollback, makes no event for a level that is won back", async () => {
    const phone = await openPhone({ players: [saved(OTTER, mining(450_000))] });
    await phone.play(OTTER, mining(500_000));
    await phone.play(OTTER, mining(450_000));
    await answer(OTTER, "samePlayer");
    await phone.play(OTTER, mining(550_000));
    expect([await events(), player(OTTER).snapshotCount]).toEqual([[66, 67], 4]);
  });

  test("of the right person at last starts a history with no gain, event or win", async () => {
    const phone = await racingPhone();
    await phone.play(HERON, novice(10));
    await phone.play(HERON, MAXED);
    await answer(HERON, "wrongPerson");
    await stayOpen(62_000);
    await phone.pull(OTTER, HERON);
    await phone.restart();
    expect(await snapshotsOf(HERON)).toMatchObject([MAXED]);
    expect([await events(), await gained(HERON), race().status]).toEqual([[], 0, "active"]);
    expect([...phone.storage.values.keys()].filter((key) => key.includes("history"))).toEqual([]);
  });
});

describe("a former ironman's move to the main table", () => {
  /** Added from the frozen row. From now on the main table has the player too. */
  async function frozenPhone() {
    const phone = await openPhone();
    await phone.add(OTTER, mining(100_000), ["ironman"]);
    skip(DAY_MS);
    const { get } = phone.hiscores;
    phone.mainXp = 3_100_000;
    phone.hiscores.get = (url) => {
      const xp = url.includes("ironman") ? 100_000 : phone.mainXp;
      phone.hiscores.set(OTTER, mining(xp), ["main", "ironman"]);
      return get(url);
    };
    return phone;
  }
  const outcome = async (name) => [player(name).table, await gained(name), await events()];

  test.each([3_100_000, 30_100_000])("with %i XP is a new baseline", async (xp) => {
    const phone = Object.assign(await frozenPhone(), { mainXp: xp });
    await phone.pull(OTTER);
    expect(await outcome(OTTER)).toEqual(["main", 0, []]);

    phone.mainXp += 700;
    skip(HOUR_MS);
    await phone.pull(OTTER);
    await phone.restart();
    expect(await gained(OTTER)).toBe(700);
  });

  test.each(["before", "after"])(
    "stays one where that snapshot is deleted %s the next reading",
    async (when) => {
      const phone = await frozenPhone();
      await phone.pull(OTTER);
      const { id, latest } = player(OTTER);
      if (when === "before") await deleteSnapshot(id, latest.id);
      phone.mainXp += 700;
      skip(HOUR_MS);
      await phone.pull(OTTER);
      if (when === "after") await deleteSnapshot(id, latest.id);
      expect([player(OTTER).snapshotCount, ...(await outcome(OTTER))]).toEqual([2, "main", 0, []]);
    },
  );

  test("is one too where the frozen row has their old name", async () => {
    const phone = await frozenPhone();
    phone.hiscores.set(HERON, mining(3_100_000));
    const { reading } = await planRename(player(OTTER), HERON);
    await renamePlayer(player(OTTER).id, HERON, reading);
    expect(await outcome(HERON)).toEqual(["main", 0, []]);
  });

  test("lets in no stranger who has taken the name", async () => {
    const phone = await openPhone();
    await phone.add(OTTER, mining(100_000), ["ironman"]);
    skip(DAY_MS);
    expect(await phone.play(OTTER, MAXED)).toBe("held");
  });
});

describe("deleting a snapshot", () => {
  test("of a stranger takes the spike and its events, and level-ups are announced again", async () => {
    const phone = await openPhone({ players: [saved(HERON, novice(), MAXED)], events: "earned" });
    await phone.play(HERON, novice(10));
    await answer(HERON, "samePlayer");
    expect((await events()).length).toBeGreaterThan(2_000);

    await deleteSnapshot(idOf(HERON), idOf(HERON, "1"));
    expect([await events(), await gained(HERON)]).toEqual([[10], 185]);
    await phone.restart();
    await phone.play(HERON, novice(11));
    expect(await events()).toEqual([10, 11]);
  });

  test("takes back the race and the leads that it won, and frees the reading that it held", async () => {
    const phone = await racingPhone();
    await phone.play(HERON, MAXED);
    await answer(HERON, "samePlayer");
    expect(race().winnerName).toBe(HERON);
    expect(await events()).toEqual(expect.arrayContaining(["raceResult", "leadChange"]));
    skip(HOUR_MS);
    expect(await phone.play(HERON, novice(10))).toBe("held");

    await deleteSnapshot(idOf(HERON), player(HERON).latest.id);
    expect([await events(), race().status, player(HERON).held]).toEqual([[10], "active", null]);
  });

  test("of a stranger who has kept the name for a year does not let them back in", async () => {
    const phone = await openPhone({ players: [saved(HERON, novice(), MAXED)], events: "earned" });
    skip(365 * DAY_MS);
    await phone.pull(HERON);
    await deleteSnapshot(idOf(HERON), idOf(HERON, "1"));
    expect([await phone.play(HERON, MAXED), await events()]).toEqual(["held", []]);
    expect(await phone.play(HERON, novice(10))).toBe("changed");
  });

  test("from before a race leaves the race alone", async () => {
    const players = [saved(OTTER, mining(0), mining(5)), saved(HERON, mining(0))];
    const phone = await openPhone({ players, rivalries: [[OTTER, HERON]] });
    await createLocalRace(crypto.randomUUID(), idOf(OTTER, HERON), {
      skillKey: "mining",
      targetXp: 10_000,
      durationDays: 1,
    });
    await stayOpen(2_000);
    await phone.play(OTTER, mining(4_005));
    const before = race();
    await deleteSnapshot(idOf(OTTER), idOf(OTTER, "0"));
    expect([race(), before.participants[0].currentXp]).toEqual([before, 4_005]);
  });
});

describe("a merge", () => {
  async function twoNames() {
    const players = [
      saved(OTTER, mining(0)),
      saved(HERON, mining(100), mining(200)),
      saved("New Heron", mining(300)),
    ];
    players[2].history[0].takenAt = START - 120_000;
    const rivalries = [
      [OTTER, HERON],
      [OTTER, "New Heron"],
      [HERON, "New Heron"],
    ];
    const phone = await openPhone({ players, rivalries, events: "earned" });
    phone.hiscores.remove(HERON);
    return phone;
  }

  test.each([
    [HERON, "New Heron"],
    ["New Heron", HERON],
  ])("can start from %s", async (from, typed) => {
    const phone = await twoNames();
    const { kind, former, current } = await planRename(player(from), typed);
    expect([kind, former.name, current.name]).toEqual(["merge", HERON, "New Heron"]);
    const merge = { formerId: former.id, currentId: current.id, keptId: idOf(from) };
    expect(countMergeLosses(state(), merge)).toEqual({ rivalries: 2, races: 0 });

    await mergePlayers(merge);
    await rest();
    await phone.restart();
    expect((await snapshotsOf("New Heron")).map(({ skills }) => skills.mining.xp)).toEqual([
      100, 200, 300,
    ]);
    expect([player("New Heron").id, state().players.size, state().rivalries.size]).toEqual([
      idOf(from),
      2,
      1,
    ]);
    expect(await events()).toEqual([3, 4]);
  });

  test("keeps the older of two rivalries with one player", async () => {
    const players = [saved(OTTER, mining(0)), saved(HERON, mining(100))];
    const phone = await openPhone({ players, rivalries: [[OTTER, HERON]] });
    skip(DAY_MS);
    const { id } = (await phone.add("New Heron", mining(300))).player;
    await startRivalry(idOf(OTTER), id);
    await mergePlayers({ formerId: idOf(HERON), currentId: id, keptId: id });
    expect([...state().rivalries.values()]).toMatchObject([
      { id: idOf(OTTER, HERON), rivalId: id },
    ]);
  });

  test("is refused with someone who was a little ahead while both were tracked", async () => {
    const phone = await openPhone();
    await phone.add(OTTER, mining(5_000));
    await phone.add(HERON, mining(100));
    await phone.play(HERON, mining(200));
    phone.hiscores.remove(HERON);
    await phone.play(OTTER, mining(6_000));
    expect((await planRename(player(HERON), OTTER)).kind).toBe("taken");
  });

  test("is refused with a tracked name whose stats cannot follow", async () => {
    await twoNames();
    expect((await planRename(player(HERON), OTTER)).kind).toBe("taken");
  });
});
