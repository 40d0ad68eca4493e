import type { Metric } from "@rivalry/core/game";
import type { Comparison, Rivalry } from "@rivalry/core/rivalry";
import { router } from "expo-router";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { useCallback, useMemo, useState, type ReactNode } from "react";

import { MissingScreen } from "@/components/states/MissingScreen";
import { AfterPaint } from "@/components/ui/AfterPaint";
import { confirmLoss } from "@/components/ui/ask";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen, goBack } from "@/components/ui/Screen";
import { shareWithToast } from "@/components/ui/toast";
import { deleteRivalry } from "@/data/rivalries";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { FixList } from "@/features/players";
import { RaceList } from "@/features/races";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { DuelCard } from "./components/DuelCard";
import { DuelList } from "./components/DuelList";
import { LiveWork } from "./components/LiveWork";
import { Prospects } from "./components/Prospects";
import { RowSheet } from "./components/RowSheet";
import { useDuel } from "./hooks/useDuel";
import { useNewLeads } from "./hooks/useNewLeads";
import { noTrend } from "./hooks/useTrends";
import { scoreline, type Duel, type Names } from "./utils/rivalryText";

export function RivalryScreen({ id }: { id: string }): ReactNode {
  const rivalry = useTracker((state) => state.rivalries.get(id));
  const { duel, comparison } = useDuel(rivalry);
  if (!rivalry || !duel) return <MissingScreen message={t("missing.rivalry")} />;
  return <RivalryDetail key={id} rivalry={rivalry} duel={duel} comparison={comparison} />;
}

type Props = { rivalry: Rivalry; duel: Duel; comparison: Comparison };

function RivalryDetail({ rivalry, duel, comparison }: Props): ReactNode {
  const sync = useSync([rivalry.meId, rivalry.rivalId]);
  const [{ trendOf }, setTrends] = useState({ trendOf: noTrend });
  const { seen, isNewLead } = useNewLeads(rivalry, comparison);
  const names = useMemo(
    () => ({ me: duel.me.name, rival: duel.rival.name }),
    [duel.me.name, duel.rival.name],
  );
  const [opened, setOpened] = useState<Metric | null>(null);
  const openedRow = (opened?.kind === "boss" ? comparison.bosses : comparison.skills).find(
    ({ key }) => key === opened?.key,
  );

  const hasRows = comparison.skills.length > 0;
  const { id } = rivalry;
  const race = useCallback(
    (skill?: string) => {
      setOpened(null);
      router.navigate({
        pathname: "/race/new",
        params: skill ? { rivalry: id, skill } : { rivalry: id },
      });
    },
    [id],
  );
  const raceAnySkill = useCallback(() => race(), [race]);

  return (
    <Screen
      title={t("rivalry.title")}
      actions={
        <>
          <RoundButton
            icon={Trash}
            label={t("rivalry.delete")}
            onPress={() => askToDelete(rivalry, names)}
          />
          <RoundButton
            icon={Share2}
            disabled={!hasRows}
            label={t("rivalry.share")}
            onPress={() => shareWithToast(scoreline(comparison, names))}
          />
          <SyncButton sync={sync} />
        </>
      }
    >
      <DuelList
        comparison={comparison}
        names={names}
        refresh={sync}
        trendOf={trendOf}
        isNewLead={isNewLead}
        onOpenRow={setOpened}
        header={
          <>
            <DuelCard duel={duel} comparison={comparison} />
            <SyncStatus sync={sync} />
            <FixList players={[duel.me, duel.rival]} />
            {hasRows && (
              <Prospects
                skills={comparison.skills}
                duel={duel}
                onOpenRow={setOpened}
                onRace={raceAnySkill}
              />
            )}
            <RaceList rivalry={rivalry} />
          </>
        }
      />
      <AfterPaint>
        <LiveWork
          rivalry={rivalry}
          duel={duel}
          comparison={comparison}
          seen={seen}
          onTrends={setTrends}
        />
      </AfterPaint>
      {openedRow && (
        <RowSheet
          row={openedRow}
          duel={duel}
          names={names}
          trend={trendOf(openedRow)}
          onRace={() => race(openedRow.key)}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}

async function askToDelete({ id, remoteId }: Rivalry, names: Names): Promise<void> {
  const message = t(
    remoteId === null ? "rivalry.deleteMessage" : "rivalry.deleteSharedMessage",
    names,
  );
  if (await confirmLoss(t("rivalry.deleteTitle"), message, t("common.delete")))
    await deleteRivalry(id).then(goBack, ignoreSaveError);
}
