import { metricName } from "@rivalry/core/game";
import type { MetricGain } from "@rivalry/core/history";
import { DAY_MS } from "@rivalry/core/time";
import type { Week } from "@rivalry/core/week";

import { amountText } from "@/components/game/labels";
import { datesText } from "@/components/game/periodText";
import type { PlayerWeek } from "@/data/history/useWeek";
import { t } from "@/locales";
import { NO_VALUE, day, exact, short, signed } from "@/locales/format";

const TOP_SKILLS = 3;

export type WeekText = {
  title: string;
  /** All of it, with its figures in full. */
  spoken: string;
  /** In place of the figure and the facts, where nothing was gained. */
  message?: { title: string; detail: string };
  figure?: string;
  facts?: string;
};

export function topSkills(week: Week): MetricGain[] {
  return week.gains.skill.slice(0, TOP_SKILLS);
}

export function describeWeek({ history, week, hasFailed }: PlayerWeek, now: number): WeekText {
  if (hasFailed) return explain("failed", null);
  if (!history) return { title: titleOf(null), spoken: titleOf(null) };
  if (week && (week.overall?.amount || week.gains.skill.length > 0 || week.kills > 0))
    return describeGains(week);

  const isFirstDay = now - (history.snapshots[0]?.takenAt ?? now) < DAY_MS;
  return isFirstDay ? explain("new", null) : explain(week ? "idle" : "unread", week);
}

function titleOf(week: Week | null): string {
  return !week || week.isWhole ? t("home.week.title") : datesText(week);
}

function explain(cause: "new" | "idle" | "unread" | "failed", week: Week | null): WeekText {
  const title = titleOf(week);
  const message = { title: t(`home.week.${cause}.title`), detail: t(`home.week.${cause}.detail`) };
  return { title, message, spoken: `${title}: ${message.title}. ${message.detail}` };
}

function describeGains(week: Week): WeekText {
  const { overall } = week;
  const title = titleOf(week);
  const said = [
    ...(overall ? [t("game.xp", { amount: signed(overall.amount) })] : []),
    ...factsOf(week, exact),
    ...topSkills(week).map(({ metric, gain }) => `${metricName(metric)} ${signed(gain.amount)}`),
  ];
  return {
    title,
    spoken: `${title}: ${said.join(", ")}`,
    figure: overall ? signed(overall.amount, short) : NO_VALUE,
    facts: factsOf(week, short).join(" · "),
  };
}

function factsOf({ overall, levels, kills, longer }: Week, show: typeof exact): string[] {
  return [
    !overall && t("home.week.hidden"),
    levels > 0 && t("home.week.levels", { count: levels }),
    kills > 0 && amountText("boss", kills),
    longer && t("player.gainSince", { amount: signed(longer.amount, show), day: day(longer.from) }),
  ].flatMap((fact) => fact || []);
}
