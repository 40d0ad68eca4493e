import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProgressScreen, type ProgressParams } from "@/features/progress";

export default function ProgressRoute(): ReactNode {
  return <ProgressScreen {...useLocalSearchParams<ProgressParams>()} />;
}
