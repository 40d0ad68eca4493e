import { awaitsVerdict } from "@rivalry/core/race";
import { MINUTE_MS, SECOND_MS } from "@rivalry/core/time";
import { focusManager, useQuery } from "@tanstack/react-query";

import { findDatabase } from "../database";
import { queryClient } from "../queryClient";
import { useTracker } from "../store";
import { withOwnReadings } from "../sync/judgeRaces";
import { currentToken, useIsSignedIn } from "./account";
import { pendingWork } from "./pendingWork";
import { openSharedRaces } from "./selectors";
import { syncWithServer } from "./syncWithServer";

const queryKey = ["serverSync"];
const RETRY_MS = 15 * SECOND_MS;

/** While signed in, syncs with the server on focus, at intervals, and whenever there is work. */
export function useServerSync(everyMs?: number): void {
  // A new space means restored data.
  const cause = useTracker((state) => JSON.stringify([findDatabase()?.space, pendingWork(state)]));
  useQuery({
    queryKey: [...queryKey, cause],
    // On iOS the screens are mounted for a background task too.
    queryFn: (query) => (focusManager.isFocused() ? syncWithServer(query) : null),
    enabled: useIsSignedIn(),
    gcTime: 0,
    notifyOnChangeProps: [],
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => everyMs ?? (state.error ? RETRY_MS : pollInterval()),
  });
}

function pollInterval(): number | false {
  const state = useTracker.getState();
  const isAwaited = openSharedRaces(state).some(
    (race) =>
      race.status === "scheduled" || awaitsVerdict(withOwnReadings(state, race), Date.now()),
  );
  return isAwaited ? RETRY_MS : state.sharing.challenges.length > 0 && MINUTE_MS;
}

/** Syncs now. A sync under way is dropped, since its lists may predate what the user just did. */
export function refreshFromServer(): void {
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

/** For the background task, which has no screens. A failure waits for the next sync. */
export async function syncWithServerOnce(): Promise<void> {
  if (await currentToken())
    await queryClient.prefetchQuery({ queryKey, queryFn: syncWithServer, gcTime: 0 });
}
