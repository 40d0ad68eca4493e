import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { corner, palette } from "@/constants/theme";

import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children"> & { icon: LucideIcon; busy?: boolean };

export function RoundButton({ icon, busy = false, style, ...rest }: Props): ReactNode {
  return (
    <Touchable aria-busy={busy} style={[styles.button, style]} {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette.gold} size={20} />
      ) : (
        <Icon icon={icon} color={palette.ink} size={20} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: corner.pill },
});
