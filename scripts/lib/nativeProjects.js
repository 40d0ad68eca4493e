import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { MOBILE, ROOT, runTool } from "./processes.js";

const CONFIG_SOURCES = ["package.json", "app.config.ts", "firebaseFiles.cjs", "plugins", "assets"];
const SETTINGS = {
  APP_ID: "com.example.rivalry",
  BUILD_NUMBER: "42",
  EXPO_PUBLIC_API_URL: "https://rivalry.example.com",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};
const FIREBASE_FILES = {
  "google-services.json": "{}",
  "GoogleService-Info.plist": '<plist version="1.0"><dict/></plist>',
};

const IOS = "ios/RivalryTracker";
const ANDROID = "android/app/src/main";
const HISTORY = '<include domain="database" path="RKStorage"';

/** @typedef {Record<string, { has?: string[], lacks?: string[] }>} Expectations */

/** @type {Expectations} */
const IN_EVERY_BUILD = {
  [`${IOS}/Info.plist`]: {
    has: [
      "<key>UISceneDelegateClassName</key> <string>EXExpoAppSceneDelegate</string>",
      "<key>RCTAsyncStorageExcludeFromBackup</key> <false/>",
      "<key>UIBackgroundModes</key> <array> <string>processing</string> </array>",
      "<key>BGTaskSchedulerPermittedIdentifiers</key>",
      "<key>CFBundleVersion</key> <string>42</string>",
      "<string>rivalrytracker</string> <string>com.example.rivalry</string>",
    ],
    lacks: ["NSFaceIDUsageDescription"],
  },
  [`${IOS}/AppDelegate.swift`]: {
    has: ["ExpoReactNativeFactoryProvider"],
    lacks: ["startReactNative"],
  },
  [`${IOS}/RivalryTracker.entitlements`]: {
    has: ["applinks:rivalry.example.com"],
    lacks: ["aps-environment"],
  },
  [`${IOS}.xcodeproj/project.pbxproj`]: { has: ["SOURCEMAP_FILE ="] },
  [`${ANDROID}/AndroidManifest.xml`]: {
    has: [
      'android:allowBackup="true"',
      'android:fullBackupContent="@xml/backup_rules"',
      'android:dataExtractionRules="@xml/data_extraction_rules"',
      'android:scheme="rivalrytracker"',
      'android:scheme="com.example.rivalry"',
      'android:host="rivalry.example.com" android:pathPrefix="/challenge/"',
      'android:host="rivalry.example.com" android:pathPrefix="/provider-return"',
      'READ_EXTERNAL_STORAGE" tools:node="remove"',
      'SYSTEM_ALERT_WINDOW" tools:node="remove"',
    ],
  },
  // The sign-in token is in the shared preferences.
  [`${ANDROID}/res/xml-v28/backup_rules.xml`]: { has: [HISTORY], lacks: ["sharedpref"] },
  [`${ANDROID}/res/xml/data_extraction_rules.xml`]: { has: [HISTORY], lacks: ["sharedpref"] },
  "android/app/build.gradle": { has: ["applicationId 'com.example.rivalry'", "versionCode 42"] },
  "android/gradle.properties": { has: ["AsyncStorage_db_size_in_MB=512"] },
};

/** @type {(hasFirebase: boolean) => Expectations} */
function firebaseExpectations(hasFirebase) {
  const verb = hasFirebase ? "has" : "lacks";
  return {
    [`${IOS}/AppDelegate.swift`]: { [verb]: ["FirebaseApp.configure()"] },
    "ios/Podfile.properties.json": { [verb]: ['"ios.useFrameworks": "static"'] },
    "android/app/build.gradle": { [verb]: ["com.google.firebase.crashlytics"] },
  };
}

/** Generates the Xcode and Gradle projects in a scratch copy, which needs no platform SDK. */
export async function checkNativeProjects() {
  for (const hasFirebase of [false, true]) {
    const folder = mkdtempSync(join(tmpdir(), "rivalry-prebuild-"));
    try {
      await prebuild(folder, hasFirebase ? FIREBASE_FILES : {});
      const faults = [IN_EVERY_BUILD, firebaseExpectations(hasFirebase)].flatMap((expectations) =>
        findFaults(folder, expectations),
      );
      const heading = `In a build ${hasFirebase ? "with" : "without"} Firebase:`;
      if (faults.length > 0) throw new Error([heading, ...faults].join("\n  "));
    } finally {
      rmSync(folder, { recursive: true, force: true });
    }
  }
}

/** @type {(folder: string, moreFiles: Record<string, string>) => Promise<void>} */
function prebuild(folder, moreFiles) {
  for (const name of CONFIG_SOURCES)
    cpSync(join(MOBILE, name), join(folder, name), { recursive: true });
  for (const [name, text] of Object.entries(moreFiles)) writeFileSync(join(folder, name), text);
  symlinkSync(join(ROOT, "node_modules"), join(folder, "node_modules"), "junction");
  return runTool("expo", ["prebuild", "--no-install"], { cwd: folder, env: SETTINGS });
}

/** @type {(folder: string, expectations: Expectations) => string[]} */
function findFaults(folder, expectations) {
  return Object.entries(expectations).flatMap(([file, { has = [], lacks = [] }]) => {
    const content = readFileSync(join(folder, file), "utf8").replace(/\s+/g, " ");
    return [
      ...has.filter((text) => !content.includes(text)).map((text) => `${file} lacks ${text}`),
      ...lacks.filter((text) => content.includes(text)).map((text) => `${file} has ${text}`),
    ];
  });
}
