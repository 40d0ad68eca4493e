import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import House from "lucide-react-native/icons/house";
import Newspaper from "lucide-react-native/icons/newspaper";
import Swords from "lucide-react-native/icons/swords";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";

const TABS = [
  { name: "index", icon: House },
  { name: "rivalries", icon: Swords },
  { name: "feed", icon: Newspaper },
  { name: "leaderboard", icon: Trophy },
] as const;

// VoiceOver has no word for a tab.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom + gap.xs }]}>
      {TABS.map(({ name, icon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const tone = isActive ? "gold" : "quiet";
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isActive}
            label={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.dot, isActive && styles.activeDot]} />
            <Icon icon={icon} color={palette[tone]} size={21} />
            <Txt kind="tiny" tone={tone} tight>
              {label}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: palette.raised,
    backgroundColor: palette.page,
  },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingVertical: 5 },
  dot: { width: 5, height: 5, borderRadius: corner.pill },
  activeDot: { backgroundColor: palette.gold },
});
