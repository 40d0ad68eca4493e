import type { TrackedPlayer } from "@rivalry/core/player";
import Swords from "lucide-react-native/icons/swords";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/layout";
import { toast } from "@/components/ui/toast";
import { setAsMe } from "@/data/players/addPlayer";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";

import { NewRivalrySheet, openRivalryWith } from "./NewRivalrySheet";
import { TakeSnapshotButton } from "./TakeSnapshotButton";

export function PlayerActions({ player }: { player: TrackedPlayer }): ReactNode {
  const meId = useTracker((state) => state.settings.meId);
  const [isChoosing, setChoosing] = useState(false);
  const isMe = meId === player.id;

  function startRivalry(): void {
    if (meId !== null && !isMe) openRivalryWith(player.id).catch(ignoreSaveError);
    else setChoosing(true);
  }

  function becomeMe(): void {
    setAsMe(player.id).then(
      () => toast(t("player.isNowMe", { name: player.name })),
      ignoreSaveError,
    );
  }

  return (
    <Row wrap>
      <TakeSnapshotButton player={player} />
      <Button
        grow
        testID="start-rivalry"
        icon={Swords}
        label={t("player.startRivalry")}
        onPress={startRivalry}
      />
      {!isMe && <Button grow kind="quiet" label={t("player.setAsMe")} onPress={becomeMe} />}
      {isChoosing && (
        <NewRivalrySheet rival={isMe ? undefined : player} onClose={() => setChoosing(false)} />
      )}
    </Row>
  );
}
