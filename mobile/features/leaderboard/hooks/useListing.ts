import { buildLeaderboard, historyStart } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useState } from "react";

import { useNow } from "@/components/ui/useNow";
import { useHistories, useMinute } from "@/data/history/useHistory";
import { useTracker } from "@/data/store";
import { AGE_REFRESH_MS } from "@/features/sync";

import { leaderboardListing } from "../utils/leaderboardListing";
import type { Choice, Listing } from "../utils/listing";
import { progressListing } from "../utils/progressListing";
import { typicalPlayer } from "../utils/staleness";
import { useLastProgress } from "./useLastProgress";

/** Enough players, as a rule, to tell the places moved in the first screenful. */
const FIRST_READ = 24;

type Result = { listing: Listing | null; hasFailed: boolean; retry: () => void };

/** The listing is null while the history that it needs is being read. Totals wait for none. */
export function useListing(
  players: readonly TrackedPlayer[],
  { measure, period, quietDays }: Choice,
): Result {
  const now = useMinute();
  const meId = useTracker((state) => state.settings.meId);
  const viewer = { meId, now: useNow(AGE_REFRESH_MS), typical: typicalPlayer(players) };
  const query = { players, measure, period, now };
  const totals = period === "total" ? buildLeaderboard({ ...query, histories: null }) : null;
  const [topIds] = useState(() => totals?.rows.slice(0, FIRST_READ).map(({ player }) => player.id));
  const top = useHistories(
    players.filter(({ id }) => topIds?.includes(id)),
    historyStart({ kind: "level" }, "total", now),
  );
  const isTopRead = top.histories !== null || top.hasFailed;
  const { histories, ...status } = useHistories(
    players,
    historyStart(measure, period, now),
    isTopRead,
  );
  const { progress, ...progressStatus } = useLastProgress(players, quietDays !== null);

  if (quietDays !== null)
    return { ...progressStatus, listing: progress && progressListing(progress, quietDays, viewer) };
  if (!histories && !totals) return { ...status, listing: null };

  const leaderboard = totals
    ? { ...totals, histories: histories ?? top.histories }
    : buildLeaderboard({ ...query, histories });
  return { ...status, listing: leaderboardListing(leaderboard, viewer) };
}
