import type { TrackedPlayer } from "@rivalry/core/player";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";

import { confirmLoss } from "@/components/ui/ask";
import { Menu } from "@/components/ui/Menu";
import { goBack } from "@/components/ui/Screen";
import { removePlayer } from "@/data/players/removePlayer";
import { linkedToPlayer } from "@/data/storage/linkedRecords";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";

import { RenameSheet } from "./RenameSheet";

export function PlayerMenu({ player }: { player: TrackedPlayer }): ReactNode {
  const [isRenaming, setRenaming] = useState(false);
  const items = [
    {
      label: t("player.editName"),
      icon: Pencil,
      testID: "edit-name",
      onPress: () => setRenaming(true),
    },
    {
      label: t("common.remove"),
      icon: Trash,
      isDestructive: true,
      onPress: () => askToRemove(player),
    },
  ];
  return (
    <>
      <Menu title={player.name} items={items} />
      {isRenaming && <RenameSheet player={player} onClose={() => setRenaming(false)} />}
    </>
  );
}

async function askToRemove({ id, name, snapshotCount }: TrackedPlayer): Promise<void> {
  const linked = linkedToPlayer(useTracker.getState(), id);
  const running = linked.competitions.filter(({ result }) => !result);
  const counts = {
    snapshots: snapshotCount,
    rivalries: linked.rivalries.length,
    races: linked.races.length,
    clans: linked.clans.length,
    competitions: running.length,
  };
  const losses = (["snapshots", "rivalries", "races", "clans", "competitions"] as const)
    .filter((kind) => kind === "snapshots" || counts[kind] > 0)
    .map((kind) => t(`player.losses.${kind}`, { count: counts[kind] }));
  const hasResults = linked.competitions.length > running.length;
  const message = t(hasResults ? "player.removeKeepsResults" : "player.removeMessage", {
    losses: losses.join(", "),
  });
  if (await confirmLoss(t("player.removeTitle", { name }), message, t("common.remove"))) {
    await removePlayer(id).then(goBack, ignoreSaveError);
  }
}
