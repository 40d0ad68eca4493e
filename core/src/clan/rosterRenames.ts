import { KNOWN_SKILLS, visibleSkill, type Stats } from "../game/index.ts";
import { findDoubt, type TrackedPlayer } from "../player/index.ts";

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

/** Null where most skills show in only one of the two, since hidden skills would fit anybody. */
function xpBetween(before: Stats | null, after: Stats): number | null {
  const shown = KNOWN_SKILLS.map((key) => [
    visibleSkill(before, key),
    visibleSkill(after, key),
  ]).filter((pair) => pair.some(Boolean));
  const gains = shown.flatMap(([from, to]) => (from && to ? to.xp - from.xp : []));
  return 2 * gains.length > shown.length ? gains.reduce((sum, gain) => sum + gain, 0) : null;
}
