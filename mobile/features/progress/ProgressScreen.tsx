import { OVERALL, isKnownSkill, metricsOf, type SkillKey } from "@rivalry/core/game";
import { RANGES } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useCallback, useDeferredValue, useRef, useState, type ReactNode } from "react";
import type { ScrollView } from "react-native";

import { RangePicker } from "@/components/game/RangePicker";
import { MissingScreen } from "@/components/states/MissingScreen";
import { ErrorCard, LoadingCard } from "@/components/states/StateCard";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useHistory, useRangeWindow } from "@/data/history/useHistory";
import { usePlayer } from "@/data/store";
import { StaleNote, SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { ChartCard } from "./components/ChartCard";
import { GainsTable } from "./components/GainsTable";
import { RivalPicker } from "./components/RivalPicker";
import { useChartRange } from "./hooks/useChartRange";
import type { Scale } from "./utils/traces";

type Props = { id: string; skill?: string; rivalId?: string };

export function ProgressScreen({ id, skill = OVERALL, rivalId }: Props): ReactNode {
  const player = usePlayer(id);
  if (!player) return <MissingScreen message={t("missing.player")} />;

  const key = String(skill).toLowerCase();
  const isSkill =
    isKnownSkill(key) ||
    metricsOf("skill", [player.stats])
      .map(({ key }) => key)
      .includes(key);
  return (
    <Progress
      key={`${id} ${key}`}
      player={player}
      firstSkill={isSkill ? key : OVERALL}
      firstRivalId={rivalId ?? null}
    />
  );
}

type ProgressProps = { player: TrackedPlayer; firstSkill: SkillKey; firstRivalId: string | null };

function Progress({ player, firstSkill, firstRivalId }: ProgressProps): ReactNode {
  const [range, setRange] = useChartRange();
  const [skill, setSkill] = useState(firstSkill);
  const [rivalId, setRivalId] = useState(firstRivalId);
  const [scale, setScale] = useState<Scale>("total");
  const rival = usePlayer(rivalId ?? undefined);
  const window = useRangeWindow(range);
  const { history, hasFailed, retry } = useHistory(player, window.from);
  const rivalHistory = useHistory(rival ?? player, window.from).history;
  // The chart comes first. The table follows in a later frame.
  const tableHistory = useDeferredValue(history, null);
  const tableSkill = useDeferredValue(skill);
  const sync = useSync(rival ? [player.id, rival.id] : [player.id]);

  const page = useRef<ScrollView>(null);
  const chooseSkill = useCallback((key: SkillKey) => {
    setSkill(key);
    page.current?.scrollTo({ y: 0 });
  }, []);

  return (
    <Screen title={player.name} actions={<SyncButton sync={sync} />}>
      <Page ref={page} refresh={sync}>
        <RangePicker ranges={RANGES} value={range} onChange={setRange} />
        {hasFailed && <ErrorCard title={t("chart.unreadable")} onRetry={retry} />}
        {!history && !hasFailed && <LoadingCard />}
        {history && (
          <ChartCard
            player={player}
            skill={skill}
            history={history}
            rivalName={rival?.name}
            rivalHistory={rival ? rivalHistory : null}
            scale={rival ? scale : "total"}
            window={window}
            onShowAll={() => setRange("all")}
          />
        )}
        <StaleNote players={rival ? [player, rival] : [player]} />
        <SyncStatus sync={sync} />
        {tableHistory && (
          <>
            <RivalPicker
              playerId={player.id}
              rivalId={rival?.id ?? null}
              scale={scale}
              onRival={setRivalId}
              onScale={setScale}
            />
            <SectionTitle title={t("chart.gains")} note={t(`ranges.long.${range}`)} />
            <GainsTable
              stats={player.stats}
              history={tableHistory}
              window={window}
              chosen={tableSkill}
              onChoose={chooseSkill}
            />
          </>
        )}
      </Page>
    </Screen>
  );
}
