import type { Clan } from "@rivalry/core/clan";
import Pencil from "lucide-react-native/icons/pencil";
import Users from "lucide-react-native/icons/users";
import { useMemo, useState, type ReactNode } from "react";

import { MissingScreen } from "@/components/states/MissingScreen";
import { EmptyCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { membersOf } from "@/data/clans";
import { useTracker } from "@/data/store";
import { Leaderboard, ShareLeaderboardButton, useLeaderboard } from "@/features/leaderboard";
import { FixList } from "@/features/players";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { ClanHero } from "./components/ClanHero";
import { ManageSheet } from "./components/ManageSheet";

export function ClanScreen({ id }: { id: string }): ReactNode {
  const clan = useTracker((state) => state.clans.get(id));
  return clan ? <ClanDetail key={id} clan={clan} /> : <MissingScreen message={t("missing.clan")} />;
}

function ClanDetail({ clan }: { clan: Clan }): ReactNode {
  const players = useTracker((state) => state.players);
  const members = useMemo(() => membersOf(clan, players), [clan, players]);
  const board = useLeaderboard(members);
  const sync = useSync(clan.memberIds);
  const [isManaging, setManaging] = useState(false);

  return (
    <Screen
      title={clan.name}
      actions={
        <>
          <RoundButton icon={Pencil} label={t("clans.manage")} onPress={() => setManaging(true)} />
          <ShareLeaderboardButton title={clan.name} board={board} />
          <SyncButton sync={sync} />
        </>
      }
    >
      {members.length === 0 ? (
        <Page>
          <EmptyCard icon={Users} title={t("clans.noMembers")}>
            <Button kind="main" label={t("clans.manage")} onPress={() => setManaging(true)} />
          </EmptyCard>
        </Page>
      ) : (
        <Leaderboard
          board={board}
          scope={clan.id}
          refresh={sync}
          header={
            <>
              <ClanHero members={members} />
              <SyncStatus keepsCount sync={sync} />
              <FixList players={members} sync={sync} />
            </>
          }
        />
      )}
      {isManaging && (
        <ManageSheet clan={clan} members={members} onClose={() => setManaging(false)} />
      )}
    </Screen>
  );
}
