import type { Competition } from "@rivalry/core/competition";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { FlatList } from "react-native";

import { Podium } from "@/components/game/standings/Podium";
import { StandingRow } from "@/components/game/standings/StandingRow";
import { MissingScreen } from "@/components/states/MissingScreen";
import { EmptyCard, ErrorCard, LoadingCard } from "@/components/states/StateCard";
import { Column } from "@/components/ui/layout";
import { usePageProps } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { useTracker } from "@/data/store";
import { openPlayer } from "@/features/players";
import { SyncButton, useSync } from "@/features/sync";
import { t } from "@/locales";
import { short } from "@/locales/format";

import { ClosingChoice } from "./components/ClosingChoice";
import { CompetitionHero } from "./components/CompetitionHero";
import { CompetitionMenu } from "./components/CompetitionMenu";
import { CompetitionSync } from "./components/CompetitionSync";
import { ShareStandings } from "./components/ShareStandings";
import { useEntries } from "./hooks/useEntries";
import { useStandings, type Standings } from "./hooks/useStandings";

export function CompetitionScreen({ id }: { id: string }): ReactNode {
  const competition = useTracker((state) => state.competitions.get(id));
  if (!competition) return <MissingScreen message={t("competitions.missing")} />;
  return <CompetitionDetail key={id} competition={competition} />;
}

function CompetitionDetail({ competition }: { competition: Competition }): ReactNode {
  const standings = useStandings(competition);
  const entries = useEntries(competition, standings, short);
  const { phase, players } = standings;
  const isLive = phase !== "finished" && phase !== "overdue";
  const sync = useSync(players.map(({ id }) => id));
  const pageProps = usePageProps(isLive ? sync : undefined);
  const parts = { competition, standings };
  return (
    <Screen
      title={competition.name}
      actions={
        <>
          <ShareStandings {...parts} />
          {isLive && <SyncButton sync={sync} />}
          <CompetitionMenu competition={competition} isRunning={phase === "running"} />
        </>
      }
    >
      <FlatList
        {...pageProps}
        data={entries.filter(({ medal }) => !medal)}
        renderItem={({ item }) => <StandingRow entry={item} onOpen={openPlayer} />}
        windowSize={3}
        ListHeaderComponent={
          <Column space="ms">
            <CompetitionHero {...parts} />
            {isLive && <CompetitionSync {...parts} sync={sync} />}
            {phase === "overdue" && <ClosingChoice {...parts} />}
            {entries.length > 0 ? (
              <Podium entries={entries} onOpen={openPlayer} />
            ) : (
              <NoStandings standings={standings} />
            )}
          </Column>
        }
      />
    </Screen>
  );
}

function NoStandings({
  standings: { scores, phase, hasFailed, retry },
}: {
  standings: Standings;
}): ReactNode {
  if (hasFailed) return <ErrorCard title={t("competitions.unreadable")} onRetry={retry} />;
  if (!scores) return <LoadingCard />;
  return phase === "finished" || phase === "overdue" ? (
    <EmptyCard icon={Trophy} title={t("competitions.nobodyGained")} />
  ) : (
    <EmptyCard
      icon={Trophy}
      title={t("competitions.noGainTitle")}
      message={t("competitions.noGainMessage")}
    />
  );
}
