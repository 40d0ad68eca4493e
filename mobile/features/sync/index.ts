export { AGE_REFRESH_MS, LastSynced, lastSyncedText } from "./components/LastSynced";
export { SyncButton } from "./components/SyncButton";
export { SyncStatus } from "./components/SyncStatus";
export { useSync, type Sync } from "./hooks/useSync";
export { describeFailure, hasFailed, toastOutcome } from "./utils/outcome";
