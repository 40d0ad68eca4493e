import buildProperties from "expo-build-properties/plugin";
import type { ExpoConfig } from "expo/config";

import { FIREBASE_FILES, HAS_FIREBASE } from "./firebaseFiles.cjs";

const PAGE_COLOR = "#0A0A0A";
const GOLD = "#F2B830";
const APP_ID = process.env.APP_ID ?? "app.rivalrytracker";

/** The stores want a higher one with each upload. */
const BUILD_NUMBER = process.env.BUILD_NUMBER || "1";
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER))
  throw new Error("BUILD_NUMBER must be a whole number from 1 to 999999999");

/** Both systems verify a link's domain over HTTPS, so any other server gets no app links. */
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? "";
const LINK_HOST = API_URL.startsWith("https://") ? new URL(API_URL).hostname : null;

const OPENS_LINKS = { action: "VIEW", category: ["BROWSABLE", "DEFAULT"] };
const appLinksOn = (host: string): Record<string, string>[] =>
  ["/challenge/", "/provider-return"].map((pathPrefix) => ({ scheme: "https", host, pathPrefix }));

const FIREBASE_PLUGINS: ExpoConfig["plugins"] = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
];
const FIREBASE_LINKING = {
  useFrameworks: "static" as const,
  forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"],
};

const config: ExpoConfig = {
  name: "Rivalry Tracker",
  slug: "rivalry-tracker",
  scheme: "rivalrytracker",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: PAGE_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    googleServicesFile: FIREBASE_FILES.ios,
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`] : undefined,
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: PAGE_COLOR },
    googleServicesFile: FIREBASE_FILES.android,
    // Expo's template and libraries ask for these. Backups go through the picker and share sheet.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
    intentFilters: [
      // A sign-in provider's native client replies to the app's id. iOS has that scheme by default.
      { ...OPENS_LINKS, data: { scheme: APP_ID } },
      ...(LINK_HOST ? [{ ...OPENS_LINKS, autoVerify: true, data: appLinksOn(LINK_HOST) }] : []),
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: { reactCompiler: true },
  extra: { hasFirebase: HAS_FIREBASE },
  plugins: [
    // The first in this list has the last word.
    "./plugins/withLocalNotificationsOnly.ts",
    "./plugins/withRoomForHistory.ts",
    "./plugins/withSystemBackup.ts",
    "./plugins/withIosSourceMap.ts",
    // A build made with the iOS 27 SDK stops at launch without scenes.
    buildProperties({ ios: { enableSceneSupport: true, ...(HAS_FIREBASE && FIREBASE_LINKING) } }),
    "expo-router",
    "expo-background-task",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: GOLD }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 128, backgroundColor: PAGE_COLOR },
    ],
    ...(HAS_FIREBASE ? FIREBASE_PLUGINS : []),
  ],
};

export default config;
