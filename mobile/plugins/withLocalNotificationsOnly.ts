import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins.js";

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

export default withLocalNotificationsOnly;
