import type { Competition } from "@rivalry/core/competition";

import { t } from "@/locales";

import { useStandings } from "./useStandings";

/** "2 days left, Reed Pike leads". */
export function useSummary(competition: Competition): string {
  const { phase, status, scores } = useStandings(competition);
  const leader = scores?.[0];
  if (phase === "overdue") return t("competitions.needsResult");
  return phase === "running" && leader
    ? t("competitions.leads", { status, name: leader.name })
    : status;
}
