import type { Clan } from "@rivalry/core/clan";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { goBack } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { deleteClan, trackedOnlyThrough } from "@/data/clans";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";

export function DeleteChoices({ clan, onClose }: { clan: Clan; onClose: () => void }): ReactNode {
  const count = useTracker((state) => trackedOnlyThrough(clan, state).length);
  function remove(untrack: boolean): void {
    onClose();
    deleteClan(clan.id, { untrack }).then(goBack, ignoreSaveError);
  }
  return (
    <>
      <Txt tone="quiet">{t("clans.deleteMessage", { count })}</Txt>
      <Column>
        <Button
          kind="danger"
          label={t(count > 0 ? "clans.deleteAndKeep" : "common.delete")}
          onPress={() => remove(false)}
        />
        {count > 0 && (
          <Button
            kind="danger"
            label={t("clans.deleteAndUntrack", { count })}
            onPress={() => remove(true)}
          />
        )}
        <Button kind="quiet" label={t("common.cancel")} onPress={onClose} />
      </Column>
    </>
  );
}
