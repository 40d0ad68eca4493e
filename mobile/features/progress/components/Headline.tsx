import type { MetricKind } from "@rivalry/core/game";
import { gainPerDay, haveSameDates, type Gain } from "@rivalry/core/history";
import { DAY_MS } from "@rivalry/core/time";
import type { ReactNode } from "react";
import { Text, useWindowDimensions, View } from "react-native";

import { datesText } from "@/components/game/periodText";
import { Column, spokenAs } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { textStyles, type Tone } from "@/constants/theme";
import { t } from "@/locales";
import { exact, short, signed } from "@/locales/format";

import { gainText, joinFacts } from "../utils/chartText";
import type { OneOrTwo, Trace } from "../utils/traces";

/** The widths of the display font's characters, in ems. */
const EMS = { digit: 0.72, comma: 0.3, unit: 1.2 };
const UNIT_SCALE = 0.45;

type Props = { traces: OneOrTwo<Trace>; kind: MetricKind; width: number };

/** The one big figure, with the dates that it covers and the rival's beside it. */
export function Headline({ traces: [{ gain, tone }, rival], kind, width }: Props): ReactNode {
  if (!gain && !rival?.gain) return null;
  return (
    <Column space="xs">
      {gain && <BigFigure amount={gain.amount} {...{ kind, tone, width }} />}
      {gain && (
        <Txt testID="chart-dates" kind="small" tone="quiet">
          {joinFacts([datesText(gain), kind === "skill" && levelsText(gain), rateText(gain)])}
        </Txt>
      )}
      {rival && (
        <Txt testID="chart-rival-gain" kind="strong" tone={rival.tone}>
          {joinFacts([
            rival.player.name,
            rival.gain ? gainText(kind, rival.gain.amount) : t("chart.notEnough"),
            rival.gain && !(gain && haveSameDates(gain, rival.gain)) && datesText(rival.gain),
          ])}
        </Txt>
      )}
    </Column>
  );
}

type FigureProps = { amount: number; kind: MetricKind; tone: Tone; width: number };

/** Sized to fit on one line at any text size, which a browser cannot do by itself. */
function BigFigure({ amount, kind, tone, width }: FigureProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const figure = signed(amount);
  const commas = figure.split(",").length - 1;
  const ems = (figure.length - commas) * EMS.digit + commas * EMS.comma + EMS.unit;
  const { fontSize: largest, lineHeight } = textStyles.score;
  const fontSize = Math.min(largest * fontScale, width / ems);
  return (
    <View testID="chart-gain" {...spokenAs(`${t(`chart.gained.${kind}`)}: ${figure}`)}>
      <Txt
        kind="score"
        tone={tone}
        tight
        allowFontScaling={false}
        style={{ fontSize, lineHeight: lineHeight * Math.max(1, fontSize / largest) }}
      >
        {figure}
        <Text style={{ fontSize: fontSize * UNIT_SCALE }}>
          {` ${t(`chart.units.${kind}`, { count: amount })}`}
        </Text>
      </Txt>
    </View>
  );
}

function levelsText({ first, last, levels }: Gain): string {
  // Across a new baseline, the two ends differ by more than was gained.
  return levels > 0 && levels === last.level - first.level
    ? t("chart.levelSpan", { from: exact(first.level), to: exact(last.level) })
    : t("game.level", { level: exact(last.level) });
}

function rateText(gain: Gain): string | null {
  const perDay = gainPerDay(gain);
  const isTelling = gain.to - gain.from >= 2 * DAY_MS && perDay > 1;
  return isTelling ? t("chart.perDay", { amount: short(perDay) }) : null;
}
