import { LOOKUP_INTERVAL_MS, type Lookup } from "@rivalry/core/hiscores";
import { tablesToTry, coolsDownAt, type TrackedPlayer } from "@rivalry/core/player";
import { isWithin } from "@rivalry/core/time";

import { perDatabase, type Database } from "../database";
import { useTracker } from "../store";
import { ignoreSaveError, transact, type Draft } from "../transact";
import { enqueueLookup, hurryLookup } from "./queue";
import type { Attempt } from "./runStore";
import { saveReading } from "./saveReading";

export type SyncOptions = {
  /** The user is waiting for this one player. */
  urgent?: boolean;
  /** Store a manual snapshot, changed or not. */
  manual?: boolean;
};

type Job = {
  manual: boolean;
  /** The player as they were when the request went out. */
  sentFor: TrackedPlayer | null;
  sentAt: number;
  isQueued: boolean;
};

const jobsOf = perDatabase(() => new Map<string, { job: Job; ended: Promise<Attempt> }>());

/** Players who are queued, or whose reply is not saved yet. */
export function pendingPlayerIds(db: Database): Set<string> {
  return new Set(jobsOf(db).keys());
}

/** What is known of a player without asking again. */
export function lastAttemptOf(player: TrackedPlayer): Attempt {
  if (player.syncState === "notFound") return "notFound";
  if (player.syncState === "error") return "failed";
  if (player.stats === null) return "skipped";
  return player.heldBack ? "heldBack" : "fresh";
}

/** Looks one player up and saves the reply. A player who is queued, or inside their minute, is not asked. */
export function syncPlayer(db: Database, id: string, options: SyncOptions = {}): Promise<Attempt> {
  const jobs = jobsOf(db);
  const pending = jobs.get(id);
  if (pending) {
    pending.job.manual ||= options.manual ?? false;
    if (options.urgent && pending.job.isQueued) hurryLookup(db, id);
    return pending.ended;
  }

  const player = useTracker.getState().players.get(id);
  if (!player) return Promise.resolve("skipped");
  if (coolsDownAt(player, Date.now()) !== null) return Promise.resolve(lastAttemptOf(player));

  const job: Job = { manual: options.manual ?? false, sentFor: null, sentAt: 0, isQueued: true };
  const ended = run(db, id, job, options.urgent ?? false).finally(() => jobs.delete(id));
  jobs.set(id, { job, ended });
  return ended;
}

async function run(db: Database, id: string, job: Job, urgent: boolean): Promise<Attempt> {
  const lookup = await enqueueLookup(db, {
    id,
    urgent,
    onTurn: () => (job.isQueued = false),
    prepare() {
      const player = useTracker.getState().players.get(id);
      if (!player || coolsDownAt(player, Date.now()) !== null) return null;
      Object.assign(job, { sentFor: player, sentAt: Date.now() });
      stampSent(db, id, job.sentAt);
      return { name: player.name, tables: tablesToTry(player, job.sentAt) };
    },
  });
  if (!lookup) return "skipped";

  const at = Date.now();
  const attempt = await transact((draft) => save(db, draft, job, lookup, at), db).catch(
    ignoreSaveError,
  );
  if (attempt) return attempt;

  if (db.isOpen) await db.writes.add(async () => stampInMemory(id, at));
  return "unsaved";
}

function save(db: Database, draft: Draft, job: Job, lookup: Lookup, at: number): Attempt {
  const player = draft.players.get(job.sentFor?.id ?? "");
  // Removed or renamed meanwhile: the reply is about someone else.
  if (!player || player.nameKey !== job.sentFor?.nameKey) return "fresh";

  if (lookup.kind !== "found") {
    const syncState = lookup.kind === "notFound" ? "notFound" : "error";
    // A reading held back is dated by the last attempt, so it cannot outlive another one.
    const failed = { syncState, lastAttemptAt: at, recheckAt: null, heldBack: null } as const;
    draft.players.set(player.id, { ...player, ...failed });
    return syncState === "notFound" ? "notFound" : "failed";
  }

  const triedMainTable = tablesToTry(job.sentFor, job.sentAt).includes("main");
  const saved = saveReading(
    db,
    draft,
    player,
    { ...lookup, at },
    { manual: job.manual, triedMainTable },
  );
  if (saved.heldBack) return "heldBack";
  return saved.latest?.takenAt === player.latest?.takenAt ? "unchanged" : "changed";
}

/** So that the minute between look-ups holds even if the app is closed before the reply. */
function stampSent(db: Database, id: string, at: number): void {
  transact((draft) => {
    // One write covers every request that has gone out by now.
    if (draft.pace.sentAt[id] === at) return;
    const cutShort = Object.entries(draft.pace.sentAt).filter(
      ([otherId, sentAt]) =>
        draft.players.get(otherId)?.lastAttemptAt === sentAt &&
        isWithin(sentAt, LOOKUP_INTERVAL_MS, at),
    );
    const inFlight = [...jobsOf(db)].flatMap(([otherId, { job }]) =>
      job.sentFor ? [[otherId, job.sentAt] as const] : [],
    );
    draft.pace = {
      ...draft.pace,
      sentAt: Object.fromEntries([...cutShort, ...inFlight, [id, at]]),
    };
  }, db).catch(ignoreSaveError);
}

/** A full disk must not turn into a flood of requests. */
function stampInMemory(id: string, at: number): void {
  const { players } = useTracker.getState();
  const player = players.get(id);
  if (player)
    useTracker.setState({ players: new Map(players).set(id, { ...player, lastAttemptAt: at }) });
}
