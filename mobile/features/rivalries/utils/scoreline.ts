import { fillsRange } from "@rivalry/core/history";

import { coveredText, datesText } from "@/components/game/periodText";
import { scoreText, summaryText } from "@/features/scores";
import { t } from "@/locales";
import { day, exact, signed } from "@/locales/format";

import { olderReadingOf, type Contest } from "./contest";
import { marked, valueText } from "./rowText";

/** What a shared score is of, by the dates that it really covers. */
export function contestTitle({ duel, basis, gains, range }: Contest): string {
  if (basis === "totals" || !gains)
    return t("rivalry.share.totals", {
      day: day(olderReadingOf(duel) ?? 0),
    });

  const dates = datesText(gains.covered);
  return range && range !== "all" && fillsRange(gains.covered, range)
    ? t("rivalry.share.titledGains", { title: coveredText(gains.covered, range), dates })
    : t("rivalry.gains.covered", { dates });
}

export function scoreline(contest: Contest): string {
  const { duel, basis, comparison } = contest;
  const { overall, skillTally, bossTally } = comparison;
  const score = t("rivalry.share.message", {
    me: duel.me.name,
    rival: duel.rival.name,
    score: scoreText(skillTally),
    summary: summaryText(duel, skillTally, basis),
    bosses: t("rivalry.bosses", { score: scoreText(bossTally) }),
  });
  const detail =
    basis === "totals"
      ? t("rivalry.share.totalsDetail", {
          mine: exact(overall.me.level),
          theirs: exact(overall.rival.level),
          xpGap: marked(overall, signed(overall.gap)),
        })
      : t("rivalry.share.gainsDetail", {
          mine: valueText(overall.me.value, basis),
          theirs: valueText(overall.rival.value, basis),
        });
  const hidden = skillTally.approximate > 0 && t("score.hidden", { count: skillTally.approximate });
  return [score, detail, contestTitle(contest), hidden].filter(Boolean).join("\n");
}
