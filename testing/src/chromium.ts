import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { chromium, type Browser, type LaunchOptions } from "@playwright/test";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

export function chromiumOptions(): LaunchOptions {
  const candidates = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((dir) => PROGRAM_NAMES.map((name) => join(dir, name)));
  const executablePath = process.env.CHROME_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROME_PATH.");
  return { executablePath, args: ["--disable-quic", "--disable-gpu"] };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(chromiumOptions());
}

/** Screens further back in the stack stay in the page. This Playwright selector leaves them out. */
export const IN_FRONT = ':visible:not([aria-hidden="true"] *)';
