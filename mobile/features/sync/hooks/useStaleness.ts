import { needsUser, troubleOf, type TrackedPlayer } from "@rivalry/core/player";
import { HOUR_MS } from "@rivalry/core/time";

import { useNow } from "@/components/ui/useNow";
import { t } from "@/locales";

import { AGE_REFRESH_MS, lastSyncedText } from "../components/LastSynced";
import { useIsOffline } from "./useSyncProgress";

/** "Offline. Last synced 3 days ago". It is trouble where there is a cause. */
export type Staleness = { text: string; tone: "quiet" | "trail" };

/** Gives a function that says how old a player's figures are and why, or null while they are fresh. */
export function useStaleness(): (player: TrackedPlayer) => Staleness | null {
  const now = useNow(AGE_REFRESH_MS);
  const isOffline = useIsOffline();
  return (player) => {
    const trouble = troubleOf(player);
    if (!needsUser(player) && now - (player.lastSyncedAt ?? 0) < HOUR_MS) return null;

    const age = lastSyncedText(player.lastSyncedAt, now);
    const cause = isOffline && !needsUser(player) ? "offline" : trouble;
    if (!cause) return { text: age, tone: "quiet" };
    return { text: t("sync.withCause", { cause: t(`sync.causes.${cause}`), age }), tone: "trail" };
  };
}
