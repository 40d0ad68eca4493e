import { metricName, slugOf, type Metric, type SkillMetric } from "@rivalry/core/game";
import type { ComparedRow } from "@rivalry/core/rivalry";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { SkillIcon } from "@/components/game/SkillIcon";
import { EmptyCard } from "@/components/states/StateCard";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { usePageWidth } from "@/components/ui/usePageWidth";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";
import { signed } from "@/locales/format";

import { hasFlipped, type Contest } from "../utils/contest";
import { tileLook, tiledSkills } from "../utils/tiles";
import { Gap } from "./Gap";

/** The least that four tiles need, at the usual text size. */
const FOUR_COLUMNS_PT = 288;
const TILE_HEIGHT_PT = 52;

/** About how much shorter the grid is for leaving out the skills with no gains. */
export function foldedHeight(contest: Contest): number {
  const idleCount = contest.comparison.skills.length - tiledSkills(contest).length;
  return Math.floor(idleCount / 4) * (TILE_HEIGHT_PT + gap.xs);
}

type Props = { contest: Contest; onOpenRow: (metric: Metric) => void };

/** Every lead and gap at a glance. A screen reader skips it, since the rows below say it all. */
export function SkillTiles({ contest, onOpenRow }: Props): ReactNode {
  const isNarrow = useIsNarrow();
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

  // A hair under, so that rounding never pushes the last tile to the next line.
  const width = (pageWidth + gap.xs) / columns - gap.xs - 0.1;
  return (
    <>
      <View aria-hidden style={styles.grid}>
        {rows.map((row) => (
          <Tile
            key={row.key}
            contest={contest}
            row={row}
            width={width}
            isNarrow={isNarrow}
            onOpenRow={onOpenRow}
          />
        ))}
      </View>
      {idleCount > 0 && (
        <Txt kind="small" tone="quiet" align="center">
          {t("rivalry.gains.rest", { count: idleCount })}
        </Txt>
      )}
    </>
  );
}

type TileProps = Props & { row: ComparedRow<SkillMetric>; width: number; isNarrow: boolean };

function Tile({ contest, row, width, isNarrow, onOpenRow }: TileProps): ReactNode {
  const { tone, ground, figure, name } = tileLook(contest.duel, row);
  const isFlipped = hasFlipped(contest, row);
  return (
    <Touchable
      testID={`duel-tile-${slugOf(row.key)}`}
      tabIndex={-1}
      label={`${metricName(row)}: ${signed(row.gap)}`}
      onPress={() => onOpenRow(row)}
      style={[styles.tile, !isNarrow && styles.roomy, { width, backgroundColor: ground }]}
    >
      {isFlipped && (
        <View testID="flip-mark" style={[styles.flipped, { borderColor: palette[tone] }]} />
      )}
      <SkillIcon skill={row.key} size={isNarrow ? 12 : 16} />
      <Gap duel={contest.duel} gap={row.gap} kind={isNarrow ? "small" : "label"}>
        {figure}
      </Gap>
      <Txt kind="tiny" tone="quiet" align="center" tight adjustsFontSizeToFit style={styles.name}>
        {name}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: gap.xs },
  tile: {
    minHeight: TILE_HEIGHT_PT,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 1.5,
    borderRadius: corner.small,
  },
  roomy: { columnGap: 3 },
  name: { width: "100%" },
  flipped: { position: "absolute", inset: 0, borderWidth: 2, borderRadius: corner.small },
});
