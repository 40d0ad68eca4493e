import { nameKeyOf } from "../game/index.ts";
import { MAX_TRACKED_PLAYERS } from "../player/index.ts";
import { MAX_CLAN_MEMBERS } from "./clan.ts";

/** What is taken before anyone joins: places in the clan, and the names that are tracked. */
export type Occupancy = { memberCount: number; trackedKeys: ReadonlySet<string> };

export type Excess = { kind: "members" | "tracked"; limit: number; by: number };

/** By how many these new members would pass the tighter limit. */
export function findExcess(
  newNames: readonly string[],
  { memberCount, trackedKeys }: Occupancy,
): Excess | null {
  const untracked = newNames.filter((name) => !trackedKeys.has(nameKeyOf(name)));
  const members = memberCount + newNames.length - MAX_CLAN_MEMBERS;
  const tracked = trackedKeys.size + untracked.length - MAX_TRACKED_PLAYERS;
  if (members <= 0 && tracked <= 0) return null;
  return members >= tracked
    ? { kind: "members", limit: MAX_CLAN_MEMBERS, by: members }
    : { kind: "tracked", limit: MAX_TRACKED_PLAYERS, by: tracked };
}

/** From the top of the list, as many as there is room for. */
export function namesThatFit(
  newNames: readonly string[],
  { memberCount, trackedKeys }: Occupancy,
): string[] {
  let trackedCount = trackedKeys.size;
  return newNames
    .filter((name) => trackedKeys.has(nameKeyOf(name)) || ++trackedCount <= MAX_TRACKED_PLAYERS)
    .slice(0, Math.max(0, MAX_CLAN_MEMBERS - memberCount));
}
