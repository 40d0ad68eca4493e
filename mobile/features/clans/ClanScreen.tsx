import type { Clan } from "@rivalry/core/clan";
import { useDeferredValue, type ReactNode } from "react";

import { MissingScreen } from "@/components/states/MissingScreen";
import { membersOf } from "@/data/clans";
import { useTracker } from "@/data/store";
import { usePlayers } from "@/data/usePlayers";
import { CompetitionLine } from "@/features/competitions";
import { EmptyClan, LeaderboardView } from "@/features/leaderboard";
import { FixList } from "@/features/players";
import { SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { ClanHero } from "./components/ClanHero";
import { ClanMenu } from "./components/ClanMenu";

export function ClanScreen({ id }: { id: string }): ReactNode {
  const clan = useTracker((state) => state.clans.get(id));
  return clan ? <ClanDetail key={id} clan={clan} /> : <MissingScreen message={t("missing.clan")} />;
}

function ClanDetail(props: { clan: Clan }): ReactNode {
  const stored = { clan: props.clan, players: usePlayers() };
  // Deferred, so that ranking everyone again during a sync gives way to a tap.
  const { clan, players } = useDeferredValue(stored);
  const members = membersOf(clan, players);
  const sync = useSync(clan.memberIds);
  return (
    <LeaderboardView
      name={clan.name}
      players={members}
      sync={sync}
      menu={<ClanMenu clan={clan} />}
      empty={<EmptyClan clanId={clan.id} />}
      header={
        <>
          {members.length > 0 && <ClanHero name={clan.name} members={members} />}
          <CompetitionLine clanId={clan.id} />
          <SyncStatus keepsCount sync={sync} />
          <FixList players={members} sync={sync} />
        </>
      }
    />
  );
}
