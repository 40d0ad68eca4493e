import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PlayerScreen } from "@/features/players";

export default function PlayerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlayerScreen id={id} />;
}
