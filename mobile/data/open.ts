import { STORAGE_VERSION, spacePrefix, storageKeys } from "@/constants/storageKeys";

import { Database, currentDatabase, setDatabase, type Dependencies } from "./database";
import { queryClient } from "./queryClient";
import { Disk } from "./storage/disk";
import { DamagedValueError, StorageError } from "./storage/errors";
import { loadRecords } from "./storage/load";
import { migrate } from "./storage/migrations";
import { readRoot, switchSpace, updateRoot } from "./storage/root";
import { initialState, showProblem, useTracker, type TrackerStatus } from "./store";
import { sweepRemovedPlayers } from "./sweep";
import { useSyncState } from "./sync/syncState";

/** Loads the saved data into the store. How it went is in the store's `status`. */
export async function openTracker(deps: Dependencies): Promise<void> {
  closeTracker("loading");
  await load(deps);
}

export function closeTracker(status: Exclude<TrackerStatus, "ready">): void {
  switchTo(null);
  queryClient.clear();
  useTracker.setState({ ...initialState(), status });
}

/**
 * Replaces all saved data with whatever `fill` writes, which may be nothing. Syncs under way are
 * stopped. If it rejects, the old data is whole and open again.
 */
export async function replaceAllData(fill: (disk: Disk) => Promise<void>): Promise<void> {
  const { deps, space, writes } = currentDatabase();
  const refuse = (error: unknown): never => {
    throw error;
  };
  // A turn in the queue, so that a change made meanwhile is refused and not half stored.
  await writes.add(() =>
    switchSpace(openDisk(deps, ""), space, async (nextSpace) => {
      const disk = new Disk(deps.storage, spacePrefix(nextSpace), refuse);
      await fill(disk);
      await disk.apply([[storageKeys.version, String(STORAGE_VERSION)]]);
    }).finally(() => load(deps)),
  );
}

async function load(deps: Dependencies): Promise<void> {
  try {
    const wholeStore = openDisk(deps, "");
    const root = await readRoot(wholeStore);
    if (root === "newer") return closeTracker("newer");

    const disk = openDisk(deps, spacePrefix(root.space));
    await disk.recover();
    await migrate(disk, root.version);
    // The data opens without this write, so a full disk must not stop the launch.
    await updateRoot(wholeStore, root).catch(deps.reportError);
    const records = await loadRecords(disk);

    const db = new Database(deps, root.space, disk);
    switchTo(db);
    useTracker.setState({ ...records, status: "ready" });
    void queryClient.resetQueries();
    void sweepRemovedPlayers(db);
  } catch (error) {
    deps.reportError(error);
    if (!(error instanceof StorageError)) closeTracker("failed");
    else closeTracker(error.detail === "write" ? "full" : "unreadable");
  }
}

function openDisk({ storage, reportError }: Dependencies, prefix: string): Disk {
  return new Disk(storage, prefix, (error) => {
    reportError(error);
    if (error instanceof DamagedValueError) showProblem("damaged");
  });
}

function switchTo(db: Database | null): void {
  setDatabase(db);
  useSyncState.setState(useSyncState.getInitialState());
}
