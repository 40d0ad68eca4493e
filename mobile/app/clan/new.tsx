import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ClanFormScreen } from "@/features/clans";

export default function NewClanRoute(): ReactNode {
  return <ClanFormScreen clanId={useLocalSearchParams<{ clan?: string }>().clan} />;
}
