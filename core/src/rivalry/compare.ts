import {
  OVERALL_METRIC,
  figuresOf,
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

export type Tally = Record<Outcome | "total", number>;

export type Comparison = {
  overall: ComparedRow<SkillMetric>;
  skills: ComparedRow<SkillMetric>[];
  bosses: ComparedRow<BossMetric>[];
  skillTally: Tally;
  bossTally: Tally;
};

/** It has no rows until both players have been read. */
export function compareStats(me: Stats | null, rival: Stats | null): Comparison {
  const compare = <Kind extends Metric>(metric: Kind): ComparedRow<Kind> =>
    compareRow(metric, me, rival);
  const readings = me && rival ? [me, rival] : [];
  const skills = metricsOf("skill", readings).map(compare);
  const bosses = metricsOf("boss", readings).map(compare);
  return {
    overall: compare(OVERALL_METRIC),
    skills,
    bosses,
    skillTally: tally(skills),
    bossTally: tally(bosses),
  };
}

export function outcomeOf(gap: number): Outcome {
  if (gap === 0) return "level";
  return gap > 0 ? "winning" : "losing";
}

/** Who leads for certain: no one on a tie, or where a hidden skill may be the larger. */
export function clearLeader(row: ComparedRow): Side | null {
  if (row.gap === 0 || row.isApproximate) return null;
  return row.gap > 0 ? "me" : "rival";
}

function compareRow<Kind extends Metric>(
  row: Kind,
  myStats: Stats | null,
  rivalStats: Stats | null,
): ComparedRow<Kind> {
  const [me, rival] = [figuresOf(myStats, row), figuresOf(rivalStats, row)];
  const gap = (me.value ?? 0) - (rival.value ?? 0);
  const isApproximate = row.kind === "skill" && (me.value === null || rival.value === null);
  return { ...row, me, rival, gap, outcome: outcomeOf(gap), isApproximate };
}

function tally(rows: readonly ComparedRow[]): Tally {
  const counts = { winning: 0, losing: 0, level: 0, total: rows.length };
  for (const { outcome } of rows) counts[outcome]++;
  return counts;
}
