import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RivalryScreen } from "@/features/rivalries";

export default function RivalryRoute(): ReactNode {
  return <RivalryScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
