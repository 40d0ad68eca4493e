import { clanGain, type ClanGain } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useState } from "react";

import { useHistories, useRangeWindow } from "@/data/history/useHistory";

const MEMBERS_PER_STEP = 33;

/**
 * Null until every member has been read. They are read a few at a time, so that neither my own
 * week nor a tap has to wait for a hundred histories.
 */
export function useClanWeek(members: readonly TrackedPlayer[]): ClanGain | null {
  const window = useRangeWindow("7d");
  const [count, setCount] = useState(1);
  const { histories } = useHistories(members.slice(0, count), window.from);
  const isWhole = count >= members.length;
  if (histories && !isWhole) setCount(count + MEMBERS_PER_STEP);
  return histories && isWhole ? clanGain(members, histories, window) : null;
}
