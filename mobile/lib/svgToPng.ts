import type Svg from "react-native-svg";

/** A drawing that is on screen, as a base64 PNG at the screen's density. */
export function svgToPng(svg: Svg): Promise<string> {
  return new Promise((resolve) => svg.toDataURL(resolve));
}
