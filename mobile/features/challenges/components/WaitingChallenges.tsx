import { MINUTE_MS } from "@rivalry/core/time";
import { useState, type ReactNode } from "react";

import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { useNow } from "@/components/ui/useNow";
import { useIsSignedOut } from "@/data/sharing/account";
import { openSharedRaces } from "@/data/sharing/selectors";
import { useTracker } from "@/data/store";
import { SignedOutNotice } from "@/features/account";
import { t } from "@/locales";

import { ChallengePanel } from "./ChallengePanel";
import { WaitingRow } from "./WaitingRow";

/** Challenges that have yet to make a rivalry, under a notice if sharing needs a sign-in. */
export function WaitingChallenges(): ReactNode {
  const now = useNow(MINUTE_MS);
  const waiting = useTracker(({ sharing }) => sharing.challenges).filter((challenge) =>
    challenge.status === "open" ? challenge.expiresAt > now : challenge.rivalryId === null,
  );
  const isSharing = useTracker(
    (state) => state.sharing.account === "signedIn" || openSharedRaces(state).length > 0,
  );
  const needsSignIn = useIsSignedOut() && isSharing;
  const [shownId, setShownId] = useState<string | null>(null);
  const close = (): void => setShownId(null);

  if (!needsSignIn && waiting.length === 0 && !shownId) return null;
  return (
    <Column>
      {needsSignIn && <SignedOutNotice message={t("challenge.signInAgain")} />}
      {waiting.map((challenge) => (
        <WaitingRow
          key={challenge.id}
          challenge={challenge}
          onPress={() => setShownId(challenge.id)}
        />
      ))}
      {shownId && (
        <Sheet title={t("challenge.start")} onClose={close}>
          <ChallengePanel id={shownId} onLeave={close} />
        </Sheet>
      )}
    </Column>
  );
}
