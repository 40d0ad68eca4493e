import type { Competition } from "@rivalry/core/competition";
import { OVERALL_METRIC } from "@rivalry/core/game";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { SectionList } from "react-native";

import { MetricIcon } from "@/components/game/MetricIcon";
import { MissingScreen } from "@/components/states/MissingScreen";
import { EmptyCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { FormFooter } from "@/components/ui/FormFooter";
import { ListRow } from "@/components/ui/ListRow";
import { usePageProps } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useTracker } from "@/data/store";
import { t } from "@/locales";
import { day } from "@/locales/format";

import { useSummary } from "./hooks/useSummary";

export function CompetitionsScreen({ clanId = "" }: { clanId?: string }): ReactNode {
  const hasClan = useTracker((state) => state.clans.has(clanId));
  const competitions = useTracker((state) => state.competitions);
  const pageProps = usePageProps();
  if (!hasClan) return <MissingScreen message={t("missing.clan")} />;

  const own = [...competitions.values()]
    .filter((one) => one.clanId === clanId)
    .sort((one, other) => other.endAt - one.endAt);
  const sections = [
    { title: t("competitions.current"), data: own.filter(({ result }) => !result).reverse() },
    { title: t("competitions.past"), data: own.filter(({ result }) => result) },
  ];
  return (
    <Screen title={t("competitions.all")}>
      <SectionList
        {...pageProps}
        sections={sections.filter(({ data }) => data.length > 0)}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => <SectionTitle title={section.title} />}
        renderItem={({ item }) => <CompetitionRow competition={item} />}
        ListEmptyComponent={
          <EmptyCard
            icon={Trophy}
            title={t("competitions.emptyTitle")}
            message={t("competitions.emptyMessage")}
          />
        }
      />
      <FormFooter>
        <Button
          kind="main"
          icon={Plus}
          label={t("competitions.new")}
          onPress={() =>
            router.navigate({ pathname: "/competition/new", params: { clan: clanId } })
          }
        />
      </FormFooter>
    </Screen>
  );
}

function CompetitionRow({ competition }: { competition: Competition }): ReactNode {
  const { id, name, metrics, result } = competition;
  const summary = useSummary(competition);
  return (
    <ListRow
      title={name}
      detail={result ? `${summary} · ${day(result.closedAt)}` : summary}
      before={<MetricIcon metric={metrics[0] ?? OVERALL_METRIC} size={22} />}
      onPress={() => router.navigate(`/competition/${id}`)}
    />
  );
}
