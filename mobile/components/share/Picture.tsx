import type { ReactNode, Ref } from "react";
import Svg, { Defs, G, LinearGradient, Rect, Stop, Text, parse } from "react-native-svg";

import { CREST_SVG } from "@/components/brand/crestSvg";
import { gradients, palette, typeface, type Tone } from "@/constants/theme";
import { t } from "@/locales";

export const PICTURE_WIDTH = 360;
export const PICTURE_MARGIN = 20;
const FOOTER_HEIGHT = 40;
const CREST = parse(CREST_SVG)?.children;

type Props = {
  /** Of the drawing, in the units of `PICTURE_WIDTH`. The app's name is added below it. */
  height: number;
  shownWidthPt: number;
  ref: Ref<Svg>;
  children: ReactNode;
};

/** The ground and the signature of every picture that the app shares. */
export function Picture({ height, shownWidthPt, ref, children }: Props): ReactNode {
  const fullHeight = height + FOOTER_HEIGHT;
  return (
    <Svg
      ref={ref}
      id="shared-picture"
      width={shownWidthPt}
      height={(shownWidthPt * fullHeight) / PICTURE_WIDTH}
      viewBox={`0 0 ${PICTURE_WIDTH} ${fullHeight}`}
    >
      <Defs>
        <LinearGradient id="picture-ground" x1={0} y1={0} x2={0.7} y2={0.8}>
          {gradients.hero.map((color, index) => (
            <Stop key={color} offset={index / 2} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={PICTURE_WIDTH} height={fullHeight} fill="url(#picture-ground)" />
      {children}
      <G transform={`translate(${PICTURE_MARGIN - 2} ${height + 8}) scale(0.15)`}>{CREST}</G>
      <PictureText x={PICTURE_MARGIN + 22} y={height + 22} size={11} face="display" tone="quiet">
        {t("share.signature")}
      </PictureText>
    </Svg>
  );
}

type TextProps = {
  x: number;
  /** Of the baseline. */
  y: number;
  size: number;
  /** Keep "display" for words: in an SVG on iOS, its digits hang below the line. */
  face?: keyof typeof typeface;
  tone?: Tone;
  anchor?: "start" | "middle" | "end";
  /** Text that would be wider is made smaller. */
  maxWidth?: number;
  children: string;
};

export function PictureText({
  size,
  face = "bold",
  tone = "ink",
  anchor = "start",
  maxWidth,
  ...rest
}: TextProps): ReactNode {
  const room = maxWidth ?? PICTURE_WIDTH - 2 * PICTURE_MARGIN;
  return (
    <Text
      fontFamily={typeface[face]}
      fontSize={Math.min(size, sizeToFit(rest.children, face, room))}
      fill={palette[tone]}
      textAnchor={anchor}
      {...rest}
    />
  );
}

const LETTER_EMS = { display: 0.68, bold: 0.58, medium: 0.52, regular: 0.52 };

/** An SVG cannot measure its text, so this goes by a generous estimate of its width. */
export function sizeToFit(text: string, face: keyof typeof typeface, width: number): number {
  const count = (letters: RegExp): number => text.match(letters)?.length ?? 0;
  const letters = text.length + 0.25 * count(/[A-Z]/g) + 0.6 * count(/[mw]/gi);
  return width / (LETTER_EMS[face] * letters);
}
