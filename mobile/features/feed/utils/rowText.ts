import type { FeedRow } from "@rivalry/core/feed";
import { skillName } from "@rivalry/core/game";

import type { Records } from "@/data/storage/records";
import { describeCompetitionResult } from "@/features/competitions";
import { t } from "@/locales";
import { exact } from "@/locales/format";

export const FEED_PATH = "/feed";

export function describeRow(
  row: FeedRow,
  { competitions }: Pick<Records, "competitions">,
): { title: string; detail: string } {
  if (row.type === "competitionResult")
    return describeCompetitionResult(row.name, competitions.get(row.competitionId));

  const { count } = row;
  const words = { name: row.playerName, skill: skillName(row.skillKey) };
  switch (row.type) {
    case "levelUp":
      return {
        title:
          count === 1
            ? t("feed.level", { ...words, level: row.level })
            : t("feed.levels", { ...words, first: row.level - count + 1, last: row.level }),
        detail: t("feed.gained", { ...words, count }),
      };
    case "milestone": {
      const amount = row.kind === "xp" ? { millions: row.xp / 1e6 } : { value: exact(row.level) };
      return {
        title: t(`feed.milestone.${row.kind}`, { ...words, ...amount }),
        detail: t("feed.reached", words),
      };
    }
    case "raceResult": {
      const facts = { ...words, opponent: row.opponent.name, value: exact(row.gainXp) };
      return {
        title: t(`feed.race.${row.outcome}`, facts),
        detail: t(`feed.raceDetail.${row.outcome}`, facts),
      };
    }
    case "leadChange": {
      const facts = { ...words, opponent: row.opponent.name, value: exact(row.leadXp) };
      return { title: t("feed.lead", facts), detail: t("feed.leadDetail", facts) };
    }
  }
}

/** The race or rivalry while it lasts, and otherwise the skill's chart. A partner's event has none. */
export function pathOfRow(
  row: FeedRow,
  { races, rivalries, competitions }: Pick<Records, "races" | "rivalries" | "competitions">,
): string | null {
  if (row.type === "competitionResult")
    return competitions.has(row.competitionId) ? `/competition/${row.competitionId}` : null;
  if (row.type === "raceResult" && races.has(row.raceId)) return `/race/${row.raceId}`;
  if (row.type === "leadChange" && rivalries.has(row.rivalryId)) return `/rivalry/${row.rivalryId}`;
  return (
    row.playerId && `/player/${row.playerId}/progress?skill=${encodeURIComponent(row.skillKey)}`
  );
}
