// Draws the app icon, splash image, favicon and notification icon from the crest: npx tsx scripts/drawIcons.ts
import { launchChromium } from "@rivalry/testing/chromium";

import { CREST_SVG } from "@/components/brand/crestSvg";
import { gradients, palette } from "@/constants/theme";

const GLOW = `radial-gradient(circle at 30% 20%, ${gradients.hero[0]}, ${palette.page} 75%)`;

/** Android draws a notification's icon in one colour, so the crest's dark parts become holes. */
const STENCIL = `<svg width="0" height="0"><filter id="stencil">
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  2 2 0 0 -0.2"/>
</filter></svg><style>div > svg:last-child { filter: url(#stencil) }</style>`;

const PICTURES = [
  { file: "icon.png", size: 1024, crestShare: 0.76, background: GLOW },
  // Android crops an adaptive icon to a circle two thirds as wide.
  { file: "adaptive-icon.png", size: 1024, crestShare: 0.52, background: "none" },
  { file: "splash.png", size: 512, crestShare: 1, background: "none" },
  { file: "favicon.png", size: 96, crestShare: 1, background: "none" },
  { file: "notification-icon.png", size: 96, crestShare: 1, background: "none", effect: STENCIL },
];

const browser = await launchChromium();
for (const { file, size, crestShare, background, effect = "" } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
      <div style="width:${size * crestShare}px;line-height:0">${effect}${CREST_SVG}</div>
    </body>`,
  );
  await page.screenshot({ path: `mobile/assets/${file}`, omitBackground: background === "none" });
}
await browser.close();
