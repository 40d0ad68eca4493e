import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RaceScreen } from "@/features/races";

export default function RaceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RaceScreen id={id} />;
}
