// Takes the README's pictures from the browser build, on invented players.
import { startBackend } from "@rivalry/testing/backend";
import { fillBrowserStorage } from "@rivalry/testing/browserStorage";
import { launchChromium } from "@rivalry/testing/chromium";
import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { serveHiscores } from "@rivalry/testing/hiscoresServer";
import { idOf, savedEntries } from "@rivalry/testing/savedData";
import { SHOWCASE_CLAN, SHOWCASE_ME, SHOWCASE_RIVAL, showcase } from "@rivalry/testing/showcase";

const SETTLE_MS = 1_500;
const PICTURES = [
  { name: "rivalry", path: `/rivalry/${idOf(SHOWCASE_ME, SHOWCASE_RIVAL)}`, taps: [] },
  {
    name: "chart",
    path: `/player/${idOf(SHOWCASE_ME)}/progress?skill=overall&rival=${idOf(SHOWCASE_RIVAL)}`,
    taps: ["range-30d", "scale-gain"],
  },
  { name: "clan", path: `/clan/${idOf("clan", SHOWCASE_CLAN)}`, taps: [] },
];

const hiscores = new HiscoresStandIn();
const upstream = await serveHiscores(hiscores);
const backend = await startBackend({ hiscoresUrl: upstream.url });
const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 });
await fillBrowserStorage(page, backend.url, savedEntries(showcase(Date.now()), hiscores));

for (const { name, path, taps } of PICTURES) {
  await page.goto(backend.url + path);
  for (const testId of taps) await page.getByTestId(testId).click();
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `docs/pictures/${name}.png` });
}
await browser.close();
await upstream.close();
await backend.close();
