import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";

import { RoundButton } from "@/components/ui/RoundButton";
import { t } from "@/locales";

import type { Sync } from "../hooks/useSync";
import { useIsSyncing } from "../hooks/useSyncProgress";

/** A browser has no pull-to-refresh, and a screen reader cannot easily pull. */
export function SyncButton({ sync }: { sync: Sync }): ReactNode {
  const isRunning = useIsSyncing(sync.playerIds);
  return (
    <RoundButton
      testID="sync-button"
      icon={RefreshCw}
      label={t("sync.now")}
      busy={isRunning}
      onPress={sync.syncNow}
    />
  );
}
