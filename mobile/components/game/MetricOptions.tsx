import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { surfaces } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { usePageWidth } from "@/components/ui/usePageWidth";
import { corner, gap, palette } from "@/constants/theme";

type GroupProps = { title?: string; children: readonly ReactElement[] };

export function OptionGroup({ title, children }: GroupProps): ReactNode {
  if (children.length === 0) return null;
  return (
    <Column>
      {title && (
        <Txt kind="caps" tone="quiet" role="heading" aria-level={2}>
          {title}
        </Txt>
      )}
      <Row wrap space="xs" style={styles.options}>
        {children}
      </Row>
    </Column>
  );
}

type Props = {
  id: string;
  label: string;
  icon: ReactNode;
  columns: number;
  role: "radio" | "checkbox";
  isChosen: boolean;
  onPress: () => void;
};

export function Option({ id, icon, columns, isChosen, ...rest }: Props): ReactNode {
  const width = Math.floor((usePageWidth() + gap.xs) / columns) - gap.xs;
  return (
    <Touchable
      testID={`metric-${id}`}
      aria-checked={isChosen}
      style={[styles.option, { width }, isChosen && surfaces.chosen]}
      {...rest}
    >
      {icon}
      <Txt kind="small" tight numberOfLines={icon ? 1 : 2} grow>
        {rest.label}
      </Txt>
      {isChosen && rest.role === "checkbox" && (
        <Check color={palette.gold} size={16} style={styles.tick} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: { marginRight: gap.sm },
  options: { alignItems: "stretch" },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.xs,
    paddingLeft: 7,
    borderWidth: 1,
    borderColor: palette.raised,
    borderRadius: corner.small,
    backgroundColor: palette.raised,
  },
});
