import { GAIN_RANGES, SORTS, type Measure } from "@rivalry/core/clan";
import { OVERALL, metricName } from "@rivalry/core/game";
import type { Metric } from "@rivalry/core/game";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { RangePicker } from "@/components/game/RangePicker";
import { RowIcon } from "@/components/game/SkillIcon";
import { surfaces } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/layout";
import { Segments } from "@/components/ui/Segments";
import { palette } from "@/constants/theme";
import { t } from "@/locales";

type Props = {
  measure: Measure;
  isLoading: boolean;
  onChange: (measure: Measure) => void;
  onPickRow: () => void;
};

const CHEVRON = <ChevronDown color={palette.quiet} size={16} />;
const RISE = <TrendingUp color={palette.lead} size={16} />;
const SPINNER = <ActivityIndicator aria-hidden color={palette.lead} size={16} />;

export function MeasurePicker({ measure, isLoading, onChange, onPickRow }: Props): ReactNode {
  const isGain = measure.kind === "gain";
  const plain: Measure = isGain ? { kind: "skill", key: measure.key } : measure;
  const row: Metric | null = "key" in plain ? plain : null;
  const segments = SORTS.map((value) => ({
    value,
    label: t(`board.sorts.${value}`),
    testID: `sort-${value}`,
  }));

  function toggleGains(): void {
    const key = row?.kind === "skill" ? row.key : OVERALL;
    if (!isGain) onChange({ kind: "gain", key, range: "7d" });
    else onChange(key === OVERALL ? { kind: "level" } : { kind: "skill", key });
  }

  return (
    <Column style={styles.stack}>
      <Segments
        label={t("board.sortBy")}
        segments={segments}
        value={"key" in measure ? null : measure.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <Row style={styles.stack}>
        <Chip
          testID="sort-row"
          label={row ? metricName(row) : t("board.skillOrBoss")}
          before={row && <RowIcon row={row} size={16} />}
          after={CHEVRON}
          onPress={onPickRow}
          style={[styles.picker, row && surfaces.chosen]}
        />
        <Chip
          testID="sort-gains"
          role="switch"
          label={t("board.gains")}
          chosen={isGain}
          before={isLoading ? SPINNER : RISE}
          onPress={toggleGains}
          style={styles.gains}
        />
      </Row>
      {isGain && (
        <RangePicker
          ranges={GAIN_RANGES}
          value={measure.range}
          onChange={(range) => onChange({ ...measure, range })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 6 },
  picker: { flex: 3 },
  gains: { flex: 2 },
});
