import { z } from "zod";

import { racerGain, type Race } from "../race/index.ts";

/** The player is the racer with the larger gain. */
export const raceResultSchema = z.object({
  type: z.literal("raceResult"),
  raceId: z.string(),
  playerId: z.string(),
  playerName: z.string(),
  opponent: z.object({ id: z.string(), name: z.string() }),
  skillKey: z.string(),
  gainXp: z.int(),
  outcome: z.enum(["won", "deadHeat", "expired", "calledOff"]),
});
type RaceResult = z.infer<typeof raceResultSchema>;

/** The one event of a race that has ended. */
export function raceResultEvent(race: Race, now: number): RaceResult & { occurredAt: number } {
  const [first, second] = race.participants;
  const [leader, other] =
    racerGain(first) >= racerGain(second) ? ([0, 1] as const) : ([1, 0] as const);
  const racer = race.participants[leader];
  return {
    type: "raceResult",
    raceId: race.id,
    playerId: race.playerIds[leader],
    playerName: racer.playerName,
    opponent: { id: race.playerIds[other], name: race.participants[other].playerName },
    skillKey: race.skillKey,
    gainXp: racerGain(racer),
    outcome: outcomeOf(race),
    occurredAt: racer.finishedAt ?? Math.min(now, race.endAt ?? now),
  };
}

function outcomeOf(race: Race): RaceResult["outcome"] {
  if (race.calledOff) return "calledOff";
  if (race.status === "expired") return "expired";
  return race.winnerName === null ? "deadHeat" : "won";
}
