import "@/lib/validation";
import "expo-router/entry";

import { startBackgroundSync } from "@/features/background";
import { startCrashReports } from "@/lib/crashReports";

startCrashReports();
startBackgroundSync();
