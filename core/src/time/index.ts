/** Every moment in the project is a count of milliseconds since the Unix epoch. */
export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A stamp in the future means that the clock was set back, and has expired. */
export function isWithin(stamp: number | null, spanMs: number, now: number): boolean {
  return stamp !== null && stamp <= now && now - stamp < spanMs;
}
