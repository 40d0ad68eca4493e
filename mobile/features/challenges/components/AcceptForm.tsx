import type { ChallengePreview } from "@rivalry/core/api";
import { openURL } from "expo-linking";
import { router, useNavigation } from "expo-router";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";

import { Monogram } from "@/components/game/Monogram";
import { Button } from "@/components/ui/Button";
import { Hero } from "@/components/ui/Card";
import { Txt } from "@/components/ui/Txt";
import { acceptInvitation, checkAcceptor, rememberInvitation } from "@/data/sharing/invitation";
import { useMe, useTracker } from "@/data/store";
import { describeServerFailure, isWorthRetrying, withSignIn } from "@/features/account";
import { NameForm } from "@/features/players";
import { describeFailure } from "@/features/sync";
import { appLinkTo } from "@/lib/links";
import { t } from "@/locales";
import { dayAndTime } from "@/locales/format";

import { whyRefused } from "../utils/closedLinks";

type Props = {
  id: string;
  challenge: ChallengePreview;
  /** The server says that the link cannot be accepted. */
  onRefused: (error: unknown) => void;
};

export function AcceptForm({ id, challenge, onRefused }: Props): ReactNode {
  const navigation = useNavigation();
  const me = useMe();
  const invitation = useTracker(({ sharing }) => sharing.invitation);
  const [isRetry, setRetry] = useState(false);
  const challenger = { name: challenge.challengerPlayerName };
  const offersApp = Platform.OS === "web" && /Android|iPhone|iPad/.test(navigator.userAgent);

  async function accept(name: string): Promise<string | null> {
    setRetry(false);
    await rememberInvitation({ id, name });
    const acceptor = await checkAcceptor(name, challenger.name);
    if (acceptor.kind === "samePlayer") return t("invitation.samePlayer");
    if (acceptor.kind !== "ready") {
      setRetry(acceptor.kind !== "notFound" && acceptor.kind !== "full");
      return describeFailure(acceptor);
    }
    // The user has gone back during the look-up.
    if (!navigation.isFocused()) return null;

    try {
      const accepted = await withSignIn(() => acceptInvitation(id, acceptor));
      if (!accepted) return t("invitation.needsSignIn");
      const { rivalryId } = accepted;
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
        <Txt kind="heading">{t("invitation.from", challenger)}</Txt>
        <Txt kind="note" tone="quiet">
          {t("invitation.explanation", { when: dayAndTime(challenge.expiresAt) })}
        </Txt>
      </Hero>
      {offersApp && (
        <Button
          kind="main"
          label={t("invitation.openInApp")}
          onPress={() => openURL(appLinkTo(id))}
        />
      )}
      <NameForm
        testID="accept"
        label={t("invitation.me")}
        submitLabel={t(isRetry ? "common.retry" : "invitation.accept")}
        initialName={(invitation?.id === id ? invitation.name : null) ?? me?.name}
        isMain={!offersApp}
        onSubmit={accept}
      />
      <Txt kind="small" tone="quiet">
        {t("invitation.shared", challenger)}
      </Txt>
    </>
  );
}
