import type { TrackedPlayer } from "@rivalry/core/player";
import Swords from "lucide-react-native/icons/swords";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { confirmLoss } from "@/components/ui/ask";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { goBack } from "@/components/ui/Screen";
import { toast } from "@/components/ui/toast";
import { setAsMe } from "@/data/players/addPlayer";
import { belongingsOf, removePlayer } from "@/data/players/removePlayer";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";

import { TakeSnapshotButton } from "./TakeSnapshotButton";

type Props = {
  player: TrackedPlayer;
  scope: string;
  onEditName: () => void;
  onStartRivalry: () => void;
};

export function PlayerActions({ player, scope, onEditName, onStartRivalry }: Props): ReactNode {
  const isMe = useTracker((state) => state.settings.meId === player.id);
  const becomeMe = (): Promise<void> =>
    setAsMe(player.id).then(
      () => toast(t("player.isNowMe", { name: player.name })),
      ignoreSaveError,
    );
  return (
    <Column space="xs">
      <Row wrap>
        <TakeSnapshotButton playerId={player.id} scope={scope} />
        <Button
          grow
          testID="start-rivalry"
          icon={Swords}
          label={t("player.startRivalry")}
          onPress={onStartRivalry}
        />
      </Row>
      <Row wrap style={styles.lesser}>
        {!isMe && <Button kind="quiet" label={t("player.setAsMe")} onPress={becomeMe} />}
        <Button kind="quiet" label={t("player.editName")} onPress={onEditName} />
        <Button kind="quiet" label={t("common.remove")} onPress={() => askToRemove(player)} />
      </Row>
    </Column>
  );
}

async function askToRemove({ id, name, snapshotCount }: TrackedPlayer): Promise<void> {
  const { rivalryIds, raceIds, clanIds } = belongingsOf(useTracker.getState(), id);
  const counts = {
    snapshots: snapshotCount,
    rivalries: rivalryIds.length,
    races: raceIds.length,
    clans: clanIds.length,
  };
  const losses = (["snapshots", "rivalries", "races", "clans"] as const).map((kind) =>
    t(`player.losses.${kind}`, { count: counts[kind] }),
  );
  const message = t("player.removeMessage", { losses: losses.join(", ") });
  if (await confirmLoss(t("player.removeTitle", { name }), message, t("common.remove"))) {
    await removePlayer(id).then(goBack, ignoreSaveError);
  }
}

const styles = StyleSheet.create({ lesser: { justifyContent: "space-evenly" } });
