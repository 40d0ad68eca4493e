import { z } from "zod";

import { raceTermsSchema } from "./race.ts";

const AMOUNT = /^(\d+|\d{1,3}(?:[, ]\d{3})+)?(?:\.(\d+))? ?([km]?)$/;

/** "10,000", "250k" or "1.5m" as a number, and NaN for anything else. */
export function parseXpAmount(typed: string): number {
  const [, whole = "", fraction = "", unit = ""] = AMOUNT.exec(typed.trim().toLowerCase()) ?? [];
  // "10.000" is ten thousand to half of the world, so a point needs a unit.
  if (whole + fraction === "" || (fraction !== "" && unit === "")) return NaN;
  // By exponent, because 1.001 * 1000 is not a whole number in floating point.
  const exponent = { k: 3, m: 6 }[unit] ?? 0;
  return Number(`${whole.replace(/\D/g, "")}.${fraction}e${exponent}`);
}

const { skillKey, targetXp, durationDays } = raceTermsSchema.shape;

/** A race's terms as a form holds them. */
export const typedTermsSchema = z.object({
  skillKey,
  targetXp: z.string().transform(parseXpAmount).pipe(targetXp),
  durationDays: z.string().trim().regex(/^\d+$/).transform(Number).pipe(durationDays),
});
