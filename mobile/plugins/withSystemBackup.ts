import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins.js";

// Android takes only what the rules include. RKStorage is AsyncStorage's database, so the sign-in
// token stays behind. The database goes to Google only where the phone encrypts it end to end.
const RULES = {
  // Android 8 and earlier cannot encrypt it, nor tell a transfer from a backup.
  "xml/backup_rules.xml": `<full-backup-content>
  <include domain="database" path="RKStorage" />
  <exclude domain="database" path="RKStorage" />
</full-backup-content>`,
  // Android 9 to 11. A rule with two flags would need both.
  "xml-v28/backup_rules.xml": `<full-backup-content>
  <include domain="database" path="RKStorage" requireFlags="clientSideEncryption" />
  <include domain="database" path="RKStorage" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`,
  "xml/data_extraction_rules.xml": `<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="database" path="RKStorage" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="RKStorage" />
  </device-transfer>
</data-extraction-rules>`,
};

/** History exists nowhere but on the phone, so it has to move to the next one. */
const withSystemBackup: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (plist) => {
    plist.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return plist;
  });
  config = withAndroidManifest(config, (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    return manifest;
  });
  return withDangerousMod(config, [
    "android",
    async (project) => {
      for (const [name, xml] of Object.entries(RULES)) {
        const file = join(project.modRequest.platformProjectRoot, "app/src/main/res", name);
        await mkdir(dirname(file), { recursive: true });
        await writeFile(file, xml);
      }
      return project;
    },
  ]);
};

export default withSystemBackup;
