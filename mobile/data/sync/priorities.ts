import { isRaceOpen } from "@rivalry/core/race";

import type { Records } from "../storage/records";

/** Me, rivals and racers: the players whose news matters most. */
export function priorityPlayerIds({ settings, rivalries, races, players }: Records): Set<string> {
  const ids = [
    settings.meId ?? "",
    ...[...rivalries.values()].flatMap(({ meId, rivalId }) => [meId, rivalId]),
    ...[...races.values()].filter(isRaceOpen).flatMap((race) => race.playerIds),
  ];
  return new Set(ids.filter((id) => players.has(id)));
}

/** The players and everyone who is racing them, since a race is judged on readings of both. */
export function withFellowRacers({ races }: Records, ids: readonly string[]): string[] {
  const pairs = [...races.values()].filter(isRaceOpen).map((race) => race.playerIds);
  const all = new Set(ids);
  // The loop also visits what it adds, so an opponent's other races are covered too.
  for (const id of all) {
    for (const pair of pairs) if (pair.includes(id)) pair.forEach((racerId) => all.add(racerId));
  }
  return [...all];
}
