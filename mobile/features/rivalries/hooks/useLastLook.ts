import { flipsSince, type ComparedRow, type Rivalry, type Side } from "@rivalry/core/rivalry";
import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState, useSyncExternalStore } from "react";

import { rememberView } from "@/data/rivalries";
import { ignoreSaveError } from "@/data/transact";
import type { Duel } from "@/features/scores";
import { afterPaint } from "@/lib/nextPaint";

import { olderReadingOf } from "../utils/contest";

/** What had been seen when this look began, and how things stood then. */
type Start = Pick<Rivalry, "seenAt" | "seenLeaders"> & Pick<Duel, Side> & { isAppInFront: boolean };

type LastLook = { seenAt: number | undefined; flipped: readonly ComparedRow[] };

/** When the user last looked and what has flipped since. Both hold until they leave the screen or the app. */
export function useLastLook(rivalry: Rivalry, duel: Duel): LastLook {
  const { me, rival, totals, isMirrored } = duel;
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const readAt = olderReadingOf(duel);
  const begin = (): Start => ({
    isAppInFront,
    me,
    rival,
    seenAt: rivalry.seenAt ?? readAt,
    seenLeaders: rivalry.seenLeaders ?? flipsSince(null, totals, isMirrored).seenLeaders,
  });
  const [last, setLast] = useState(begin);
  // No lead was won where a player's stats were replaced, as after "I had the wrong person".
  const wasReplaced = rivalry.seenLeaders === null && (last.me !== me || last.rival !== rival);
  if (wasReplaced || last.isAppInFront !== isAppInFront) setLast(begin());
  const { flipped, seenLeaders } = flipsSince(last.seenLeaders, totals, isMirrored);

  const isSeen = useIsFocused() && isAppInFront;
  useEffect(() => {
    if (!isSeen) return;
    const view = { seenLeaders, seenAt: readAt };
    return afterPaint(() => void rememberView(rivalry.id, view).catch(ignoreSaveError));
  }, [isSeen, rivalry.id, seenLeaders, readAt]);
  return { seenAt: last.seenAt, flipped };
}
