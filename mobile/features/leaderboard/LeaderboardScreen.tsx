import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { EmptyCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipStrip } from "@/components/ui/ChipStrip";
import { membersOf } from "@/data/clans";
import { useTracker } from "@/data/store";
import { usePlayers } from "@/data/usePlayers";
import { SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { EmptyClan } from "./components/EmptyClan";
import { LeaderboardView } from "./components/LeaderboardView";

export function LeaderboardScreen(): ReactNode {
  const [clanId, setClanId] = useState<string | null>(null);
  const stored = { clans: useTracker((state) => state.clans), tracked: usePlayers() };
  // Deferred, so that ranking everyone again during a sync gives way to a tap.
  const { clans, tracked } = useDeferredValue(stored);
  const clan = clans.get(clanId ?? "");
  const players = clan ? membersOf(clan, tracked) : [...tracked.values()];
  const trackedIds = useTracker(useShallow((state) => [...state.players.keys()]));
  const sync = useSync(clan?.memberIds ?? trackedIds);
  return (
    <LeaderboardView
      isTab
      name={clan?.name ?? t("leaderboard.tracked")}
      players={players}
      sync={sync}
      header={
        <>
          <ScopePicker clanId={clan?.id ?? null} onChange={setClanId} />
          <SyncStatus sync={sync} />
        </>
      }
      empty={clan ? <EmptyClan clanId={clan.id} /> : <NoOneTracked />}
    />
  );
}

type ScopeProps = { clanId: string | null; onChange: (clanId: string | null) => void };

function ScopePicker({ clanId, onChange }: ScopeProps): ReactNode {
  const clans = useTracker((state) => state.clans);
  if (clans.size === 0) return null;
  const scopes = [{ id: null, name: t("leaderboard.tracked") }, ...clans.values()];
  return (
    <ChipStrip label={t("leaderboard.scope")}>
      {scopes.map(({ id, name }) => (
        <Chip key={id} label={name} chosen={id === clanId} onPress={() => onChange(id)} />
      ))}
    </ChipStrip>
  );
}

function NoOneTracked(): ReactNode {
  return (
    <EmptyCard icon={Trophy} title={t("leaderboard.empty")} message={t("leaderboard.emptyMessage")}>
      <Button kind="main" label={t("clans.add")} onPress={() => router.navigate("/clan/new")} />
    </EmptyCard>
  );
}
