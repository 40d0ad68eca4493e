const PACKAGES_TO_TRANSFORM = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "victory",
  "p-queue",
  "p-timeout",
  "d3-",
  "internmap",
  "uuid",
  "immer",
];

/** The screens' tests, once as each phone platform sees the code. */
module.exports = {
  testTimeout: 180_000,
  // Each file leaves a whole app behind as garbage. A worker that has gathered gigabytes of it takes
  // longer to exit than the half second that jest allows.
  workerIdleMemoryLimit: "512MB",
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/__tests__/{features,lib}/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/edges.ts"],
    // Or a queue of writes would move on only when a timer happens to fire.
    fakeTimers: { doNotFake: ["queueMicrotask", "nextTick"] },
    transform: {
      // The app's own source goes through React Compiler, as it does in Metro.
      "^(?!.*(node_modules|__tests__)).*\\.tsx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
      "\\.mjs$": "babel-jest",
    },
    transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join("|")})`],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      "^(victory-[a-z-]+)/es$": "$1",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  })),
};
