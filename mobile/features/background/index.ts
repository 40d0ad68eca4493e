export { BackgroundSyncSetting } from "./components/BackgroundSyncSetting";
export { startBackgroundSync } from "./utils/backgroundSync";
