import { sum } from "d3-array";

import { KNOWN_SKILLS, visibleSkill, type Stats } from "../game/index.ts";
import { findDoubt, type TrackedPlayer } from "../player/index.ts";

/** Below this, two players often have the very same XP in a skill, from the same quests. */
const MIN_TELLING_XP = 10_000;
/** With every skill trained, the share by which an account may have grown and still be recognised. */
const MAX_GROWTH = 0.1;

/** A name that is new to the roster, and what the hiscores said of it. */
export type Joiner = { name: string; stats: Stats; readAt: number; trackedSince?: number };

export type Rename = { leaver: TrackedPlayer; joiner: Joiner; xpApart: number };

/** The joiners who are probably leavers under a new name. The closest pair goes first. */
export function findRenames(
  leavers: readonly TrackedPlayer[],
  joiners: readonly Joiner[],
): Rename[] {
  const possible = leavers.flatMap((leaver) =>
    joiners.flatMap((joiner) => {
      // A leaver who still played after the joiner was first tracked is someone else.
      if ((leaver.latest?.takenAt ?? 0) > (joiner.trackedSince ?? Infinity)) return [];
      const xpApart = xpBetween(leaver.stats, joiner.stats);
      const isSequel = xpApart !== null && !findDoubt(leaver, joiner.stats, joiner.readAt);
      return isSequel ? [{ leaver, joiner, xpApart }] : [];
    }),
  );

  const renames: Rename[] = [];
  for (const pair of possible.sort((one, other) => one.xpApart - other.xpApart)) {
    if (!renames.some(({ leaver, joiner }) => leaver === pair.leaver || joiner === pair.joiner))
      renames.push(pair);
  }
  return renames;
}

/**
 * Null unless the readings look like one account's. The test for a doubtful reading is too lenient
 * alone: at the top rates, a week turns most accounts into some stronger stranger.
 */
function xpBetween(before: Stats | null, after: Stats): number | null {
  const shown = KNOWN_SKILLS.map((key) => [visibleSkill(before, key), visibleSkill(after, key)]);
  const both = shown.flatMap(([from, to]) => (from && to ? { from: from.xp, to: to.xp } : []));
  // Hidden skills would fit anybody.
  if (2 * both.length <= shown.filter((pair) => pair.some(Boolean)).length) return null;

  const gained = sum(both, ({ from, to }) => to - from);
  const hasUntouchedSkill = both.some(({ from, to }) => from === to && from >= MIN_TELLING_XP);
  return hasUntouchedSkill || gained <= MAX_GROWTH * sum(both, ({ from }) => from) ? gained : null;
}
