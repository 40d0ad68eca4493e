import Share2 from "lucide-react-native/icons/share-2";
import { useState, type ReactNode } from "react";
import type { TrackedPlayer } from "@rivalry/core/player";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { SyncButton, type Sync } from "@/features/sync";
import { t } from "@/locales";

import { useListing } from "../hooks/useListing";
import { FIRST_CHOICE, type Choice } from "../utils/listing";
import { Controls } from "./Controls";
import { StandingList } from "./StandingList";
import { StandingsShareSheet } from "./StandingsShareSheet";
import { Summary } from "./Summary";

type Props = {
  /** Whose leaderboard this is. */
  name: string;
  players: readonly TrackedPlayer[];
  sync: Sync;
  /** Shown above the controls. */
  header: ReactNode;
  /** Shown where there are no players. */
  empty: ReactNode;
  menu?: ReactNode;
  isTab?: boolean;
};

/** The whole screen that the Leaderboard tab and a clan have in common. */
export function LeaderboardView(props: Props): ReactNode {
  const { name, players, sync, header, empty, menu, isTab = false } = props;
  const [choice, setChoice] = useState(FIRST_CHOICE);
  const [search, setSearch] = useState<string | null>(null);
  const [isSharing, setSharing] = useState(false);
  const change = (part: Partial<Choice>): void => setChoice((before) => ({ ...before, ...part }));
  const { listing, hasFailed, retry } = useListing(players, choice);

  return (
    <Screen
      isTab={isTab}
      title={isTab ? t("tabs.leaderboard") : name}
      actions={
        <>
          <RoundButton
            testID="share-button"
            icon={Share2}
            label={t("leaderboard.share")}
            disabled={!listing?.toPost}
            onPress={() => setSharing(true)}
          />
          <SyncButton sync={sync} />
          {menu}
        </>
      }
    >
      {players.length === 0 ? (
        <Page>
          {header}
          {empty}
        </Page>
      ) : (
        <StandingList
          listing={listing}
          orderKey={JSON.stringify([name, choice])}
          search={search}
          sync={sync}
          isTab={isTab}
        >
          {/* A search starts at the top, so that its matches show above the keyboard. */}
          <Column style={search !== null && styles.hidden}>{header}</Column>
          <Controls
            players={players}
            choice={choice}
            periodText={listing?.periodText}
            onChange={change}
            search={search}
            onSearch={setSearch}
          />
          <Summary
            listing={listing}
            onRetry={hasFailed ? retry : null}
            onPeriod={(period) => change({ period })}
          />
        </StandingList>
      )}
      {isSharing && listing?.toPost && (
        <StandingsShareSheet title={name} {...listing.toPost()} onClose={() => setSharing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
