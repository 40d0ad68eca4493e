import {
  METRIC_KINDS,
  OVERALL_METRIC,
  STATS_FIELDS,
  isSameMetric,
  metricName,
  metricsOf,
  slugOf,
  type BossMetric,
  type Metric,
  type MetricKind,
  type Stats,
} from "@rivalry/core/game";
import type { LucideIcon } from "lucide-react-native";
import { useDeferredValue, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { useIsNarrow } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { gap, palette } from "@/constants/theme";
import { t } from "@/locales";

import { MetricIcon } from "./MetricIcon";
import { Option, OptionGroup } from "./MetricOptions";

/** A choice that is no row of the hiscores. Its test id is `metric-<key>`. */
type Extra = {
  key: string;
  label: string;
  icon: LucideIcon;
  isChosen: boolean;
  onPress: () => void;
};

export type MetricChoices = {
  /** Every row that one of these lists is offered, also one that the app does not know yet. */
  readings: readonly (Stats | null)[];
  value: Metric | null;
  onChange: (metric: Metric) => void;
  kinds?: readonly MetricKind[];
  withoutOverall?: boolean;
  extras?: readonly Extra[];
  /** Lets several bosses be ticked. A tap on one then comes here, and the sheet stays open. */
  bosses?: { chosen: readonly BossMetric[]; onChange: (bosses: BossMetric[]) => void };
};

export function MetricSheet({
  readings,
  value,
  onChange,
  kinds = METRIC_KINDS,
  withoutOverall,
  extras = [],
  bosses,
  onClose,
}: MetricChoices & { onClose: () => void }): ReactNode {
  const [search, setSearch] = useState("");
  // A sync may bring hundreds of new readings while the sheet is open.
  const [offered] = useState(() => [
    ...(withoutOverall ? [] : [OVERALL_METRIC]),
    ...kinds.flatMap((kind): Metric[] => metricsOf(kind, readings)),
  ]);
  const wideColumns = useIsNarrow() ? 1 : 2;
  const metrics = offered.filter(({ key }) => matches(key, search));
  const others = extras.filter(({ label }) => matches(label, search));

  function choose(metric: Metric): void {
    if (!bosses || metric.kind !== "boss") {
      onClose();
      return onChange(metric);
    }
    const rest = bosses.chosen.filter((boss) => !isSameMetric(boss, metric));
    bosses.onChange(rest.length < bosses.chosen.length ? rest : [...rest, metric]);
  }

  const chosen = [...(value ? [value] : []), ...(bosses?.chosen ?? [])];
  const draw = (metric: Metric): ReactElement => (
    <Option
      key={metric.key}
      id={slugOf(metric.key)}
      label={metricName(metric)}
      icon={metric.kind === "skill" && <MetricIcon metric={metric} size={16} />}
      columns={metric.kind === "skill" ? wideColumns + 1 : wideColumns}
      role={bosses && metric.kind === "boss" ? "checkbox" : "radio"}
      isChosen={chosen.some((other) => isSameMetric(other, metric))}
      onPress={() => choose(metric)}
    />
  );

  return (
    <Sheet holdsList title={t("metricPicker.title")} onClose={onClose}>
      <View style={styles.bar}>
        <Field
          hideLabel
          testID="metric-search"
          label={t("metricPicker.search")}
          placeholder={t("metricPicker.search")}
          returnKeyType="search"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => metrics.length === 1 && metrics.forEach(choose)}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.groups}
      >
        <OptionGroup>
          {others.map(({ key, icon: Icon, onPress, ...option }) => (
            <Option
              {...option}
              key={key}
              id={key}
              icon={<Icon color={palette.gold} size={16} />}
              columns={2}
              role="radio"
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </OptionGroup>
        <FirstThenRest>
          {kinds.map((kind) => (
            <OptionGroup key={kind} title={t(`game.${STATS_FIELDS[kind]}`)}>
              {metrics.filter((metric) => metric.kind === kind).map(draw)}
            </OptionGroup>
          ))}
        </FirstThenRest>
        {metrics.length + others.length === 0 && (
          <Txt tone="quiet">{t("metricPicker.noMatch")}</Txt>
        )}
      </ScrollView>
      {bosses && (
        <View style={styles.bar}>
          <Button testID="metric-done" label={t("metricPicker.done")} onPress={onClose} />
        </View>
      )}
    </Sheet>
  );
}

/** The first group fills the sheet, so it opens without waiting for the others. */
function FirstThenRest({ children }: { children: readonly ReactElement[] }): ReactNode {
  const count = useDeferredValue(children.length, 1);
  return children.slice(0, count);
}

/** By any part of the name, or by its initials: players say "cox" and "kbd". */
function matches(name: string, search: string): boolean {
  const words = slugOf(name).split("-");
  const wanted = slugOf(search).replaceAll("-", "");
  const initials = words.map((word) => word.charAt(0)).join("");
  return words.join("").includes(wanted) || initials.startsWith(wanted);
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: gap.md, paddingVertical: gap.sm },
  // A fixed height, so that the field stays put as the matches dwindle.
  list: { height: 560, flexShrink: 1 },
  groups: { padding: gap.md, paddingTop: gap.sm, gap: gap.md },
});
