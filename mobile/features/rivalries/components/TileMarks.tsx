import type { SkillMetric } from "@rivalry/core/game";
import { SIDES, leaderOf, type ComparedRow, type Side } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { SkillPath } from "@/components/game/SkillIcon";
import { ICON_STROKE } from "@/components/ui/LightIcon";
import { palette } from "@/constants/theme";
import { favourTone, type Duel, type FavourTone } from "@/features/scores";

const ARROW_PT = 8;
const SPACE_PT = 2;

/** From the middle of an arrow's left side. They point as `Gap`'s do. */
const ARROWS: Record<FavourTone, string> = {
  lead: "m0 3.5h8l-4-7z",
  trail: "m0-3.5h8l-4 7z",
  ink: "l7-4v8z",
  rival: "m1-4v8l7-4z",
  quiet: "",
};

/** The room that a tile's icon and arrow take, before its figure. */
export function marksWidth(iconSize: number): number {
  return iconSize + ARROW_PT + 2 * SPACE_PT;
}

type Props = {
  duel: Duel;
  rows: readonly ComparedRow<SkillMetric>[];
  iconSize: number;
  /** The middle of the first icon's left side, and how far apart the tiles are. */
  grid: { x: number; y: number; columns: number; stepX: number; stepY: number };
};

/** Every tile's icon and arrow as one drawing, which costs far less than a drawing for each. */
export function TileMarks({ duel, rows, iconSize, grid }: Props): ReactNode {
  const marks = rows.map(({ key, gap }, index) => ({
    skill: key,
    leader: leaderOf(gap),
    x: grid.x + (index % grid.columns) * grid.stepX,
    y: grid.y + Math.floor(index / grid.columns) * grid.stepY,
  }));
  const arrowsOf = (side: Side): string =>
    marks
      .filter(({ leader }) => leader === side)
      .map(({ x, y }) => `M${x + iconSize + SPACE_PT} ${y}${ARROWS[favourTone(duel, side)]}`)
      .join("");
  return (
    <G {...ICON_STROKE}>
      {marks.map(({ skill, x, y }) => (
        <SkillPath key={skill} skill={skill} x={x} y={y - iconSize / 2} size={iconSize} />
      ))}
      {SIDES.map((side) => (
        <Path key={side} d={arrowsOf(side)} fill={palette[favourTone(duel, side)]} />
      ))}
    </G>
  );
}
