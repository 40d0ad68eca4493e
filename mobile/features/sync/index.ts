export { AGE_REFRESH_MS, LastSynced } from "./components/LastSynced";
export { StaleNote } from "./components/StaleNote";
export { SyncButton } from "./components/SyncButton";
export { SyncStatus } from "./components/SyncStatus";
export { useStaleness } from "./hooks/useStaleness";
export { useSync, type Sync } from "./hooks/useSync";
export { useIsOffline, useIsSyncing, useUnreadPlayers } from "./hooks/useSyncProgress";
export { useWait } from "./hooks/useWait";
export { describeFailure } from "./utils/outcome";
