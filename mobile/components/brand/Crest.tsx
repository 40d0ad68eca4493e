import type { ReactNode } from "react";
import { SvgXml } from "react-native-svg";

import { CREST_SVG } from "./crestSvg";

export function Crest({ size }: { size: number }): ReactNode {
  return <SvgXml aria-hidden xml={CREST_SVG} width={size} height={size} />;
}
