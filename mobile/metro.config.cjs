const { getDefaultConfig } = require("expo/metro-config");

/** Some libraries import these and others require them, which would bundle both of their builds. */
const DUAL_PACKAGES = /^(react-hook-form|victory-vendor\/.+)$/;

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    DUAL_PACKAGES.test(name) ? { ...context, isESMImport: true } : context,
    name,
    platform,
  );

module.exports = config;
