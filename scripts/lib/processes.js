import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = join(dirname(fileURLToPath(import.meta.url)), "..", "..");
export const MOBILE = join(ROOT, "mobile");

/** @typedef {{ cwd?: string, env?: Record<string, string> }} RunOptions */

/**
 * Runs a script with this Node and no shell, which is the same on every system.
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
async function runNode(args, { cwd = ROOT, env } = {}) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: "inherit",
  });
  const passOn = (signal) => child.kill(signal);
  process.on("SIGTERM", passOn).on("SIGINT", passOn);
  const [code, signal] = await once(child, "exit");
  process.off("SIGTERM", passOn).off("SIGINT", passOn);
  if (code !== 0) throw new Error(`Failed (${signal ?? code}): ${args.join(" ")}`);
}

/**
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export function runNpm(args, options) {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error("Run this through npm, for example `npm start`");
  return runNode([npm, ...args], options);
}

/**
 * Runs the command of an installed package.
 * @param {string} packageName
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export function runTool(packageName, args, options) {
  const manifest = createRequire(join(MOBILE, "package.json")).resolve(
    `${packageName}/package.json`,
  );
  const { bin } = readJson(manifest);
  const script = typeof bin === "string" ? bin : (bin[packageName] ?? Object.values(bin)[0]);
  return runNode([join(dirname(manifest), script), ...args], options);
}

/**
 * Expo's commands that need no network.
 * @param {string[]} args
 */
export function runExpo(args) {
  return runTool("expo", args, { cwd: MOBILE, env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } });
}

/** @param {string} file */
export function readJson(file) {
  return JSON.parse(readFileSync(file, "utf8"));
}

/** npm passes a signal only to its shell, and some shells die without passing it on. */
export function stopWithNpm() {
  if (!process.env.npm_execpath) return;
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, "SIGTERM");
  }, 200).unref();
}
