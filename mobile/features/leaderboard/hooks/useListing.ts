import { buildLeaderboard, historyStart } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useMemo } from "react";

import { useNow } from "@/components/ui/useNow";
import { useMinute } from "@/data/history/useHistory";
import { useTracker } from "@/data/store";
import { AGE_REFRESH_MS } from "@/features/sync";

import { leaderboardListing } from "../utils/leaderboardListing";
import type { Choice, Listing } from "../utils/listing";
import { progressListing } from "../utils/progressListing";
import { typicalPlayer } from "../utils/staleness";
import { useLastProgress } from "./useLastProgress";
import { useTopFirst } from "./useTopFirst";

type Result = { listing: Listing | null; hasFailed: boolean; retry: () => void };

/** The listing is null while the history that it needs is being read. Totals wait for none. */
export function useListing(
  players: readonly TrackedPlayer[],
  { measure, period, quietDays }: Choice,
): Result {
  const now = useMinute();
  const meId = useTracker((state) => state.settings.meId);
  const viewedAt = useNow(AGE_REFRESH_MS);
  const totals = useMemo(
    () =>
      period === "total"
        ? buildLeaderboard({ players, measure, period, histories: null, now })
        : null,
    [players, measure, period, now],
  );
  const { histories, hasFailed, retry } = useTopFirst(
    players,
    totals,
    historyStart(measure, period, now),
  );
  const { progress, ...progressStatus } = useLastProgress(players, quietDays !== null);

  const listing = useMemo(() => {
    const viewer = { meId, now: viewedAt, typical: typicalPlayer(players) };
    if (quietDays !== null) return progress && progressListing(progress, quietDays, viewer);
    if (totals) return leaderboardListing({ ...totals, histories }, viewer);
    if (!histories) return null;
    return leaderboardListing(
      buildLeaderboard({ players, measure, period, histories, now }),
      viewer,
    );
  }, [players, measure, period, quietDays, totals, histories, progress, meId, viewedAt, now]);
  return quietDays === null ? { listing, hasFailed, retry } : { ...progressStatus, listing };
}
