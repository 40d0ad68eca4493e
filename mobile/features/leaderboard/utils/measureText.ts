import type { Measure, Standing } from "@rivalry/core/clan";
import {
  figuresOf,
  metricName,
  skillName,
  totalLevel,
  totalXp,
  visibleSkill,
} from "@rivalry/core/game";
import type { Gain } from "@rivalry/core/history";

import { amountText, combatText, rankText } from "@/components/game/labels";
import { t } from "@/locales";
import { NO_VALUE, day, exact, ordinal, short, signed } from "@/locales/format";

export function measureName(measure: Measure): string {
  if (measure.kind === "gain")
    return t("board.gainOf", {
      skill: skillName(measure.key),
      range: t(`ranges.${measure.range}`),
    });
  return "key" in measure ? metricName(measure) : t(`board.sorts.${measure.kind}`);
}

/** A standing's figure, without its unit. */
export function valueText(
  { player, value }: Standing,
  measure: Measure,
  show: (value: number) => string = exact,
): string {
  if (value === null) return NO_VALUE;
  if (measure.kind === "combat") return combatText(player.stats);
  return measure.kind === "gain" ? signed(value, show) : show(value);
}

/** A second fact about the player, which the figure does not already give. */
export function detailText(
  { player: { stats, table } }: Standing,
  measure: Measure,
  gain: Gain | undefined,
): string {
  if (!stats) return t("sync.never");
  switch (measure.kind) {
    case "level":
      return t("game.xp", { amount: short(totalXp(stats)) });
    case "skill":
      return t("game.level", { level: exact(visibleSkill(stats, measure.key)?.level) });
    case "boss":
      return rankText(figuresOf(stats, measure).rank, table);
    case "gain":
      return gain ? t("rivalry.trend.since", { day: day(gain.from) }) : "";
    default:
      return t("board.totalLevel", { level: exact(totalLevel(stats)) });
  }
}

/** "14 levels", "3 kills". */
function unitText(measure: Measure, count: number): string {
  const amount = exact(count);
  if (measure.kind === "level" || measure.kind === "combat")
    return t("board.levels", { count, amount });
  if (measure.kind === "99s") return t("board.maxed", { count, amount });
  return amountText(measure.kind === "boss" ? "boss" : "skill", count);
}

/** A row as one sentence, with its place and medal. */
export function describeStanding(standing: Standing, measure: Measure): string {
  const { player, place, medal } = standing;
  if (place === null) return t("board.spokenUnplaced", { name: player.name });
  const placing = medal ? t("board.withMedal", { place: ordinal(place), medal }) : ordinal(place);
  return `${placing}, ${player.name}, ${measureName(measure)} ${valueText(standing, measure)}`;
}

/** "12th, 14 levels behind 11th". The leader is measured against the runner-up. */
export function describeMyPlace(
  standings: readonly Standing[],
  mine: Standing,
  measure: Measure,
): string {
  if (mine.place === null || mine.value === null) return t("board.noPlace");
  const place = ordinal(mine.place);
  const neighbour = standings[mine.place === 1 ? 1 : mine.place - 2];
  if (!neighbour || neighbour.place === null || neighbour.value === null) return place;

  const facts = {
    place,
    other: ordinal(neighbour.place),
    amount: unitText(measure, Math.abs(neighbour.value - mine.value)),
  };
  if (neighbour.value === mine.value) return t("board.myPlace.tied", facts);
  return t(mine.place === 1 ? "board.myPlace.ahead" : "board.myPlace.behind", facts);
}
