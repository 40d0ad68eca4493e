import { OVERALL, visibleSkill } from "../game/index.ts";
import type { Gain } from "../history/index.ts";
import { byName, type TrackedPlayer } from "../player/index.ts";

const MEDALS = ["gold", "silver", "bronze"] as const;
export type Medal = (typeof MEDALS)[number];

export type Standing = {
  player: TrackedPlayer;
  value: number | null;
  /** Null for a player with no value, who is listed last. */
  place: number | null;
  medal: Medal | null;
};

/**
 * Greatest value first. Ties break by total XP, then total level, then name. To rank as of an earlier
 * moment, `gainedSince` gives the Overall gain to take off those totals.
 */
export function rankBy(
  players: readonly TrackedPlayer[],
  valueOf: (player: TrackedPlayer) => number | null,
  gainedSince?: (player: TrackedPlayer) => Gain | null,
): Standing[] {
  return players
    .map((player) => {
      const { xp = -1, level = -1 } = visibleSkill(player.stats, OVERALL) ?? {};
      const { amount = 0, levels = 0 } = gainedSince?.(player) ?? {};
      return { player, value: valueOf(player), xp: xp - amount, level: level - levels };
    })
    .sort(
      (one, other) =>
        (other.value ?? -1) - (one.value ?? -1) ||
        other.xp - one.xp ||
        other.level - one.level ||
        byName(one.player, other.player),
    )
    .map(({ player, value }, index) => {
      const place = value === null ? null : index + 1;
      return { player, value, place, medal: medalFor(place, value) };
    });
}

/** A value of 0 earns no medal. */
export function medalFor(place: number | null, value: number | null): Medal | null {
  return place && value ? (MEDALS[place - 1] ?? null) : null;
}
