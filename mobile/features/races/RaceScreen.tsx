import { skillName } from "@rivalry/core/game";
import type { Race } from "@rivalry/core/race";
import type { ReactNode } from "react";

import { MissingScreen } from "@/components/states/MissingScreen";
import { confirmLoss } from "@/components/ui/ask";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Page } from "@/components/ui/Page";
import { Screen, goBack } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { canDeleteRace, deleteRace } from "@/data/races";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { useSharingRefresh } from "@/features/challenges";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { RacerBar } from "./components/RacerBar";
import { RaceStatus } from "./components/RaceStatus";

export function RaceScreen({ id }: { id: string }): ReactNode {
  const race = useTracker((state) => state.races.get(id));
  return race ? <RaceDetail race={race} /> : <MissingScreen message={t("races.missing")} />;
}

function RaceDetail({ race }: { race: Race }): ReactNode {
  const refreshSharing = useSharingRefresh();
  const isShared = race.remoteId !== null;
  const sync = useSync(race.playerIds, isShared ? refreshSharing : undefined);
  // A race lists its creator first.
  const [mine, theirs] = race.isMine ? ([0, 1] as const) : ([1, 0] as const);

  async function remove(): Promise<void> {
    if (!(await confirmLoss(t("races.deleteTitle"), t("races.deleteMessage"), t("common.delete"))))
      return;
    goBack();
    await deleteRace(race.id).catch(ignoreSaveError);
  }

  return (
    <Screen
      title={t("races.one", { skill: skillName(race.skillKey) })}
      actions={<SyncButton sync={sync} />}
    >
      <Page refresh={sync}>
        <RaceStatus race={race} />
        <SyncStatus sync={sync} />
        <Card style={{ gap: gap.lg }}>
          <RacerBar race={race} place={mine} tone="gold" />
          <RacerBar race={race} place={theirs} tone="rival" />
        </Card>
        <Txt kind="small" tone="quiet" align="center">
          {t(isShared ? "races.shared" : "races.local")}
        </Txt>
        {canDeleteRace(race) && <Button kind="danger" label={t("races.delete")} onPress={remove} />}
      </Page>
    </Screen>
  );
}
