import {
  MAX_COMPETITION_DAYS,
  MAX_COMPETITION_NAME_LENGTH,
  competitionTermsSchema,
} from "@rivalry/core/competition";
import type { Metric } from "@rivalry/core/game";
import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";
import { z } from "zod";

import { t } from "@/locales";

import { metricsText } from "./competitionText";

/** "20:00", "20.00", "20" or "8pm". Null where it is none of those. */
function readTime(typed: string): { hours: number; minutes: number } | null {
  const [, hour, minutes = "0", half] =
    /^(\d{1,2})(?:[:.]?([0-5]\d))? ?(am|pm)?$/.exec(typed.trim().toLowerCase()) ?? [];
  if (!hour || Number(hour) > (half ? 12 : 23)) return null;
  const hours = half ? (Number(hour) % 12) + (half === "pm" ? 12 : 0) : Number(hour);
  return { hours, minutes: Number(minutes) };
}

const endSchema = z.object({
  days: z
    .string()
    .trim()
    .regex(/^\d+$/)
    .refine((days) => Number(days) <= MAX_COMPETITION_DAYS),
  /** Left empty, it is the time of the start. */
  time: z.string().refine((time) => time.trim() === "" || readTime(time) !== null),
});

export const competitionFormSchema = endSchema.extend({
  metrics: competitionTermsSchema.shape.metrics,
  /** Left empty, it is the suggested one. */
  name: z.string().trim().max(MAX_COMPETITION_NAME_LENGTH),
});

/** The end in the user's calendar, or null while either field is invalid. */
export function endOf(typed: z.input<typeof endSchema>, now: number): number | null {
  if (!endSchema.safeParse(typed).success) return null;
  const [day, time] = [addDays(now, Number(typed.days)), readTime(typed.time)];
  return (time ? set(day, { ...time, seconds: 0, milliseconds: 0 }) : day).getTime();
}

export function suggestName(metrics: readonly Metric[], days: string): string {
  const metric = metrics.length === 1 ? metricsText(metrics) : t("competitions.bossing");
  const name = t(Number(days) === 7 ? "competitions.weekName" : "competitions.otherName", {
    metric,
  });
  return name.length > MAX_COMPETITION_NAME_LENGTH
    ? metric.slice(0, MAX_COMPETITION_NAME_LENGTH)
    : name;
}
