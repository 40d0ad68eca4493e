import { thinPath, type Vertex } from "@rivalry/core/history";
import { useId, type ReactNode } from "react";
import { Defs, LinearGradient, Stop } from "react-native-svg";
import { Area } from "victory-native/lib/components/victory-primitives/area";

import { palette, type Tone } from "@/constants/theme";

import type { Geometry } from "./geometry";

/** About one for every two points of width: more cannot be seen. */
const MAX_VERTICES = 140;

type Props = { path: Vertex[]; tone: Tone; geometry: Geometry; isFilled: boolean };

export function Curve({ path, tone, geometry: { toX, toY, bottom }, isFilled }: Props): ReactNode {
  const fadeId = `fade${useId().replace(/\W/g, "")}`;
  const [stroke, fill] = [palette[tone], isFilled ? `url(#${fadeId})` : "none"];
  return (
    <>
      {isFilled && (
        <Defs>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={stroke} stopOpacity={0.28} />
            <Stop offset="1" stopColor={stroke} stopOpacity={0} />
          </LinearGradient>
        </Defs>
      )}
      <Area
        data={thinPath(path, MAX_VERTICES).map(({ x, y }) => ({ _x: x, _y1: toY(y), _y0: bottom }))}
        scale={{ x: toX, y: Number }}
        interpolation="linear"
        style={{ fill, stroke, strokeWidth: 2.5, strokeLinejoin: "round" }}
      />
    </>
  );
}
