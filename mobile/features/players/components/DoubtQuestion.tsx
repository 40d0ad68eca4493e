import type { Doubt, Reading, TrackedPlayer } from "@rivalry/core/player";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { renamePlayer, type Identity } from "@/data/players/renamePlayer";
import { t } from "@/locales";

import { AccountsCompared } from "./AccountsCompared";

const DOUBLE_TAP_MS = 400;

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
  return (
    <Column space="ms">
      <Txt kind="small" tone="quiet">
        {t(`doubt.${doubt}`, { name })}
      </Txt>
      <AccountsCompared {...compared} />
      {answer.isError && <ErrorText message={t("storage.writeFailed.title")} />}
      {answer.data === false && <ErrorText message={t("player.alreadyTracked", { name })} />}
      {isConfirming ? (
        <StartAnew
          player={player}
          busy={answer.isPending}
          onConfirm={() => answer.mutate("wrongPerson")}
          onCancel={() => setConfirming(false)}
        />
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

type StartAnewProps = {
  player: TrackedPlayer;
  busy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

function StartAnew({ player, busy, onConfirm, onCancel }: StartAnewProps): ReactNode {
  // The button appears under the finger, where a double tap would press it.
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  const snapshots = t("player.losses.snapshots", { count: player.snapshotCount });
  return (
    <Column>
      <Txt kind="note">{t("doubt.deletes", { name: player.name, snapshots })}</Txt>
      <Button
        testID="answer-yes"
        kind="danger"
        label={t("doubt.startAnew")}
        busy={busy}
        disabled={!isReady}
        onPress={onConfirm}
      />
      <Button kind="quiet" label={t("common.cancel")} onPress={onCancel} />
    </Column>
  );
}
