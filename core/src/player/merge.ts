import { withTimesInOrder } from "../history/index.ts";
import { findDoubt } from "./doubt.ts";
import type { TrackedPlayer } from "./player.ts";
import type { PlayerHistory } from "./rewrite.ts";
import { troubleOf } from "./schedule.ts";

/** "taken" is a refusal: the two names' stats cannot be one player's. */
export type MergePlan =
  | { kind: "merge"; former: TrackedPlayer; current: TrackedPlayer }
  | { kind: "taken"; other: TrackedPlayer };

/** The user may have started from either name. The present one is the one that still answers. */
export function planMerge(
  edited: PlayerHistory,
  typed: PlayerHistory,
): MergePlan | { kind: "notAnswering" | "notFound" } {
  const [player, other] = [edited.player, typed.player];
  const trouble = other.lastAttemptAt === null ? "notAnswering" : troubleOf(other);
  if (trouble === "notAnswering") return { kind: trouble };

  const [former, current] = trouble ? [other, player] : [player, other];
  if (!current.stats || troubleOf(current) === "notFound") return { kind: "notFound" };
  const isDoubtful = findDoubt(former, current.stats, current.lastSyncedAt ?? 0) !== null;
  return isDoubtful || contradict(edited, typed)
    ? { kind: "taken", other }
    : { kind: "merge", former, current };
}

/** One player with this id, from what was tracked under their former name and their current one. */
export function joinHistories(
  former: PlayerHistory,
  current: PlayerHistory,
  id: string,
): PlayerHistory {
  const player = {
    ...current.player,
    id,
    addedAt: Math.min(former.player.addedAt, current.player.addedAt),
    clanOnly: former.player.clanOnly && current.player.clanOnly,
  };
  const dated = [former, current].flatMap(({ snapshots }) => {
    const ordered = withTimesInOrder(snapshots, Infinity);
    return snapshots.map((snapshot, i) => ({ snapshot, at: ordered[i]?.takenAt ?? 0 }));
  });
  dated.sort((one, other) => one.at - other.at);
  return { player, snapshots: dated.map(({ snapshot }) => snapshot) };
}

/** Two players who were tracked side by side: joined, one's snapshot cannot follow the other's. */
function contradict(one: PlayerHistory, other: PlayerHistory): boolean {
  const own = new Set(one.snapshots);
  return joinHistories(one, other, one.player.id).snapshots.some((snapshot, index, all) => {
    const before = all[index - 1];
    if (!before || own.has(before) === own.has(snapshot)) return false;
    return findDoubt({ stats: before, lastSyncedAt: before.takenAt }, snapshot, snapshot.takenAt);
  });
}
