import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CompetitionsScreen } from "@/features/competitions";

export default function CompetitionsRoute(): ReactNode {
  return <CompetitionsScreen clanId={useLocalSearchParams<{ clan?: string }>().clan} />;
}
