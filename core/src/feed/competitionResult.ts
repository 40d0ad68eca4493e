import { z } from "zod";

/** It names no winner: the competition's own record does, and stays right after a rename or a recount. */
export const competitionResultSchema = z.object({
  type: z.literal("competitionResult"),
  competitionId: z.string(),
  name: z.string(),
});
