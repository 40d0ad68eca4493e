import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import FlashMessage, { showMessage, type MessageComponentProps } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FADE_MS, corner, gap, palette } from "@/constants/theme";

import { Txt } from "./Txt";
import { useAnnouncement } from "./useAnnouncement";
import { useKeyboardHeight } from "./useKeyboardHeight";

const SHOWN_MS = 3_500;
const ABOVE_TABS_PT = 76;

export function toast(message: string, description?: string): void {
  showMessage({ message, description, duration: description ? 1.5 * SHOWN_MS : SHOWN_MS });
}

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <View
      style={[styles.host, { bottom: bottom + Math.max(ABOVE_TABS_PT, keyboardHeight + gap.sm) }]}
    >
      <FlashMessage
        position="bottom"
        hideOnPress={false}
        animationDuration={FADE_MS.quick}
        MessageComponent={Toast}
      />
    </View>
  );
}

function Toast({ message: { message, description } }: MessageComponentProps): ReactNode {
  useAnnouncement([message, description].join(" "));
  return (
    <View role="status" style={styles.toast}>
      <Txt kind="label" align="center">
        {message}
      </Txt>
      {description ? (
        <Txt kind="small" tone="quiet" align="center">
          {description}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", top: 0, left: gap.md, right: gap.md, pointerEvents: "none" },
  toast: {
    alignSelf: "center",
    gap: 2,
    paddingHorizontal: gap.md,
    paddingVertical: gap.ms,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
});
