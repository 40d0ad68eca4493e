import Check from "lucide-react-native/icons/check";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { palette } from "@/constants/theme";

import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

type Props = Omit<ComponentProps<typeof ListRow>, "onPress" | "after"> & {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckRow({ isChecked, onChange, ...rest }: Props): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      after={
        <View style={[styles.box, isChecked && styles.checked]}>
          {isChecked && <Icon icon={Check} color={palette.page} size={16} strokeWidth={3} />}
        </View>
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: palette.outline,
  },
  checked: { backgroundColor: palette.gold, borderColor: palette.gold },
});
