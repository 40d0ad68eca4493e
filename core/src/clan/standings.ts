import {
  combatOf,
  countMaxedSkills,
  figuresOf,
  totalLevel,
  totalXp,
  type Metric,
  type SkillKey,
  type Stats,
} from "../game/index.ts";
import { byName, type TrackedPlayer } from "../player/index.ts";

export const SORTS = ["level", "xp", "combat", "99s"] as const;
export type Sort = (typeof SORTS)[number];

export const GAIN_RANGES = ["7d", "30d"] as const;
export type GainMeasure = { kind: "gain"; key: SkillKey; range: (typeof GAIN_RANGES)[number] };

/** What a leaderboard ranks by. */
export type Measure = { kind: Sort } | Metric | GainMeasure;

const MEDALS = ["gold", "silver", "bronze"] as const;
export type Medal = (typeof MEDALS)[number];

export type Standing = {
  player: TrackedPlayer;
  value: number | null;
  /** Null for a player with no value, who is listed last. */
  place: number | null;
  medal: Medal | null;
};

/** For a gain, `gains` holds each member's own, by id; one without enough history has none. */
export function rankPlayers(
  players: readonly TrackedPlayer[],
  measure: Measure,
  gains: ReadonlyMap<string, { amount: number }> = new Map(),
): Standing[] {
  return players
    .map((player) => ({
      player,
      value:
        measure.kind === "gain"
          ? (gains.get(player.id)?.amount ?? null)
          : valueOf(player.stats, measure),
      xp: totalXp(player.stats) ?? -1,
      level: totalLevel(player.stats) ?? -1,
    }))
    .sort(
      (one, other) =>
        (other.value ?? -1) - (one.value ?? -1) ||
        other.xp - one.xp ||
        other.level - one.level ||
        byName(one.player, other.player),
    )
    .map(({ player, value }, index) => {
      const earnsMedal = value !== null && value > 0;
      return {
        player,
        value,
        place: value === null ? null : index + 1,
        medal: (earnsMedal && MEDALS[index]) || null,
      };
    });
}

/** The sum of the rows, so that joining or leaving a clan is not a gain. */
export function sumOfStandings(standings: readonly Standing[]): number {
  return standings.reduce((sum, { value }) => sum + (value ?? 0), 0);
}

function valueOf(stats: Stats | null, measure: Exclude<Measure, GainMeasure>): number | null {
  if (!stats) return null;
  switch (measure.kind) {
    case "level":
      return totalLevel(stats);
    case "xp":
      return totalXp(stats);
    case "combat":
      return combatOf(stats).level;
    case "99s":
      return countMaxedSkills(stats);
    default:
      return figuresOf(stats, measure).value;
  }
}
