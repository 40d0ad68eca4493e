import type { Metric } from "@rivalry/core/game";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Swords from "lucide-react-native/icons/swords";
import type { ReactNode } from "react";

import { palette } from "@/constants/theme";

import { SkillIcon } from "./SkillIcon";

export function MetricIcon({ metric, size = 18 }: { metric: Metric; size?: number }): ReactNode {
  if (metric.kind === "skill") return <SkillIcon skill={metric.key} size={size} />;
  const Icon = metric.kind === "boss" ? Swords : ScrollText;
  return <Icon color={palette.quiet} size={size} />;
}
