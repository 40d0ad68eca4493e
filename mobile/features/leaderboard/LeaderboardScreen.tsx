import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import { useMemo, useState, type ReactNode } from "react";

import { EmptyCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipStrip } from "@/components/ui/ChipStrip";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { membersOf } from "@/data/clans";
import { useTracker } from "@/data/store";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { Leaderboard } from "./components/Leaderboard";
import { ShareLeaderboardButton } from "./components/ShareLeaderboardButton";
import { useLeaderboard } from "./hooks/useLeaderboard";

export function LeaderboardScreen(): ReactNode {
  const [clanId, setClanId] = useState<string | null>(null);
  const clan = useTracker((state) => state.clans.get(clanId ?? ""));
  const tracked = useTracker((state) => state.players);
  const players = useMemo(
    () => (clan ? membersOf(clan, tracked) : [...tracked.values()]),
    [clan, tracked],
  );
  const board = useLeaderboard(players);
  const sync = useSync(players.map(({ id }) => id));

  const header = (
    <>
      <ScopePicker clanId={clan?.id ?? null} onChange={setClanId} />
      <SyncStatus sync={sync} />
    </>
  );
  return (
    <Screen
      isTab
      title={t("tabs.leaderboard")}
      actions={
        <>
          <ShareLeaderboardButton title={clan?.name ?? t("home.tracked")} board={board} />
          <SyncButton sync={sync} />
        </>
      }
    >
      {players.length > 0 ? (
        <Leaderboard isTab board={board} scope={clan?.id ?? ""} header={header} refresh={sync} />
      ) : (
        <Page>
          {header}
          <EmptyCard icon={Trophy} title={t("board.emptyTitle")} message={t("board.emptyMessage")}>
            <Button
              kind="main"
              label={t("clans.add")}
              onPress={() => router.navigate("/clan/new")}
            />
          </EmptyCard>
        </Page>
      )}
    </Screen>
  );
}

type ScopeProps = { clanId: string | null; onChange: (clanId: string | null) => void };

function ScopePicker({ clanId, onChange }: ScopeProps): ReactNode {
  const clans = useTracker((state) => state.clans);
  if (clans.size === 0) return null;
  return (
    <ChipStrip label={t("board.scope")}>
      <Chip label={t("home.tracked")} chosen={clanId === null} onPress={() => onChange(null)} />
      {[...clans.values()].map(({ id, name }) => (
        <Chip key={id} label={name} chosen={id === clanId} onPress={() => onChange(id)} />
      ))}
    </ChipStrip>
  );
}
