import { existsSync } from "node:fs";
import { join } from "node:path";

import { ROOT, readJson, runNpm } from "./processes.js";

/** npm's own record of what it has installed. */
const INSTALLED = join(ROOT, "node_modules", ".package-lock.json");

export async function installIfNeeded() {
  if (isInstalled()) return;
  console.log("Installing packages. The first time takes a few minutes.");
  await runNpm(["ci", "--include=dev", "--no-audit", "--no-fund"]);
}

function isInstalled() {
  if (!existsSync(INSTALLED)) return false;
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson(join(ROOT, "package-lock.json")).packages)
    .filter(([path, { optional }]) => path.includes("node_modules/") && !optional)
    .every(([path, { version }]) => path in installed && installed[path].version === version);
}
