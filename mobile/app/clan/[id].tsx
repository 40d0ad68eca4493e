import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ClanScreen } from "@/features/clans";

export default function ClanRoute(): ReactNode {
  return <ClanScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
