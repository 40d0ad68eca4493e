import buildProperties from "expo-build-properties/plugin";
import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins.js";

import { FIREBASE_FILES, HAS_FIREBASE } from "./firebaseFiles.cjs";

const PAGE_COLOR = "#0A0A0A";
const GOLD = "#F2B830";
const APP_ID = process.env.APP_ID ?? "app.rivalrytracker";

/** Both systems verify a link's domain over HTTPS, so any other server gets no app links. */
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? "";
const LINK_HOST = API_URL.startsWith("https://") ? new URL(API_URL).hostname : null;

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

/** expo-notifications and expo-task-manager prepare for remote push and fetches. We use neither. */
const withLocalNotificationsOnly: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
  config = withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = ["processing"];
    return plist;
  });
  return withAndroidManifest(config, (manifest) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(manifest.modResults);
    addMetaDataItemToMainApplication(application, "firebase_messaging_auto_init_enabled", "false");
    return manifest;
  });
};

const FIREBASE_PLUGINS: ExpoConfig["plugins"] = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  buildProperties({
    ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] },
  }),
];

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
    googleServicesFile: FIREBASE_FILES.ios,
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`] : undefined,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: PAGE_COLOR },
    googleServicesFile: FIREBASE_FILES.android,
    // Or Android would copy the history to the user's Google account.
    allowBackup: false,
    // Expo's template and libraries ask for these. Backups go through the picker and share sheet.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
    intentFilters: LINK_HOST
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: { scheme: "https", host: LINK_HOST, pathPrefix: "/challenge/" },
          },
        ]
      : undefined,
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: { reactCompiler: true },
  extra: { hasFirebase: HAS_FIREBASE },
  plugins: [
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

export default withLocalNotificationsOnly(withRoomForHistory(config));
