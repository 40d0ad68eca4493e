import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { gap } from "@/constants/theme";

type Props = Omit<ViewProps, "children"> & { columns: number; children: readonly ReactElement[] };

export function Grid({ columns, children, ...rest }: Props): ReactNode {
  // A hair under, so that rounding never pushes the last cell to the next line.
  const cell = [styles.cell, { width: `${99.99 / columns}%` } as const];
  return (
    <View style={styles.grid} {...rest}>
      {children.map((child) => (
        <View key={child.key} style={cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -gap.xs },
  cell: { padding: gap.xs },
});
