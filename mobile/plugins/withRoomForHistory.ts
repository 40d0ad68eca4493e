import { withGradleProperties, type ConfigPlugin } from "expo/config-plugins.js";

const KEY = "AsyncStorage_db_size_in_MB";
/** Android's default is 6 MB. A full history can take 75 MB, and a restore holds two copies. */
const LIMIT_MB = 512;

const withRoomForHistory: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.type !== "property" || item.key !== KEY),
      { type: "property", key: KEY, value: String(LIMIT_MB) },
    ];
    return gradle;
  });

export default withRoomForHistory;
