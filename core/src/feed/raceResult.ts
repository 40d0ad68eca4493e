import { racerGain, type Race } from "../race/index.ts";
import type { EventDraft, RaceOutcome } from "./event.ts";

/** The one event of a race that has ended. */
export function raceResultEvent(race: Race, now: number): EventDraft {
  const [first, second] = race.participants;
  const [leader, other] =
    racerGain(first) >= racerGain(second) ? ([0, 1] as const) : ([1, 0] as const);
  const racer = race.participants[leader];
  return {
    type: "raceResult",
    playerId: race.playerIds[leader],
    playerName: racer.playerName,
    opponent: { id: race.playerIds[other], name: race.participants[other].playerName },
    skillKey: race.skillKey,
    value: racerGain(racer),
    occurredAt: racer.finishedAt ?? Math.min(now, race.endAt ?? now),
    subjectId: race.id,
    outcome: outcomeOf(race),
  };
}

function outcomeOf(race: Race): RaceOutcome {
  if (race.status === "expired") return "expired";
  return race.winnerName === null ? "deadHeat" : "won";
}
