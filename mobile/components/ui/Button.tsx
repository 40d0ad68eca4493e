import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { corner, gap, palette, type Tone } from "@/constants/theme";

import { Gradient } from "./Gradient";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";
import { Txt } from "./Txt";

const INKS = { main: "page", plain: "ink", quiet: "gold", danger: "trail" } satisfies Record<
  string,
  Tone
>;

type Props = Omit<TouchableProps, "children"> & {
  /** A screen has one main button at most. */
  kind?: keyof typeof INKS;
  icon?: LucideIcon;
  busy?: boolean;
  /** Shares a row with its neighbours, and wraps where its label would not fit. */
  grow?: boolean;
};

export function Button({
  kind = "plain",
  icon,
  busy = false,
  grow,
  style,
  onPress,
  ...rest
}: Props): ReactNode {
  const color = palette[INKS[kind]];
  return (
    <Touchable
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
      {...rest}
    >
      {kind === "main" && <Gradient kind="button" style={styles.shine} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={color} size={18} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} style={styles.icon} />
      )}
      <Txt kind="label" tone={INKS[kind]} align="center" style={styles.label}>
        {rest.label}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderRadius: corner.card,
    overflow: "hidden",
  },
  main: { backgroundColor: palette.gold },
  plain: { backgroundColor: palette.raised },
  quiet: { minHeight: 44, paddingHorizontal: gap.sm },
  danger: { backgroundColor: palette.raised },
  grow: { flexGrow: 1 },
  shine: { position: "absolute", inset: 0 },
  // Or, in a browser, the gradient would be painted over it.
  icon: { position: "relative", flexShrink: 0 },
  label: { flexShrink: 1 },
});
