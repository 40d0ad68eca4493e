import type { SkillKey } from "@rivalry/core/game";
import { FORECAST_RANGE, forecastOf, type Goal } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { format } from "date-fns/format";
import Gauge from "lucide-react-native/icons/gauge";
import type { ReactNode } from "react";

import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { useNow } from "@/components/ui/useNow";
import { palette } from "@/constants/theme";
import { useHistory, useRangeWindow } from "@/data/history/useHistory";
import { t } from "@/locales";
import { day, short } from "@/locales/format";

const DAYS_IN = { months: 30.44, years: 365.25 };
const MAX_DAYS = 60;
const MAX_MONTHS = 36;

type Props = { player: TrackedPlayer; skill: SkillKey };

export function ForecastNote({ player, skill }: Props): ReactNode {
  const now = useNow(MINUTE_MS);
  const { history } = useHistory(player, useRangeWindow(FORECAST_RANGE).from);
  const forecast = history && player.stats && forecastOf(skill, player.stats, history, now);
  if (!forecast) return null;

  const { goal, reachedAt, perDay } = forecast;
  const days = Math.max(1, Math.round((reachedAt - now) / DAY_MS));
  const date = days <= MAX_DAYS ? day(now + days * DAY_MS) : format(reachedAt, "MMM yyyy");
  const context = goal.kind === "max" ? goal.kind : undefined;
  return (
    <Row testID="chart-forecast" space="ms">
      <Gauge color={palette.gold} size={22} />
      <Column space="none" grow>
        <Txt kind="strong">
          {t("chart.forecast", { goal: goalText(goal), wait: waitText(days) })}
        </Txt>
        <Txt kind="small" tone="quiet">
          {t("chart.forecastBasis", { date, amount: short(perDay), context })}
        </Txt>
      </Column>
    </Row>
  );
}

function goalText(goal: Goal): string {
  if (goal.kind === "max") return t("chart.max");
  if (goal.kind === "level") return t("game.level", { level: goal.level });
  // A goal is round, so "50.0M" reads "50M".
  const amount = short(goal.xp).replace(/[\d.]+/, (digits) => String(Number(digits)));
  return t("game.xp", { amount });
}

function waitText(days: number): string {
  if (days <= MAX_DAYS) return t("chart.days", { count: days });
  const unit = days <= MAX_MONTHS * DAYS_IN.months ? "months" : "years";
  return t(`chart.${unit}`, { count: Math.round(days / DAYS_IN[unit]) });
}
