import type { Doubt, Reading, TrackedPlayer } from "@rivalry/core/player";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { renamePlayer, type Identity } from "@/data/players/renamePlayer";
import { t } from "@/locales";

import { AccountsCompared } from "./AccountsCompared";

type Props = {
  player: TrackedPlayer;
  /** The name that gave the reading. */
  name: string;
  reading: Reading;
  doubt: Doubt;
  onChangedName: () => void;
  onAnswered?: () => void;
};

/** Asks whose stats a doubtful reading holds, and acts on the answer. */
export function DoubtQuestion({ name, onChangedName, onAnswered, ...compared }: Props): ReactNode {
  const { player, reading, doubt } = compared;
  const [isConfirming, setConfirming] = useState(false);
  const answer = useMutation({
    mutationFn: (identity: Identity) => renamePlayer(player.id, name, reading, identity),
    onSuccess: (isDone) => isDone && onAnswered?.(),
  });
  const snapshots = t("player.losses.snapshots", { count: player.snapshotCount });
  return (
    <Column space="ms">
      <Txt kind="small" tone="quiet">
        {t(`doubt.${doubt}`, { name })}
      </Txt>
      <AccountsCompared {...compared} />
      {answer.isError && <ErrorText message={t("storage.writeFailed.title")} />}
      {answer.data === false && <ErrorText message={t("player.alreadyTracked", { name })} />}
      {isConfirming ? (
        <Column>
          <Txt kind="note">{t("doubt.deletes", { name: player.name, snapshots })}</Txt>
          <Button label={t("common.cancel")} onPress={() => setConfirming(false)} />
          <Button
            testID="answer-yes"
            kind="danger"
            label={t("doubt.startAnew")}
            busy={answer.isPending}
            onPress={() => answer.mutate("wrongPerson")}
          />
        </Column>
      ) : (
        <Row wrap>
          <Button
            grow
            testID="doubt-same-player"
            label={t("doubt.samePlayer")}
            busy={answer.isPending}
            onPress={() => answer.mutate("samePlayer")}
          />
          <Button
            grow
            testID="doubt-changed-name"
            label={t("doubt.changedName")}
            onPress={onChangedName}
          />
          <Button
            grow
            testID="doubt-wrong-person"
            label={t("doubt.wrongPerson")}
            onPress={() => setConfirming(true)}
          />
        </Row>
      )}
    </Column>
  );
}
