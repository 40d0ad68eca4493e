import { CODE_DIGITS, CODE_LIFETIME_MS, codeSchema } from "@rivalry/core/api";
import { MINUTE_MS } from "@rivalry/core/time";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/Field";
import { Row } from "@/components/ui/layout";
import { toast } from "@/components/ui/toast";
import { Txt } from "@/components/ui/Txt";
import { signIn } from "@/data/sharing/account";
import { calls } from "@/data/sharing/calls";
import { send } from "@/lib/server";
import { t } from "@/locales";

import { describeServerFailure } from "../utils/failureText";
import { StepForm } from "./StepForm";

const FACTS = { digits: CODE_DIGITS, minutes: CODE_LIFETIME_MS / MINUTE_MS };

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const [codeCount, setCodeCount] = useState(1);
  const resend = useMutation({
    mutationFn: () => send(calls.requestCode(email)),
    onSuccess() {
      setCodeCount(codeCount + 1);
      toast(t("signIn.resent"));
    },
  });
  return (
    <>
      <Txt tone="quiet">{t("signIn.codeSent", { email, ...FACTS })}</Txt>
      <StepForm
        // A new code gets a new form, without the old code and its error.
        key={codeCount}
        testID="code"
        label={t("signIn.code")}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        schema={codeSchema}
        invalidMessage={t("signIn.badCode", FACTS)}
        submitLabel={t("signIn.title")}
        onSubmit={(code) => signIn(calls.verifyCode(email, code))}
      />
      <Row wrap>
        <Button
          grow
          kind="quiet"
          label={t("signIn.resend")}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button grow kind="quiet" label={t("signIn.otherAddress")} onPress={onBack} />
      </Row>
      {resend.error && <ErrorText message={describeServerFailure(resend.error)} />}
    </>
  );
}
