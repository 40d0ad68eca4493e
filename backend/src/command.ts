import { parseArgs } from "node:util";

import { readConfig } from "./config.ts";
import { VERSION } from "./release.ts";
import { createServer } from "./server.ts";

const HELP = `Usage: rivalry-tracker [--help] [--version]

Serves Rivalry Tracker and its API. Settings come from the environment:

  PORT, HOST                   Where to listen (8080, 127.0.0.1)
  DATA_DIR                     Folder of the SQLite file and a generated secret (.data)
  DATABASE_URL                 PostgreSQL, in place of SQLite
  PUBLIC_URL                   Base of challenge links (the local address)
  HISCORES_URL                 The hiscores (https://secure.runescape.com)
  SMTP_URL, MAIL_FROM          Mail for sign-in codes (they are printed here)
  SECRET_KEY                   Keys the stored hashes (generated)
  OIDC_ISSUER, OIDC_CLIENT_ID  A sign-in provider
  OIDC_IOS_CLIENT_ID, OIDC_ANDROID_CLIENT_ID
                               Its client ids for the phones, if they differ
  TRUST_PROXY                  Proxies whose forwarded addresses count, or none
  WEB_APP                      on or off: the browser app (on; off in production)
  IOS_APP_ID                   For universal links
  ANDROID_PACKAGE, ANDROID_CERT_SHA256
                               For app links
  NODE_ENV=production          Requires SECRET_KEY, SMTP_URL, TRUST_PROXY and an HTTPS PUBLIC_URL`;

async function run(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: { help: { type: "boolean", short: "h" }, version: { type: "boolean", short: "v" } },
  });
  if (values.help || values.version) return console.log(values.help ? HELP : VERSION);

  const server = await createServer(readConfig(process.env));
  const url = await server.listen().catch(async (error: NodeJS.ErrnoException) => {
    await server.close();
    if (error.code === "EADDRINUSE") error.message += "\nSet PORT to use another port.";
    throw error;
  });

  // Ctrl-C under npm arrives twice, from the terminal and from npm.
  let closing: Promise<void> | undefined;
  for (const signal of ["SIGTERM", "SIGINT"])
    process.on(signal, () => (closing ??= server.close()));
  console.log(`Rivalry Tracker is running at ${url}`);
}

/** Resolves once the server listens, or once it has said why it cannot. */
export function runCommand(args: string[]): Promise<void> {
  return run(args).catch((error: NodeJS.ErrnoException) => {
    console.error(error.message || error.code);
    process.exitCode = 1;
  });
}
