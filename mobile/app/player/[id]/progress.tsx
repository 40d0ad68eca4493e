import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProgressScreen } from "@/features/progress";

export default function ProgressRoute(): ReactNode {
  const { id, skill, rival } = useLocalSearchParams<{
    id: string;
    skill?: string;
    rival?: string;
  }>();
  return <ProgressScreen id={id} skill={skill} rivalId={rival} />;
}
