import { haveSameDates } from "@rivalry/core/history";
import {
  olderGain,
  placesMoved,
  type Leaderboard,
  type LeaderboardRow,
} from "@rivalry/core/leaderboard";

import { datesText, sinceText } from "@/components/game/periodText";
import type { StandingEntry } from "@/components/game/standings/entry";
import { t } from "@/locales";
import { exact, short, signed } from "@/locales/format";

import type { Viewer } from "./listing";
import { detailText, figureText, titleOf } from "./measureText";
import { staleNote } from "./staleness";

/** Gives the function that puts this leaderboard's rows into words. */
export function rowEntries(
  leaderboard: Leaderboard,
  viewer: Viewer,
  show: (value: number) => string,
): (row: LeaderboardRow) => StandingEntry {
  const title = titleOf(leaderboard);
  const movedBy = placesMoved(leaderboard);
  return (row) => {
    const { player, place, medal } = row;
    const dates = ownDatesText(leaderboard, row);
    const stale = staleNote(player, viewer, dates);
    return {
      playerId: player.id,
      name: player.name,
      place,
      medal,
      moved: movedBy(row),
      isMe: player.id === viewer.meId,
      figure: figureText(leaderboard, row, show),
      spokenFigure: place
        ? `${title} ${figureText(leaderboard, row, exact)}`
        : t("leaderboard.noPlace"),
      note: stale?.note ?? dates ?? detailText(leaderboard, player),
      noteTone: stale?.noteTone,
    };
  };
}

/** For a gain that covers other dates than the list's. With none, it gives the one that is known. */
function ownDatesText(leaderboard: Leaderboard, row: LeaderboardRow): string | undefined {
  const { gain, player } = row;
  if (gain) return haveSameDates(gain, leaderboard.dates ?? gain) ? undefined : datesText(gain);
  const older = olderGain(leaderboard, player);
  return older ? `${sinceText(older.from)}: ${signed(older.amount, short)}` : undefined;
}
