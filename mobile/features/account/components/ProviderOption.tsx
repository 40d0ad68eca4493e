import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Notice } from "@/components/states/Notice";
import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/Field";
import { Txt } from "@/components/ui/Txt";
import { signIn } from "@/data/sharing/account";
import { calls } from "@/data/sharing/calls";
import { askProviderForIdToken } from "@/lib/provider";
import { providerRequest } from "@/lib/providerRequest";
import { ServerError, failedWith, send } from "@/lib/server";
import { t } from "@/locales";

import { describeServerFailure } from "../utils/failureText";

/** The provider's button where the server has one. Asking also shows whether the server is there. */
export function ProviderOption(): ReactNode {
  const offer = useQuery({
    queryKey: ["providerOffer"],
    queryFn: () => send(calls.providerOffer()),
    refetchOnWindowFocus: false,
  });
  const attempt = useMutation({ mutationFn: signInWithProvider });

  if (offer.data && providerRequest(offer.data)) {
    const name = offer.data.issuer.replace(/^https?:\/\/|[:/].*$/g, "");
    return (
      <>
        <Txt kind="small" tone="quiet" align="center">
          {t("signIn.or")}
        </Txt>
        <Button
          testID="provider-sign-in"
          label={t("signIn.provider", { name })}
          busy={attempt.isPending}
          onPress={() => attempt.mutate()}
        />
        {attempt.error && <ErrorText message={describeServerFailure(attempt.error)} />}
      </>
    );
  }
  if (!offer.error || failedWith(offer.error, "notFound")) return null;
  return (
    <Notice title={t("signIn.unavailable")} message={describeServerFailure(offer.error)}>
      <Button grow label={t("common.retry")} onPress={offer.refetch} />
    </Notice>
  );
}

async function signInWithProvider(): Promise<void> {
  // Asked for anew, since a nonce works once and not for long.
  const offer = await send(calls.providerOffer());
  const idToken = await askProviderForIdToken(offer).catch(() => {
    throw new ServerError("providerRefused");
  });
  if (idToken !== null) await signIn(calls.verifyIdToken(idToken));
}
