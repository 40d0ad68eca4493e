import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { toast } from "@/components/ui/toast";
import { currentToken } from "@/data/sharing/account";
import { exchange } from "@/data/sharing/exchange";
import { subscribeToNotices } from "@/data/sharing/notices";
import { watchForExchanges } from "@/data/sharing/watch";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

/** Keeps the phone and the server in step for as long as the app is open. Call it once. */
export function useSharing(): void {
  const pathname = usePathname();
  const reopen = useEffectEvent(() => reopenInvitation(pathname));
  useEffect(() => watchForExchanges(), []);
  useEffect(
    () => subscribeToNotices(({ kind, name }) => toast(t(`challenge.notice.${kind}`, { name }))),
    [],
  );
  useEffect(() => void currentToken().then(() => reopen()), []);
}

/** Gives a function that asks the server for news. It is silent, and does nothing when signed out. */
export function useSharingRefresh(): () => void {
  return refresh;
}

function refresh(): void {
  void exchange();
}

/** The app was closed on a challenge, as happens while its user looks for the code in their mail. */
function reopenInvitation(launchPath: string): void {
  const { invitation } = useTracker.getState().sharing;
  if (!invitation) return;
  if (launchPath === "/") router.push(`/challenge/${invitation.id}`);
  if (launchPath === "/sign-in") router.replace(`/challenge/${invitation.id}`);
}
