import type { Clan } from "@rivalry/core/clan";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { renameClan } from "@/data/clans";
import { t } from "@/locales";

import { useClanNameField } from "../hooks/useClanNameField";

export function RenameClanSheet({ clan, onClose }: { clan: Clan; onClose: () => void }): ReactNode {
  const { fieldProps, validate } = useClanNameField(clan.name, clan.id);
  const save = useMutation({
    mutationFn: (name: string) => renameClan(clan.id, name),
    onSuccess: onClose,
  });

  async function rename(): Promise<void> {
    const name = await validate();
    if (name !== null) save.mutate(name);
  }

  return (
    <Sheet title={t("clans.rename")} onClose={onClose}>
      <Field
        {...fieldProps}
        autoFocus
        error={fieldProps.error ?? (save.isError ? t("storage.writeFailed.title") : undefined)}
        onSubmitEditing={rename}
        after={<Button kind="main" label={t("common.save")} onPress={rename} />}
      />
    </Sheet>
  );
}
