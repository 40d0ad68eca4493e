import type { ReactNode } from "react";
import { G, Rect } from "react-native-svg";

import { MEDAL_TONES, MedalShape } from "@/components/game/MedalMark";
import type { StandingEntry } from "@/components/game/standings/entry";
import { PICTURE_MARGIN, PICTURE_WIDTH, PictureText } from "@/components/share/Picture";
import { corner, palette } from "@/constants/theme";

import type { Post } from "../utils/postText";

const MAX_ENTRIES = 10;
const WIDTH = PICTURE_WIDTH - 2 * PICTURE_MARGIN;
const LINE_HEIGHT = 16;
const ROW_HEIGHT = 26;
const PODIUM_HEIGHT = 112;
const STEP_WIDTH = 102;
const STEPS = {
  gold: { x: (WIDTH - STEP_WIDTH) / 2, y: 0, scale: 1 },
  silver: { x: 0, y: 10, scale: 0.8 },
  bronze: { x: WIDTH - STEP_WIDTH, y: 16, scale: 0.7 },
};

type Layout = {
  podium: StandingEntry[];
  rows: StandingEntry[];
  podiumTop: number;
  rowsTop: number;
  height: number;
};

export function layOutPicture({ summary, entries }: Post): Layout {
  const podium = entries.filter(({ medal }) => medal);
  const rows = entries.slice(podium.length, MAX_ENTRIES);
  const podiumTop = 74 + summary.length * LINE_HEIGHT;
  const rowsTop = podiumTop + (podium.length > 0 ? PODIUM_HEIGHT + 6 : 0);
  return { podium, rows, podiumTop, rowsTop, height: rowsTop + rows.length * ROW_HEIGHT };
}

/** The podium and the rest of the top ten. */
export function StandingsPicture({ post }: { post: Post }): ReactNode {
  const { podium, rows, podiumTop, rowsTop } = layOutPicture(post);
  return (
    <G transform={`translate(${PICTURE_MARGIN} 0)`}>
      <PictureText x={0} y={39} size={22} face="display">
        {post.title}
      </PictureText>
      <PictureText x={0} y={60} size={13} tone="gold">
        {post.subtitle}
      </PictureText>
      {post.summary.map((line, i) => (
        <PictureText key={line} x={0} y={77 + i * LINE_HEIGHT} size={11} face="medium" tone="quiet">
          {line}
        </PictureText>
      ))}
      {podium.map((entry) => (
        <Step key={entry.name} entry={entry} top={podiumTop} />
      ))}
      {rows.map((entry, index) => (
        <Line key={entry.name} entry={entry} top={rowsTop + index * ROW_HEIGHT} />
      ))}
    </G>
  );
}

type PartProps = { entry: StandingEntry; top: number };

function Step({ entry: { medal, name, figure, note }, top }: PartProps): ReactNode {
  if (!medal) return null;
  const { x, y, scale } = STEPS[medal];
  const tone = MEDAL_TONES[medal];
  const centred = { x: STEP_WIDTH / 2, anchor: "middle", maxWidth: STEP_WIDTH - 6 } as const;
  const nameY = note ? 68 : 75;
  return (
    <G transform={`translate(${x} ${top})`}>
      <Rect
        y={y}
        width={STEP_WIDTH}
        height={PODIUM_HEIGHT - y}
        rx={corner.small}
        fill={`${palette[tone]}14`}
        stroke={`${palette[tone]}66`}
      />
      <G transform={`translate(${STEP_WIDTH / 2 - 20 * scale} ${y}) scale(${scale})`}>
        <MedalShape medal={medal} />
      </G>
      <PictureText {...centred} y={nameY} size={13}>
        {name}
      </PictureText>
      <PictureText {...centred} y={nameY + 20} size={16} tone={tone}>
        {figure}
      </PictureText>
      <PictureText {...centred} y={nameY + 34} size={9} face="medium" tone="quiet">
        {note ?? ""}
      </PictureText>
    </G>
  );
}

function Line({ entry: { place, name, figure, note }, top }: PartProps): ReactNode {
  const nameX = place ? 26 : 0;
  return (
    <G transform={`translate(0 ${top})`}>
      <PictureText x={9} y={18} size={12} tone="quiet" anchor="middle">
        {String(place ?? "")}
      </PictureText>
      <PictureText x={nameX} y={18} size={13}>
        {name}
      </PictureText>
      <PictureText x={nameX + 98} y={18} size={9} face="medium" tone="quiet" maxWidth={112}>
        {note ?? ""}
      </PictureText>
      <PictureText x={WIDTH} y={18} size={13} anchor="end">
        {figure}
      </PictureText>
      <Rect y={ROW_HEIGHT} width={WIDTH} height={0.5} fill={palette.hairline} />
    </G>
  );
}
