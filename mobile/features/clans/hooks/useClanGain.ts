import { rangeWindow, type TimeWindow } from "@rivalry/core/history";
import { clanGain, historyStart, type ClanGain, type GainRange } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";

import { useHistories, useMinute } from "@/data/history/useHistory";

type Result = ReturnType<typeof useHistories> & { gain: ClanGain | null; window: TimeWindow };

export function useClanGain(members: readonly TrackedPlayer[], range: GainRange): Result {
  const now = useMinute();
  const window = rangeWindow(range, now);
  // As far back as the leaderboard below it reads, so that the two share one read.
  const read = useHistories(members, historyStart({ kind: "xp" }, range, now));
  return { ...read, window, gain: read.histories && clanGain(members, read.histories, window) };
}
