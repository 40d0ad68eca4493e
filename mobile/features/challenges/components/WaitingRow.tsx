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
import type { WaitingLink } from "@/data/sharing/document";
import { revokeLink } from "@/data/sharing/links";
import { describeServerFailure, withSignIn } from "@/features/account";
import { t } from "@/locales";
import { day } from "@/locales/format";

type Props = { link: WaitingLink; onPress: () => void };

export function WaitingRow({ link: { id, expiresAt, partnerName }, onPress }: Props): ReactNode {
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => withSignIn(() => revokeLink(id)),
  });

  async function revoke(): Promise<void> {
    const question = [t("challenge.revokeTitle"), t("challenge.revokeMessage")] as const;
    if (error || (await confirmLoss(...question, t("challenge.revoke")))) mutate();
  }

  return (
    <Column space="none" style={[surfaces.card, styles.card]}>
      <Row>
        <ListRow
          testID="waiting-challenge"
          before={<Hourglass color={palette.gold} size={20} />}
          title={
            partnerName
              ? t("challenge.notice.accepted", { name: partnerName })
              : t("challenge.waiting")
          }
          detail={
            partnerName
              ? t("challenge.noRoom", { limit: MAX_TRACKED_PLAYERS })
              : t("challenge.expires", { when: day(expiresAt) })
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
