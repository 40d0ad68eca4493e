import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "sync";
/** The system treats it as a least wait, and may run the task far more rarely. */
const INTERVAL_MINUTES = 60;

/** Call it as the bundle loads: the system may start the app for the task alone, with no screens. */
export function defineBackgroundTask(work: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}

/** False in Expo Go and in the iOS simulator. */
export async function canRunInBackground(): Promise<boolean> {
  return (await getStatusAsync()) === BackgroundTaskStatus.Available;
}

export async function scheduleBackgroundTask(isWanted: boolean): Promise<void> {
  if (!(await canRunInBackground())) return;
  if (isWanted) await registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
  else await unregisterTaskAsync(TASK_NAME);
}
