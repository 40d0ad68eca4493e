import { fillsRange } from "@rivalry/core/history";
import {
  buildLeaderboard,
  olderPeriod,
  rangeOf,
  valueOf,
  type Leaderboard,
  type LeaderboardRow,
} from "@rivalry/core/leaderboard";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import { coveredText, datesText, sinceText } from "@/components/game/periodText";
import { t } from "@/locales";
import { dayAndTime, exact, short } from "@/locales/format";

import { leaderboardCsv } from "./csv";
import type { Fold, Listing, Viewer } from "./listing";
import { joined, myPlaceText, titleOf, unitText } from "./measureText";
import type { Post } from "./postText";
import { rowEntries } from "./rowEntries";

export function leaderboardListing(leaderboard: Leaderboard, viewer: Viewer): Listing {
  const { rows, measure, period, dates, total } = leaderboard;
  const since = olderPeriod(leaderboard);
  const entryOf = rowEntries(leaderboard, viewer, short);
  const listing = {
    rows: rows.map((row) => ({
      player: row.player,
      medal: row.medal,
      fold: foldOf(leaderboard, row),
      toEntry: () => entryOf(row),
    })),
    typical: viewer.typical,
    since,
    myPlace: myPlaceText(leaderboard, viewer.meId),
    toPost: total > 0 ? () => postOf(leaderboard, viewer) : undefined,
  };
  if (period === "total")
    return measure.kind === "xpToMax"
      ? { ...listing, caption: t("leaderboard.aboutMax") }
      : listing;
  if (!dates) {
    const message = t(rangeOf(period) ? "leaderboard.noGainsYet" : "leaderboard.noGainsThen");
    return { ...listing, rows: [], empty: { title: t("leaderboard.noGains"), message } };
  }
  return {
    ...listing,
    periodText:
      rangeOf(period) && !isFullRange(leaderboard)
        ? formatDistanceStrict(dates.from, dates.to, { roundingMethod: "floor" })
        : undefined,
    total: totalText(leaderboard),
    caption: joined(datesText(dates), countedText(leaderboard)),
  };
}

function foldOf({ period, measure }: Leaderboard, { player, value }: LeaderboardRow): Fold | null {
  if (period === "total" || value) return null;
  if (value === 0) return "noGain";
  return player.stats && valueOf(player.stats, measure) === null ? "unranked" : "noHistory";
}

function postOf(leaderboard: Leaderboard, viewer: Viewer): Omit<Post, "title"> {
  const { rows, period, dates } = leaderboard;
  const since = olderPeriod(leaderboard);
  const older = since && totalText(buildLeaderboard({ ...leaderboard, period: since }));
  const range = dates && isFullRange(leaderboard) && coveredText(dates, rangeOf(period));
  const when = dates ? datesText(dates) : dayAndTime(viewer.typical?.lastSyncedAt ?? viewer.now);
  return {
    subtitle: joined(titleOf(leaderboard), range, when),
    summary: [
      joined(totalText(leaderboard), countedText(leaderboard)),
      since ? `${sinceText(since.from)}: ${older}` : "",
    ].filter(Boolean),
    entries: rows.filter((row) => row.value).map(rowEntries(leaderboard, viewer, exact)),
    csv: () => leaderboardCsv(leaderboard),
  };
}

function isFullRange({ period, dates }: Leaderboard): boolean {
  const range = rangeOf(period);
  return range !== null && dates !== null && fillsRange(dates, range);
}

/** Combat levels and distances to max add up to nothing that a player would use. */
function totalText({ measure, period, total }: Leaderboard): string | undefined {
  const amount = unitText(measure, total);
  if (period !== "total") return t("leaderboard.together", { amount: `+${amount}` });
  const addsUp = measure.kind !== "combat" && measure.kind !== "xpToMax";
  return addsUp ? t("leaderboard.together", { amount }) : undefined;
}

function countedText({ counted, rows }: Leaderboard): string | null {
  return counted < rows.length ? t("leaderboard.counted", { counted, total: rows.length }) : null;
}
