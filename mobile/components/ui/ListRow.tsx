import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { gap, palette, type Tone } from "@/constants/theme";

import { surfaces } from "./Card";
import { Icon } from "./Icon";
import { Column } from "./layout";
import { Touchable, type TouchableProps } from "./Touchable";
import { Txt } from "./Txt";

type Props = Omit<TouchableProps, "children" | "label"> & {
  title: string;
  detail?: string;
  detailTone?: Tone;
  /** Lines of its own, between the title and the detail. */
  children?: ReactNode;
  /** Defaults to the title and the detail. */
  label?: string;
  before?: ReactNode;
  /** Defaults to a chevron. */
  after?: ReactNode;
};

export function ListRow({
  title,
  detail,
  detailTone = "quiet",
  label,
  before,
  after,
  style,
  children,
  ...rest
}: Props): ReactNode {
  return (
    <Touchable
      label={label ?? (detail ? `${title}, ${detail}` : title)}
      style={[styles.row, surfaces.ruled, style]}
      {...rest}
    >
      {before}
      <Column space="none" grow>
        <Txt kind="strong">{title}</Txt>
        {children}
        {detail ? (
          <Txt kind="small" tone={detailTone}>
            {detail}
          </Txt>
        ) : null}
      </Column>
      {after ?? <Icon icon={ChevronRight} color={palette.quiet} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: gap.ms,
    paddingVertical: 10,
  },
});
