import type { TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";

import { Notice } from "@/components/states/Notice";
import { Button } from "@/components/ui/Button";
import { acceptHeldBack } from "@/data/players/snapshots";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";

export function PlayerNotice({
  player,
  onEditName,
}: {
  player: TrackedPlayer;
  onEditName: () => void;
}): ReactNode {
  const editName = <Button grow label={t("player.editName")} onPress={onEditName} />;
  if (player.syncState === "notFound") {
    return (
      <Notice title={t("lookup.notFound")} message={t("player.notFoundHelp")}>
        {editName}
      </Notice>
    );
  }
  if (!player.heldBack) return null;
  return (
    <Notice title={t("player.heldBack.title")} message={t("player.heldBack.message")}>
      {editName}
      <Button
        grow
        label={t("player.heldBack.accept")}
        onPress={() => acceptHeldBack(player.id).catch(ignoreSaveError)}
      />
    </Notice>
  );
}
