import type { Metric } from "@rivalry/core/game";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import Svg from "react-native-svg";

import { EmptyCard } from "@/components/states/StateCard";
import { useIsNarrow } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { usePageWidth } from "@/components/ui/usePageWidth";
import { useRowScale } from "@/components/ui/useRowScale";
import { gap, textStyles } from "@/constants/theme";
import { t } from "@/locales";

import { hasFlipped, type Contest } from "../utils/contest";
import { tileLook, tiledSkills } from "../utils/tiles";
import {
  COLUMN_GAP,
  FIGURE_START,
  SkillTile,
  TILE_HEIGHT_PT,
  TileFigures,
  tileShare,
} from "./SkillTile";
import { TileMarks, marksWidth } from "./TileMarks";

/** The least that four tiles need, at the usual text size. */
const FOUR_COLUMNS_PT = 288;
const STEP_PT = TILE_HEIGHT_PT + gap.xs;
const IDLE_NOTE_PT = textStyles.small.lineHeight + gap.ms;

/** About how much shorter the grid is for leaving out the skills with no gains. */
export function foldedHeight(contest: Contest): number {
  const idleCount = contest.comparison.skills.length - tiledSkills(contest).length;
  return idleCount > 0 ? Math.floor(idleCount / 4) * STEP_PT - IDLE_NOTE_PT : 0;
}

type Props = { contest: Contest; onOpenRow: (metric: Metric) => void };

/** Every lead and gap at a glance. A screen reader skips it, since the rows below say it all. */
export function SkillTiles({ contest, onOpenRow }: Props): ReactNode {
  const isNarrow = useIsNarrow();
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

  const tiles = rows.map((row) => ({
    skill: row.key,
    isFlipped: hasFlipped(contest, row),
    ...tileLook(contest.duel, row),
  }));
  const figureX = pageWidth * tileShare(columns) * FIGURE_START;
  const iconSize = figureX > marksWidth(16) + 2 ? 16 : 12;
  const x = figureX - marksWidth(iconSize);
  const y = (TILE_HEIGHT_PT - textStyles.tiny.lineHeight * scale) / 2;
  const stepX = pageWidth * (tileShare(columns) + COLUMN_GAP);
  const height = Math.ceil(rows.length / columns) * STEP_PT - gap.xs;
  return (
    <>
      <View aria-hidden style={styles.grid}>
        <TileFigures value={new Map(tiles.map(({ skill, figure }) => [skill, figure]))}>
          {tiles.map(({ skill, name, tone, isFlipped }) => (
            <SkillTile
              key={skill}
              {...{ skill, name, tone, isFlipped, columns }}
              kind={isNarrow ? "small" : "label"}
              onPress={onOpenRow}
            />
          ))}
        </TileFigures>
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

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: gap.xs,
    columnGap: `${100 * COLUMN_GAP}%`,
  },
  // On a view, since a phone's SVG does its own hit testing.
  marks: { position: "absolute", inset: 0, pointerEvents: "none" },
});
