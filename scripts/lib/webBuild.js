import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";

import { MOBILE, ROOT, runExpo } from "./processes.js";

const STAMP = join(MOBILE, "dist", ".sources");
const NOT_SOURCES = new Set(["node_modules", "dist", "__tests__", ".expo", "ios", "android"]);

export async function buildWebIfStale() {
  const sources = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === sources) return;
  console.log("Building the browser app. The first time takes a minute or two.");
  await runExpo(["export", "--platform", "web"]);
  writeFileSync(STAMP, sources);
}

/** By content, since a checkout or a copy changes dates at will. */
function fingerprint() {
  const files = [
    join(ROOT, "package-lock.json"),
    ...filesIn(join(ROOT, "core")),
    ...filesIn(MOBILE),
  ];
  const hash = createHash("sha256");
  for (const file of files.sort()) hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest("hex");
}

/**
 * @param {string} folder
 * @returns {string[]}
 */
function filesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCES.has(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path) : [path];
    });
}
