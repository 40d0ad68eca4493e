import type { Clan } from "@rivalry/core/clan";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { renameClan } from "@/data/clans";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";

import { useClanNameField } from "../hooks/useClanNameField";

export function RenameClanSheet({ clan, onClose }: { clan: Clan; onClose: () => void }): ReactNode {
  const { fieldProps, validate } = useClanNameField(clan.name, clan.id);

  async function rename(): Promise<void> {
    const name = await validate();
    if (name !== null) await renameClan(clan.id, name).catch(ignoreSaveError).finally(onClose);
  }

  return (
    <Sheet title={t("clans.rename")} onClose={onClose}>
      <Field
        {...fieldProps}
        autoFocus
        onSubmitEditing={rename}
        after={<Button kind="main" label={t("common.save")} onPress={rename} />}
      />
    </Sheet>
  );
}
