import { MAX_TRACKED_PLAYERS } from "@rivalry/core/player";
import { useMutation } from "@tanstack/react-query";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { confirmLoss } from "@/components/ui/ask";
import { Button } from "@/components/ui/Button";
import { surfaces } from "@/components/ui/Card";
import { ErrorText } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { gap, palette } from "@/constants/theme";
import { revokeChallenge } from "@/data/sharing/challenges";
import type { StoredChallenge } from "@/data/sharing/schema";
import { describeServerFailure, withSignIn } from "@/features/account";
import { nullOn } from "@/lib/server";
import { t } from "@/locales";
import { day } from "@/locales/format";

type Props = { challenge: StoredChallenge; onPress: () => void };

/** An open challenge, or an accepted one whose rivalry waits for room on the phone. */
export function WaitingRow({ challenge, onPress }: Props): ReactNode {
  const isOpen = challenge.status === "open";
  const { mutate, error, isPending } = useMutation({
    // One that has been accepted meanwhile is left alone, and the user is told who accepted it.
    mutationFn: (wasOpen: boolean) =>
      withSignIn(() => revokeChallenge(challenge.id, wasOpen)).catch(nullOn("challengeUsed")),
  });

  async function revoke(): Promise<void> {
    const message = isOpen
      ? t("challenge.revokeMessage")
      : t("challenge.revokeAcceptedMessage", { name: challenge.partnerName });
    const isRetry = error && isOpen;
    if (isRetry || (await confirmLoss(t("challenge.revokeTitle"), message, t("challenge.revoke"))))
      mutate(isOpen);
  }

  return (
    <Column space="none" style={[surfaces.card, styles.card]}>
      <Row>
        <ListRow
          testID="waiting-challenge"
          before={<Hourglass color={palette.gold} size={20} />}
          title={
            isOpen
              ? t("challenge.waiting")
              : t("challenge.update.accepted", { name: challenge.partnerName })
          }
          detail={
            isOpen
              ? t("challenge.expires", { when: day(challenge.expiresAt) })
              : t("challenge.noRoom", { limit: MAX_TRACKED_PLAYERS })
          }
          after={false}
          onPress={onPress}
          style={styles.link}
        />
        <Button
          kind="quiet"
          label={t(error ? "common.retry" : "challenge.revoke")}
          busy={isPending}
          onPress={revoke}
        />
      </Row>
      {error && (
        <Column style={styles.failure}>
          <ErrorText message={`${t("challenge.notRevoked")} ${describeServerFailure(error)}`} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: gap.md, paddingRight: gap.sm },
  link: { flex: 1, borderBottomWidth: 0 },
  failure: { paddingBottom: gap.ms },
});
