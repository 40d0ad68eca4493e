import type { SkillMetric } from "@rivalry/core/game";
import { SIDES, type ComparedRow } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";
import { G, Rect } from "react-native-svg";

import { PICTURE_MARGIN, PICTURE_WIDTH, PictureText, sizeToFit } from "@/components/share/Picture";
import { palette } from "@/constants/theme";
import { scoreText, sideTone, summaryText, type Duel } from "@/features/scores";
import { t } from "@/locales";
import { short } from "@/locales/format";

import type { Contest } from "../utils/contest";
import { valueText } from "../utils/rowText";
import { contestTitle } from "../utils/scoreline";
import { GROUNDS, tileLook, tiledSkills } from "../utils/tiles";
import { TileMarks, marksWidth } from "./TileMarks";

const WIDTH = PICTURE_WIDTH - 2 * PICTURE_MARGIN;
const COLUMNS = 4;
const SPACING = 4;
const TILE = { width: (WIDTH + SPACING) / COLUMNS - SPACING, height: 42 };
const TILES_TOP = 168;
const NOTE_HEIGHT = 20;
const ICON_SIZE = 14;
const INSET = 6;
const STEPS = { stepX: TILE.width + SPACING, stepY: TILE.height + SPACING };
const MARKS = { x: INSET, y: TILES_TOP + 14, columns: COLUMNS, ...STEPS };
const EDGES = { me: { x: 0, anchor: "start" }, rival: { x: WIDTH, anchor: "end" } } as const;

export function pictureHeight(contest: Contest): number {
  const lines = Math.ceil(tiledSkills(contest).length / COLUMNS);
  const hasNote = contest.comparison.skillTally.approximate > 0;
  return TILES_TOP + lines * STEPS.stepY + (hasNote ? NOTE_HEIGHT : 0);
}

/** The score, its dates and its tiles, as SVG elements to share. */
export function ScorePicture({ contest }: { contest: Contest }): ReactNode {
  const { duel, basis, comparison } = contest;
  const { overall, skillTally, bossTally } = comparison;
  const { winning, losing, total, approximate } = skillTally;
  const barWidths = { me: (WIDTH * winning) / total, rival: (WIDTH * losing) / total };
  const nameSizes = SIDES.map((side) => sizeToFit(duel[side].name, "display", WIDTH / 2 - 8));
  const nameSize = Math.min(18, ...nameSizes);
  return (
    <G transform={`translate(${PICTURE_MARGIN} 0)`}>
      <PictureText x={WIDTH / 2} y={28} size={11} tone="quiet" anchor="middle">
        {contestTitle(contest).toUpperCase()}
      </PictureText>
      <PictureText x={WIDTH / 2} y={110} size={42} anchor="middle">
        {`${winning}–${losing}`}
      </PictureText>
      <Rect y={124} width={WIDTH} height={8} rx={4} fill={palette.hairline} />
      {SIDES.map((side) => (
        <G key={side}>
          <PictureText
            {...EDGES[side]}
            y={62}
            size={nameSize}
            face="display"
            tone={sideTone(duel, side)}
          >
            {duel[side].name}
          </PictureText>
          <PictureText {...EDGES[side]} y={94} size={16}>
            {valueText(overall[side].value, basis, short)}
          </PictureText>
          <PictureText {...EDGES[side]} y={110} size={11} face="medium" tone="quiet">
            {t(`rivalry.xpLabel.${basis}`)}
          </PictureText>
          <Rect
            x={side === "me" ? 0 : WIDTH - barWidths.rival}
            y={124}
            width={barWidths[side]}
            height={8}
            rx={4}
            fill={palette[sideTone(duel, side)]}
          />
        </G>
      ))}
      <PictureText {...EDGES.me} y={153} size={13} maxWidth={WIDTH - 84}>
        {summaryText(duel, skillTally, basis)}
      </PictureText>
      <PictureText {...EDGES.rival} y={153} size={12} face="medium" tone="quiet">
        {t("rivalry.bosses", { score: scoreText(bossTally) })}
      </PictureText>
      {tiledSkills(contest).map((row, index) => (
        <Tile key={row.key} duel={duel} row={row} index={index} />
      ))}
      <TileMarks duel={duel} rows={tiledSkills(contest)} iconSize={ICON_SIZE} grid={MARKS} />
      {approximate > 0 && (
        <PictureText x={0} y={pictureHeight(contest) - 5} size={11} face="medium" tone="quiet">
          {t("score.hidden", { count: approximate })}
        </PictureText>
      )}
    </G>
  );
}

type TileProps = { duel: Duel; row: ComparedRow<SkillMetric>; index: number };

function Tile({ duel, row, index }: TileProps): ReactNode {
  const { tone, figure, name } = tileLook(duel, row);
  const x = (index % COLUMNS) * STEPS.stepX;
  const y = TILES_TOP + Math.floor(index / COLUMNS) * STEPS.stepY;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect {...TILE} rx={9} fill={GROUNDS[tone]} />
      <PictureText x={INSET + marksWidth(ICON_SIZE)} y={18.5} size={12} tone={tone}>
        {figure}
      </PictureText>
      <PictureText x={INSET} y={34} size={9.5} face="medium" tone="quiet" maxWidth={TILE.width - 8}>
        {name}
      </PictureText>
    </G>
  );
}
