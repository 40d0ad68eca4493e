import type { Stats } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";

import { MissingScreen } from "@/components/states/MissingScreen";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useGrowingLimit } from "@/components/ui/useGrowingLimit";
import { usePlayer } from "@/data/store";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { BossList } from "./components/BossList";
import { PlayerActions } from "./components/PlayerActions";
import { PlayerHero } from "./components/PlayerHero";
import { PlayerMenu } from "./components/PlayerMenu";
import { PlayerNotice } from "./components/PlayerNotice";
import { SkillGrid } from "./components/SkillGrid";

const FIRST_ROWS = 12;
const ROWS_PER_STEP = 24;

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
        {player.stats && <StatRows player={player} stats={player.stats} />}
      </Page>
    </Screen>
  );
}

function StatRows({ player, stats }: { player: TrackedPlayer; stats: Stats }): ReactNode {
  const skillCount = Object.keys(stats.skills).length;
  const limit = useGrowingLimit(
    FIRST_ROWS,
    ROWS_PER_STEP,
    skillCount + Object.keys(stats.bosses).length,
  );
  return (
    <>
      <SectionTitle
        title={t("game.skills")}
        note={player.table === "ironman" ? t("player.ironmanRanks") : undefined}
      />
      <SkillGrid playerId={player.id} stats={stats} limit={Math.min(limit, skillCount)} />
      {limit > skillCount && <BossList stats={stats} limit={limit - skillCount} />}
    </>
  );
}
