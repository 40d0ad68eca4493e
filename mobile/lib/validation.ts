import { config } from "zod";

// By default zod compiles each schema with `eval`, which is slow on Hermes and which our pages forbid.
config({ jitless: true });
