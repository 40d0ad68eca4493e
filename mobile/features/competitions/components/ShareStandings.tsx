import type { Competition } from "@rivalry/core/competition";
import Share2 from "lucide-react-native/icons/share-2";
import { useState, type ReactNode } from "react";

import type { StandingEntry } from "@/components/game/standings/entry";
import { RoundButton } from "@/components/ui/RoundButton";
import { StandingsShareSheet } from "@/features/leaderboard";
import { t } from "@/locales";

import type { Standings } from "../hooks/useStandings";
import { metricsSummary, spanText } from "../utils/competitionText";

type Props = { competition: Competition; standings: Standings; entries: StandingEntry[] };

export function ShareStandings({ competition, standings, entries }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { status, phase, entrantCount } = standings;
  if (entries.length === 0 || phase === "overdue") return null;
  return (
    <>
      <RoundButton icon={Share2} label={t("leaderboard.share")} onPress={() => setOpen(true)} />
      {isOpen && (
        <StandingsShareSheet
          title={competition.name}
          subtitle={`${metricsSummary(competition.metrics)} · ${spanText(competition)}`}
          summary={[
            status,
            t("competitions.gainedSummary", { count: entries.length, total: entrantCount }),
          ]}
          entries={entries}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
