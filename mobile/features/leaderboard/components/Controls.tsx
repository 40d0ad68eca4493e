import { SORTS } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";
import Crown from "lucide-react-native/icons/crown";
import Moon from "lucide-react-native/icons/moon";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MetricPicker } from "@/components/game/MetricPicker";
import { surfaces } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/layout";
import { RoundButton } from "@/components/ui/RoundButton";
import { Segments } from "@/components/ui/Segments";
import { corner, gap } from "@/constants/theme";
import { t } from "@/locales";

import type { Choice } from "../utils/listing";
import { measureName } from "../utils/measureText";
import { PeriodControl } from "./PeriodControl";

const SORT_SEGMENTS = SORTS.map((kind) => ({
  value: kind,
  label: measureName({ kind }),
  testID: `sort-${kind}`,
}));
const QUIET_SEGMENTS = [0, 14, 30, 90].map((days) => ({
  value: String(days),
  label: days === 0 ? t("lastProgress.all") : t("lastProgress.days", { days }),
  testID: `quiet-${days || "all"}`,
}));

type Props = {
  players: readonly TrackedPlayer[];
  choice: Choice;
  periodText: string | undefined;
  onChange: (change: Partial<Choice>) => void;
  /** Null while the search is closed. */
  search: string | null;
  onSearch: (search: string | null) => void;
};

export function Controls(props: Props): ReactNode {
  const { players, choice, periodText, onChange, search, onSearch } = props;
  const { period, quietDays } = choice;
  const measure = quietDays === null ? choice.measure : null;
  const sort = SORTS.find((kind) => kind === measure?.kind) ?? null;
  const name = measure ? measureName(measure) : t("lastProgress.title");
  const extras = [
    {
      key: "xp-to-max",
      label: measureName({ kind: "xpToMax" }),
      icon: Crown,
      isChosen: measure?.kind === "xpToMax",
      onPress: () => onChange({ measure: { kind: "xpToMax" }, period: "total", quietDays: null }),
    },
    {
      key: "last-progress",
      label: t("lastProgress.title"),
      icon: Moon,
      isChosen: !measure,
      onPress: () => onChange({ quietDays: 0 }),
    },
  ];

  return (
    <Column style={styles.tight}>
      <Segments
        label={t("leaderboard.sortBy")}
        segments={SORT_SEGMENTS}
        value={sort}
        onChange={(kind) => onChange({ measure: { kind }, quietDays: null })}
      />
      <Row style={styles.tight}>
        <MetricPicker
          withoutOverall
          readings={players.map(({ stats }) => stats)}
          value={measure && "key" in measure ? measure : null}
          onChange={(metric) => onChange({ measure: metric, quietDays: null })}
          extras={extras}
          text={sort ? t("leaderboard.more") : name}
          isActive={!sort}
          style={styles.picker}
        />
        {measure && (
          <PeriodControl
            period={period}
            text={periodText}
            style={styles.picker}
            onChange={(next) => onChange({ period: next })}
          />
        )}
        <RoundButton
          testID="search-button"
          icon={search === null ? Search : X}
          label={t(search === null ? "leaderboard.search" : "leaderboard.closeSearch")}
          onPress={() => onSearch(search === null ? "" : null)}
          style={[surfaces.card, styles.search]}
        />
      </Row>
      {!measure && (
        <Segments
          label={t("lastProgress.quietFor")}
          segments={QUIET_SEGMENTS}
          value={String(quietDays)}
          onChange={(days) => onChange({ quietDays: Number(days) })}
        />
      )}
      {search !== null && (
        <Field
          hideLabel
          autoFocus
          testID="leaderboard-search"
          label={t("leaderboard.search")}
          placeholder={t("leaderboard.search")}
          returnKeyType="search"
          value={search}
          onChangeText={onSearch}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tight: { gap: 6 },
  picker: { flex: 1, paddingHorizontal: gap.sm },
  search: { borderRadius: corner.pill },
});
