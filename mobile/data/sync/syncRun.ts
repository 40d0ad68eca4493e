import { coolsDownAt, wasLastAttemptAnswered } from "@rivalry/core/player";

import { currentDatabase, perDatabase, type Database } from "../database";
import { useTracker } from "../store";
import { priorityPlayerIds, withFellowRacers } from "./priorities";
import { isProblem, openProblems } from "./problems";
import { countBackOffs, pausedUntil } from "./queue";
import { setRun, useSyncRuns, type Attempt, type SyncRun } from "./runStore";
import { lastAttemptOf, pendingPlayerIds, syncPlayer, type SyncOptions } from "./syncPlayer";
import { judgeContests } from "./verdicts";

export type RunOptions = SyncOptions & {
  /** The user asked, so players whose last call failed are waited for and tried again. */
  asked?: boolean;
  /** Look up only these. The others count with what is known of them. */
  only?: readonly string[];
};

/** Only the newest run of a scope reports to it. */
const ownersOf = perDatabase(() => new Map<string, symbol>());

/** Syncs players as one run, whose progress is in `useSyncRuns` under `scope`. Gives its last state. */
export async function syncPlayers(
  scope: string,
  playerIds: readonly string[],
  options: RunOptions = {},
): Promise<SyncRun> {
  const db = currentDatabase();
  const owner = Symbol(scope);
  ownersOf(db).set(scope, owner);
  const isCurrent = (): boolean => db.isOpen && ownersOf(db).get(scope) === owner;

  const { only = playerIds, manual = false } = options;
  // Those whom an earlier run has queued are waited for, or the count would end short.
  const pending = pendingPlayerIds(db);
  const wanted = playerIds.filter((id) => only.includes(id) || pending.has(id));
  let run: SyncRun = {
    phase: "running",
    playerIds,
    attempts: knownAttempts(playerIds, wanted),
    startedAt: Date.now(),
    resumesAt: null,
    manual,
  };
  const report = (change: Partial<SyncRun>): SyncRun => {
    run = { ...run, ...change };
    if (isCurrent()) setRun(scope, run);
    return run;
  };
  const onAttempt = (id: string, attempt: Attempt): void => {
    if (playerIds.includes(id)) report({ attempts: new Map(run.attempts).set(id, attempt) });
  };

  report({});
  if (await db.deps.isOffline()) return report({ phase: "offline" });

  const wait = findWait(db, wanted, options.asked ?? false);
  let phase = await runPass(db, wanted, options, onAttempt);
  if (wait && phase !== "offline" && (phase === "done" || wait.isPause)) {
    report({ phase: "waiting", resumesAt: wait.until });
    await db.sleepUntil(wait.until);
    if (!isCurrent()) return run;
    if (await db.deps.isOffline()) return report({ phase: "offline", resumesAt: null });

    const attempts = new Map([...run.attempts].filter(([id]) => !wait.ids.includes(id)));
    report({ phase: "running", resumesAt: null, attempts });
    phase = await runPass(db, wait.ids, options, onAttempt);
  }
  return report({ phase });
}

/** Tries again whoever is in trouble among the scope's last run or, with no such run, these players. */
export function retryRun(scope: string, playerIds: readonly string[]): Promise<SyncRun> {
  const last = useSyncRuns.getState().get(scope);
  const { players } = useTracker.getState();
  const ids = (last?.playerIds ?? playerIds).filter((id) => players.has(id));
  const troubles = [...knownAttempts(ids, []), ...(last ? openProblems(last, players) : [])];
  const only =
    last?.phase === "offline"
      ? ids
      : troubles.filter(([, attempt]) => isProblem(attempt)).map(([id]) => id);
  return syncPlayers(scope, ids, { asked: true, only, manual: last?.manual });
}

async function runPass(
  db: Database,
  ids: readonly string[],
  { urgent, manual }: SyncOptions,
  onAttempt: (id: string, attempt: Attempt) => void,
): Promise<"done" | "stopped" | "offline"> {
  const state = useTracker.getState();
  const close = priorityPlayerIds(state);
  const all = withFellowRacers(state, ids);
  const backOffsBefore = countBackOffs(db);
  const ordered = [...all.filter((id) => close.has(id)), ...all.filter((id) => !close.has(id))];
  const attempts = await Promise.all(
    ordered.map(async (id) => {
      const attempt = await syncPlayer(db, id, { urgent, manual: manual && ids.includes(id) });
      onAttempt(id, attempt);
      if (close.has(id)) await judgeContests(db);
      return attempt;
    }),
  );
  await judgeContests(db);

  if (attempts.includes("failed") && (await db.deps.isOffline())) return "offline";
  const wasHeld = attempts.includes("skipped") && pausedUntil(db) !== null;
  return wasHeld || countBackOffs(db) !== backOffsBefore ? "stopped" : "done";
}

function knownAttempts(
  playerIds: readonly string[],
  wanted: readonly string[],
): Map<string, Attempt> {
  const { players } = useTracker.getState();
  return new Map(
    playerIds.flatMap((id) => {
      const player = players.get(id);
      return player && !wanted.includes(id) ? [[id, lastAttemptOf(player)] as const] : [];
    }),
  );
}

type Wait = { ids: readonly string[]; until: number; isPause: boolean };

/** Who cannot be asked now but is worth waiting for, and for how long. */
function findWait(db: Database, ids: readonly string[], asked: boolean): Wait | null {
  const { players } = useTracker.getState();
  const cooling = ids.flatMap((id) => {
    const player = players.get(id);
    const until = player && coolsDownAt(player, Date.now());
    if (!player || !until || wasLastAttemptAnswered(player)) return [];
    // A first look-up that a kill cut short is finished without being asked for.
    return asked || lastAttemptOf(player) === "skipped" ? [{ id, until }] : [];
  });
  const pauseEnd = asked ? pausedUntil(db) : null;
  const until = Math.max(pauseEnd ?? 0, ...cooling.map((player) => player.until));
  if (pauseEnd !== null) return { ids, until, isPause: true };
  return cooling.length > 0 ? { ids: cooling.map(({ id }) => id), until, isPause: false } : null;
}
