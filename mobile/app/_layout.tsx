export { CrashScreen as ErrorBoundary, RootLayout as default } from "@/features/shell";

// A screen opened by a link still has Home behind it.
export const unstable_settings = { anchor: "(tabs)" };
