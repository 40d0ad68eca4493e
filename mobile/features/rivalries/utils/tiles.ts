import { metricName, type SkillMetric } from "@rivalry/core/game";
import { isUntouched, leaderOf, type ComparedRow } from "@rivalry/core/rivalry";

import { palette } from "@/constants/theme";
import { favourTone, type Duel, type FavourTone } from "@/features/scores";
import { t } from "@/locales";
import { short } from "@/locales/format";

import type { Contest } from "./contest";
import { marked } from "./rowText";

/** A tenth, as the last two digits of a colour. */
const GROUND_ALPHA = "1A";
export const GROUNDS: Record<FavourTone, string> = {
  lead: palette.lead + GROUND_ALPHA,
  trail: palette.trail + GROUND_ALPHA,
  ink: palette.ink + GROUND_ALPHA,
  rival: palette.rival + GROUND_ALPHA,
  quiet: palette.quiet + GROUND_ALPHA,
};

/** The skills that get a tile. Among gains, those in which neither has gained are no news. */
export function tiledSkills({ basis, comparison }: Contest): ComparedRow<SkillMetric>[] {
  return comparison.skills.filter((row) => basis === "totals" || !isUntouched(row));
}

/** What a tile shows, on the screen and in the shared picture. */
export function tileLook(
  duel: Duel,
  row: ComparedRow,
): { tone: FavourTone; figure: string; name: string } {
  return {
    tone: favourTone(duel, leaderOf(row.gap)),
    figure: row.gap === 0 ? t("rivalry.even") : short(Math.abs(row.gap)),
    name: marked(row, metricName(row)),
  };
}
