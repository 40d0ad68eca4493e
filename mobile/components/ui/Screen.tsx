import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gap, palette } from "@/constants/theme";
import { t } from "@/locales";

import { RoundButton } from "./RoundButton";
import { Txt } from "./Txt";

const NARROW_PT = 360;
/** Past this many letters a title, such as a clan's name, is set smaller and may wrap. */
const MAX_TITLE_LENGTH = { besideActions: 14, alone: 20 };

type Props = {
  title: string;
  /** A tab has a large title and no way back. */
  isTab?: boolean;
  /** Round buttons beside the title. */
  actions?: ReactNode;
  /** A `Page`, or a list with `usePageProps`. */
  children: ReactNode;
};

export function Screen({ title, isTab, actions, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const [large, small] = isTab ? (["title", "heading"] as const) : (["heading", "figure"] as const);
  const kind = isNarrow ? small : large;
  const isLong = title.length > MAX_TITLE_LENGTH[actions ? "besideActions" : "alone"];
  return (
    // Android draws edge to edge, so it no longer makes room for the keyboard by itself.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <View style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && <RoundButton icon={ChevronLeft} label={t("common.back")} onPress={goBack} />}
        <Txt
          kind={isLong ? "strong" : kind}
          numberOfLines={isLong ? 2 : 1}
          role="heading"
          tight
          grow
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {title}
        </Txt>
        {actions}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen that was opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** A small phone, or large text on any phone. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_PT;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  header: { minHeight: 56, flexDirection: "row", alignItems: "center", paddingHorizontal: gap.xs },
  tabHeader: { minHeight: 64, paddingLeft: gap.md },
});
