import { skillName } from "@rivalry/core/game";
import { isRaceOpen, type Race } from "@rivalry/core/race";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { MissingScreen } from "@/components/states/MissingScreen";
import { confirmLoss } from "@/components/ui/ask";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/layout";
import { Menu } from "@/components/ui/Menu";
import { Page } from "@/components/ui/Page";
import { Screen, goBack } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { canDeleteRace, deleteRace } from "@/data/races";
import { refreshFromServer } from "@/data/sharing/serverQuery";
import { useTracker } from "@/data/store";
import { withOwnReadings } from "@/data/sync/judgeRaces";
import { ignoreSaveError } from "@/data/transact";
import { FixList } from "@/features/players";
import { LastSynced, SyncButton, SyncStatus, useStaleness, useSync } from "@/features/sync";
import { t } from "@/locales";

import { RacerBar } from "./components/RacerBar";
import { RaceStatus } from "./components/RaceStatus";
import { SharingNotice } from "./components/SharingNotice";
import { racersAsRead } from "./utils/racersAsRead";

export function RaceScreen({ id }: { id: string }): ReactNode {
  const race = useTracker((state) => state.races.get(id));
  return race ? <RaceDetail stored={race} /> : <MissingScreen message={t("races.missing")} />;
}

function RaceDetail({ stored }: { stored: Race }): ReactNode {
  const players = useTracker((state) => state.players);
  const meId = useTracker((state) => state.settings.meId);
  const canDelete = useTracker((state) => canDeleteRace(state, stored));
  const race = withOwnReadings({ players }, stored);
  const isShared = race.remoteId !== null;
  const sync = useSync(race.playerIds, isShared ? refreshFromServer : undefined);
  const racers = racersAsRead(race, players);
  const stalenessOf = useStaleness();
  const freshTimes = racers.flatMap((racer) =>
    racer?.lastSyncedAt && !stalenessOf(racer) ? racer.lastSyncedAt : [],
  );
  const places = race.playerIds[1] === meId ? ([1, 0] as const) : ([0, 1] as const);
  const title = t("races.one", { skill: skillName(race.skillKey) });

  async function remove(): Promise<void> {
    if (!(await confirmLoss(t("races.deleteTitle"), t("races.deleteMessage"), t("common.delete"))))
      return;
    goBack();
    await deleteRace(race.id).catch(ignoreSaveError);
  }

  const deletion = { label: t("races.delete"), icon: Trash, isDestructive: true, onPress: remove };
  return (
    <Screen
      title={title}
      actions={
        <>
          <SyncButton sync={sync} />
          {canDelete && <Menu title={title} items={[deletion]} />}
        </>
      }
    >
      <Page refresh={sync}>
        <RaceStatus race={race} />
        {isShared && isRaceOpen(race) && <SharingNotice race={race} />}
        <SyncStatus sync={sync} />
        <Card style={{ gap: gap.lg }}>
          {places.map((place) => (
            <RacerBar
              key={place}
              race={race}
              place={place}
              player={racers[place]}
              tone={race.playerIds[place] === meId ? "gold" : "rival"}
            />
          ))}
        </Card>
        {isRaceOpen(race) && (
          <FixList players={race.playerIds.flatMap((id) => players.get(id) ?? [])} />
        )}
        <Column space="xs">
          <Txt kind="small" tone="quiet" align="center">
            {t(isShared ? "races.shared" : "races.local")}
          </Txt>
          {isRaceOpen(race) && freshTimes.length > 0 && (
            <LastSynced align="center" at={Math.min(...freshTimes)} />
          )}
        </Column>
      </Page>
    </Screen>
  );
}
