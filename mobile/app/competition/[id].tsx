import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CompetitionScreen } from "@/features/competitions";

export default function CompetitionRoute(): ReactNode {
  return <CompetitionScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
