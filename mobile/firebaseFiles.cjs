const { existsSync } = require("node:fs");
const { join } = require("node:path");

const ifPresent = (file) => (existsSync(join(__dirname, file)) ? file : undefined);

/** The owner supplies these. Without them, a build has no Firebase in it at all. */
const FIREBASE_FILES = {
  android: ifPresent("./google-services.json"),
  ios: ifPresent("./GoogleService-Info.plist"),
};
const HAS_FIREBASE = Object.values(FIREBASE_FILES).some(Boolean);

module.exports = { FIREBASE_FILES, HAS_FIREBASE };
