import { withXcodeProject, type ConfigPlugin } from "expo/config-plugins.js";

/**
 * Asked for a source map, Hermes leaves over 1 MB of debug data out of the bundle, and a crash
 * report's positions can be traced to the source. Android's release build asks by default.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (project) => {
    project.modResults.addBuildProperty(
      "SOURCEMAP_FILE",
      '"$(SRCROOT)/main.jsbundle.map"',
      "Release",
    );
    return project;
  });

export default withIosSourceMap;
