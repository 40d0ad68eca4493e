import { spacePrefix } from "@/constants/storageKeys";

import { queryClient } from "./queryClient";
import { Session, currentSession, setSession, type Edges } from "./session";
import { Disk } from "./storage/disk";
import { loadRecords } from "./storage/load";
import { findSpace, switchSpace } from "./storage/root";
import { initialState, reportProblem, useTracker, type TrackerStatus } from "./store";
import { sweepDeparted } from "./sweep";
import { useSyncRuns } from "./sync/runStore";

/** Loads the saved data into the store. How it went is in the store's `status`. */
export async function openTracker(edges: Edges): Promise<void> {
  closeTracker("loading");
  await load(edges);
}

export function closeTracker(status: Exclude<TrackerStatus, "ready">): void {
  endSession();
  useTracker.setState({ ...initialState(), status });
}

/**
 * Replaces all saved data with whatever `fill` writes, which may be nothing. Syncs under way are
 * stopped. If it rejects, the old data is whole and open again.
 */
export async function replaceAllData(fill: (disk: Disk) => Promise<void>): Promise<void> {
  const { edges, space, writes } = currentSession();
  // A turn in the queue, so that a change made meanwhile is refused and not half stored.
  await writes.add(async () => {
    try {
      await switchSpace(edges.storage, space, fill);
    } finally {
      await load(edges);
    }
  });
}

async function load(edges: Edges): Promise<void> {
  const onDamage = (): void => reportProblem("damaged");
  try {
    const space = await findSpace(edges.storage, onDamage);
    if (space === "newer") return closeTracker("newer");

    const disk = new Disk(edges.storage, spacePrefix(space), onDamage);
    const records = await loadRecords(disk, onDamage);
    const session = new Session(edges, space, disk);
    endSession();
    setSession(session);
    useTracker.setState((state) => ({
      ...records,
      status: "ready",
      feedRevision: state.feedRevision + 1,
    }));
    void sweepDeparted(session);
  } catch {
    closeTracker("unreadable");
  }
}

function endSession(): void {
  setSession(null);
  queryClient.clear();
  useSyncRuns.setState(new Map(), true);
}
