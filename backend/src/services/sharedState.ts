import { MAX_PAGE_SIZE, type SharedState } from "@rivalry/core/api";

import { listChallenges } from "./challengeViews.ts";
import type { Context } from "./context.ts";
import { listRaces } from "./races/views.ts";

/** Races are read first, so that none comes from a challenge that still looks open. */
export async function readSharedState(context: Context, userId: string): Promise<SharedState> {
  const firstPage = { limit: MAX_PAGE_SIZE };
  const races = await listRaces(context, userId, firstPage);
  return { userId, races, challenges: await listChallenges(context, userId, firstPage) };
}
