import type { ReactNode } from "react";

import { Notice } from "@/components/states/Notice";
import { Button } from "@/components/ui/Button";
import { t } from "@/locales";

import { askToSignIn } from "../utils/signInFlow";

/** `message` says what the user is missing on this screen. */
export function SignedOutNotice({ message }: { message: string }): ReactNode {
  return (
    <Notice title={t("signIn.youAreSignedOut")} message={message}>
      <Button grow label={t("signIn.title")} onPress={askToSignIn} />
    </Notice>
  );
}
