import { OVERALL, type SkillKey } from "@rivalry/core/game";
import { gainPerDay, forecastOf, type Gain, type SeriesPoint } from "@rivalry/core/history";
import Gauge from "lucide-react-native/icons/gauge";
import type { ReactNode } from "react";

import { FigureStrip } from "@/components/ui/FigureStrip";
import { Row } from "@/components/ui/layout";
import { useIsNarrow } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { palette } from "@/constants/theme";
import { t } from "@/locales";
import { exact, short, signed } from "@/locales/format";

/** Past this, three exact figures no longer fit side by side. */
const MAX_EXACT_GAIN = 1_000_000;

export function Headline({ skill, gain }: { skill: SkillKey; gain: Gain }): ReactNode {
  const isNarrow = useIsNarrow();
  const [from, to] = [gain.first.level, gain.last.level];
  const perDay = gainPerDay(gain);
  const isWide = skill === OVERALL && from !== to;
  return (
    <FigureStrip
      kind={isNarrow || isWide ? "label" : "figure"}
      figures={[
        {
          testID: "chart-gain",
          label: t("chart.gained"),
          value: signed(gain.amount, gain.amount < MAX_EXACT_GAIN ? exact : short),
          spoken: signed(gain.amount),
          tone: "gold",
        },
        {
          label: t("chart.levels"),
          value:
            from === to ? exact(to) : t("chart.levelSpan", { from: exact(from), to: exact(to) }),
        },
        { label: t("chart.perDay"), value: short(perDay), spoken: exact(perDay) },
      ]}
    />
  );
}

export function ForecastNote({
  skill,
  points,
  gain,
}: {
  skill: SkillKey;
  points: readonly SeriesPoint[];
  gain: Gain;
}): ReactNode {
  const pace = forecastOf(skill, points, gain);
  if (!pace) return null;
  const goal = pace.level
    ? t("chart.levelGoal", { level: pace.level })
    : t("game.xp", { amount: short(pace.xp).replace(/\.0+(?=\D)/, "") });
  return (
    <Row>
      <Gauge color={palette.gold} size={16} />
      <Txt kind="small" grow>
        {t("chart.pace", { goal, count: pace.days })}
      </Txt>
    </Row>
  );
}
