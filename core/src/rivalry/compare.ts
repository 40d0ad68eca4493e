import {
  OVERALL,
  bossKeysOf,
  skillKeysOf,
  visibleBoss,
  visibleRank,
  visibleSkill,
  type Stats,
} from "../game/index.ts";
import type { RowRef } from "../history/index.ts";
import type { Side } from "./rivalry.ts";

export type Outcome = "winning" | "losing" | "level";

/** One player's side of a row. Null is a value that the hiscores do not give. */
export type RowFigures = { value: number | null; level: number | null; rank: number | null };

export type ComparedRow = RowRef &
  Record<Side, RowFigures> & {
    /** In XP or kills, and positive when I lead. A missing value counts as 0. */
    gap: number;
    outcome: Outcome;
    /** A hidden skill was counted as 0, though it is more. */
    isApproximate: boolean;
  };

export type Tally = Record<Outcome | "total", number>;

export type Comparison = {
  overall: ComparedRow;
  skills: ComparedRow[];
  bosses: ComparedRow[];
  skillTally: Tally;
  bossTally: Tally;
};

/** It has no rows until both players have been read. */
export function compareStats(me: Stats | null, rival: Stats | null): Comparison {
  const compare = (kind: RowRef["kind"], key: string): ComparedRow =>
    compareRow({ kind, key }, me, rival);
  const readings = me && rival ? [me, rival] : [];
  const skills = skillKeysOf(readings).map((key) => compare("skill", key));
  const bosses = bossKeysOf(readings).map((key) => compare("boss", key));
  return {
    overall: compare("skill", OVERALL),
    skills,
    bosses,
    skillTally: tally(skills),
    bossTally: tally(bosses),
  };
}

export function figuresOf(stats: Stats | null, { kind, key }: RowRef): RowFigures {
  if (kind === "boss") {
    const boss = visibleBoss(stats, key);
    return { value: boss?.kills ?? null, level: null, rank: visibleRank(boss) };
  }
  const skill = visibleSkill(stats, key);
  return { value: skill?.xp ?? null, level: skill?.level ?? null, rank: visibleRank(skill) };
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

function compareRow(row: RowRef, myStats: Stats | null, rivalStats: Stats | null): ComparedRow {
  const [me, rival] = [figuresOf(myStats, row), figuresOf(rivalStats, row)];
  const gap = (me.value ?? 0) - (rival.value ?? 0);
  const isApproximate = row.kind === "skill" && (me.value === null || rival.value === null);
  return { kind: row.kind, key: row.key, me, rival, gap, outcome: outcomeOf(gap), isApproximate };
}

function tally(rows: readonly ComparedRow[]): Tally {
  const counts = { winning: 0, losing: 0, level: 0, total: rows.length };
  for (const { outcome } of rows) counts[outcome]++;
  return counts;
}
