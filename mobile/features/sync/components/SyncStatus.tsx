import { coolsDownAt, pauseEnd, type TrackedPlayer } from "@rivalry/core/player";
import { useState, type ReactNode } from "react";

import { Notice } from "@/components/states/Notice";
import { Bar } from "@/components/ui/Bar";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import type { Records } from "@/data/storage/records";
import { useTracker } from "@/data/store";
import { priorityPlayerIds } from "@/data/sync/priorities";
import { t } from "@/locales";

import type { Sync } from "../hooks/useSync";
import { useIsOffline, useIsSyncing, useUnreadPlayers } from "../hooks/useSyncProgress";
import { useWait } from "../hooks/useWait";
import { describeProblems } from "../utils/outcome";

/** A run of up to this many is over in a moment or two, and a bar would only make the page jump. */
const MAX_UNSHOWN_PLAYERS = 5;

type Props = {
  sync: Sync;
  /** Shows "Synced 37/100" for a run of any size, and keeps it when the run is over. */
  keepsCount?: boolean;
};

/** How far the sync of a screen's players has come and, where it has to wait, why and for how long. */
export function SyncStatus({ sync, keepsCount = false }: Props): ReactNode {
  const { playerIds } = sync;
  const unread = useUnreadPlayers(playerIds);
  const isSyncing = useIsSyncing(playerIds);
  const isOffline = useIsOffline();
  const isPaused = useTracker((state) => pauseEnd(state.sync.pause, Date.now()) !== null);
  const isGroupSync = useTracker((state) => keepsCount && isSyncOfGroup(state, playerIds));

  const [wasCounting, setCounting] = useState(false);
  const isCounting = keepsCount
    ? wasCounting || isGroupSync || sync.wasAsked
    : !isOffline && unread.length > (wasCounting ? 0 : MAX_UNSHOWN_PLAYERS);
  if (isCounting !== wasCounting) setCounting(isCounting);

  const isWaiting = unread.length > 0 && !isSyncing;
  const isFailing = isPaused || unread.some(({ syncState }) => syncState === "error");
  const isRetrying = isFailing || unread.some(({ syncState }) => syncState === "notFound");
  const showsWait = isWaiting && !isOffline && isRetrying;
  if (!isCounting && !showsWait) return null;

  return (
    <Column>
      {isCounting && <Progress playerIds={playerIds} unreadCount={unread.length} />}
      {isWaiting && isOffline && (
        <Txt kind="small" tone="quiet">
          {t("sync.awaitsNetwork")}
        </Txt>
      )}
      {showsWait && <Countdown players={unread} onRetry={isFailing ? sync.retry : null} />}
    </Column>
  );
}

/** A sync of just me and my rivals must not read as one of the whole group. */
function isSyncOfGroup(records: Records, playerIds: readonly string[]): boolean {
  const priorityIds = priorityPlayerIds(records);
  const players = playerIds.flatMap((id) => records.players.get(id) ?? []);
  return (
    records.sync.unreadIds.some((id) => !priorityIds.has(id) && playerIds.includes(id)) ||
    players.every((player) => coolsDownAt(player, Date.now()) !== null)
  );
}

type ProgressProps = { playerIds: readonly string[]; unreadCount: number };

function Progress({ playerIds, unreadCount }: ProgressProps): ReactNode {
  const total = playerIds.length;
  const finished = total - unreadCount;
  const problems = useTracker((state) => describeProblems(playerIds, state.players));
  const count = t("sync.progress", { finished, total });
  return (
    <Column space="xs">
      <Row style={{ alignItems: "flex-start" }}>
        <Txt kind="small" testID="sync-progress">
          {count}
        </Txt>
        <Txt kind="small" tone="trail" align="right" grow tight={unreadCount > 0}>
          {problems}
        </Txt>
      </Row>
      <Bar thin label={count} parts={[{ fraction: finished / Math.max(1, total), tone: "gold" }]} />
    </Column>
  );
}

type CountdownProps = { players: readonly TrackedPlayer[]; onRetry: (() => void) | null };

function Countdown({ players, onRetry }: CountdownProps): ReactNode {
  const countdown = t("sync.countdown", { wait: useWait(players) });
  return onRetry ? (
    <Notice
      title={t("sync.notAnswering")}
      message={countdown}
      action={<Button kind="quiet" label={t("common.retry")} onPress={onRetry} />}
    />
  ) : (
    <Txt kind="small" tone="quiet" role="timer">
      {countdown}
    </Txt>
  );
}
