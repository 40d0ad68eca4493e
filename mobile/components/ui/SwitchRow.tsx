import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet, Switch } from "react-native";

import { MIN_TARGET_PT, gap, palette } from "@/constants/theme";

import { Column } from "./layout";
import { Txt } from "./Txt";

type Props = { label: string; detail?: string; isOn: boolean; onChange: (isOn: boolean) => void };

// react-native-web has a colour of its own for the thumb of a switch that is on.
const WEB_THUMB = Platform.select({ web: { activeThumbColor: palette.ink } });

/** The whole row is the target for a thumb. A screen reader and a keyboard get the switch itself. */
export function SwitchRow({ label, detail, isOn, onChange }: Props): ReactNode {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)} style={styles.row}>
      <Column space="none" grow>
        <Txt>{label}</Txt>
        {detail ? (
          <Txt kind="small" tone="quiet">
            {detail}
          </Txt>
        ) : null}
      </Column>
      <Switch
        // Switch does not pass `aria-label` on to a phone.
        accessibilityLabel={label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={palette.ink}
        trackColor={{ false: palette.outline, true: palette.goldDeep }}
        {...WEB_THUMB}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_PT, flexDirection: "row", alignItems: "center", gap: gap.ms },
});
