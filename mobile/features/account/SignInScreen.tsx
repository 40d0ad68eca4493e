import { emailSchema } from "@rivalry/core/api";
import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";

import { ErrorCard } from "@/components/states/StateCard";
import { Page } from "@/components/ui/Page";
import { Screen, goBack } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { serverUrl } from "@/constants/api";
import { useIsSignedIn } from "@/data/sharing/account";
import { calls } from "@/data/sharing/calls";
import { send } from "@/lib/server";
import { t } from "@/locales";

import { CodeStep } from "./components/CodeStep";
import { ProviderOption } from "./components/ProviderOption";
import { StepForm } from "./components/StepForm";
import { answerCallers } from "./utils/signInFlow";

export function SignInScreen(): ReactNode {
  const [isSignedIn, isFocused] = [useIsSignedIn(), useIsFocused()];
  useEffect(() => {
    if (isSignedIn && isFocused) goBack();
  }, [isSignedIn, isFocused]);
  useEffect(() => answerCallers, []);

  return (
    <Screen title={t("signIn.title")}>
      <Page>
        {serverUrl() === null ? (
          <ErrorCard title={t("signIn.unavailable")} message={t("server.noServer")} />
        ) : (
          <Steps />
        )}
      </Page>
    </Screen>
  );
}

function Steps(): ReactNode {
  const [{ email, hasCode }, setStep] = useState({ email: "", hasCode: false });
  if (hasCode) return <CodeStep email={email} onBack={() => setStep({ email, hasCode: false })} />;

  async function requestCode(address: string): Promise<void> {
    await send(calls.requestCode(address));
    setStep({ email: address, hasCode: true });
  }

  return (
    <>
      <Txt tone="quiet">{t("signIn.why")}</Txt>
      <StepForm
        testID="email"
        label={t("signIn.email")}
        hint={t("signIn.noAddressKept")}
        autoComplete="email"
        inputMode="email"
        initialText={email}
        schema={emailSchema}
        invalidMessage={t("signIn.badEmail")}
        submitLabel={t("signIn.sendCode")}
        onSubmit={requestCode}
      />
      <ProviderOption />
    </>
  );
}
