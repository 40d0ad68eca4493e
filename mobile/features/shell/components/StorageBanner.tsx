import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Notice } from "@/components/states/Notice";
import { Button } from "@/components/ui/Button";
import { gap } from "@/constants/theme";
import { showProblem, useTracker } from "@/data/store";
import { t } from "@/locales";

export function StorageBanner(): ReactNode {
  const problem = useTracker((state) => state.problem);
  const { top } = useSafeAreaInsets();
  if (!problem) return null;
  return (
    <View style={[styles.banner, { top: top + gap.sm }]}>
      <Notice title={t(`storage.${problem}.title`)} message={t(`storage.${problem}.message`)}>
        <Button grow label={t("common.dismiss")} onPress={() => showProblem(null)} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { position: "absolute", left: gap.sm, right: gap.sm } });
