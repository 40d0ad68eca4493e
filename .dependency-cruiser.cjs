const forbid = (name, from, to) => ({ name, severity: "error", from, to });
const inApp = (...folders) => `^mobile/(${folders.join("|")})/`;

/** Imports run one way: app, features, components and data, lib, core. */
module.exports = {
  forbidden: [
    forbid("no-circles", {}, { circular: true }),
    forbid("unresolved", {}, { couldNotResolve: true }),
    forbid(
      "core-stands-alone",
      { path: "^core/" },
      { path: "^(mobile|backend|testing)/|node_modules/(react|expo)" },
    ),
    forbid("core-does-no-io", { path: "^core/" }, { dependencyTypes: ["core"] }),
    forbid("server-uses-only-core", { path: "^backend/" }, { path: "^(mobile|testing)/" }),
    forbid(
      "app-ships-no-server-or-stand-in",
      { path: "^mobile/" },
      { path: "^(backend|testing)/" },
    ),
    forbid("nothing-imports-a-route", {}, { path: inApp("app") }),
    forbid(
      "components-know-no-data",
      { path: inApp("components") },
      { path: inApp("features", "data") },
    ),
    forbid(
      "data-knows-no-screen",
      { path: inApp("data") },
      { path: inApp("features", "components") },
    ),
    forbid(
      "edges-know-nothing-above",
      { path: inApp("lib", "constants", "locales") },
      { path: inApp("features", "components", "data") },
    ),
    forbid(
      "features-meet-at-their-index",
      { path: "^mobile/(?:features/([^/]+)|app)/" },
      {
        path: inApp("features"),
        pathNot: ["^mobile/features/$1/", "^mobile/features/[^/]+/index\\.ts$"],
      },
    ),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^mobile/(__tests__|dist|\\.expo|ios|android)/" },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.json" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default"],
    },
  },
};
