import type { Competition } from "@rivalry/core/competition";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { confirmLoss } from "@/components/ui/ask";
import { Menu } from "@/components/ui/Menu";
import { goBack } from "@/components/ui/Screen";
import { closeCompetition, deleteCompetition } from "@/data/competitions";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";

type Props = { competition: Competition; isRunning: boolean };

export function CompetitionMenu({ competition: { id, name }, isRunning }: Props): ReactNode {
  const end = {
    icon: Flag,
    label: t("competitions.endNow"),
    onPress: async () =>
      (await confirmLoss(
        t("competitions.endTitle", { name }),
        t("competitions.endMessage"),
        t("competitions.endNow"),
      )) && closeCompetition(id).catch(ignoreSaveError),
  };
  const remove = {
    icon: Trash,
    label: t("competitions.delete"),
    isDestructive: true,
    onPress: async () =>
      (await confirmLoss(
        t("clans.deleteTitle", { name }),
        t("competitions.deleteMessage"),
        t("common.delete"),
      )) && deleteCompetition(id).then(goBack, ignoreSaveError),
  };
  return <Menu title={name} items={isRunning ? [end, remove] : [remove]} />;
}
