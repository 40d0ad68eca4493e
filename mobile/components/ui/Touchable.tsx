import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { MIN_TARGET_PT, PRESSED_SCALE } from "@/constants/theme";
import { hapticTick } from "@/lib/haptics";

export type TouchableProps = Omit<PressableProps, "style" | "onPress" | "children"> & {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

// react-native-web waits 50 ms before it shows a press, which is half of our budget.
const NO_DELAY = Platform.select({ web: { delayPressIn: 0 } });

/** Everything that can be tapped: it has a role, a label, a thumb-sized target and feedback. */
export function Touchable({ label, onPress, style, disabled, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        hapticTick();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...NO_DELAY}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_PT, minWidth: MIN_TARGET_PT },
  pressed: { opacity: 0.72, transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: 0.5 },
});
