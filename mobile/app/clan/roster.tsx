import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { UpdateRosterScreen } from "@/features/clans";

export default function UpdateRosterRoute(): ReactNode {
  return <UpdateRosterScreen clanId={useLocalSearchParams<{ clan?: string }>().clan} />;
}
