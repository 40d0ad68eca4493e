import type { Range } from "@rivalry/core/history";
import type { ReactNode } from "react";

import { Segments } from "@/components/ui/Segments";
import { t } from "@/locales";

type Props<Value> = { ranges: readonly Value[]; value: Value; onChange: (range: Value) => void };

export function RangePicker<Value extends Range>({ ranges, ...rest }: Props<Value>): ReactNode {
  const label = (range: Range): string => t(`ranges.${range}`);
  const segments = ranges.map((value) => ({
    value,
    label: label(value),
    testID: `range-${value}`,
  }));
  return <Segments label={t("ranges.label")} segments={segments} {...rest} />;
}
