import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "./Chip";
import { Row } from "./layout";
import { Txt } from "./Txt";

export type Segment<Value> = { value: Value; label: string; count?: number; testID?: string };

type Props<Value> = {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onPressIn?: (value: Value) => void;
};

/** A row of pills of which one is chosen. They are equal, until there are so many that a long label would not fit. */
export function Segments<Value extends string>({
  label,
  segments,
  value,
  onChange,
  onPressIn,
}: Props<Value>): ReactNode {
  const isCrowded = segments.length > 3;
  return (
    <Row role="radiogroup" aria-label={label} style={styles.row}>
      {segments.map((segment) => (
        <Pill
          key={segment.value}
          {...segment}
          isChosen={segment.value === value}
          isCrowded={isCrowded}
          onChange={onChange}
          onPressIn={onPressIn}
        />
      ))}
    </Row>
  );
}

type PillProps<Value> = Segment<Value> &
  Pick<Props<Value>, "onChange" | "onPressIn"> & { isChosen: boolean; isCrowded: boolean };

function Pill<Value>(props: PillProps<Value>): ReactNode {
  const { value, label, count, testID, isChosen, isCrowded, onChange, onPressIn } = props;
  return (
    <Chip
      testID={testID}
      label={count === undefined ? label : `${label}, ${count}`}
      text={label}
      chosen={isChosen}
      onPress={() => onChange(value)}
      onPressIn={() => onPressIn?.(value)}
      style={[
        styles.segment,
        isCrowded ? styles.fitted : styles.equal,
        count !== undefined && styles.counted,
      ]}
      after={
        count !== undefined && (
          <Txt kind="small" tone={isChosen ? "goldLight" : "quiet"} tight style={styles.count}>
            {count}
          </Txt>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  segment: { paddingHorizontal: 2 },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  counted: { paddingHorizontal: 6, gap: 4 },
  count: { flexShrink: 0 },
});
