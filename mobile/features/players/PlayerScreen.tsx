import type { TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";

import { MissingScreen } from "@/components/states/MissingScreen";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { usePlayer } from "@/data/store";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { PlayerActions } from "./components/PlayerActions";
import { PlayerHero } from "./components/PlayerHero";
import { PlayerMenu } from "./components/PlayerMenu";
import { PlayerNotice } from "./components/PlayerNotice";
import { PlayerStats } from "./components/PlayerStats";

export function PlayerScreen({ id }: { id: string }): ReactNode {
  const player = usePlayer(id);
  return player ? (
    <PlayerDetail player={player} />
  ) : (
    <MissingScreen message={t("missing.player")} />
  );
}

function PlayerDetail({ player }: { player: TrackedPlayer }): ReactNode {
  const sync = useSync([player.id]);
  return (
    <Screen
      title={player.name}
      actions={
        <>
          <SyncButton sync={sync} />
          <PlayerMenu player={player} />
        </>
      }
    >
      <Page refresh={sync}>
        <PlayerHero player={player} />
        <PlayerNotice player={player} />
        <SyncStatus sync={sync} />
        <PlayerActions player={player} />
        {player.stats && <PlayerStats player={player} />}
      </Page>
    </Screen>
  );
}
