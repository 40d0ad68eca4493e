import type { GainMeasure } from "@rivalry/core/clan";
import { rangeStart, trendGain, trendHorizon, type Gain } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { skipToken, useQuery } from "@tanstack/react-query";

import { queryClient } from "../queryClient";
import { currentDatabase } from "../database";
import { readArchive, type Archive } from "../storage/archive";
import { seriesEnds } from "./series";

/** By player id. A player without enough history has no entry. */
type Gains = Map<string, Gain>;

export type GainsResult = {
  /** The gains last read, and of what. They lag behind the measure asked for while that is read. */
  read: { measure: GainMeasure; gains: Gains } | undefined;
  hasFailed: boolean;
  retry: () => void;
};

export function useGains(
  players: readonly TrackedPlayer[],
  measure: GainMeasure | null,
): GainsResult {
  const { data, isError, refetch } = useQuery({
    queryKey: [
      "gains",
      measure,
      measure && players.map(({ id, latest }) => `${id}${latest?.confirmedAt}`).join(),
    ],
    queryFn: measure
      ? async () => ({ measure, gains: await readGains(players, measure) })
      : skipToken,
    gcTime: 0,
    placeholderData: (previous, query) => (query?.queryKey[1] ? previous : undefined),
  });
  return { read: measure ? data : undefined, hasFailed: isError, retry: () => void refetch() };
}

export async function readGains(
  players: readonly TrackedPlayer[],
  measure: GainMeasure,
): Promise<Gains> {
  const gains: Gains = new Map();
  const { key, range } = measure;
  const now = Date.now();
  const { disk } = currentDatabase();
  // Kept for a change of skill or the next reply of a sync. One entry, since a hundred are slow.
  const known = await queryClient.ensureQueryData({
    queryKey: ["archives", range],
    queryFn: () => new Map<string, Archive>(),
  });
  await Promise.all(
    players.map(async (player) => {
      const version = `${player.id} ${player.snapshotCount}`;
      const archive =
        known.get(version) ?? (await readArchive(disk, player, trendHorizon(range, now)));
      known.set(version, archive);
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
