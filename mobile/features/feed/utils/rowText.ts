import { milestoneKind, type FeedRow } from "@rivalry/core/feed";
import { skillName } from "@rivalry/core/game";

import type { Records } from "@/data/storage/records";
import { t } from "@/locales";
import { exact } from "@/locales/format";

export const FEED_PATH = "/feed";

export function describeRow(row: FeedRow): { title: string; detail: string } {
  const { value, count } = row;
  const words = {
    name: row.playerName,
    opponent: row.opponent?.name,
    skill: skillName(row.skillKey),
    value: exact(value),
  };
  switch (row.type) {
    case "levelUp":
      return {
        title:
          count === 1
            ? t("feed.level", { ...words, level: value })
            : t("feed.levels", { ...words, first: value - count + 1, last: value }),
        detail: t("feed.gained", { ...words, count }),
      };
    case "milestone":
      return {
        title: t(`feed.milestone.${milestoneKind(row)}`, { ...words, millions: value / 1e6 }),
        detail: t("feed.reached", words),
      };
    case "raceResult": {
      const outcome = row.outcome ?? "expired";
      return {
        title: t(`feed.race.${outcome}`, words),
        detail: t(`feed.raceDetail.${outcome}`, words),
      };
    }
    case "leadChange":
      return { title: t("feed.lead", words), detail: t("feed.leadDetail", words) };
  }
}

/** The race or rivalry while it lasts, and otherwise the skill's chart. A partner's event has none. */
export function pathOfRow(
  { subjectId, playerId, skillKey }: FeedRow,
  { races, rivalries }: Pick<Records, "races" | "rivalries">,
): string | null {
  if (subjectId !== null && races.has(subjectId)) return `/race/${subjectId}`;
  if (subjectId !== null && rivalries.has(subjectId)) return `/rivalry/${subjectId}`;
  return playerId && `/player/${playerId}/progress?skill=${encodeURIComponent(skillKey)}`;
}
