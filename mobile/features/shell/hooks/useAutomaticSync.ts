import { SECOND_MS } from "@rivalry/core/time";

import { doDueWork, syncOnOpen } from "@/data/sync/automatic";
import { usePolling } from "@/data/usePolling";

export function useAutomaticSync(): void {
  // Not awaited, so that a return to the app during a long sync still reads me and my rivals.
  usePolling("syncOnOpen", async () => void syncOnOpen(), false);
  usePolling("dueWork", doDueWork, SECOND_MS);
}
