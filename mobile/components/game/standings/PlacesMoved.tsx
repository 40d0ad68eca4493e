import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Txt } from "@/components/ui/Txt";
import { palette } from "@/constants/theme";

import type { StandingEntry } from "./entry";

type Props = Pick<StandingEntry, "moved" | "isMe"> & { style?: StyleProp<ViewStyle> };

/** Green and red mean good and bad for me, so only my own arrow has a colour. */
export function PlacesMoved({ moved, isMe, style }: Props): ReactNode {
  if (!moved) return null;
  const myTone = moved > 0 ? "lead" : "trail";
  const tone = isMe ? myTone : "quiet";
  return (
    <View style={[styles.moved, style]}>
      <View style={[styles.arrow, styles[tone], moved < 0 && styles.down]} />
      <Txt kind="small" tone={tone} tight>
        {Math.abs(moved)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  moved: { flexDirection: "row", alignItems: "center", gap: 3 },
  // A triangle of borders: one view, where an icon on every row would be several SVG nodes.
  arrow: {
    borderBottomWidth: 7,
    borderLeftWidth: 4.5,
    borderRightWidth: 4.5,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
  },
  down: { transform: [{ rotate: "180deg" }] },
  lead: { borderBottomColor: palette.lead },
  trail: { borderBottomColor: palette.trail },
  quiet: { borderBottomColor: palette.quiet },
});
