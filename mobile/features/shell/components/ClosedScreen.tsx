import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorCard, LoadingCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { gap, palette } from "@/constants/theme";
import { startTracker } from "@/data/start";
import type { TrackerStatus } from "@/data/store";
import { t } from "@/locales";

/** Shown in place of the app while its data is not open. */
export function ClosedScreen({ status }: { status: Exclude<TrackerStatus, "ready"> }): ReactNode {
  if (status === "loading") {
    return (
      <Centred>
        <LoadingCard />
      </Centred>
    );
  }
  return (
    <Centred>
      <ErrorCard title={t(`storage.${status}.title`)} message={t(`storage.${status}.message`)}>
        {status !== "newer" && (
          <Button kind="main" label={t(`storage.${status}.action`)} onPress={startTracker} />
        )}
      </ErrorCard>
    </Centred>
  );
}

export function Centred({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.centre}>{children}</View>;
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: "center", padding: gap.md, backgroundColor: palette.page },
});
