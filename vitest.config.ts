import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

// Everything that needs no React Native. The app's screens run under jest-expo.
export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("mobile", import.meta.url)) } },
  test: {
    include: [
      "{core,backend,testing}/__tests__/**/*.test.ts",
      "mobile/__tests__/data/**/*.test.ts",
    ],
    setupFiles: ["testing/src/seedProperties.ts"],
    testTimeout: 60_000,
  },
});
