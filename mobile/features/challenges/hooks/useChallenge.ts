import type { StoredChallenge } from "@/data/sharing/schema";
import { acceptedChallenges } from "@/data/sharing/selectors";
import { useTracker } from "@/data/store";

export function useChallenge(id: string): StoredChallenge | undefined {
  return useTracker(({ sharing }) => sharing.challenges.find((challenge) => challenge.id === id));
}

/** The id of the rivalry that this challenge made, while it is shared and on this phone. */
export function rivalryIdOf(
  challengeId: string,
  state = useTracker.getState(),
): string | undefined {
  const challenge = acceptedChallenges(state).find(({ id }) => id === challengeId);
  return state.rivalries.get(challenge?.rivalryId ?? "")?.id;
}
