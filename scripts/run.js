// The root commands. Plain JavaScript on Node's own modules, since it runs before any install.
import { sep } from "node:path";

import { bundleServer } from "./lib/bundle.js";
import { installIfNeeded } from "./lib/install.js";
import { checkPhoneBuilds, serveForPhone } from "./lib/phone.js";
import { ROOT, runNpm, runTool, stopWithNpm } from "./lib/processes.js";
import { buildWebIfStale } from "./lib/webBuild.js";

const TEST_SCRIPTS = [
  "check:format",
  "check:lint",
  "check:imports",
  "check:unused",
  "check:types",
  "test:node",
  "test:app",
];

const [command, ...args] = process.argv.slice(2);

const tsx =
  (...first) =>
  () =>
    runTool("tsx", [...first, ...args]);
const install = installIfNeeded;
const build = buildWebIfStale;

/** In this process, so that signals reach the server directly. */
async function serve(serverArgs = args) {
  (await import("tsx/esm/api")).register();
  await (await import("../backend/src/command.ts")).runCommand(serverArgs);
}

/** npm also runs `prepare` after a plain install in the checkout, where there is nothing to pack. */
function isInstallFromGit() {
  return !`${process.env.INIT_CWD}${sep}`.startsWith(`${ROOT}${sep}`);
}

const COMMANDS = {
  start: [install, build, serve],
  phone: [install, () => serveForPhone(() => serve([]), args)],
  demo: [install, build, tsx("scripts/demo.ts")],
  test: [install, ...TEST_SCRIPTS.map((script) => () => runNpm(["run", script]))],
  "test:e2e": [install, build, () => runTool("@playwright/test", ["test", ...args])],
  "test:real": [install, tsx("scripts/real/run.ts")],
  bench: [install, build, tsx("--expose-gc", "bench/run.ts")],
  screenshots: [install, build, tsx("scripts/screenshots.ts")],
  "check:phone": [install, checkPhoneBuilds],
  "check:package": [install, tsx("scripts/checkPackage.ts")],
  prepack: [install, build, bundleServer],
  prepare: isInstallFromGit() ? [build, bundleServer] : [],
};

stopWithNpm();
try {
  for (const step of COMMANDS[command]) await step();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
