import { useTracker } from "@/data/store";

/** The id of the rivalry that this challenge made, while it is shared and on this phone. */
export function useRivalryOf(challengeId: string): string | undefined {
  return useTracker(({ sharing, rivalries }) => {
    const known = sharing.partnerships.find(({ id }) => id === challengeId);
    return rivalries.get(known?.rivalryId ?? "")?.id;
  });
}
