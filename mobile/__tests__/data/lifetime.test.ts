import { playerIdsOf } from "@rivalry/core/feed";
import { OVERALL_METRIC, levelForXp, totalXp, visibleSkill } from "@rivalry/core/game";
import { isRaceOpen, racerGain } from "@rivalry/core/race";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { restoreBackup } from "@/data/backup/restoreBackup";
import { writeBackup } from "@/data/backup/writeBackup";
import { addPlayer } from "@/data/players/addPlayer";
import { deleteSnapshot } from "@/data/players/deleteSnapshots";
import { removePlayer } from "@/data/players/removePlayer";
import { planRename } from "@/data/players/planRename";
import { renamePlayer } from "@/data/players/renamePlayer";
import { createLocalRace } from "@/data/races";
import { startRivalry } from "@/data/rivalries";
import { syncOnOpen } from "@/data/sync/automatic";
import { syncPlayers } from "@/data/sync/syncPlayers";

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

const ACCOUNTS = 4;
const BASE_XP = totalXp(buildStats());
/** One has too much XP to follow from any of the accounts, and the other too little. */
const STRANGERS = [
  buildStats({ baseLevel: 99 }),
  buildStats({ xp: { hitpoints: 0, mining: 900_000 } }),
];
const stranger = fc.nat(STRANGERS.length - 1);
const account = fc.nat(ACCOUNTS - 1);
const step = (kind, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), who: account, ...fields }),
});

const anyStep = fc.oneof(
  step("add", 3),
  step("sync", 6),
  step("play", 6, { xp: fc.nat(40_000) }),
  step("rollBack", 1, { xp: fc.nat(20_000) }),
  step("hide", 1),
  step("outage", 1, {
    fault: fc.constantFrom({ status: 503 }, "html", { status: 429, retryAfter: "1" }),
  }),
  step("wait", 2, { ms: fc.constantFrom(5_000, MINUTE_MS, DAY_MS / 2, 2 * DAY_MS) }),
  step("throttle", 1, { perMinute: fc.option(fc.integer({ min: 1, max: 3 }), { freq: 2 }) }),
  step("stayOpen", 4),
  step("loseName", 1, { stranger }),
  step("typo", 1, { stranger }),
  step("deleteSnapshot", 1, { position: fc.nat() }),
  step("rename", 2),
  step("remove", 1),
  step("race", 2, { other: account }),
  step("backUp", 1),
  step("restore", 1),
);
/** Any step may be cut short by a kill, this many writes in. */
const anyLife = fc.array(fc.tuple(anyStep, fc.option(fc.nat(14), { freq: 2 })), {
  minLength: 60,
  maxLength: 90,
});

/** The game as it really is, and the XP that the app should therefore have stored. */
class World {
  accounts = Array.from({ length: ACCOUNTS }, (_, i) => ({
    name: `p${i} v0`,
    xp: 50_000 * (i + 1),
    isHidden: false,
    renames: 0,
    /** Each amount of XP that the account has had, and from when. */
    log: [],
  }));
  backup = null;

  constructor(phone) {
    this.phone = phone;
    this.accounts.forEach((each) => this.publish(each));
  }

  publish({ name, xp, isHidden, log }) {
    log.push({ xp, at: Date.now() });
    this.phone.hiscores.set(
      name,
      buildStats({ xp: { mining: xp }, hidden: isHidden ? ["mining"] : [] }),
    );
  }

  tracked(who) {
    return [...state().players.values()].find(({ name }) => name.startsWith(`p${who} `));
  }

  /** The amounts of XP that the player really had between two moments. */
  truthOf({ name }, from, to) {
    const { log } = this.accounts[name[1]];
    return log
      .filter(({ at }, i) => at <= to && (log[i + 1]?.at ?? Infinity) >= from)
      .map(({ xp }) => xp);
  }

  mostGained(...span) {
    return Math.max(...this.truthOf(...span)) - Math.min(...this.truthOf(...span));
  }

  change(who, fields) {
    this.publish(Object.assign(this.accounts[who], fields));
  }

  add = ({ who }) => this.tracked(who) ?? addPlayer(this.accounts[who].name);
  play = ({ who, xp }) => this.change(who, { xp: this.accounts[who].xp + xp });
  rollBack = ({ who, xp }) => this.change(who, { xp: Math.max(0, this.accounts[who].xp - xp) });
  hide = ({ who }) => this.change(who, { isHidden: !this.accounts[who].isHidden });
  throttle = ({ perMinute }) => this.phone.hiscores.throttle(perMinute);
  stayOpen = () => stayOpen(62_000);
  wait = ({ ms }) => skip(ms);
  remove = ({ who }) => this.tracked(who) && removePlayer(this.tracked(who).id);

  /** The player changes name in the game, and a stranger takes the old one. */
  loseName({ who, stranger }) {
    const own = this.accounts[who];
    this.phone.hiscores.set(own.name, STRANGERS[stranger]);
    this.change(who, { name: `p${who} v${++own.renames}` });
  }

  async typo({ who, stranger }) {
    this.phone.hiscores.set("Typo", STRANGERS[stranger]);
    const plan = this.tracked(who)?.stats && (await planRename(this.tracked(who), "Typo"));
    expect(plan?.kind, "a typo is questioned").not.toBe("rename");
  }

  async deleteSnapshot({ who, position }) {
    const snapshots = this.tracked(who) ? await snapshotsOf(this.tracked(who).name) : [];
    if (snapshots.length > 1)
      await deleteSnapshot(this.tracked(who).id, snapshots[position % snapshots.length].id);
  }

  /** With the faults mended and the names put right, everyone is read with no further tap. */
  async finish() {
    this.phone.hiscores.throttle(null);
    skip(DAY_MS);
    for (const [who, { log }] of this.accounts.entries()) {
      this.change(who, { xp: Math.max(...log.map(({ xp }) => xp)) });
      await this.rename({ who });
      this.play({ who, xp: 1 });
    }
    skip(DAY_MS);
    this.phone.hiscores.throttle(2);
    await stayOpen(5 * MINUTE_MS);
    for (const { name, stats } of state().players.values()) {
      expect(totalXp(stats) - BASE_XP, "everyone is read in the end").toBe(
        this.accounts[name[1]].xp,
      );
    }
  }

  async outage({ fault }) {
    skip(MINUTE_MS);
    this.phone.hiscores.failAll(fault);
    await syncOnOpen().finally(() => this.phone.hiscores.failAll(null));
  }

  /** The model: a player is given the game's XP, unless that is less than they had. */
  async sync() {
    skip(MINUTE_MS);
    const totalOf = (each) => each?.stats.skills.overall.xp;
    const expected = this.accounts.map(
      ({ name, xp }) =>
        player(name) &&
        Math.max(totalOf(player(name)), totalOf({ stats: buildStats({ xp: { mining: xp } }) })),
    );
    const outcome = await syncPlayers([...state().players.keys()], { asked: true });
    if (outcome === "changed" || outcome === "unchanged")
      expect(this.accounts.map(({ name }) => totalOf(player(name)))).toEqual(expected);
  }

  async rename({ who }) {
    const own = this.accounts[who];
    this.phone.hiscores.remove(own.name);
    this.change(who, { name: `p${who} v${++own.renames}` });
    const plan = this.tracked(who) && (await planRename(this.tracked(who), own.name));
    if (plan?.kind === "rename") await renamePlayer(this.tracked(who).id, own.name, plan.reading);
  }

  async race({ who, other }) {
    const rivalry = await startRivalry(this.tracked(who)?.id, this.tracked(other)?.id);
    if (rivalry)
      await createLocalRace(crypto.randomUUID(), rivalry.id, {
        skillKey: "mining",
        targetXp: 30_000,
        durationDays: 1,
      });
  }

  async backUp() {
    let text = "";
    await writeBackup((piece) => (text += piece));
    this.backup = { bytes: Buffer.from(text), contents: await contents() };
  }

  async restore() {
    if (!this.backup) return;
    const { bytes } = this.backup;
    await restoreBackup({
      size: bytes.length,
      read: async (start, length) => bytes.subarray(start, start + length),
    });
    expect(await contents()).toEqual(this.backup.contents);
  }
}

async function contents() {
  const { players, rivalries, races } = state();
  const histories = await Promise.all(
    [...players.values()].map(async ({ name }) => [name, await snapshotsOf(name)]),
  );
  const isShown = (event) => playerIdsOf(event).every((id) => players.has(id));
  return {
    histories: new Map(histories),
    rivalries,
    races,
    events: (await storedEvents()).filter(isShown),
  };
}

function checkRules({ histories, rivalries, races, events }) {
  for (const [name, snapshots] of histories) {
    const xps = snapshots.flatMap((snapshot) => visibleSkill(snapshot, "mining")?.xp ?? []);
    expect(xps, "XP never falls").toEqual([...xps].sort((a, b) => a - b));
    expect(snapshots, "every snapshot is counted").toHaveLength(player(name).snapshotCount);

    const [first, last] = [levelForXp(xps[0] ?? 0), levelForXp(xps.at(-1) ?? 0)];
    const levels = events
      .filter(({ type, playerId }) => type === "levelUp" && playerId === player(name).id)
      .map(({ level }) => level);
    expect(levels, "each level makes one event").toEqual(
      Array.from({ length: last - first }, (_, i) => first + 1 + i),
    );
  }
  for (const race of races.values()) {
    const results = events.filter(({ raceId }) => raceId === race.id);
    expect(results, "a race that has ended has one result").toHaveLength(isRaceOpen(race) ? 0 : 1);
    const best = Math.max(...race.participants.map(racerGain));
    if (!isRaceOpen(race))
      expect(race.status === "finished", "a race is won at its target").toBe(best >= race.targetXp);
    expect(
      race.participants.filter(({ finishedAt }) => finishedAt > race.endAt),
      "nothing counts after the end",
    ).toEqual([]);
  }
  const referredTo = [
    ...[...rivalries.values()].flatMap(({ meId, rivalId }) => [meId, rivalId]),
    ...[...races.values()].flatMap(({ playerIds }) => playerIds),
  ];
  expect(
    referredTo.filter((id) => !state().players.has(id)),
    "nothing refers to a player who is gone",
  ).toEqual([]);
}

async function checkTruth(world, { histories, races, events }) {
  const { players } = state();
  for (const [name, snapshots] of histories) {
    for (const snapshot of snapshots) {
      for (const at of [snapshot.takenAt, snapshot.confirmedAt])
        expect(world.truthOf({ name }, at, at), "a snapshot is the player's own").toContain(
          totalXp(snapshot) - BASE_XP,
        );
    }
    // Medals for gains go by this number, and none is given for 0.
    const gain = await gainOf(name, OVERALL_METRIC, "7d");
    if (gain)
      expect(gain.amount, "a gain was made").toBeLessThanOrEqual(
        world.mostGained({ name }, gain.from, gain.to),
      );
  }
  for (const { participants, playerIds, createdAt, endAt } of races.values()) {
    participants.forEach((racer, place) => {
      const gained = world.mostGained(players.get(playerIds[place]), createdAt, endAt ?? createdAt);
      expect(racerGain(racer), "a racer's gain was made in the race").toBeLessThanOrEqual(gained);
    });
  }
  for (const { playerId, opponent, occurredAt } of events.filter(
    ({ type }) => type === "leadChange",
  )) {
    const xpOf = (id) => world.truthOf(players.get(id), occurredAt - 2 * MINUTE_MS, occurredAt);
    expect(Math.max(...xpOf(playerId)), "a lead was taken").toBeGreaterThan(
      Math.min(...xpOf(opponent.id)),
    );
  }
}

test("nothing is invented or lost through a long life of play, strangers, outages and kills", async () => {
  const seen = { kills: 0, held: 0, levelUp: 0, raceResult: 0 };
  await fc.assert(
    fc.asyncProperty(anyLife, async (life) => {
      vi.setSystemTime(START);
      const phone = await openPhone();
      const world = new World(phone);
      for (const [{ kind, ...fields }, killAfter] of life) {
        const before = await contents();
        const limit = phone.storage.writeCount + (killAfter ?? Infinity);
        phone.storage.maxWrites = limit;
        const wasKilled = () => phone.storage.writeCount >= limit;
        await Promise.resolve(world[kind](fields)).catch((error) => {
          if (!wasKilled() || error.name === "AssertionError") throw error;
        });
        await rest();

        const shown = await contents();
        if (wasKilled()) {
          seen.kills++;
          await phone.restart();
          expect(state().problem).toBeNull();
          expect(await contents()).toEqual(shown);
        }
        phone.storage.maxWrites = Infinity;
        checkRules(shown);
        await checkTruth(world, shown);
        seen.held += [...state().players.values()].filter(({ held }) => held).length;
        for (const { type } of shown.events.slice(before.events.length)) seen[type]++;
      }
      await world.finish();
      expect(phone.hiscores.mostAtOnce).toBeLessThanOrEqual(5);
    }),
    { numRuns: 40, endOnFailure: true },
  );
  expect(Math.min(seen.kills, seen.held, seen.levelUp, seen.raceResult)).toBeGreaterThan(0);
}, 240_000);
