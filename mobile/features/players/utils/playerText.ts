import { MAX_NAME_LENGTH, slugOf, totalLevel, totalXp, type NameProblem } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";

import { combatText } from "@/components/game/labels";
import { t } from "@/locales";
import { spoken } from "@/locales/format";

export function describeNameProblem(problem: NameProblem): string {
  return t(`name.${problem.kind}`, { ...problem, limit: MAX_NAME_LENGTH });
}

export function describePlayer({ name, stats }: TrackedPlayer): string {
  if (!stats) return name;
  return t("player.spoken", {
    name,
    level: spoken(totalLevel(stats)),
    xp: spoken(totalXp(stats)),
    combat: combatText(stats),
  });
}

export function playerTestId(player: TrackedPlayer): string {
  return `player-${slugOf(player.nameKey)}`;
}
