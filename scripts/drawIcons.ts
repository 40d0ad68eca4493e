// Draws the app icon, splash image and favicon from the crest: npx tsx scripts/drawIcons.ts
import { launchChromium } from "@rivalry/testing/chromium";

import { CREST_SVG } from "@/components/brand/crestSvg";
import { gradients, palette } from "@/constants/theme";

const GLOW = `radial-gradient(circle at 30% 20%, ${gradients.hero[0]}, ${palette.page} 75%)`;

const PICTURES = [
  { file: "icon.png", size: 1024, crestShare: 0.76, background: GLOW },
  // Android crops an adaptive icon to a circle two thirds as wide.
  { file: "adaptive-icon.png", size: 1024, crestShare: 0.52, background: "none" },
  { file: "splash.png", size: 512, crestShare: 1, background: "none" },
  { file: "favicon.png", size: 96, crestShare: 1, background: "none" },
];

const browser = await launchChromium();
for (const { file, size, crestShare, background } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
      <div style="width:${size * crestShare}px;line-height:0">${CREST_SVG}</div>
    </body>`,
  );
  await page.screenshot({ path: `mobile/assets/${file}`, omitBackground: background === "none" });
}
await browser.close();
