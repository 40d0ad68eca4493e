import { flipsSince, type ComparedRow, type Rivalry } from "@rivalry/core/rivalry";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { rememberView } from "@/data/rivalries";
import { ignoreSaveError } from "@/data/transact";
import type { Duel } from "@/features/scores";

import { olderReadingOf } from "../utils/contest";

type LastLook = { seenAt: number | undefined; flipped: readonly ComparedRow[] };

/** When the user last looked and what has flipped since. Both hold until the screen is closed. */
export function useLastLook(rivalry: Rivalry, duel: Duel): LastLook {
  const { totals, isMirrored } = duel;
  const readAt = olderReadingOf(duel);
  const [last] = useState(() => ({
    seenAt: rivalry.seenAt ?? readAt,
    seenLeaders: rivalry.seenLeaders ?? flipsSince(null, totals, isMirrored).seenLeaders,
  }));
  const { flipped, seenLeaders } = flipsSince(last.seenLeaders, totals, isMirrored);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) rememberView(rivalry.id, { seenLeaders, seenAt: readAt }).catch(ignoreSaveError);
  }, [isFocused, rivalry.id, seenLeaders, readAt]);
  return { seenAt: last.seenAt, flipped };
}
