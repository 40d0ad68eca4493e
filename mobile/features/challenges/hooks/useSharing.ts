import { sharedEventTypeSchema } from "@rivalry/core/api";
import { focusManager } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";

import { toast } from "@/components/ui/toast";
import { currentToken, useAccount } from "@/data/sharing/account";
import { acceptedChallenges } from "@/data/sharing/selectors";
import { refreshFromServer, useServerSync } from "@/data/sharing/serverQuery";
import { useTracker } from "@/data/store";
import { subscribeToNews } from "@/data/sync/news";
import { ignoreSaveError, transact } from "@/data/transact";
import { t } from "@/locales";

/** Keeps the phone and the server in step for as long as the app is open. Call it once. */
export function useSharing(): void {
  useServerSync();
  useUpdateToasts();
  useEffect(() => subscribeToNews(shareAchievements), []);

  const pathname = usePathname();
  const reopen = useEffectEvent(() => reopenPendingAccept(pathname));
  useEffect(() => {
    void currentToken().then(() => reopen());
    // Another browser tab may change the token before the data is opened here again.
    return () => useAccount.setState({ token: undefined });
  }, []);
}

function useUpdateToasts(): void {
  const updates = useTracker(({ sharing }) => sharing.unseenUpdates);
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  useEffect(() => {
    const [first, ...others] = updates.map(({ kind, ...names }) =>
      t(`challenge.update.${kind}`, names),
    );
    if (!first || !isInFront) return;
    toast(first, others.slice(0, 3).join("\n"));
    transact(({ sharing }) => void sharing.unseenUpdates.splice(0, updates.length)).catch(
      ignoreSaveError,
    );
  }, [updates, isInFront]);
}

function shareAchievements(events: readonly { type: string }[]): void {
  const isShareable = events.some(({ type }) => sharedEventTypeSchema.safeParse(type).success);
  if (isShareable && acceptedChallenges(useTracker.getState()).length > 0) refreshFromServer();
}

/** The app was closed on a challenge, as happens while its user looks for the code in their mail. */
function reopenPendingAccept(launchPath: string): void {
  const { pendingAccept } = useTracker.getState().sharing;
  if (!pendingAccept) return;
  if (launchPath === "/") router.push(`/challenge/${pendingAccept.id}`);
  if (launchPath === "/sign-in") router.replace(`/challenge/${pendingAccept.id}`);
}
