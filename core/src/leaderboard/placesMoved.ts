import { OVERALL_METRIC } from "../game/index.ts";
import { fillsRange, gainBetween, rangeWindow } from "../history/index.ts";
import { playerGain, type Leaderboard, type LeaderboardRow } from "./leaderboard.ts";
import { bestFirst, type Rated } from "./standings.ts";

type Earlier = Rated & { isKnown: boolean };

/**
 * Gives the places that a row has climbed since the same leaderboard a week ago. It works row by row,
 * so that the top of a long list needs only the histories of those near the top. It gives 0 until
 * those have been read.
 */
export function placesMoved(leaderboard: Leaderboard): (row: LeaderboardRow) => number {
  const { rows, period, histories } = leaderboard;
  const known = new Map<LeaderboardRow, Earlier>();
  function earlier(row: LeaderboardRow): Earlier {
    const rated = known.get(row) ?? aWeekAgo(leaderboard, row);
    known.set(row, rated);
    return rated;
  }

  return (row) => {
    if (!row.place || !row.value || !earlier(row).isKnown) return 0;
    const mine = earlier(row);
    // Totals only rise, so whoever is still behind where this row stood was behind it then.
    const isBehind = (other: LeaderboardRow): boolean =>
      other !== row && bestFirst(other, mine) > 0;
    const end = period === "total" ? rows.findIndex(isBehind) : -1;
    const others = (end < 0 ? rows : rows.slice(0, end)).filter(
      (other) => other !== row && other.value !== null,
    );
    if (others.some(({ player }) => !histories?.has(player.id))) return 0;
    const wereAhead = others.filter((other) => bestFirst(earlier(other), mine) < 0);
    return wereAhead.length + 1 - row.place;
  };
}

/** Someone whose past is unknown is rated as they stand today, so that a joiner moves no one. */
function aWeekAgo(leaderboard: Leaderboard, row: LeaderboardRow): Earlier {
  const { player, value, xp, level } = row;
  const { period, histories, now } = leaderboard;
  const week = rangeWindow("7d", now);
  let earlier: number | null = null;
  if (period === "total") {
    const gain = playerGain(leaderboard, player, week);
    earlier = gain && (value ?? 0) - gain.amount;
  } else if (typeof period === "string") {
    const { from } = rangeWindow(period, week.from);
    const gain = playerGain(leaderboard, player, { from, to: week.from });
    earlier = gain && fillsRange(gain, period) ? gain.amount : null;
  }

  const since = gainBetween(histories?.get(player.id)?.series(OVERALL_METRIC) ?? [], week);
  return {
    player,
    value: earlier ?? value,
    xp: xp - (since?.amount ?? 0),
    level: level - (since?.levels ?? 0),
    isKnown: earlier !== null,
  };
}
