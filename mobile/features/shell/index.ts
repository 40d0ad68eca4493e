export { CrashScreen } from "./CrashScreen";
export { RootLayout } from "./RootLayout";
export { TabsLayout } from "./TabsLayout";
