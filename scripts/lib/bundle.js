import { join } from "node:path";

import { ROOT } from "./processes.js";

// Bundled CommonJS packages still call `require`, and some read `__dirname`.
const BANNER = `#!/usr/bin/env node
import { createRequire as makeRequire } from "node:module";
const require = makeRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

/** The server as one file. Only the native SQLite module is left to be installed. */
export async function bundleServer() {
  const { build } = await import("esbuild");
  const outfile = join(ROOT, "backend", "dist", "rivalry-tracker.mjs");
  await build({
    entryPoints: [join(ROOT, "backend", "src", "main.ts")],
    outfile,
    bundle: true,
    platform: "node",
    target: "node20",
    format: "esm",
    external: ["better-sqlite3", "pg-native"],
    banner: { js: BANNER },
  });
  return outfile;
}
