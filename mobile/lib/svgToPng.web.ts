import type Svg from "react-native-svg";

const PIXELS_PER_UNIT = 3;

/** An SVG that is drawn as an image can load nothing, so the page's fonts are copied into it. */
export async function svgToPng({ props: { id } }: Svg): Promise<string> {
  const drawing = document.getElementById(id ?? "")?.cloneNode(true);
  if (!(drawing instanceof SVGSVGElement)) throw new Error("The drawing is not on the page");

  const style = document.createElementNS(drawing.namespaceURI, "style");
  style.textContent = (await Promise.all(fontFaces().map(withFileInline))).join("");
  drawing.prepend(style);
  const image = new Image();
  const xml = new XMLSerializer().serializeToString(drawing);
  image.src = `data:image/svg+xml,${encodeURIComponent(xml)}`;
  await image.decode();

  const canvas = document.createElement("canvas");
  canvas.width = drawing.viewBox.baseVal.width * PIXELS_PER_UNIT;
  canvas.height = drawing.viewBox.baseVal.height * PIXELS_PER_UNIT;
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL().replace("data:image/png;base64,", "");
}

function fontFaces(): CSSRule[] {
  return [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSFontFaceRule);
}

async function withFileInline({ cssText }: CSSRule): Promise<string> {
  const [source = "", url = ""] = /url\("?(.+?)"?\)/.exec(cssText) ?? [];
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(url)).blob());
  await new Promise((resolve) => (reader.onloadend = resolve));
  return cssText.replace(source, `url("${String(reader.result)}")`);
}
