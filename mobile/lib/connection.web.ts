export async function isOffline(): Promise<boolean> {
  return !navigator.onLine;
}
