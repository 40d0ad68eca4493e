import type { ReactNode, Ref } from "react";
import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gap, palette } from "@/constants/theme";

export type Pull = { isPulling: boolean; pull: () => void };

/** What every scrolling body shares: margins, the safe area, the keyboard and pull-to-refresh. */
export function usePageProps(refresh?: Pull): ScrollViewProps {
  const { bottom } = useSafeAreaInsets();
  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: { paddingHorizontal: gap.md, paddingBottom: bottom + gap.xl },
    refreshControl: refresh && (
      <RefreshControl
        refreshing={refresh.isPulling}
        onRefresh={refresh.pull}
        tintColor={palette.gold}
        colors={[palette.gold]}
        progressBackgroundColor={palette.raised}
      />
    ),
  };
}

type Props = { refresh?: Pull; ref?: Ref<ScrollView>; children: ReactNode };

export function Page({ refresh, ref, children }: Props): ReactNode {
  const { contentContainerStyle, ...props } = usePageProps(refresh);
  return (
    <ScrollView ref={ref} contentContainerStyle={[contentContainerStyle, styles.spaced]} {...props}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ spaced: { gap: gap.md } });
