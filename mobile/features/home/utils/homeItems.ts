import type { Clan } from "@rivalry/core/clan";
import { byName, type TrackedPlayer } from "@rivalry/core/player";

import type { Records } from "@/data/storage/records";

export type HomeItem =
  | { kind: "player"; key: string; player: TrackedPlayer }
  | { kind: "clan"; key: string; clan: Clan; foldedCount: number; isUnfolded: boolean };

/** Players tracked in their own right, then each clan with those who came with it folded beneath. */
export function listHomeItems(
  { players, clans }: Pick<Records, "players" | "clans">,
  meId: string | undefined,
  unfoldedIds: readonly string[],
): HomeItem[] {
  const others = [...players.values()].filter(({ id }) => id !== meId).sort(byName);
  const inClans = new Set([...clans.values()].flatMap((clan) => clan.memberIds));
  const item = (player: TrackedPlayer, under = ""): HomeItem => ({
    kind: "player",
    key: under + player.id,
    player,
  });

  const folds = [...clans.values()].flatMap((clan): HomeItem[] => {
    const memberIds = new Set(clan.memberIds);
    const folded = others.filter((player) => player.clanOnly && memberIds.has(player.id));
    if (folded.length === 0) return [];
    const isUnfolded = unfoldedIds.includes(clan.id);
    const head: HomeItem = {
      kind: "clan",
      key: clan.id,
      clan,
      foldedCount: folded.length,
      isUnfolded,
    };
    return isUnfolded ? [head, ...folded.map((player) => item(player, clan.id))] : [head];
  });
  return [
    ...others
      .filter((player) => !player.clanOnly || !inClans.has(player.id))
      .map((player) => item(player)),
    ...folds,
  ];
}
