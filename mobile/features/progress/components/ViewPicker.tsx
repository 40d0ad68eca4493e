import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap, palette } from "@/constants/theme";
import { t } from "@/locales";

import { barUnitOf, canShowGains, type ChartView, type Trace } from "../utils/traces";

type Props = { traces: readonly Trace[]; view: ChartView; onChange: (view: ChartView) => void };

/** Tabs and not pills, so that they are not taken for the ranges below the chart. */
export function ViewPicker({ traces, view, onChange }: Props): ReactNode {
  if (!traces.some(({ gain }) => gain)) return null;
  const hasGains = canShowGains(traces);
  const tab = { chosen: view === "gain" && !hasGains ? "total" : view, onChange };
  return (
    <Row role="radiogroup" aria-label={t("chart.view")} space="none" style={styles.tabs}>
      {hasGains ? (
        <>
          <Tab {...tab} view="gain" name="gain" testID="scale-gain" />
          <Tab {...tab} view="total" name="total" testID="scale-total" />
        </>
      ) : (
        <Tab {...tab} view="total" name="line" testID="chart-line" />
      )}
      <Tab {...tab} view="bars" name={barUnitOf(traces)} testID="chart-by-day" />
    </Row>
  );
}

type TabProps = Omit<Props, "traces"> & {
  chosen: ChartView;
  name: "line" | "gain" | "total" | "day" | "week";
  testID: string;
};

function Tab({ view, chosen, name, testID, onChange }: TabProps): ReactNode {
  const label = t(`chart.views.${name}`);
  const isChosen = view === chosen;
  return (
    <Touchable
      testID={testID}
      role="radio"
      aria-checked={isChosen}
      label={label}
      onPress={() => onChange(view)}
      style={[styles.tab, isChosen && styles.chosen]}
    >
      <Txt kind="label" tone={isChosen ? "ink" : "quiet"} tight>
        {label}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { marginVertical: -gap.sm },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 2,
    borderBottomColor: palette.raised,
  },
  chosen: { borderBottomColor: palette.gold },
});
