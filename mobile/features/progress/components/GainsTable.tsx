import {
  OVERALL_METRIC,
  metricsOf,
  skillName,
  slugOf,
  type SkillKey,
  type Stats,
} from "@rivalry/core/game";
import { gainBetween, type History, type TimeWindow } from "@rivalry/core/history";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SkillIcon } from "@/components/game/SkillIcon";
import { surfaces } from "@/components/ui/Card";
import { Grid } from "@/components/ui/Grid";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { corner, gap } from "@/constants/theme";
import { t } from "@/locales";
import { NO_VALUE, short, signed } from "@/locales/format";

type Props = {
  stats: Stats | null;
  history: History;
  window: TimeWindow;
  chosen: SkillKey;
  onChoose: (skill: SkillKey) => void;
};

/** The skill picker: every skill with the gain that its chart would show. */
export function GainsTable({ stats, history, window, chosen, onChoose }: Props): ReactNode {
  const gains = [OVERALL_METRIC, ...metricsOf("skill", [stats])].map((metric) => ({
    key: metric.key,
    amount: gainBetween(history.series(metric), window)?.amount ?? null,
  }));

  return (
    <Grid role="radiogroup" aria-label={t("chart.pickSkill")} columns={useIsNarrow() ? 2 : 3}>
      {gains.map(({ key, amount }) => (
        <GainCell
          key={key}
          skill={key}
          amount={amount}
          isChosen={key === chosen}
          onChoose={onChoose}
        />
      ))}
    </Grid>
  );
}

type CellProps = {
  skill: SkillKey;
  amount: number | null;
  isChosen: boolean;
  onChoose: (skill: SkillKey) => void;
};

function GainCell({ skill, amount, isChosen, onChoose }: CellProps): ReactNode {
  const name = skillName(skill);
  return (
    <Touchable
      testID={`chart-skill-${slugOf(skill)}`}
      role="radio"
      aria-checked={isChosen}
      label={`${name}, ${amount === null ? t("chart.notEnough") : t("game.xp", { amount: signed(amount) })}`}
      onPress={() => onChoose(skill)}
      style={[surfaces.card, styles.cell, isChosen && surfaces.chosen]}
    >
      <SkillIcon skill={skill} />
      <View style={styles.text}>
        <Txt kind="tiny" tone={isChosen ? "ink" : "quiet"} tight>
          {name}
        </Txt>
        <Txt kind="label" tone={amount ? "lead" : "quiet"} tight>
          {amount === null ? NO_VALUE : signed(amount, short)}
        </Txt>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: gap.sm,
    paddingVertical: 6,
    borderRadius: corner.small,
  },
  text: { flex: 1, minWidth: 0 },
});
