import type { Race } from "@rivalry/core/race";
import type { ReactNode } from "react";

import { Notice } from "@/components/states/Notice";
import { useIsSignedOut } from "@/data/sharing/account";
import { isAnotherAccountsRace } from "@/data/sharing/selectors";
import { useTracker } from "@/data/store";
import { SignedOutNotice } from "@/features/account";
import { t } from "@/locales";

/** Says so where the result of an open shared race cannot reach this phone. */
export function SharingNotice({ race }: { race: Race }): ReactNode {
  const isSignedOut = useIsSignedOut();
  const isAnotherAccounts = useTracker((state) => isAnotherAccountsRace(state, race));
  if (isSignedOut) return <SignedOutNotice message={t("races.signedOut")} />;
  if (!isAnotherAccounts) return null;
  return <Notice title={t("races.otherAccount")} message={t("races.otherAccountMessage")} />;
}
