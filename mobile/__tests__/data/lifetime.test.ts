import { levelForXp, visibleSkill } from "@rivalry/core/game";
import { isRaceOpen, racerGain } from "@rivalry/core/race";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { restoreBackup } from "@/data/backup/restoreBackup";
import { writeBackup } from "@/data/backup/writeBackup";
import { addPlayer } from "@/data/players/addPlayer";
import { removePlayer } from "@/data/players/removePlayer";
import { planRename, renamePlayer } from "@/data/players/renamePlayer";
import { createRace } from "@/data/races";
import { startRivalry } from "@/data/rivalries";
import { syncOnOpen } from "@/data/sync/automatic";
import { syncPlayers } from "@/data/sync/syncPlayers";

import { START, openPhone, player, rest, skip, snapshotsOf, state, storedEvents } from "./phone";

const ACCOUNTS = 4;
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
  step("rename", 1),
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
  }));
  backup = null;

  constructor(phone) {
    this.phone = phone;
    this.accounts.forEach((each) => this.publish(each));
  }

  publish({ name, xp, isHidden }) {
    this.phone.hiscores.set(
      name,
      buildStats({ xp: { mining: xp }, hidden: isHidden ? ["mining"] : [] }),
    );
  }

  tracked(who) {
    return [...state().players.values()].find(({ name }) => name.startsWith(`p${who} `));
  }

  change(who, fields) {
    this.publish(Object.assign(this.accounts[who], fields));
  }

  add = ({ who }) => this.tracked(who) ?? addPlayer(this.accounts[who].name);
  play = ({ who, xp }) => this.change(who, { xp: this.accounts[who].xp + xp });
  rollBack = ({ who, xp }) => this.change(who, { xp: Math.max(0, this.accounts[who].xp - xp) });
  hide = ({ who }) => this.change(who, { isHidden: !this.accounts[who].isHidden });
  wait = ({ ms }) => skip(ms);
  remove = ({ who }) => this.tracked(who) && removePlayer(this.tracked(who).id);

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
    const { attempts } = await syncPlayers("test", [...state().players.keys()]);
    if (![...attempts.values()].includes("unsaved"))
      expect(this.accounts.map(({ name }) => totalOf(player(name)))).toEqual(expected);
  }

  async rename({ who }) {
    const own = this.accounts[who];
    this.phone.hiscores.remove(own.name);
    this.change(who, { name: `p${who} v${++own.renames}` });
    const plan = this.tracked(who) && (await planRename(this.tracked(who), own.name));
    if (plan?.kind === "rename") await renamePlayer(this.tracked(who).id, own.name, plan.found);
  }

  async race({ who, other }) {
    const rivalry = await startRivalry(this.tracked(who)?.id, this.tracked(other)?.id);
    if (rivalry)
      await createRace(rivalry.id, { skillKey: "mining", targetXp: 30_000, durationDays: 1 });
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
  const isShown = ({ playerId, opponent }) =>
    players.has(playerId) && (!opponent || players.has(opponent.id));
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
      .map(({ value }) => value);
    expect(levels, "each level makes one event").toEqual(
      Array.from({ length: last - first }, (_, i) => first + 1 + i),
    );
  }
  for (const race of races.values()) {
    const results = events.filter(({ subjectId }) => subjectId === race.id);
    expect(results, "a race that has ended has one result").toHaveLength(isRaceOpen(race) ? 0 : 1);
    const best = Math.max(...race.participants.map(racerGain));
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

test("the rules hold, and nothing is lost, through a long life of play, outages and kills", async () => {
  const seen = { kills: 0, levelUp: 0, raceResult: 0 };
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
        for (const { type } of shown.events.slice(before.events.length)) seen[type]++;
      }
      expect(phone.hiscores.mostAtOnce).toBeLessThanOrEqual(5);
    }),
    { numRuns: 40, endOnFailure: true },
  );
  expect(Math.min(seen.kills, seen.levelUp, seen.raceResult)).toBeGreaterThan(0);
}, 240_000);
