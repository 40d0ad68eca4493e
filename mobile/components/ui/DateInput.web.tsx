import { format } from "date-fns/format";
import { useState, type CSSProperties, type ReactNode } from "react";

import { corner, gap, palette, typeface } from "@/constants/theme";

import type { DateInputProps } from "./dateInputProps";

const PATTERN = "yyyy-MM-dd";

export function DateInput({ testID, label, value, latest, onChange }: DateInputProps): ReactNode {
  const [initial] = useState(() => format(value, PATTERN));
  return (
    <input
      type="date"
      data-testid={testID}
      aria-label={label}
      defaultValue={initial}
      max={format(latest, PATTERN)}
      // With a time, a date is read in the local zone.
      onChange={({ target }) => onChange(Date.parse(`${target.value}T12:00`))}
      style={style}
    />
  );
}

const style: CSSProperties = {
  width: 132,
  height: 46,
  paddingInline: gap.ms,
  border: `1px solid ${palette.outline}`,
  borderRadius: corner.card,
  background: palette.card,
  color: palette.ink,
  colorScheme: "dark",
  font: `16px ${typeface.regular}`,
};
