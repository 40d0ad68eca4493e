export async function isOffline(): Promise<boolean> {
  return !navigator.onLine;
}

export function subscribeToConnection(listener: (isOnline: boolean) => void): () => void {
  const subscription = new AbortController();
  for (const name of ["online", "offline"]) {
    addEventListener(name, () => listener(navigator.onLine), { signal: subscription.signal });
  }
  listener(navigator.onLine);
  return () => subscription.abort();
}
