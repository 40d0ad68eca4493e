import type { ChallengePreview } from "@rivalry/core/api";
import { openURL } from "expo-linking";
import { router, useNavigation } from "expo-router";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";

import { Monogram } from "@/components/game/Monogram";
import { Button } from "@/components/ui/Button";
import { Hero } from "@/components/ui/Card";
import { Txt } from "@/components/ui/Txt";
import { acceptChallenge, checkAcceptor, setPendingAccept } from "@/data/sharing/challenges";
import { useMe, useTracker } from "@/data/store";
import { describeServerFailure, isWorthRetrying, withSignIn } from "@/features/account";
import { NameForm } from "@/features/players";
import { describeFailure } from "@/features/sync";
import { appLinkTo } from "@/lib/links";
import { t } from "@/locales";
import { dayAndTime } from "@/locales/format";

import { rivalryIdOf } from "../hooks/useChallenge";
import { whyRefused } from "../utils/whyClosed";

type Props = {
  id: string;
  challenge: ChallengePreview;
  /** The server says that the challenge cannot be accepted. */
  onRefused: (error: unknown) => void;
};

export function AcceptForm({ id, challenge, onRefused }: Props): ReactNode {
  const navigation = useNavigation();
  const me = useMe();
  const pending = useTracker(({ sharing }) => sharing.pendingAccept);
  const [isRetry, setRetry] = useState(false);
  const challenger = { name: challenge.challengerPlayerName };
  const offersApp = Platform.OS === "web" && /Android|iPhone|iPad/.test(navigator.userAgent);

  async function accept(name: string): Promise<string | null> {
    setRetry(false);
    await setPendingAccept({ id, name });
    const acceptor = await checkAcceptor(name, challenger.name);
    if (acceptor.kind === "samePlayer") return t("accept.samePlayer");
    if (acceptor.kind !== "ready") {
      setRetry(acceptor.kind !== "notFound" && acceptor.kind !== "full");
      return describeFailure(acceptor);
    }
    // The user has gone back during the look-up.
    if (!navigation.isFocused()) return null;

    try {
      const accepted = await withSignIn(() => acceptChallenge(id, acceptor));
      if (accepted === null) return t("accept.needsSignIn");
      const rivalryId = rivalryIdOf(id);
      if (navigation.isFocused())
        router.replace(rivalryId ? `/rivalry/${rivalryId}` : "/rivalries");
      return null;
    } catch (error) {
      if (whyRefused(error)) onRefused(error);
      setRetry(isWorthRetrying(error));
      return describeServerFailure(error);
    }
  }

  return (
    <>
      <Hero>
        <Monogram name={challenger.name} tone="rival" />
        <Txt kind="heading">{t("accept.from", challenger)}</Txt>
        <Txt kind="note" tone="quiet">
          {t("accept.explanation", { when: dayAndTime(challenge.expiresAt) })}
        </Txt>
      </Hero>
      {offersApp && (
        <Button kind="main" label={t("accept.openInApp")} onPress={() => openURL(appLinkTo(id))} />
      )}
      <NameForm
        testID="accept"
        label={t("accept.me")}
        submitLabel={t(isRetry ? "common.retry" : "accept.accept")}
        initialName={(pending?.id === id ? pending.name : null) ?? me?.name}
        isMain={!offersApp}
        onSubmit={accept}
      />
      <Txt kind="small" tone="quiet">
        {t("accept.shared", challenger)}
      </Txt>
    </>
  );
}
