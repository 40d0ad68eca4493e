import type { Range } from "@rivalry/core/history";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/layout";
import { Segments, type Segment } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/Sheet";
import { palette } from "@/constants/theme";
import { t } from "@/locales";

/** "total" is the figures as they stand. The others are gains. */
type Period = "total" | Range | "dates";

type Props<Value extends Period> = {
  periods: readonly Value[];
  /** Null while other dates are shown, such as after "Since 25 Dec". */
  value: Value | null;
  onChange: (period: Value) => void;
  /** A screen's own words, such as "Now" for the totals. */
  names?: Partial<Record<Period, string>>;
  idPrefix?: "period" | "range";
};

type PickerProps<Value extends Period> = Props<Value> & { onPressIn?: (period: Value) => void };

/** The periods as a row of pills. */
export function PeriodPicker<Value extends Period>(props: PickerProps<Value>): ReactNode {
  const { value, onChange, onPressIn } = props;
  const segments = segmentsOf(props);
  return (
    <Segments label={t("period.label")} segments={segments} {...{ value, onChange, onPressIn }} />
  );
}

type ButtonProps<Value extends Period> = Props<Value> & {
  /** Shown in place of the chosen period's name. */
  text?: string;
  style?: StyleProp<ViewStyle>;
};

/** The periods behind one button, where a row of them would take too much room. */
export function PeriodButton<Value extends Period>(props: ButtonProps<Value>): ReactNode {
  const { value, onChange, text, style } = props;
  const [isOpen, setOpen] = useState(false);
  const segments = segmentsOf(props);
  const period = text ?? segments.find((segment) => segment.value === value)?.label;
  return (
    <>
      <Chip
        testID="period-picker"
        label={t("period.chosen", { period })}
        text={period}
        after={<ChevronDown color={palette.quiet} size={16} />}
        onPress={() => setOpen(true)}
        style={style}
      />
      {isOpen && (
        <Sheet title={t("period.label")} onClose={() => setOpen(false)}>
          <Column role="radiogroup" aria-label={t("period.label")}>
            {segments.map((segment) => (
              <Chip
                key={segment.value}
                testID={segment.testID}
                label={segment.label}
                chosen={segment.value === value}
                onPress={() => {
                  setOpen(false);
                  onChange(segment.value);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

function segmentsOf<Value extends Period>(props: Props<Value>): Segment<Value>[] {
  const { periods, names, idPrefix = "period" } = props;
  const nameOf = (period: Period): string => names?.[period] ?? t(`period.${period}`);
  return periods.map((value) => ({ value, label: nameOf(value), testID: `${idPrefix}-${value}` }));
}
