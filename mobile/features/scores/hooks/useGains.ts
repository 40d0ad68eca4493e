import {
  compareGains,
  type GainComparison,
  type Metrics,
  type PairHistory,
} from "@rivalry/core/rivalry";

import { useHistories, useRangeWindow } from "@/data/history/useHistory";
import { t } from "@/locales";

import { gainsWeekText, scoreText } from "../utils/scoreText";
import type { Duel } from "./useDuel";

export type Gains = {
  /** Null until it has been read. */
  history: PairHistory | null;
  gains: GainComparison | null;
  hasFailed: boolean;
  retry: () => void;
};

const OVERALL_ONLY: Metrics = { skills: [], bosses: [] };

/** The two players' gains from a moment until now. */
export function useGains({ me, rival }: Duel, from: number, metrics = OVERALL_ONLY): Gains {
  const { histories, hasFailed, retry } = useHistories([me, rival], from);
  const mine = histories?.get(me.id);
  const theirs = histories?.get(rival.id);
  const history = mine && theirs ? { me: mine, rival: theirs } : null;
  const gains = history && compareGains(metrics, history, { from, to: Infinity });
  return { history, gains, hasFailed, retry };
}

/** "Gains 5–2 this week", and by how many skills I lead. Null while neither has gained. */
export function useWeekScore(duel: Duel): { text: string; lead: number } | null {
  const { from } = useRangeWindow("7d");
  const { gains } = useGains(duel, from, { skills: duel.totals.skills, bosses: [] });
  if (!gains) return null;

  const { winning, losing } = gains.skillTally;
  const text = t("score.week", {
    score: scoreText(gains.skillTally),
    when: gainsWeekText(gains),
  });
  return winning + losing > 0 ? { text, lead: winning - losing } : null;
}
