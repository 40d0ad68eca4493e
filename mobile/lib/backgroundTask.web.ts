// A page that is closed runs nothing.
export function defineBackgroundTask(): void {}

export async function canRunInBackground(): Promise<boolean> {
  return false;
}

export async function scheduleBackgroundTask(): Promise<void> {}
