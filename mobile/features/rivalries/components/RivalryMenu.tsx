import type { Rivalry, Side } from "@rivalry/core/rivalry";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";

import { confirmLoss } from "@/components/ui/ask";
import { Menu } from "@/components/ui/Menu";
import { goBack } from "@/components/ui/Screen";
import { deleteRivalry } from "@/data/rivalries";
import { ignoreSaveError } from "@/data/transact";
import { RenameSheet } from "@/features/players";
import type { Duel } from "@/features/scores";
import { t } from "@/locales";

export function RivalryMenu({ rivalry, duel }: { rivalry: Rivalry; duel: Duel }): ReactNode {
  const [renamed, setRenamed] = useState<Side | null>(null);
  const names = { me: duel.me.name, rival: duel.rival.name };
  async function askToDelete(): Promise<void> {
    const message = t(
      rivalry.remoteId === null ? "rivalry.deleteMessage" : "rivalry.deleteSharedMessage",
      names,
    );
    if (await confirmLoss(t("rivalry.deleteTitle"), message, t("common.delete")))
      await deleteRivalry(rivalry.id).then(goBack, ignoreSaveError);
  }
  const renames = (["rival", "me"] as const).map((side) => ({
    label: t("rivalry.editName", { name: names[side] }),
    icon: Pencil,
    testID: side === "rival" ? "edit-name" : undefined,
    onPress: () => setRenamed(side),
  }));
  return (
    <>
      <Menu
        title={t("score.pair", names)}
        items={[
          ...renames,
          { label: t("rivalry.delete"), icon: Trash, isDestructive: true, onPress: askToDelete },
        ]}
      />
      {renamed && <RenameSheet player={duel[renamed]} onClose={() => setRenamed(null)} />}
    </>
  );
}
