import { awaitedPlayers, type Competition } from "@rivalry/core/competition";
import { troubleOf, type TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { finishCompetition } from "@/data/competitions";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { FixList } from "@/features/players";
import {
  StaleNote,
  SyncStatus,
  useIsOffline,
  useIsSyncing,
  useUnreadPlayers,
  useWait,
  type Sync,
} from "@/features/sync";
import { t } from "@/locales";

import type { Standings } from "../hooks/useStandings";

type Props = { competition: Competition; standings: Standings; sync: Sync };

/** How fresh the live standings are, and whatever holds up their sync. */
export function CompetitionSync({
  competition,
  standings: { phase, players },
  sync,
}: Props): ReactNode {
  const unread = useUnreadPlayers(sync.playerIds);
  const isSyncing = useIsSyncing(sync.playerIds);
  const isOffline = useIsOffline();
  const isWaiting = unread.length > 0 && !isSyncing && !isOffline;
  const isFailing = unread.some(({ syncState }) => syncState !== "ok");
  const oldest = players
    .filter((player) => !troubleOf(player))
    .sort((one, other) => (one.lastSyncedAt ?? Infinity) - (other.lastSyncedAt ?? Infinity))
    .slice(0, 1);
  return (
    <>
      <SyncStatus keepsCount sync={sync} />
      {isWaiting && !isFailing && <MinuteWait players={unread} />}
      <StaleNote players={oldest} />
      <FixList players={players} />
      {isWaiting && isFailing && phase === "closing" && (
        <FinishWithoutUnread competition={competition} total={players.length} />
      )}
    </>
  );
}

function MinuteWait({ players }: { players: readonly TrackedPlayer[] }): ReactNode {
  return (
    <Txt kind="small" tone="quiet" role="timer">
      {t("competitions.minuteWait", { wait: useWait(players) })}
    </Txt>
  );
}

function FinishWithoutUnread({
  competition,
  total,
}: {
  competition: Competition;
  total: number;
}): ReactNode {
  const players = useTracker((state) => state.players);
  const names = awaitedPlayers(competition, players, competition.closingAt).map(({ name }) => name);
  if (names.length === 0 || names.length === total) return null;
  return (
    <Column space="xs">
      <Button
        testID="competition-finish"
        label={t("competitions.finishWithout", { count: names.length })}
        onPress={() => finishCompetition(competition.id, Date.now()).catch(ignoreSaveError)}
      />
      <Txt kind="small" tone="quiet" align="center">
        {t("competitions.finishWithoutNote", { names: names.join(", ") })}
      </Txt>
    </Column>
  );
}
