import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { surfaces } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { t } from "@/locales";

type Props = { text: string; isAboveTabs: boolean; onPress: () => void };

/** Pinned under the list. A tap scrolls to my row. */
export function MyPlace({ text, isAboveTabs, onPress }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { paddingBottom: gap.sm + (isAboveTabs ? 0 : bottom) }]}>
      <Touchable
        testID="my-place"
        label={`${t("board.you")}: ${text}`}
        onPress={onPress}
        style={[surfaces.card, surfaces.chosen, styles.pin]}
      >
        <Txt kind="caps" tone="gold" tight>
          {t("board.you")}
        </Txt>
        <Txt kind="small" grow>
          {text}
        </Txt>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: gap.md, paddingTop: gap.xs },
  pin: { flexDirection: "row", alignItems: "center", gap: gap.ms, paddingHorizontal: gap.ms },
});
