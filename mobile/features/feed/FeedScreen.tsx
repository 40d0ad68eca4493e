import type { FeedFilter } from "@rivalry/core/feed";
import Newspaper from "lucide-react-native/icons/newspaper";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { EmptyCard, ErrorCard, LoadingCard } from "@/components/states/StateCard";
import { Column } from "@/components/ui/layout";
import { usePageProps } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { gap } from "@/constants/theme";
import { useMinute } from "@/data/history/useHistory";
import { useTracker, type TrackerState } from "@/data/store";
import { priorityPlayerIds } from "@/data/sync/priorities";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { DayHeading } from "./components/DayHeading";
import { EventCard } from "./components/EventCard";
import { useFeed, type Feed } from "./hooks/useFeed";

const FILTERS = ["mine", "everyone"] as const;

export function FeedScreen(): ReactNode {
  const [filter, setFilter] = useState<FeedFilter>("everyone");
  const feed = useFeed(filter);
  const now = useMinute();
  const contests = useTracker(
    useShallow(({ races, rivalries, competitions }) => ({ races, rivalries, competitions })),
  );
  const sync = useSync(
    useTracker(useShallow((state) => playerIdsIn(state, filter))),
    feed.refreshPartners,
  );

  return (
    <Screen isTab title={t("tabs.feed")} actions={<SyncButton sync={sync} />}>
      <Column space="ms" style={styles.controls}>
        <Segments
          label={t("feed.filter")}
          segments={FILTERS.map((value) => ({
            value,
            label: t(`feed.${value}`),
            testID: `feed-${value}`,
          }))}
          value={filter}
          onChange={setFilter}
        />
        <SyncStatus sync={sync} />
      </Column>
      <FlatList
        key={filter}
        {...usePageProps(sync)}
        data={feed.rows}
        renderItem={({ item, index }) => (
          <>
            <DayHeading at={item.occurredAt} after={feed.rows[index - 1]?.occurredAt} now={now} />
            <EventCard row={item} contests={contests} now={now} />
          </>
        )}
        initialNumToRender={9}
        maxToRenderPerBatch={6}
        windowSize={5}
        onEndReached={feed.loadMore}
        ListFooterComponent={<FeedEnd feed={feed} />}
      />
    </Screen>
  );
}

function FeedEnd({ feed }: { feed: Feed }): ReactNode {
  if (feed.hasFailed) return <ErrorCard title={t("feed.unreadable")} onRetry={feed.retry} />;
  if (feed.rows.length > 0) return null;
  if (feed.isReading || feed.hasMore) return <LoadingCard />;
  return <EmptyCard icon={Newspaper} title={t("feed.empty")} message={t("feed.emptyHelp")} />;
}

function playerIdsIn(state: TrackerState, filter: FeedFilter): string[] {
  return [...(filter === "mine" ? priorityPlayerIds(state) : state.players.keys())];
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: gap.md, paddingBottom: gap.ms },
});
