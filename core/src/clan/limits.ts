import { nameKeyOf } from "../game/index.ts";
import { MAX_TRACKED_PLAYERS } from "../player/index.ts";
import { MAX_CLAN_MEMBERS } from "./clan.ts";

export type Excess = { kind: "members" | "tracked"; limit: number; by: number };

/** By how many these new members would pass a limit. If they would, nobody is added. */
export function findExcess(
  newNames: readonly string[],
  memberCount: number,
  trackedKeys: ReadonlySet<string>,
): Excess | null {
  const untracked = newNames.filter((name) => !trackedKeys.has(nameKeyOf(name)));
  const excesses: Excess[] = [
    {
      kind: "members",
      limit: MAX_CLAN_MEMBERS,
      by: memberCount + newNames.length - MAX_CLAN_MEMBERS,
    },
    {
      kind: "tracked",
      limit: MAX_TRACKED_PLAYERS,
      by: trackedKeys.size + untracked.length - MAX_TRACKED_PLAYERS,
    },
  ];
  return excesses.find(({ by }) => by > 0) ?? null;
}
