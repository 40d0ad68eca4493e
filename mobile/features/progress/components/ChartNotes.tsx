import { OVERALL, figuresOf, metricName, type Metric } from "@rivalry/core/game";
import type { ReactNode } from "react";

import { LevelProgress } from "@/components/game/LevelProgress";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { TakeSnapshotButton } from "@/features/players";
import { useStaleness } from "@/features/sync";
import { t } from "@/locales";
import { day, dayAndTime } from "@/locales/format";

import type { Trace } from "../utils/traces";

/** Why a line ends early, is missing, or takes a step that its gain leaves out. */
export function LineNotes({
  traces,
  metric,
}: {
  traces: readonly Trace[];
  metric: Metric;
}): ReactNode {
  const notes = traces.flatMap(({ player: { name, stats }, series, gain }) => {
    const names = { name, metric: metricName(metric) };
    const end = series.at(-1)?.confirmedAt;
    const step =
      gain &&
      series.find(
        ({ isBaseline, takenAt }) => isBaseline && takenAt > gain.from && takenAt <= gain.to,
      );
    const hidden = end
      ? t("chart.hiddenSince", { ...names, day: day(end) })
      : t("chart.hidden", names);
    return [
      ...(stats && figuresOf(stats, metric).value === null ? [hidden] : []),
      ...(step ? [t("chart.baselineStep", { name, day: day(step.takenAt) })] : []),
    ];
  });
  return notes.map((note) => (
    <Txt key={note} kind="small" tone="quiet">
      {note}
    </Txt>
  ));
}

/** What a range with fewer than two snapshots says, and offers. */
export function FewSnapshots({ trace, metric }: { trace: Trace; metric: Metric }): ReactNode {
  const { player, gain, dots, series } = trace;
  const { value } = figuresOf(player.stats, metric);
  const isFresh = useStaleness()(player) === null && gain?.to === player.latest?.confirmedAt;

  let reason: string = t(
    player.snapshotCount > 1 ? "sync.whenHiscoresMove" : "chart.buildsByItself",
  );
  if (!gain && dots.length === 0 && series.length > 0) reason = t("chart.noReading");
  if (gain?.amount === 0 && gain.first.value === gain.last.value) {
    const dates = { from: day(gain.first.takenAt), to: dayAndTime(gain.to) };
    const context = metric.kind === "skill" ? undefined : "count";
    reason = t(isFresh ? "chart.idleSince" : "chart.idleUntil", { ...dates, context });
  }
  const isSkill = metric.kind === "skill" && metric.key !== OVERALL;
  return (
    <Column space="ms">
      <Column space="xs">
        <Txt kind="strong" align="center">
          {t("chart.takeAnother")}
        </Txt>
        <Txt kind="small" tone="quiet" align="center">
          {reason}
        </Txt>
      </Column>
      <Row>
        <TakeSnapshotButton player={player} />
      </Row>
      {!gain && isSkill && value !== null && <LevelProgress xp={value} />}
    </Column>
  );
}
