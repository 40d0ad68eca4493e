import { OVERALL, visibleSkill } from "../game/index.ts";
import { byName, type TrackedPlayer } from "../player/index.ts";

const MEDALS = ["gold", "silver", "bronze"] as const;
export type Medal = (typeof MEDALS)[number];

/** A player's value, with the totals that break a tie. */
export type Rated = { player: TrackedPlayer; value: number | null; xp: number; level: number };

export type Standing = Rated & {
  /** Null for a player with no value, who is listed last. */
  place: number | null;
  medal: Medal | null;
};

function rate(player: TrackedPlayer, value: number | null): Rated {
  const overall = visibleSkill(player.stats, OVERALL);
  return { player, value, xp: overall?.xp ?? -1, level: overall?.level ?? -1 };
}

/** Greatest value first. Ties break by total XP, then total level, then name. */
export function bestFirst(one: Rated, other: Rated): number {
  return (
    (other.value ?? -1) - (one.value ?? -1) ||
    other.xp - one.xp ||
    other.level - one.level ||
    byName(one.player, other.player)
  );
}

export function rankBy(
  players: readonly TrackedPlayer[],
  valueOf: (player: TrackedPlayer) => number | null,
): Standing[] {
  return players
    .map((player) => rate(player, valueOf(player)))
    .sort(bestFirst)
    .map(({ player, value, xp, level }, index) => {
      const place = value === null ? null : index + 1;
      return { player, value, xp, level, place, medal: medalFor(place, value) };
    });
}

/** A value of 0 earns no medal. */
export function medalFor(place: number | null, value: number | null): Medal | null {
  return place && value ? (MEDALS[place - 1] ?? null) : null;
}
