// Installs the package outside the checkout, from its tarball and from git, and uses each copy.
// The git copy is of the last commit. Name "tarball" or "git" to check only that one.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { promisify } from "node:util";

import { expect, type Page } from "@playwright/test";
import { slugOf } from "@rivalry/core/game";
import { launchChromium } from "@rivalry/testing/chromium";
import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { serveHiscores } from "@rivalry/testing/hiscoresServer";
import { startServerProcess } from "@rivalry/testing/serverProcess";
import { buildStats } from "@rivalry/testing/stats";

import manifest from "../package.json" with { type: "json" };

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const COMMAND = "rivalry-tracker";
const [ME, RIVAL] = ["Moss Otter", "Tin Heron"];

const scratch = mkdtempSync(join(tmpdir(), "rivalry-package-"));

async function npm(cwd: string, ...args: string[]): Promise<string> {
  const script = process.env.npm_execpath;
  assert(script, "Run this as `npm run check:package`");
  const options = { cwd, maxBuffer: Infinity };
  return (await promisify(execFile)(process.execPath, [script, ...args], options)).stdout.trim();
}

const SOURCES: Record<string, () => Promise<string>> = {
  async tarball() {
    await npm(ROOT, "pack", "--pack-destination", scratch);
    return join(scratch, `${manifest.name}-${manifest.version}.tgz`);
  },
  git: async () => `git+${pathToFileURL(ROOT).href.replace(/\/$/, "")}`,
};

/** Gives the path of the installed command's script. */
async function install(folder: string, source: string): Promise<string> {
  mkdirSync(folder);
  writeFileSync(join(folder, "package.json"), "{}");
  await npm(folder, "install", "--no-audit", "--no-fund", source);

  for (const unwanted of ["react-native", "expo"]) {
    assert(!existsSync(join(folder, "node_modules", unwanted)), `It pulls in ${unwanted}`);
  }
  assert.equal(await npm(folder, "exec", "--no", "--", COMMAND, "--version"), manifest.version);
  assert.match(await npm(folder, "exec", "--no", "--", COMMAND, "--help"), /^Usage: /);
  return join(folder, "node_modules", manifest.name, manifest.bin[COMMAND]);
}

async function showRivalry(page: Page): Promise<void> {
  for (const name of [ME, RIVAL]) {
    await page.getByTestId("add-player-input").fill(name);
    await page.getByTestId("add-player-submit").click();
    await page.getByTestId(`player-${slugOf(name)}`).waitFor();
  }
  await page.reload();
  await page.getByTestId(`player-${slugOf(RIVAL)}`).click();
  await page.getByTestId("start-rivalry").click();
  await expect(page.getByTestId("rivalry-summary")).toContainText("Ahead in 1 of 24", {
    timeout: 30_000,
  });
  await page.getByTestId("rivalry-row-attack").waitFor();
}

async function tryOut(script: string, DATA_DIR: string): Promise<void> {
  const hiscores = await serveHiscores(
    new HiscoresStandIn()
      .set(ME, buildStats({ baseLevel: 60, levels: { attack: 80 } }))
      .set(RIVAL, buildStats({ baseLevel: 60, levels: { attack: 75 } })),
  );
  const closers: (() => Promise<unknown>)[] = [hiscores.close];
  try {
    const server = await startServerProcess([script], { HISCORES_URL: hiscores.url, DATA_DIR });
    closers.push(server.stop);
    assert.equal((await fetch(`${server.url}/health/ready`)).status, 200);

    const browser = await launchChromium();
    closers.push(() => browser.close());
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("response", (reply) => reply.status() >= 400 && problems.push(reply.url()));
    await page.goto(server.url);
    await showRivalry(page);
    assert.deepEqual(problems, []);
  } finally {
    for (const close of closers.reverse()) await close();
  }
}

try {
  const asked = process.argv.slice(2);
  for (const name of asked.length > 0 ? asked : Object.keys(SOURCES)) {
    const source = SOURCES[name];
    assert(source, `The sources are ${Object.keys(SOURCES).join(" and ")}`);
    console.log(`Installing from ${name}`);
    const folder = join(scratch, name);
    await tryOut(await install(folder, await source()), join(folder, "data"));
    console.log(`The package from ${name} tracks two players and shows their rivalry`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
