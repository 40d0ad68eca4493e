import { z } from "zod";

const sideSchema = z.enum(["me", "rival"]);
export type Side = z.infer<typeof sideSchema>;

/** Who last held a clear lead in each row. A tie or a hidden value leaves the entry as it was. */
const leadersSchema = z.record(z.string(), sideSchema);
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
  /** Skills and bosses, as the user last saw them. Null until the rivalry is first opened. */
  seenLeaders: z.object({ skills: leadersSchema, bosses: leadersSchema }).nullable(),
});
export type Rivalry = z.infer<typeof rivalrySchema>;

export function isBetween(rivalry: Rivalry, oneId: string, otherId: string): boolean {
  const { meId, rivalId } = rivalry;
  return (meId === oneId && rivalId === otherId) || (meId === otherId && rivalId === oneId);
}
