import {
  OVERALL_METRIC,
  figuresOf,
  isSameMetric,
  metricsOf,
  type BossMetric,
  type Figures,
  type Metric,
  type SkillMetric,
  type Stats,
} from "../game/index.ts";
import type { Side } from "./rivalry.ts";

export type Outcome = "winning" | "losing" | "level";

export type ComparedRow<Kind extends Metric = SkillMetric | BossMetric> = Kind & {
  me: Figures;
  rival: Figures;
  /** In XP or kills, and positive when I lead. A missing value counts as 0. */
  gap: number;
  outcome: Outcome;
  /** A hidden skill was counted as 0, though it is more. */
  isApproximate: boolean;
};

export type Tally = Record<Outcome | "total" | "approximate", number>;

export type Comparison = {
  overall: ComparedRow<SkillMetric>;
  skills: ComparedRow<SkillMetric>[];
  bosses: ComparedRow<BossMetric>[];
  skillTally: Tally;
  bossTally: Tally;
};

/** The skills and bosses to compare. */
export type Metrics = { skills: readonly SkillMetric[]; bosses: readonly BossMetric[] };

/** It has no rows until both players have been read. */
export function compareStats(myStats: Stats | null, rivalStats: Stats | null): Comparison {
  const readings = myStats && rivalStats ? [myStats, rivalStats] : [];
  const metrics = { skills: metricsOf("skill", readings), bosses: metricsOf("boss", readings) };
  return compareBy(metrics, (metric) => {
    const [me, rival] = [figuresOf(myStats, metric), figuresOf(rivalStats, metric)];
    const isApproximate = metric.kind === "skill" && (me.value === null || rival.value === null);
    return { me, rival, isApproximate };
  });
}

export type RowReader = (metric: Metric) => Record<Side, Figures> & { isApproximate: boolean };

export function compareRow<Kind extends Metric>(
  metric: Kind,
  readRow: RowReader,
): ComparedRow<Kind> {
  const { me, rival, isApproximate } = readRow(metric);
  const gap = (me.value ?? 0) - (rival.value ?? 0);
  return { ...metric, me, rival, gap, outcome: outcomeOf(gap), isApproximate };
}

export function compareBy(metrics: Metrics, readRow: RowReader): Comparison {
  const compare = <Kind extends Metric>(metric: Kind): ComparedRow<Kind> =>
    compareRow(metric, readRow);
  const [skills, bosses] = [metrics.skills.map(compare), metrics.bosses.map(compare)];
  return {
    overall: compare(OVERALL_METRIC),
    skills,
    bosses,
    skillTally: tally(skills),
    bossTally: tally(bosses),
  };
}

export function rowOf(
  { overall, skills, bosses }: Comparison,
  metric: Metric,
): ComparedRow | undefined {
  if (isSameMetric(metric, overall)) return overall;
  return (metric.kind === "skill" ? skills : bosses).find((row) => row.key === metric.key);
}

function outcomeOf(gap: number): Outcome {
  if (gap === 0) return "level";
  return gap > 0 ? "winning" : "losing";
}

/** Whom a difference favours. */
export function leaderOf(gap: number): Side | null {
  if (gap === 0) return null;
  return gap > 0 ? "me" : "rival";
}

function tally(rows: readonly ComparedRow[]): Tally {
  const counts = { winning: 0, losing: 0, level: 0, total: rows.length };
  for (const { outcome } of rows) counts[outcome]++;
  return { ...counts, approximate: rows.filter((row) => row.isApproximate).length };
}
