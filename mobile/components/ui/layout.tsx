import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { gap } from "@/constants/theme";

type Props = ViewProps & {
  space?: keyof typeof gap | "none";
  /** Takes the free space of its parent. */
  grow?: boolean;
};

export function Row({
  space = "sm",
  grow,
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <View
      style={[styles.row, styles[space], grow && styles.grow, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

export function Column({ space = "sm", grow, style, ...rest }: Props): ReactNode {
  return <View style={[styles[space], grow && styles.grow, style]} {...rest} />;
}

/** Has a screen reader say several pieces as one sentence. Spread it on a view. */
export function spokenAs(label: string): Pick<ViewProps, "accessible" | "role" | "aria-label"> {
  return { accessible: true, role: "group", "aria-label": label };
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: "wrap" },
  none: {},
  xs: { gap: gap.xs },
  sm: { gap: gap.sm },
  ms: { gap: gap.ms },
  md: { gap: gap.md },
  lg: { gap: gap.lg },
  xl: { gap: gap.xl },
});
