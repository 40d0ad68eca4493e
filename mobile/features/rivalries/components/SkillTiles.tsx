import { metricName, slugOf, type Metric, type SkillMetric } from "@rivalry/core/game";
import type { ComparedRow } from "@rivalry/core/rivalry";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import Svg from "react-native-svg";

import { EmptyCard } from "@/components/states/StateCard";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt, type TextKind } from "@/components/ui/Txt";
import { usePageWidth } from "@/components/ui/usePageWidth";
import { useRowScale } from "@/components/ui/useRowScale";
import { corner, gap, palette, textStyles } from "@/constants/theme";
import { t } from "@/locales";
import { signed } from "@/locales/format";

import { hasFlipped, type Contest } from "../utils/contest";
import { tileLook, tiledSkills } from "../utils/tiles";
import { TileMarks, marksWidth } from "./TileMarks";

/** The least that four tiles need, at the usual text size. */
const FOUR_COLUMNS_PT = 288;
const TILE_HEIGHT_PT = 52;
const STEP_PT = TILE_HEIGHT_PT + gap.xs;
const IDLE_NOTE_PT = textStyles.small.lineHeight + gap.ms;
/** `figurePt` holds the widest figure, such as "88.8M". */
const SIZES = {
  narrow: { iconSize: 12, kind: "small", figurePt: 42 },
  usual: { iconSize: 16, kind: "label", figurePt: 48 },
} as const;

/** About how much shorter the grid is for leaving out the skills with no gains. */
export function foldedHeight(contest: Contest): number {
  const idleCount = contest.comparison.skills.length - tiledSkills(contest).length;
  return idleCount > 0 ? Math.floor(idleCount / 4) * STEP_PT - IDLE_NOTE_PT : 0;
}

type Props = { contest: Contest; onOpenRow: (metric: Metric) => void };

/** Every lead and gap at a glance. A screen reader skips it, since the rows below say it all. */
export function SkillTiles({ contest, onOpenRow }: Props): ReactNode {
  const { iconSize, kind, figurePt } = SIZES[useIsNarrow() ? "narrow" : "usual"];
  const scale = useRowScale();
  const pageWidth = usePageWidth();
  const columns = pageWidth / useWindowDimensions().fontScale < FOUR_COLUMNS_PT ? 3 : 4;
  const rows = tiledSkills(contest);
  const idleCount = contest.comparison.skills.length - rows.length;
  if (rows.length === 0)
    return (
      <EmptyCard
        icon={Hourglass}
        title={t("rivalry.gains.idleTitle")}
        message={t("rivalry.gains.idle")}
      />
    );

  const stepX = (pageWidth + gap.xs) / columns;
  // A hair under, so that rounding never pushes the last tile to the next line.
  const width = stepX - gap.xs - 0.1;
  const x = Math.max(1, (width - marksWidth(iconSize) - figurePt * scale) / 2);
  const y = (TILE_HEIGHT_PT - textStyles.tiny.lineHeight * scale) / 2;
  const shape = { width, kind, figureLeft: x + marksWidth(iconSize) };
  const height = Math.ceil(rows.length / columns) * STEP_PT - gap.xs;
  return (
    <>
      <View aria-hidden style={styles.grid}>
        {rows.map((row) => (
          <Tile key={row.key} contest={contest} row={row} onOpenRow={onOpenRow} {...shape} />
        ))}
        <View style={styles.marks}>
          <Svg width={pageWidth} height={height}>
            <TileMarks
              duel={contest.duel}
              rows={rows}
              iconSize={iconSize}
              grid={{ x, y, columns, stepX, stepY: STEP_PT }}
            />
          </Svg>
        </View>
      </View>
      {idleCount > 0 && (
        <Txt kind="small" tone="quiet" align="center">
          {t("rivalry.gains.rest", { count: idleCount })}
        </Txt>
      )}
    </>
  );
}

type TileProps = Props & {
  row: ComparedRow<SkillMetric>;
  width: number;
  kind: TextKind;
  figureLeft: number;
};

function Tile({ contest, row, width, kind, figureLeft, onOpenRow }: TileProps): ReactNode {
  const { tone, ground, figure, name } = tileLook(contest.duel, row);
  const isFlipped = hasFlipped(contest, row);
  return (
    <Touchable
      testID={`duel-tile-${slugOf(row.key)}`}
      tabIndex={-1}
      label={`${metricName(row)}: ${signed(row.gap)}`}
      onPress={() => onOpenRow(row)}
      style={[styles.tile, { width, backgroundColor: ground }]}
    >
      {isFlipped && (
        <View testID="flip-mark" style={[styles.flipped, { borderColor: palette[tone] }]} />
      )}
      <Txt kind={kind} tone={tone} tight adjustsFontSizeToFit style={{ marginLeft: figureLeft }}>
        {figure}
      </Txt>
      <Txt kind="tiny" tone="quiet" align="center" tight adjustsFontSizeToFit>
        {name}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: gap.xs },
  tile: { height: TILE_HEIGHT_PT, justifyContent: "center", borderRadius: corner.small },
  // On a view, since a phone's SVG does its own hit testing.
  marks: { position: "absolute", inset: 0, pointerEvents: "none" },
  flipped: { position: "absolute", inset: 0, borderWidth: 2, borderRadius: corner.small },
});
