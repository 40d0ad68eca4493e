import { OVERALL_METRIC, type SkillMetric } from "../game/index.ts";
import { nearestKnown, pointAt, type Vertex } from "../history/index.ts";
import { DAY_MS } from "../time/index.ts";
import { readingsOf, type PairHistory } from "./gains.ts";
import { SIDES, type Side } from "./rivalry.ts";

export type ScoreOverTime = { xpGap: Vertex[]; skillsLed: Record<Side, Vertex[]> };

/** The totals' score at each moment since `from` at which both players were read. */
export function scoreOverTime(
  history: PairHistory,
  metrics: readonly SkillMetric[],
  from: number,
): ScoreOverTime {
  const score: ScoreOverTime = { xpGap: [], skillsLed: { me: [], rival: [] } };
  const [overall = [], ...skills] = [OVERALL_METRIC, ...metrics].map((metric) =>
    SIDES.map((side) => history[side].series(metric)),
  );
  for (const x of sharedMoments(history, from)) {
    const [mine, theirs] = overall.map((series) => pointAt(series, x));
    if (mine && theirs) score.xpGap.push({ x, y: mine.value - theirs.value });

    const gaps = skills.map(
      ([me = [], rival = []]) => (pointAt(me, x)?.value ?? 0) - (pointAt(rival, x)?.value ?? 0),
    );
    score.skillsLed.me.push({ x, y: gaps.filter((gap) => gap > 0).length });
    score.skillsLed.rival.push({ x, y: gaps.filter((gap) => gap < 0).length });
  }
  return score;
}

/**
 * A sync reads one player a moment before the other, and only the later moment is a true score. Nor
 * is one at which the other player's last reading is over a day old.
 */
function sharedMoments(history: PairHistory, from: number): number[] {
  const readings = SIDES.map((side) => readingsOf(history[side]));
  const isShared = (at: number): boolean =>
    readings.every((series) => {
      const nearest = nearestKnown(series, at, { from: at - DAY_MS, to: Infinity });
      return nearest !== null && nearest.at <= at;
    });
  const moments = readings.flat().flatMap(({ takenAt, confirmedAt }) => [takenAt, confirmedAt]);
  return [...new Set([from, ...moments])]
    .filter((at) => at >= from && isShared(at))
    .sort((a, b) => a - b);
}
