import type { Achievement, FeedRow } from "@rivalry/core/feed";
import { OVERALL, skillName } from "@rivalry/core/game";
import { rangeHolding } from "@rivalry/core/history";

import { chartPath } from "@/components/game/chartPath";
import type { Records } from "@/data/storage/records";
import { describeCompetitionResult } from "@/features/competitions";
import { t } from "@/locales";
import { exact } from "@/locales/format";

export const FEED_PATH = "/feed";

/** What an event can be about, beside a player. */
export type Contests = Pick<Records, "races" | "rivalries" | "competitions">;

export function describeRow(
  row: FeedRow,
  { competitions }: Pick<Records, "competitions">,
): { title: string; detail: string } {
  if (row.type === "competitionResult")
    return describeCompetitionResult(row.name, competitions.get(row.competitionId));

  const words = { name: row.playerName, skill: skillName(row.skillKey) };
  switch (row.type) {
    case "levelUp":
    case "milestone":
      return { title: row.playerName, detail: describeAchievement(row) };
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

function describeAchievement(row: FeedRow & Achievement): string {
  const skill = skillName(row.skillKey);
  if ("xp" in row) return t("feed.milestone.xp", { skill, millions: row.xp / 1e6 });
  if (row.skillKey === OVERALL) return t("feed.milestone.totalLevel", { value: exact(row.level) });

  const levels =
    row.levels > 1
      ? t("feed.levels", { skill, first: row.level - row.levels + 1, last: row.level })
      : t("feed.level", { skill, level: row.level });
  return row.type === "milestone" ? t("feed.milestone.maxLevel", { levels }) : levels;
}

/** The race or rivalry while it lasts, and otherwise the skill's chart. A partner's event has none. */
export function pathOfRow(
  row: FeedRow,
  { races, rivalries, competitions }: Contests,
  now: number,
): string | null {
  if (row.type === "competitionResult")
    return competitions.has(row.competitionId) ? `/competition/${row.competitionId}` : null;
  if (row.type === "raceResult" && races.has(row.raceId)) return `/race/${row.raceId}`;
  if (row.type === "leadChange" && rivalries.has(row.rivalryId)) return `/rivalry/${row.rivalryId}`;
  const range = rangeHolding(row.occurredAt, now);
  return row.playerId && chartPath(row.playerId, { kind: "skill", key: row.skillKey }, { range });
}
