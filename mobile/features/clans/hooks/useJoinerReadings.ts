import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { lookUpJoiners, type JoinerReadings } from "@/data/rosterUpdate";
import type { LookupFailure } from "@/data/sync/lookUpName";

export type JoinerLookups = {
  readings: JoinerReadings;
  total: number;
  isBusy: boolean;
  failure: LookupFailure | null;
  /** Asks again for the names that went unanswered. */
  retry: () => void;
};

/** Leaving the screen stops the look-ups. */
export function useJoinerReadings(names: readonly string[]): JoinerLookups {
  const [readings, setReadings] = useState<JoinerReadings>(new Map());
  const {
    data = null,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["joiners", names],
    queryFn: ({ signal }) =>
      lookUpJoiners(
        names.filter((name) => !readings.has(name)),
        signal,
        (name, reading) => setReadings((known) => new Map(known).set(name, reading)),
      ),
    refetchOnReconnect: true,
    gcTime: 0,
  });
  return {
    readings,
    total: names.length,
    isBusy: isFetching,
    failure: data,
    retry: () => void refetch(),
  };
}
