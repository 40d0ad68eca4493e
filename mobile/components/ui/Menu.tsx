import type { LucideIcon } from "lucide-react-native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { gap, palette } from "@/constants/theme";
import { t } from "@/locales";

import { Icon } from "./Icon";
import { Column } from "./layout";
import { RoundButton } from "./RoundButton";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

export type MenuItem = {
  label: string;
  icon: LucideIcon;
  testID?: string;
  isDestructive?: boolean;
  onPress: () => unknown;
};

/** A header's overflow button, for a screen's rare and destructive actions. */
export function Menu({ title, items }: { title: string; items: readonly MenuItem[] }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        testID="menu"
        icon={Ellipsis}
        label={t("common.more")}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Column space="none">
            {items.map(({ label, icon, testID, isDestructive, onPress }) => (
              <Touchable
                key={label}
                testID={testID}
                label={label}
                style={styles.item}
                onPress={() => {
                  setOpen(false);
                  onPress();
                }}
              >
                <Icon icon={icon} color={isDestructive ? palette.trail : palette.quiet} size={20} />
                <Txt tone={isDestructive ? "trail" : "ink"} grow>
                  {label}
                </Txt>
              </Touchable>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: gap.md },
});
