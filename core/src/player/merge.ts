import { findDoubt } from "./doubt.ts";
import type { TrackedPlayer } from "./player.ts";
import { troubleOf } from "./schedule.ts";

/** "taken" is a refusal: the other name's stats cannot follow from the player's. */
export type MergePlan =
  | { kind: "merge"; former: TrackedPlayer; current: TrackedPlayer }
  | { kind: "taken"; other: TrackedPlayer };

/** The user may have started from either name. The present one is the one that still answers. */
export function planMerge(
  player: TrackedPlayer,
  other: TrackedPlayer,
): MergePlan | { kind: "notAnswering" | "notFound" } {
  const trouble = other.lastAttemptAt === null ? "notAnswering" : troubleOf(other);
  if (trouble === "notAnswering") return { kind: trouble };

  const [former, current] = trouble ? [other, player] : [player, other];
  if (!current.stats || troubleOf(current) === "notFound") return { kind: "notFound" };
  const isDoubtful = findDoubt(former, current.stats, current.lastSyncedAt ?? 0) !== null;
  return isDoubtful ? { kind: "taken", other } : { kind: "merge", former, current };
}
