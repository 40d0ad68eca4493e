import type { ExpoConfig } from "expo/config";
import { withGradleProperties, type ConfigPlugin } from "expo/config-plugins.js";

const PAGE_COLOR = "#0A0A0A";
const APP_ID = process.env.APP_ID ?? "app.rivalrytracker";

/** Android's default is 6 MB. A full history can take 75 MB, and a restore holds two copies. */
const ANDROID_STORAGE_MB = 512;

const withRoomForHistory: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = "AsyncStorage_db_size_in_MB";
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.type !== "property" || item.key !== key),
      { type: "property", key, value: String(ANDROID_STORAGE_MB) },
    ];
    return gradle;
  });

const config: ExpoConfig = {
  name: "Rivalry Tracker",
  slug: "rivalry-tracker",
  scheme: "rivalrytracker",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: PAGE_COLOR,
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: PAGE_COLOR },
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    "expo-router",
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 128, backgroundColor: PAGE_COLOR },
    ],
  ],
};

export default withRoomForHistory(config);
