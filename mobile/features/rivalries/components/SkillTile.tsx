import { slugOf, type Metric, type SkillKey } from "@rivalry/core/game";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/Touchable";
import { Txt, type TextKind } from "@/components/ui/Txt";
import { corner, palette } from "@/constants/theme";
import type { FavourTone } from "@/features/scores";

import { GROUNDS } from "../utils/tiles";

export const TILE_HEIGHT_PT = 52;
/** The space between two tiles, as a share of the grid's width. */
export const COLUMN_GAP = 0.011;
/** How far across a tile its figure starts, after the icon and the arrow. */
export const FIGURE_START = 0.4;

export function tileShare(columns: number): number {
  return (1 + COLUMN_GAP) / columns - COLUMN_GAP;
}

/** Not a prop, so that a new period redraws the figures and leaves the buttons around them alone. */
export const TileFigures = createContext<ReadonlyMap<SkillKey, string>>(new Map());

type Props = {
  skill: SkillKey;
  name: string;
  tone: FavourTone;
  isFlipped: boolean;
  columns: 3 | 4;
  kind: TextKind;
  onPress: (metric: Metric) => void;
};

/** It leaves room for the icon and the arrow, which `TileMarks` draws. */
export function SkillTile(props: Props): ReactNode {
  const { skill, name, tone, isFlipped, columns, kind, onPress } = props;
  return (
    <Touchable
      testID={`duel-tile-${slugOf(skill)}`}
      tabIndex={-1}
      label={name}
      onPress={() => onPress({ kind: "skill", key: skill })}
      style={[styles.tile, styles[columns], grounds[tone]]}
    >
      {isFlipped && (
        <View testID="flip-mark" style={[styles.flipped, { borderColor: palette[tone] }]} />
      )}
      <Figure skill={skill} tone={tone} kind={kind} />
      <Txt kind="tiny" tone="quiet" align="center" tight adjustsFontSizeToFit>
        {name}
      </Txt>
    </Touchable>
  );
}

function Figure({ skill, tone, kind }: Pick<Props, "skill" | "tone" | "kind">): ReactNode {
  return (
    <Txt kind={kind} tone={tone} tight style={styles.figure}>
      {use(TileFigures).get(skill)}
    </Txt>
  );
}

const grounds = StyleSheet.create(
  Object.fromEntries(
    Object.entries(GROUNDS).map(([tone, backgroundColor]) => [tone, { backgroundColor }]),
  ),
);
const styles = StyleSheet.create({
  tile: { height: TILE_HEIGHT_PT, justifyContent: "center", borderRadius: corner.small },
  // A hair under, so that rounding never pushes the last tile to the next line.
  3: { width: `${99.9 * tileShare(3)}%` },
  4: { width: `${99.9 * tileShare(4)}%` },
  figure: { marginLeft: `${100 * FIGURE_START}%` },
  flipped: { position: "absolute", inset: 0, borderWidth: 2, borderRadius: corner.small },
});
