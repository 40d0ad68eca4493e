import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NewRaceScreen } from "@/features/races";

export default function NewRaceRoute(): ReactNode {
  const { rivalry, skill } = useLocalSearchParams<{ rivalry?: string; skill?: string }>();
  return <NewRaceScreen rivalryId={rivalry} skill={skill} />;
}
