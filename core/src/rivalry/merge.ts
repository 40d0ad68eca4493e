import { isBetween, type Rivalry } from "./rivalry.ts";

/** The rivalry once two tracked names are one player. Null where it has lost a side, or is doubled. */
export function mergeRivalry(
  rivalry: Rivalry,
  follow: (id: string) => string,
  others: readonly Rivalry[],
): Rivalry | null {
  const merged = { ...rivalry, meId: follow(rivalry.meId), rivalId: follow(rivalry.rivalId) };
  const twin = others.find((one) => isBetween(merged, follow(one.meId), follow(one.rivalId)));
  return merged.meId === merged.rivalId || (twin && outlives(twin, rivalry)) ? null : merged;
}

/** A shared rivalry stays, and otherwise the older, whose score since it began reaches further back. */
function outlives(one: Rivalry, other: Rivalry): boolean {
  const isShared = one.remoteId !== null;
  return isShared === (other.remoteId !== null) ? one.createdAt <= other.createdAt : isShared;
}
