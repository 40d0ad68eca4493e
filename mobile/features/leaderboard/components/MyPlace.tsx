import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { surfaces } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap, palette } from "@/constants/theme";
import { t } from "@/locales";

type Props = { text: string; isAboveTabs: boolean; onPress: () => void };

/** Lies over the foot of the list while my row is out of view. A tap scrolls to it. */
export function MyPlace({ text, isAboveTabs, onPress }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { paddingBottom: gap.sm + (isAboveTabs ? 0 : bottom) }]}>
      <Touchable
        testID="my-place"
        label={`${t("leaderboard.you")}: ${text}`}
        onPress={onPress}
        style={[surfaces.card, surfaces.chosen, styles.pin]}
      >
        <Txt kind="caps" tone="gold" tight>
          {t("leaderboard.you")}
        </Txt>
        <Txt kind="small" grow>
          {text}
        </Txt>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: gap.md,
    paddingTop: gap.xs,
    backgroundColor: palette.page,
  },
  pin: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.ms,
    paddingHorizontal: gap.ms,
    paddingVertical: gap.xs,
  },
});
