import type { Competition } from "@rivalry/core/competition";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { FlatList } from "react-native";

import { MissingScreen } from "@/components/states/MissingScreen";
import { EmptyCard, ErrorCard, LoadingCard } from "@/components/states/StateCard";
import { Column } from "@/components/ui/layout";
import { usePageProps } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useTracker } from "@/data/store";
import { FixList } from "@/features/players";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";
import { signed } from "@/locales/format";

import { ClosingChoice, FinishWithoutUnread } from "./components/ClosingChoice";
import { CompetitionHero } from "./components/CompetitionHero";
import { CompetitionMenu } from "./components/CompetitionMenu";
import { useStandings, type Standings } from "./hooks/useStandings";
import { countedText } from "./utils/competitionText";

export function CompetitionScreen({ id }: { id: string }): ReactNode {
  const competition = useTracker((state) => state.competitions.get(id));
  if (!competition) return <MissingScreen message={t("competitions.missing")} />;
  return <CompetitionDetail key={id} competition={competition} />;
}

function CompetitionDetail({ competition }: { competition: Competition }): ReactNode {
  const standings = useStandings(competition);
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
          {isLive && <SyncButton sync={sync} />}
          <CompetitionMenu competition={competition} isRunning={phase === "running"} />
        </>
      }
    >
      <FlatList
        {...pageProps}
        data={standings.scores}
        renderItem={({ item }) => (
          <Txt>{[item.name, signed(item.gain ?? 0), countedText(item)].join(" ")}</Txt>
        )}
        ListHeaderComponent={
          <Column space="ms">
            <CompetitionHero {...parts} />
            {isLive && <SyncStatus keepsCount sync={sync} />}
            {isLive && <FixList players={players} sync={sync} />}
            {phase === "closing" && <FinishWithoutUnread {...parts} />}
            {phase === "overdue" && <ClosingChoice {...parts} />}
            <NoStandings standings={standings} />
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
  if (scores.length > 0) return null;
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
