import type { TrackedPlayer } from "@rivalry/core/player";
import { isBetween, judgeLeads, type Rivalry } from "@rivalry/core/rivalry";

import { trackInOwnRight } from "./players/addPlayer";
import { currentDatabase } from "./database";
import { transact, type Draft } from "./transact";

/** The pair's rivalry, made if they have none. Null where a player is gone, or both are the same. */
export function startRivalry(meId: string, rivalId: string): Promise<Rivalry | null> {
  return transact((draft) => {
    const [me, rival] = [draft.players.get(meId), draft.players.get(rivalId)];
    return me && rival && me !== rival ? rivalryInDraft(draft, me, rival) : null;
  });
}

export function rivalryInDraft(draft: Draft, me: TrackedPlayer, rival: TrackedPlayer): Rivalry {
  trackInOwnRight(me);
  trackInOwnRight(rival);
  const rivalry = [...draft.rivalries.values()].find((known) =>
    isBetween(known, me.id, rival.id),
  ) ?? {
    id: currentDatabase().deps.newId(),
    meId: me.id,
    rivalId: rival.id,
    createdAt: Date.now(),
    origin: "manual",
    remoteId: null,
    leaders: judgeLeads({}, me.stats, rival.stats).leaders,
    seenLeaders: null,
  };
  draft.rivalries.set(rivalry.id, rivalry);
  return rivalry;
}

/** The pair's races go with it. The players and their history stay. */
export function deleteRivalry(id: string): Promise<void> {
  return transact((draft) => {
    const rivalry = draft.rivalries.get(id);
    if (!rivalry) return;
    draft.rivalries.delete(id);
    for (const race of draft.races.values()) {
      if (isBetween(rivalry, ...race.playerIds)) draft.races.delete(race.id);
    }
  });
}

/** Stores what the user last chose or saw on a rivalry's screen. */
export function rememberView(
  id: string,
  view: Partial<Pick<Rivalry, "period" | "seenLeaders" | "seenAt">>,
): Promise<void> {
  return transact((draft) => {
    const rivalry = draft.rivalries.get(id);
    if (rivalry && JSON.stringify(rivalry) !== JSON.stringify({ ...rivalry, ...view }))
      Object.assign(rivalry, view);
  });
}
