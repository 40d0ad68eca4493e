import type { Rivalry } from "@rivalry/core/rivalry";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { confirmLoss } from "@/components/ui/ask";
import { Menu } from "@/components/ui/Menu";
import { goBack } from "@/components/ui/Screen";
import { deleteRivalry } from "@/data/rivalries";
import { ignoreSaveError } from "@/data/transact";
import type { Duel } from "@/features/scores";
import { t } from "@/locales";

export function RivalryMenu({ rivalry, duel }: { rivalry: Rivalry; duel: Duel }): ReactNode {
  const names = { me: duel.me.name, rival: duel.rival.name };
  async function askToDelete(): Promise<void> {
    const message = t(
      rivalry.remoteId === null ? "rivalry.deleteMessage" : "rivalry.deleteSharedMessage",
      names,
    );
    if (await confirmLoss(t("rivalry.deleteTitle"), message, t("common.delete")))
      await deleteRivalry(rivalry.id).then(goBack, ignoreSaveError);
  }
  return (
    <Menu
      title={t("score.pair", names)}
      items={[
        { label: t("rivalry.delete"), icon: Trash, isDestructive: true, onPress: askToDelete },
      ]}
    />
  );
}
