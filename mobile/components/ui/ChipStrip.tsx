import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { gap } from "@/constants/theme";

/** Any number of choices in one line, which scrolls past the page's margins. */
export function ChipStrip({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -gap.md },
  chips: { gap: 6, paddingHorizontal: gap.md },
});
