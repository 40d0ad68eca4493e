import { currentSession } from "../session";
import { useTracker } from "../store";
import { transact, type Draft } from "../transact";
import { withFellowRacers } from "./priorities";
import { syncPlayer } from "./syncPlayer";
import { settleVerdicts } from "./verdicts";

/**
 * For a change that gives a player new stats outside a sync. Whoever is racing them is read too, so
 * that no race is judged on one racer's news alone.
 */
export async function transactWithRacers<T>(
  playerId: string,
  work: (draft: Draft) => T,
): Promise<T> {
  const session = currentSession();
  const others = withFellowRacers(useTracker.getState(), [playerId]).filter(
    (id) => id !== playerId,
  );
  const canAsk = others.length > 0 && !(await session.edges.isOffline());
  const lookups = canAsk ? others.map((id) => syncPlayer(session, id, { urgent: true })) : [];
  try {
    return await transact(work, session);
  } finally {
    void Promise.all(lookups).then(() => settleVerdicts(session));
  }
}
