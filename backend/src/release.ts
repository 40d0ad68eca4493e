import { fileURLToPath } from "node:url";

import manifest from "../../package.json" with { type: "json" };

export const VERSION = manifest.version;

/** The packaged bundle lies as deep as this file does, so the path holds for both. */
export const WEB_ROOT = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
