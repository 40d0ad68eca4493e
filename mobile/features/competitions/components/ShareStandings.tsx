import type { Competition } from "@rivalry/core/competition";
import Share2 from "lucide-react-native/icons/share-2";
import { useState, type ReactNode } from "react";

import { RoundButton } from "@/components/ui/RoundButton";
import { StandingsShareSheet } from "@/features/leaderboard";
import { t } from "@/locales";
import { exact } from "@/locales/format";

import { useEntries } from "../hooks/useEntries";
import type { Standings } from "../hooks/useStandings";
import { competitionCsv } from "../utils/competitionCsv";
import { metricsSummary, spanText } from "../utils/competitionText";

type Props = { competition: Competition; standings: Standings };

export function ShareStandings(props: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { scores, phase } = props.standings;
  if (!scores?.length || phase === "overdue") return null;
  return (
    <>
      <RoundButton
        testID="share-button"
        icon={Share2}
        label={t("leaderboard.share")}
        onPress={() => setOpen(true)}
      />
      {isOpen && <StandingsPost {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function StandingsPost({
  competition,
  standings,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const entries = useEntries(competition, standings, exact);
  const { status, scores, entrantCount } = standings;
  return (
    <StandingsShareSheet
      title={competition.name}
      subtitle={`${metricsSummary(competition.metrics)} · ${spanText(competition)}`}
      summary={[
        status,
        t("competitions.gainedSummary", { count: entries.length, total: entrantCount }),
      ]}
      entries={entries}
      csv={() => competitionCsv(competition, scores ?? [])}
      onClose={onClose}
    />
  );
}
