import { SECOND_MS } from "@rivalry/core/time";
import type { ReactNode } from "react";

import { Notice } from "@/components/states/Notice";
import { Bar } from "@/components/ui/Bar";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { useNow } from "@/components/ui/useNow";
import { useTracker } from "@/data/store";
import { countFinished, useSyncRuns, type SyncRun } from "@/data/sync/runStore";
import { t } from "@/locales";
import { waitUntil } from "@/locales/format";

import type { Sync } from "../hooks/useSync";
import { describeProblems, hasFailed } from "../utils/outcome";

/** A run of up to this many is over in a moment or two, and a bar would only make the page jump. */
const MAX_UNSHOWN_PLAYERS = 5;

type Props = {
  sync: Sync;
  /** Shows "Synced 37/100" for a run of any size, and keeps it when the run is over. */
  keepsCount?: boolean;
};

/** A run's progress, its countdown, and what went wrong, with Retry. */
export function SyncStatus({ sync, keepsCount = false }: Props): ReactNode {
  const run = useSyncRuns((runs) => runs.get(sync.scope));
  const isFailing = useTracker((state) => hasFailed(run, state.players));
  if (!run) return null;

  const isLong = run.phase === "running" && run.playerIds.length > MAX_UNSHOWN_PLAYERS;
  const showsCount = run.phase !== "offline" && (keepsCount || isLong);
  if (!showsCount && !isFailing && run.resumesAt === null) return null;

  return (
    <Column>
      {showsCount && <Progress run={run} />}
      {run.resumesAt !== null && <Countdown until={run.resumesAt} />}
      {isFailing && (
        <Notice
          title={t("sync.notAnswering")}
          message={t(run.phase === "stopped" ? "sync.stopped" : "sync.savedStay")}
        >
          <Button grow label={t("common.retry")} onPress={sync.retry} />
        </Notice>
      )}
    </Column>
  );
}

function Progress({ run }: { run: SyncRun }): ReactNode {
  const [finished, total] = [countFinished(run), run.playerIds.length];
  const problems = useTracker((state) => describeProblems(run, state.players));
  const count = t("sync.progress", { finished, total });
  return (
    <Column space="xs">
      <Row style={{ alignItems: "flex-start" }}>
        <Txt kind="small" testID="sync-progress">
          {count}
        </Txt>
        <Txt kind="small" tone="trail" align="right" grow tight={run.phase === "running"}>
          {problems}
        </Txt>
      </Row>
      <Bar thin label={count} parts={[{ fraction: finished / Math.max(1, total), tone: "gold" }]} />
    </Column>
  );
}

function Countdown({ until }: { until: number }): ReactNode {
  const now = useNow(SECOND_MS);
  return (
    <Txt kind="small" tone="quiet" role="timer">
      {t("sync.countdown", { wait: waitUntil(until, now) })}
    </Txt>
  );
}
