import type { Stats } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { MissingScreen } from "@/components/states/MissingScreen";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useGrowingLimit } from "@/components/ui/useGrowingLimit";
import { useMe, usePlayer } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { BossList } from "./components/BossList";
import { NewRivalrySheet, openRivalryWith } from "./components/NewRivalrySheet";
import { PlayerActions } from "./components/PlayerActions";
import { PlayerHero } from "./components/PlayerHero";
import { PlayerNotice } from "./components/PlayerNotice";
import { RenameSheet } from "./components/RenameSheet";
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
  const me = useMe();
  const sync = useSync(`player:${player.id}`, () => [player.id]);
  const [sheet, setSheet] = useState<"rename" | "rivalry" | null>(null);
  const isMe = me?.id === player.id;
  const closeSheet = (): void => setSheet(null);
  const editName = (): void => setSheet("rename");

  function startRivalry(): void {
    if (me && !isMe) openRivalryWith(player.id).catch(ignoreSaveError);
    else setSheet("rivalry");
  }

  return (
    <Screen title={player.name} actions={<SyncButton sync={sync} />}>
      <Page refresh={sync}>
        <PlayerHero player={player} />
        <PlayerNotice player={player} onEditName={editName} />
        <SyncStatus sync={sync} />
        <PlayerActions
          player={player}
          scope={sync.scope}
          onEditName={editName}
          onStartRivalry={startRivalry}
        />
        {player.stats && <StatRows player={player} stats={player.stats} />}
      </Page>
      {sheet === "rename" && (
        <RenameSheet
          player={player}
          onClose={closeSheet}
          onMerged={(id) => router.setParams({ id })}
        />
      )}
      {sheet === "rivalry" && (
        <NewRivalrySheet rival={isMe ? undefined : player} onClose={closeSheet} />
      )}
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
        note={player.board === "ironman" ? t("player.ironmanRanks") : undefined}
      />
      <SkillGrid playerId={player.id} stats={stats} limit={Math.min(limit, skillCount)} />
      {limit > skillCount && <BossList stats={stats} limit={limit - skillCount} />}
    </>
  );
}
