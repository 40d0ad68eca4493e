import { focusManager, useQuery } from "@tanstack/react-query";

/** Does `work` now, on each return to the app or the network, and this often while the app is in front. */
export function usePolling(
  name: string,
  work: () => Promise<unknown>,
  intervalMs: number | false,
  enabled = true,
): void {
  useQuery({
    queryKey: ["polling", name],
    queryFn: async () => (focusManager.isFocused() ? work().then(() => null) : null),
    refetchInterval: intervalMs,
    refetchOnReconnect: true,
    notifyOnChangeProps: [],
    gcTime: 0,
    enabled,
  });
}
