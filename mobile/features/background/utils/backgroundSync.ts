import { startTracker } from "@/data/start";
import { useTracker, type TrackerState } from "@/data/store";
import { syncOnOpen } from "@/data/sync/automatic";
import { shareInBackground } from "@/features/challenges";
import { notificationsRaised, startNotifying } from "@/features/notifications";
import { defineBackgroundTask, scheduleBackgroundTask } from "@/lib/backgroundTask";

/** Defines the task, and keeps it scheduled for as long as it is switched on and has work. */
export function startBackgroundSync(): void {
  defineBackgroundTask(syncInBackground);
  let scheduling = Promise.resolve();
  useTracker.subscribe((state, before) => {
    if (state.status !== "ready") return;
    if (before.status === "ready" && isWanted(state) === isWanted(before)) return;
    // One at a time, so that the last choice stands. A refusal is tried again at the next launch.
    scheduling = scheduling
      .then(() => scheduleBackgroundTask(isWanted(state)))
      .catch(() => undefined);
  });
}

function isWanted({ settings, players }: TrackerState): boolean {
  return settings.backgroundSync && players.size > 0;
}

async function syncInBackground(): Promise<boolean> {
  await startTracker();
  const state = useTracker.getState();
  if (!isWanted(state)) return state.status === "ready";

  startNotifying();
  const outcome = await syncOnOpen();
  // Only the server can decide a shared race.
  await shareInBackground();
  await notificationsRaised();
  return outcome === "changed" || outcome === "unchanged" || outcome === "fresh";
}
