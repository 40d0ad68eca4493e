import { MINUTE_MS } from "@rivalry/core/time";
import { useState, type ReactNode } from "react";

import { Notice } from "@/components/states/Notice";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { useNow } from "@/components/ui/useNow";
import { useAccount } from "@/data/sharing/account";
import type { WaitingLink } from "@/data/sharing/document";
import { openSharedRaces } from "@/data/sharing/raceCopies";
import { useTracker } from "@/data/store";
import { askToSignIn } from "@/features/account";
import { t } from "@/locales";

import { LinkPanel } from "./LinkPanel";
import { WaitingRow } from "./WaitingRow";

/** Links that have yet to make a rivalry, and a word where sharing has stopped for want of a session. */
export function WaitingChallenges(): ReactNode {
  const now = useNow(MINUTE_MS);
  const waiting = useTracker(({ sharing }) => sharing.waiting).filter(
    ({ expiresAt, partnerName }) => partnerName !== null || expiresAt > now,
  );
  const hasNoToken = useAccount(({ token }) => token === null);
  const needsToken = useTracker(
    (state) => state.sharing.account === "signedIn" || openSharedRaces(state).length > 0,
  );
  const [shown, setShown] = useState<WaitingLink | null>(null);
  const shut = (): void => setShown(null);

  const isStalled = hasNoToken && needsToken;
  if (!isStalled && waiting.length === 0 && !shown) return null;
  return (
    <Column>
      {isStalled && (
        <Notice title={t("challenge.signInAgain")} message={t("challenge.signInAgainMessage")}>
          <Button grow label={t("signIn.title")} onPress={askToSignIn} />
        </Notice>
      )}
      {waiting.map((link) => (
        <WaitingRow key={link.id} link={link} onPress={() => setShown(link)} />
      ))}
      {shown && (
        <Sheet title={t("challenge.start")} onClose={shut}>
          <LinkPanel link={shown} onLeave={shut} />
        </Sheet>
      )}
    </Column>
  );
}
