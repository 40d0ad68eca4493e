import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AcceptScreen } from "@/features/challenges";

export default function ChallengeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AcceptScreen key={id} id={id} />;
}
