import { OVERALL, metricName, progressToMax, visibleSkill } from "@rivalry/core/game";
import { forecastOf } from "@rivalry/core/history";
import { metricOf, type Leaderboard, type Measure, type Standing } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";
import { DAY_MS } from "@rivalry/core/time";
import { format } from "date-fns/format";

import { amountText, combatText } from "@/components/game/labels";
import { t } from "@/locales";
import { NO_VALUE, day, exact, ordinal, signed } from "@/locales/format";

/** A forecast further off than this gives only its month. */
const NEAR_FORECAST_MS = 60 * DAY_MS;

export function joined(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function measureName(measure: Measure): string {
  return "key" in measure ? metricName(measure) : t(`leaderboard.measures.${measure.kind}`);
}

/** "Mining", or "Mining XP gained". */
export function titleOf({ measure, period }: Leaderboard): string {
  const name = measureName(measure);
  return period === "total" ? name : t(`leaderboard.gained.${measure.kind}`, { name });
}

/** "14 levels", "3 kills". */
export function unitText(measure: Measure, count: number): string {
  const amount = exact(count);
  if (measure.kind === "level" || measure.kind === "combat")
    return t("leaderboard.levels", { count, amount });
  if (measure.kind === "99s") return t("leaderboard.skillsAt99", { count, amount });
  return amountText(metricOf(measure).kind, count);
}

/** A row's figure, without its unit. */
export function figureText(
  { measure, period }: Leaderboard,
  { player: { stats }, value }: Standing,
  show: (value: number) => string,
): string {
  if (value === null || !stats) return NO_VALUE;
  if (period !== "total") return signed(value, show);
  if (measure.kind === "combat") return combatText(stats);
  if (measure.kind !== "xpToMax") return show(value);

  const { xpLeft, isUpperBound } = progressToMax(stats);
  return xpLeft === 0 ? t("leaderboard.maxed") : `${isUpperBound ? "≤" : ""}${show(xpLeft)}`;
}

/** A second fact, for the totals that mean little without one. */
export function detailText(
  { measure, period, histories, now }: Leaderboard,
  { id, stats }: TrackedPlayer,
): string | undefined {
  if (period !== "total" || !stats) return undefined;
  const skill = measure.kind === "skill" && visibleSkill(stats, measure.key);
  if (skill) return t("game.level", { level: exact(skill.level) });
  if (measure.kind !== "xpToMax") return undefined;

  const { maxedCount, skillCount } = progressToMax(stats);
  const history = histories?.get(id);
  const forecast = history && forecastOf(OVERALL, stats, history, now);
  const held = t("leaderboard.held99s", { maxedCount, skillCount });
  if (forecast?.goal.kind !== "max") return held;

  const { reachedAt } = forecast;
  const date = reachedAt - now < NEAR_FORECAST_MS ? day(reachedAt) : format(reachedAt, "MMM yyyy");
  return joined(held, t("leaderboard.maxBy", { date }));
}

/** "12th, 14 levels behind Oak Vole". The leader is measured against the runner-up. */
export function myPlaceText(
  { rows, measure }: Leaderboard,
  meId: string | null,
): string | undefined {
  const mine = rows.find(({ player }) => player.id === meId);
  if (!mine?.place || !mine.value) return undefined;
  const place = ordinal(mine.place);
  const next = rows[mine.place === 1 ? 1 : mine.place - 2];
  if (!next || next.value === null) return place;

  const gap = mine.value - next.value;
  const facts = { place, name: next.player.name, amount: unitText(measure, Math.abs(gap)) };
  if (gap === 0) return t("leaderboard.myPlace.tied", facts);
  return t(gap > 0 ? "leaderboard.myPlace.ahead" : "leaderboard.myPlace.behind", facts);
}
