import { currentDatabase } from "../database";
import { useTracker } from "../store";
import { transact, type Draft } from "../transact";
import { withFellowRacers } from "./priorities";
import { syncPlayer } from "./syncPlayer";
import { judgeContests } from "./verdicts";

/**
 * For a change that gives a player new stats outside a sync. Whoever is racing them is read too, so
 * that no race is judged on one racer's news alone.
 */
export async function transactWithRacers<T>(
  playerId: string,
  work: (draft: Draft) => T,
): Promise<T> {
  const db = currentDatabase();
  const others = withFellowRacers(useTracker.getState(), [playerId]).filter(
    (id) => id !== playerId,
  );
  const canAsk = others.length > 0 && !(await db.deps.isOffline());
  const lookups = canAsk ? others.map((id) => syncPlayer(db, id, { urgent: true })) : [];
  try {
    return await transact(work, db);
  } finally {
    void Promise.all(lookups).then(() => judgeContests(db));
  }
}
