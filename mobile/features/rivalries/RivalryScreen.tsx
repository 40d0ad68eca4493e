import { OVERALL, OVERALL_METRIC, type Metric } from "@rivalry/core/game";
import { RIVALRY_PERIODS, type Rivalry } from "@rivalry/core/rivalry";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { PeriodPicker } from "@/components/game/PeriodPicker";
import { MissingScreen } from "@/components/states/MissingScreen";
import { Screen } from "@/components/ui/Screen";
import { useAfterPaint } from "@/components/ui/useAfterPaint";
import { refreshFromServer } from "@/data/sharing/serverQuery";
import { useTracker } from "@/data/store";
import { FixList } from "@/features/players";
import { RaceList } from "@/features/races";
import { useDuel, useGains, type Duel } from "@/features/scores";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { DuelList } from "./components/DuelList";
import { GainsHeading } from "./components/GainsHeading";
import { LiveSync } from "./components/LiveSync";
import { NextSteps } from "./components/NextSteps";
import { RivalryMenu } from "./components/RivalryMenu";
import { RowSheet } from "./components/RowSheet";
import { ScoreHero } from "./components/ScoreHero";
import { ScoreSheet } from "./components/ScoreSheet";
import { ShareButton } from "./components/ShareButton";
import { SinceLastLook } from "./components/SinceLastLook";
import { SkillTiles } from "./components/SkillTiles";
import { useLastLook } from "./hooks/useLastLook";
import { usePeriod } from "./hooks/usePeriod";
import { contestOf } from "./utils/contest";

export function RivalryScreen({ id }: { id: string }): ReactNode {
  const rivalry = useTracker((state) => state.rivalries.get(id));
  const duel = useDuel(rivalry);
  if (!rivalry || !duel) return <MissingScreen message={t("missing.rivalry")} />;
  return <RivalryDetail key={id} rivalry={rivalry} duel={duel} />;
}

function RivalryDetail({ rivalry, duel }: { rivalry: Rivalry; duel: Duel }): ReactNode {
  const { id, meId, rivalId } = rivalry;
  const sync = useSync([meId, rivalId], refreshFromServer);
  const isPainted = useAfterPaint(true, false);
  const { seenAt, flipped } = useLastLook(rivalry, duel);
  const { chosen, period, from, choose, prepare } = usePeriod(rivalry, duel);
  const basis = period === "total" ? "totals" : "gains";
  const read = useGains(duel, from, basis === "gains" ? duel.totals : undefined);
  const contest = contestOf(duel, period, read.gains, flipped);

  const [opened, setOpened] = useState<Metric | null>(null);
  const close = (): void => setOpened(null);
  const race = (skill?: string): void => {
    close();
    router.navigate({ pathname: "/race/new", params: { rivalry: id, ...(skill && { skill }) } });
  };

  const header = (
    <>
      <ScoreHero
        duel={duel}
        basis={basis}
        comparison={contest?.comparison ?? null}
        isHistoryRead={read.history !== null}
        onOpenScore={() => setOpened(OVERALL_METRIC)}
      >
        {seenAt !== undefined && <SinceLastLook duel={duel} seenAt={seenAt} flipped={flipped} />}
      </ScoreHero>
      <FixList players={[duel.me, duel.rival]} />
      <PeriodPicker
        periods={RIVALRY_PERIODS}
        names={{ all: t("rivalry.sinceStart") }}
        value={chosen}
        onChange={choose}
        onPressIn={prepare}
      />
      {basis === "gains" && <GainsHeading duel={duel} from={from} read={read} onSince={choose} />}
      {contest && <SkillTiles contest={contest} onOpenRow={setOpened} />}
      <NextSteps
        duel={duel}
        basis={basis}
        onOpenRow={setOpened}
        onWeek={() => choose("7d")}
        onRace={() => race()}
      />
      <SyncStatus sync={sync} />
      <Races id={id} />
    </>
  );
  return (
    <Screen
      title={t("rivalry.title")}
      actions={
        <>
          <ShareButton contest={contest} />
          <SyncButton sync={sync} />
          <RivalryMenu rivalry={rivalry} duel={duel} />
        </>
      }
    >
      <DuelList header={header} contest={contest} refresh={sync} onOpenRow={setOpened} />
      {isPainted && <LiveSync {...{ id, meId, rivalId }} />}
      {contest && opened?.key === OVERALL && <ScoreSheet contest={contest} onClose={close} />}
      {contest && opened && opened.key !== OVERALL && (
        <RowSheet
          contest={contest}
          metric={opened}
          onRace={() => race(opened.key)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

/** Apart, so that storing what the user has seen or chosen does not draw the whole list again. */
function Races({ id }: { id: string }): ReactNode {
  const rivalry = useTracker((state) => state.rivalries.get(id));
  return rivalry && <RaceList rivalry={rivalry} />;
}
