import type { Medal } from "@rivalry/core/leaderboard";
import type { ReactNode } from "react";
import Svg, { Circle, Path, Text } from "react-native-svg";

import { palette, typeface, type Tone } from "@/constants/theme";

export const MEDAL_TONES: Record<Medal, Tone> = {
  gold: "medalGold",
  silver: "medalSilver",
  bronze: "medalBronze",
};
const NUMBERS: Record<Medal, number> = { gold: 1, silver: 2, bronze: 3 };

export function MedalMark({ medal, size }: { medal: Medal; size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size * 1.2} viewBox="0 0 40 48">
      <MedalShape medal={medal} />
    </Svg>
  );
}

/** A medal on its ribbon, 40 by 48. It carries its number, so that colour is not all there is to go by. */
export function MedalShape({ medal }: { medal: Medal }): ReactNode {
  const color = palette[MEDAL_TONES[medal]];
  return (
    <>
      <Path d="M7 0h10l8 16H15z" fill={color} fillOpacity={0.35} />
      <Path d="M33 0H23l-8 16h10z" fill={color} fillOpacity={0.6} />
      <Circle cx={20} cy={30} r={17.5} fill={color} />
      <Circle
        cx={20}
        cy={30}
        r={14}
        fill="none"
        stroke={palette.page}
        strokeOpacity={0.3}
        strokeWidth={1.2}
      />
      <Text
        x={20}
        y={36.5}
        textAnchor="middle"
        fontFamily={typeface.bold}
        fontSize={18}
        fill={palette.page}
      >
        {NUMBERS[medal]}
      </Text>
    </>
  );
}
