import { z } from "zod";

import { RANGES } from "../history/index.ts";

export const SIDES = ["me", "rival"] as const;
export type Side = (typeof SIDES)[number];

/** A rivalry is scored on totals, or on gains. "all" is since it began. */
export const RIVALRY_PERIODS = ["total", ...RANGES] as const;
export type RivalryPeriod = (typeof RIVALRY_PERIODS)[number];

/** Who last held a clear lead in each row. A tie or a hidden value leaves the entry as it was. */
const leadersSchema = z.record(z.string(), z.enum(SIDES));
export type Leaders = z.infer<typeof leadersSchema>;

export const rivalrySchema = z.object({
  id: z.string(),
  /** Fixed when the rivalry is made, whoever is "me" later. */
  meId: z.string(),
  rivalId: z.string(),
  createdAt: z.int(),
  origin: z.enum(["manual", "challenge"]),
  /** The accepted challenge, for as long as the partnership lasts. */
  remoteId: z.string().nullable(),
  /** Skills, as the feed last judged them. */
  leaders: leadersSchema,
  /** Skills and bosses, as the user last saw them. Null at first, and after a history is replaced. */
  seenLeaders: z.object({ skills: leadersSchema, bosses: leadersSchema }).nullable(),
  /** When the older of the two readings that the user last saw was taken. */
  seenAt: z.int().optional(),
  period: z.enum(RIVALRY_PERIODS).optional(),
});
export type Rivalry = z.infer<typeof rivalrySchema>;

export function isBetween(rivalry: Rivalry, oneId: string, otherId: string): boolean {
  const { meId, rivalId } = rivalry;
  return (meId === oneId && rivalId === otherId) || (meId === otherId && rivalId === oneId);
}

/** How a rivalry is shown: with today's "me" on the left, or as it was made if that is neither. */
export function orientationOf(
  rivalry: Pick<Rivalry, "meId" | "rivalId">,
  meId: string | null,
): { isMine: boolean; isMirrored: boolean } {
  const isMirrored = rivalry.rivalId === meId;
  return { isMine: isMirrored || rivalry.meId === meId, isMirrored };
}
