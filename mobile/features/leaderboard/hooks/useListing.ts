import { buildLeaderboard, historyStart } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";

import { useNow } from "@/components/ui/useNow";
import { useHistories, useMinute } from "@/data/history/useHistory";
import { useTracker } from "@/data/store";
import { AGE_REFRESH_MS } from "@/features/sync";

import { leaderboardListing } from "../utils/leaderboardListing";
import type { Choice, Listing } from "../utils/listing";
import { progressListing } from "../utils/progressListing";
import { typicalPlayer } from "../utils/staleness";
import { useLastProgress } from "./useLastProgress";

type Result = { listing: Listing | null; hasFailed: boolean; retry: () => void };

/** The listing is null while the history that it needs is being read. Totals wait for none. */
export function useListing(
  players: readonly TrackedPlayer[],
  { measure, period, quietDays }: Choice,
): Result {
  const now = useMinute();
  const meId = useTracker((state) => state.settings.meId);
  const viewer = { meId, now: useNow(AGE_REFRESH_MS), typical: typicalPlayer(players) };
  const { histories, ...status } = useHistories(players, historyStart(measure, period, now));
  const { progress, ...progressStatus } = useLastProgress(players, quietDays !== null);

  if (quietDays !== null)
    return { ...progressStatus, listing: progress && progressListing(progress, quietDays, viewer) };
  if (!histories && period !== "total") return { ...status, listing: null };

  const leaderboard = buildLeaderboard({ players, measure, period, histories, now });
  return { ...status, listing: leaderboardListing(leaderboard, viewer) };
}
