import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { corner, palette, type Tone } from "@/constants/theme";

export type BarPart = { fraction: number; tone: Tone | null };

type Props = {
  /** Laid end to end from the left. A part with no tone is left empty. */
  parts: readonly BarPart[];
  /** Makes it a progress bar, showing its first part, for a screen reader. */
  label?: string;
  thin?: boolean;
  testID?: string;
};

export function Bar({ parts, label, thin, testID }: Props): ReactNode {
  const percent = (fraction = 0): number => 100 * Math.min(1, Math.max(0, fraction));
  const semantics = label
    ? ({
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": Math.floor(percent(parts[0]?.fraction)),
      } as const)
    : null;
  return (
    <View testID={testID} style={[styles.track, thin && styles.thin]} {...semantics}>
      {parts.map(({ fraction, tone }, index) => (
        <View
          key={index}
          style={{
            width: `${percent(fraction)}%`,
            backgroundColor: tone ? palette[tone] : undefined,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: "row",
    borderRadius: corner.pill,
    backgroundColor: palette.hairline,
    overflow: "hidden",
  },
  thin: { height: 4 },
});
