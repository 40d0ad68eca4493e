import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SkillGuideScreen } from "@/features/guide";

export default function SkillGuideRoute(): ReactNode {
  const { skill } = useLocalSearchParams<{ skill: string }>();
  return <SkillGuideScreen skill={skill} />;
}
