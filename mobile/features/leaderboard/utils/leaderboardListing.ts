import { fillsRange, type TimeWindow } from "@rivalry/core/history";
import {
  buildLeaderboard,
  olderPeriod,
  rangeOf,
  valueOf,
  type GainRange,
  type Leaderboard,
  type LeaderboardRow,
} from "@rivalry/core/leaderboard";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import { datesText, sinceText } from "@/components/game/periodText";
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
    periodText: periodText(period, dates),
    total: totalText(leaderboard),
    caption: joined(datesText(dates), countedText(leaderboard)),
  };
}

function periodText(period: GainRange | TimeWindow, dates: TimeWindow): string | undefined {
  if (typeof period === "object")
    return period.to === Infinity ? sinceText(period.from) : undefined;
  if (fillsRange(dates, period)) return undefined;
  return formatDistanceStrict(dates.from, dates.to, { roundingMethod: "floor" });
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
  const range = rangeOf(period);
  const rangeName = range && dates && fillsRange(dates, range) && t(`period.${range}`);
  const when = dates ? datesText(dates) : dayAndTime(viewer.typical?.lastSyncedAt ?? viewer.now);
  return {
    subtitle: joined(titleOf(leaderboard), rangeName, when),
    summary: [
      joined(totalText(leaderboard), countedText(leaderboard)),
      since ? `${sinceText(since.from)}: ${older}` : "",
    ].filter(Boolean),
    entries: rows.filter((row) => row.value).map(rowEntries(leaderboard, viewer, exact)),
    csv: () => leaderboardCsv(leaderboard),
  };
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
