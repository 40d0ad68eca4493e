import { MINUTE_MS } from "@rivalry/core/time";
import { QueryClient } from "@tanstack/react-query";

// By default the library pauses while offline, but local reads must go on, and calls must fail aloud.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, gcTime: MINUTE_MS, structuralSharing: false },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
