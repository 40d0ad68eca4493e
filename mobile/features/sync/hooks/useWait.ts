import { pauseEnd, waitEnd, type TrackedPlayer } from "@rivalry/core/player";
import { SECOND_MS } from "@rivalry/core/time";

import { useNow } from "@/components/ui/useNow";
import { useTracker } from "@/data/store";
import { useSyncState } from "@/data/sync/syncState";
import { waitUntil } from "@/locales/format";

/** "42 s": how long until the first of these players may be looked up. It renders each second. */
export function useWait(players: readonly TrackedPlayer[]): string {
  const now = useNow(SECOND_MS);
  const pause = useTracker((state) => state.sync.pause);
  const failures = useSyncState((state) => state.failures);
  const soonest = Math.min(
    ...players.map((player) => waitEnd(player, failures.get(player.id), now) ?? now),
  );
  return waitUntil(Math.max(soonest, pauseEnd(pause, now) ?? now), now);
}
