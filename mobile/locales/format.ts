import { HOUR_MS, MINUTE_MS, SECOND_MS, DAY_MS } from "@rivalry/core/time";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";

import { t } from "./index";

/** Stands for a value that the hiscores do not give. */
export const NO_VALUE = "—";

/** A screen has hundreds of figures, and Hermes calls into the platform for each one that Intl formats. */
export function exact(value: number | null | undefined): string {
  if (value === null || value === undefined) return NO_VALUE;
  return value.toFixed(0).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** For a screen reader, which would skip a dash or read it as "minus". */
export function spoken(value: number | null | undefined): string {
  return value === null || value === undefined ? t("common.unranked") : exact(value);
}

const UNITS = [
  { size: 1e9, suffix: "B", decimals: 2 },
  { size: 1e8, suffix: "M", decimals: 0, per: 1e6 },
  { size: 1e7, suffix: "M", decimals: 1, per: 1e6 },
  { size: 1e6, suffix: "M", decimals: 2 },
  { size: 1e5, suffix: "K", decimals: 0, per: 1e3 },
  { size: 1e4, suffix: "K", decimals: 1, per: 1e3 },
];

/** 13,034,431 as "13.0M". It is at most 1% off, and never rounds up to a milestone. */
export function short(value: number | null | undefined): string {
  const unit = UNITS.find(({ size }) => (value ?? 0) >= size);
  if (!value || !unit) return exact(value);
  const steps = Math.floor((value * 10 ** unit.decimals) / (unit.per ?? unit.size));
  return `${(steps / 10 ** unit.decimals).toFixed(unit.decimals)}${unit.suffix}`;
}

export function signed(value: number, show: (value: number) => string = exact): string {
  return `${value < 0 ? "−" : "+"}${show(Math.abs(value))}`;
}

export function ordinal(place: number): string {
  return enUS.localize.ordinalNumber(place);
}

const YEARLESS_SPAN_MS = 300 * DAY_MS;

/** "6 Jan", with the year where that could be mistaken. */
export function day(moment: number, thenPattern = ""): string {
  const pattern = Math.abs(Date.now() - moment) < YEARLESS_SPAN_MS ? "d MMM" : "d MMM yyyy";
  return format(moment, pattern + thenPattern);
}

export function dayAndTime(moment: number): string {
  return day(moment, ", HH:mm");
}

export function ago(moment: number, now: number): string {
  const age = now - moment;
  if (age < MINUTE_MS) return t("time.justNow");
  if (age < HOUR_MS) return t("time.minutesAgo", { count: Math.floor(age / MINUTE_MS) });
  if (age < DAY_MS) return t("time.hoursAgo", { count: Math.floor(age / HOUR_MS) });
  return t("time.daysAgo", { count: Math.floor(age / DAY_MS) });
}

/** A short wait: "42 s", or "5 min". */
export function waitUntil(moment: number, now: number): string {
  const seconds = Math.max(1, Math.ceil((moment - now) / SECOND_MS));
  return seconds <= 90
    ? t("time.seconds", { count: seconds })
    : t("time.minutes", { count: Math.ceil(seconds / 60) });
}
