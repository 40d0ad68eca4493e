import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NewCompetitionScreen } from "@/features/competitions";

export default function NewCompetitionRoute(): ReactNode {
  return <NewCompetitionScreen clanId={useLocalSearchParams<{ clan?: string }>().clan} />;
}
