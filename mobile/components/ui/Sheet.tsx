import { useIsFocused } from "expo-router";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_COLUMN_PT, corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";

import { Row } from "./layout";
import { RoundButton } from "./RoundButton";
import { Txt } from "./Txt";
import { useSheetTurn } from "./useSheetTurn";

type Props = {
  title: string;
  onClose: () => void;
  /** The content is a list that scrolls by itself. */
  holdsList?: boolean;
  children: ReactNode;
};

/** A panel over the screen; render it while it is open. iOS shows one at a time, so never nest them. */
export function Sheet({ title, onClose, holdsList, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  // A link or a notification can open another screen, which iOS would leave behind the sheet.
  const isInFront = useIsFocused();
  if (!useSheetTurn() || !isInFront) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // A browser's dialog takes no focus until its animation has ended.
      animationType={Platform.OS === "web" ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + gap.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[styles.panel, { paddingBottom: insets.bottom }]}
          onAccessibilityEscape={onClose}
        >
          <Row style={styles.head}>
            <Txt kind="figure" role="heading" grow>
              {title}
            </Txt>
            <RoundButton icon={X} label={t("common.close")} onPress={onClose} />
          </Row>
          {holdsList ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** For the list in a sheet that `holdsList`. */
export const SHEET_LIST_PROPS = {
  initialNumToRender: 8,
  windowSize: 5,
  keyboardShouldPersistTaps: "handled",
  contentContainerStyle: { paddingHorizontal: gap.md, paddingBottom: gap.md },
} as const;

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: "flex-end",
    alignItems: "center",
    backgroundColor: palette.scrim,
  },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_COLUMN_PT,
    backgroundColor: palette.card,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  head: { paddingLeft: gap.md, paddingRight: gap.xs, paddingTop: gap.sm },
  content: { padding: gap.md, paddingTop: gap.sm, gap: gap.md },
});
