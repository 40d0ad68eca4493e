import { spacePrefix } from "@/constants/storageKeys";

import { queryClient } from "./queryClient";
import { Database, currentDatabase, setDatabase, type Dependencies } from "./database";
import { Disk } from "./storage/disk";
import { loadRecords } from "./storage/load";
import { findSpace, switchSpace } from "./storage/root";
import { initialState, reportProblem, useTracker, type TrackerStatus } from "./store";
import { sweepDeparted } from "./sweep";
import { useSyncRuns } from "./sync/runStore";

/** Loads the saved data into the store. How it went is in the store's `status`. */
export async function openTracker(deps: Dependencies): Promise<void> {
  closeTracker("loading");
  await load(deps);
}

export function closeTracker(status: Exclude<TrackerStatus, "ready">): void {
  closeData();
  useTracker.setState({ ...initialState(), status });
}

/**
 * Replaces all saved data with whatever `fill` writes, which may be nothing. Syncs under way are
 * stopped. If it rejects, the old data is whole and open again.
 */
export async function replaceAllData(fill: (disk: Disk) => Promise<void>): Promise<void> {
  const { deps, space, writes } = currentDatabase();
  // A turn in the queue, so that a change made meanwhile is refused and not half stored.
  await writes.add(async () => {
    try {
      await switchSpace(deps.storage, space, fill);
    } finally {
      await load(deps);
    }
  });
}

async function load(deps: Dependencies): Promise<void> {
  const onDamage = (): void => reportProblem("damaged");
  try {
    const space = await findSpace(deps.storage, onDamage);
    if (space === "newer") return closeTracker("newer");

    const disk = new Disk(deps.storage, spacePrefix(space), onDamage);
    const records = await loadRecords(disk, onDamage);
    const db = new Database(deps, space, disk);
    closeData();
    setDatabase(db);
    useTracker.setState((state) => ({
      ...records,
      status: "ready",
      feedRevision: state.feedRevision + 1,
    }));
    void sweepDeparted(db);
  } catch {
    closeTracker("unreadable");
  }
}

function closeData(): void {
  setDatabase(null);
  queryClient.clear();
  useSyncRuns.setState(new Map(), true);
}
