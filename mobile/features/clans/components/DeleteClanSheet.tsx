import type { Clan } from "@rivalry/core/clan";
import { byName } from "@rivalry/core/player";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { goBack } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { deleteClan, trackedOnlyThrough } from "@/data/clans";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";

import { listNames } from "../utils/rosterText";

export function DeleteClanSheet({ clan, onClose }: { clan: Clan; onClose: () => void }): ReactNode {
  const dependants = useTracker(
    useShallow((state) => trackedOnlyThrough(clan, state).sort(byName)),
  );
  const competitionCount = useTracker(
    ({ competitions }) =>
      [...competitions.values()].filter(({ clanId }) => clanId === clan.id).length,
  );
  const count = dependants.length;

  function remove(untrack: boolean): void {
    onClose();
    deleteClan(clan.id, { untrack }).then(goBack, ignoreSaveError);
  }

  return (
    <Sheet title={t("clans.deleteTitle", { name: clan.name })} onClose={onClose}>
      {competitionCount > 0 && (
        <Txt tone="quiet">{t("clans.deleteCompetitions", { count: competitionCount })}</Txt>
      )}
      <Txt tone="quiet">{t("clans.deleteMessage", { count })}</Txt>
      {count > 0 && <Txt kind="note">{listNames(dependants.map(({ name }) => name))}</Txt>}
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
    </Sheet>
  );
}
