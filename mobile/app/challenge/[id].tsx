import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { InvitationScreen } from "@/features/challenges";

export default function ChallengeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InvitationScreen key={id} id={id} />;
}
