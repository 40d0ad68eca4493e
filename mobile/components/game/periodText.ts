import { fillsRange, type Range, type TimeWindow } from "@rivalry/core/history";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

import { t } from "@/locales";
import { day, dayAndTime } from "@/locales/format";

/** "30 Dec – 6 Jan" or, within one day, "6 Jan, 10:00 – 11:30". */
export function datesText({ from, to }: TimeWindow): string {
  return isSameDay(from, to)
    ? t("period.span", { from: dayAndTime(from), to: format(to, "HH:mm") })
    : t("period.span", { from: day(from), to: day(to) });
}

/** The title for gains that cover these dates: "7 days" only where they fill it, or else the dates. */
export function coveredText(covered: TimeWindow, range: Range | null): string {
  if (range === null || !fillsRange(covered, range)) return datesText(covered);
  return t(range === "all" ? "period.allTime" : `period.${range}`);
}

/** "Since 25 Dec". */
export function sinceText(moment: number): string {
  return t("period.since", { day: day(moment) });
}
