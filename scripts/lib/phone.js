import { mkdtempSync, rmSync } from "node:fs";
import { networkInterfaces, tmpdir } from "node:os";
import { join } from "node:path";

import { checkNativeProjects } from "./nativeProjects.js";
import { MOBILE, runExpo, runTool } from "./processes.js";

/**
 * The API and Expo's dev server, both on the local network.
 * @param {() => Promise<unknown>} serve
 * @param {string[]} expoArgs
 */
export async function serveForPhone(serve, expoArgs) {
  const { env } = process;
  env.HOST ||= "0.0.0.0";
  env.WEB_APP ||= "off";
  env.PUBLIC_URL ||= `http://${lanAddress()}:${env.PORT || 8080}`;
  await serve();
  if (process.exitCode) return;

  console.log(`The phone will call ${env.PUBLIC_URL}. Set PUBLIC_URL if it cannot reach that.`);
  const client = expoArgs.includes("--dev-client") ? [] : ["--go"];
  try {
    await runTool("expo", ["start", ...client, ...expoArgs], {
      cwd: MOBILE,
      env: { EXPO_PUBLIC_API_URL: env.PUBLIC_URL, EXPO_NO_TELEMETRY: "1" },
    });
  } finally {
    // Expo keeps Ctrl-C to itself, so the server in this process has yet to be told.
    process.emit("SIGTERM");
  }
}

/** Home networks are mostly 192.168; the other private ranges are often a VPN's or Docker's. */
function lanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  const address = addresses.find((candidate) => candidate.startsWith("192.168.")) ?? addresses[0];
  if (!address) throw new Error("This computer is on no network that a phone could share");
  return address;
}

/** The native projects and both bundles. They catch what only the browser would accept. */
export async function checkPhoneBuilds() {
  await checkNativeProjects();
  const folder = mkdtempSync(join(tmpdir(), "rivalry-bundles-"));
  // The Hermes compiler ships as an x86 program.
  const bytecode = process.arch.startsWith("arm") ? ["--no-bytecode"] : [];
  try {
    const platforms = ["--platform", "ios", "--platform", "android"];
    await runExpo(["export", ...platforms, "--output-dir", folder, ...bytecode]);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
