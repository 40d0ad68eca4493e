import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";

import { expect, test } from "./fixtures.ts";

const CHART = `/player/${idOf("Moss Otter")}/progress?skill=mining`;
const MESSAGE = "Take another snapshot to see growth";
const mining = (xp, more = {}) => buildStats({ xp: { mining: xp }, ...more });
const saved = (...steps) => ({
  players: [
    {
      name: "Moss Otter",
      history: steps.map(([daysAgo, stats]) => ({ stats, takenAt: Date.now() - daysAgo * DAY_MS })),
    },
  ],
});

test("one snapshot asks for another, and the next draws a line", async ({
  phone,
  hiscores,
  page,
}) => {
  await page.clock.install();
  hiscores.set("Moss Otter", mining(100_000));
  await phone.open();
  await phone.addPlayer("Moss Otter");
  await phone.byId("player-moss-otter").click();
  await phone.byId("skill-mining").click();
  await expect(phone.text(MESSAGE)).toBeVisible();
  await expect(phone.byId("chart-point")).toHaveCount(1);
  await phone.expectAccessible();

  hiscores.set("Moss Otter", mining(125_000));
  await phone.byId("take-snapshot").click();
  await expect(phone.byId("take-snapshot")).toContainText("Snapshot in");
  await phone.wait(MINUTE_MS);
  await expect(phone.byId("chart-gain")).toContainText("+25,000");
  await expect(phone.byId("chart-point")).toHaveCount(2);
});

test("30 days shows only today's point, and All shows each, spaced by time", async ({ phone }) => {
  await phone.open(
    CHART,
    saved([400, mining(100_000)], [40, mining(300_000)], [0, mining(450_000)]),
  );
  await phone.byId("range-30d").click();
  await expect(phone.byId("chart-point")).toHaveCount(1);
  await expect(phone.text(MESSAGE)).toBeVisible();

  await phone.byId("range-all").click();
  await expect(phone.byId("chart-gain")).toContainText("+350,000");
  const [first, second, third] = await Promise.all(
    (await phone.byId("chart-point").all()).map((dot) => dot.boundingBox()),
  );
  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.9, 2);
  await phone.expectAccessible();

  await phone.page.mouse.move(first.x + 30, second.y, { steps: 3 });
  await expect(phone.byId("chart-scrubber")).toHaveAttribute("aria-valuetext", /100,000 XP/);
  await phone.byId("chart-scrubber").press("ArrowRight");
  await expect(phone.page.getByTestId("chart-readout")).toContainText(/300,000 XP.*\+200,000/);
});

test("a boss is found by search, and its bars and the largest gain fit a small phone", async ({
  phone,
  page,
}) => {
  const stats = (xp, Kraken) => mining(xp, { kills: { Kraken } });
  await page.setViewportSize({ width: 320, height: 640 });
  await phone.open(
    CHART,
    saved([2, stats(0, 5)], [1, stats(0, 144)], [0, stats(188_888_888, 150)]),
  );
  const isCut = (node) => node.firstChild.scrollWidth > node.clientWidth;
  expect(await phone.byId("chart-gain").evaluate(isCut)).toBe(false);

  await phone.byId("metric-picker").click();
  await phone.byId("metric-search").fill("krak");
  await phone.expectAccessible();
  await phone.byId("metric-kraken").click();
  await expect(phone.byId("chart-gain")).toHaveText("+145 kills");
  await expect(phone.byId("chart-scrubber")).toBeInViewport({ ratio: 1 });

  await phone.byId("chart-by-day").click();
  await phone.byId("chart-scrubber").click({ position: { x: 80, y: 100 } });
  await expect(phone.byId("chart-readout")).toContainText("+139 kills");
  await phone.expectAccessible();
});

test("a hidden value makes no dot", async ({ phone }) => {
  await phone.open(
    CHART,
    saved([4, mining(583_000)], [2, mining(583_000, { hidden: ["mining"] })], [0, mining(590_000)]),
  );
  await expect(phone.byId("chart-gain")).toContainText("+7,000");
  await expect(phone.byId("chart-point")).toHaveCount(2);
});

test.describe("by touch", () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 640 } });

  test("a sideways drag scrubs, and an upward one scrolls the page", async ({
    phone,
    page,
    context,
  }) => {
    await phone.open(
      CHART,
      saved([6, mining(100_000)], [3, mining(102_000)], [0, mining(150_000)]),
    );
    const scrubber = phone.byId("chart-scrubber");
    const box = await scrubber.boundingBox();
    const screen = await context.newCDPSession(page);
    async function drag(dx, dy) {
      const at = (step) => [
        { x: box.x + box.width - 30 + (dx * step) / 10, y: box.y + 150 + (dy * step) / 10 },
      ];
      await screen.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
      for (let step = 1; step <= 10; step++)
        await screen.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(step) });
      await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    }

    await drag(-box.width / 2.5, 0);
    await expect(scrubber).toHaveAttribute("aria-valuenow", "2");
    await drag(0, -150);
    await expect.poll(async () => (await scrubber.boundingBox()).y).toBeLessThan(box.y - 50);
    await expect(scrubber).toHaveAttribute("aria-valuenow", "2");
  });
});
