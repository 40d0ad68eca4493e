import type { GainMeasure } from "@rivalry/core/clan";
import { rangeStart, trendGain, type Gain } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useQuery } from "@tanstack/react-query";

import { queryClient } from "../queryClient";
import { seriesEnds } from "./series";
import { archiveQuery } from "./useHistory";

export type GainsResult = {
  /** By player id. A player without enough history has no entry. Undefined until it is read. */
  gains: ReadonlyMap<string, Gain> | undefined;
  hasFailed: boolean;
  retry: () => void;
};

export function useGains(
  players: readonly TrackedPlayer[],
  measure: GainMeasure | null,
): GainsResult {
  const board = measure && `${measure.key} ${measure.range}`;
  const { data, isError, refetch } = useQuery({
    queryKey: [
      "gains",
      board,
      measure && players.map(({ id, latest }) => `${id}${latest?.confirmedAt}`).join(),
    ],
    queryFn: () => readGains(players, measure),
    enabled: measure !== null,
    gcTime: 0,
    // During a sync the board stays up, but one board's figures never stand in for another's.
    placeholderData: (previous, query) => (query?.queryKey[1] === board ? previous : undefined),
  });
  return { gains: data, hasFailed: isError, retry: () => void refetch() };
}

export async function readGains(
  players: readonly TrackedPlayer[],
  measure: GainMeasure | null,
): Promise<Map<string, Gain>> {
  const gains = new Map<string, Gain>();
  if (!measure) return gains;

  const { key, range } = measure;
  const now = Date.now();
  await Promise.all(
    players.map(async (player) => {
      const { archive } = await queryClient.fetchQuery(archiveQuery(player, range));
      const points = seriesEnds(
        { archive, latest: player.latest },
        { kind: "skill", key },
        rangeStart(range, now),
        now,
      );
      const gain = trendGain(points, range, now);
      if (gain) gains.set(player.id, gain);
    }),
  );
  return gains;
}
