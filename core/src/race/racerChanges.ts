// What becomes of a phone's race when one of its players is merged, renamed or loses snapshots.
// A shared race keeps the names and the figures that the server knows.
import type { History, Series, TimeWindow } from "../history/index.ts";
import type { Race } from "./race.ts";
import { recountRace } from "./recount.ts";

/** Null where both racers are now one player. */
export function mergeRacers(race: Race, follow: (id: string) => string): Race | null {
  const [first, second] = [follow(race.playerIds[0]), follow(race.playerIds[1])];
  return first === second ? null : { ...race, playerIds: [first, second] };
}

export function withRacerName(race: Race, { id, name }: { id: string; name: string }): Race {
  if (race.remoteId !== null) return race;
  const place = race.playerIds[0] === id ? 0 : 1;
  const participants: Race["participants"] = [...race.participants];
  const hasWon = race.winnerName === participants[place].playerName;
  participants[place] = { ...participants[place], playerName: name };
  return { ...race, participants, winnerName: hasWon ? name : race.winnerName };
}

/** A racer's snapshots in `span` are gone. `histories` has what is left, by player id. */
export function afterDeletion(
  race: Race,
  span: TimeWindow,
  histories: ReadonlyMap<string, History>,
  now: number,
): Race {
  const lastReadAt = Math.max(...race.participants.map(({ readAt }) => readAt ?? race.endAt ?? 0));
  if (race.remoteId !== null || span.to < race.createdAt || span.from > lastReadAt) return race;
  const seriesOf = (id: string): Series =>
    histories.get(id)?.series({ kind: "skill", key: race.skillKey }) ?? [];
  return recountRace(race, [seriesOf(race.playerIds[0]), seriesOf(race.playerIds[1])], now);
}
