import { isQuietFor } from "@rivalry/core/leaderboard";
import { byName } from "@rivalry/core/player";

import type { StandingEntry } from "@/components/game/standings/entry";
import { t } from "@/locales";
import { NO_VALUE, ago, day, dayAndTime } from "@/locales/format";

import type { PlayerProgress } from "../hooks/useLastProgress";
import { progressCsv } from "./csv";
import type { Listing, Viewer } from "./listing";
import { joined } from "./measureText";
import { staleNote } from "./staleness";

/** The longest quiet come first, since they are whom an organiser looks for. */
export function progressListing(
  all: readonly PlayerProgress[],
  days: number,
  viewer: Viewer,
): Listing {
  const { now, typical } = viewer;
  const listed = all
    .filter(({ progress }) => days === 0 || (progress && isQuietFor(days, progress)))
    .sort(
      (a, b) => (a.progress?.at ?? now) - (b.progress?.at ?? now) || byName(a.player, b.player),
    );
  const unseen = all.filter(
    ({ progress }) => progress && isQuietFor(days, { ...progress, readAt: now }),
  );
  const unsure = days === 0 ? 0 : unseen.length - listed.length;
  const counts = joined(
    days > 0 && t("lastProgress.quiet", { quiet: listed.length, total: all.length, days }),
    unsure > 0 && t("lastProgress.unsure", { count: unsure }),
  );
  const toPost: Listing["toPost"] = () => ({
    subtitle: joined(t("lastProgress.title"), dayAndTime(now)),
    summary: counts ? [counts] : [],
    entries: listed.map((row) => entryOf(row, viewer)),
    csv: () => progressCsv(listed),
  });
  return {
    rows: listed.map((row) => ({
      player: row.player,
      medal: null,
      fold: null,
      toEntry: () => entryOf(row, viewer),
    })),
    typical,
    caption: counts || t("lastProgress.about"),
    isCopyable: days > 0 && listed.length > 0,
    toPost: listed.length > 0 ? toPost : undefined,
  };
}

function entryOf({ player, progress }: PlayerProgress, viewer: Viewer): StandingEntry {
  const none = progress ? t("lastProgress.none", { day: day(progress.at) }) : null;
  const figure = progress?.isFound ? ago(progress.at, viewer.now) : none;
  return {
    playerId: player.id,
    name: player.name,
    place: null,
    medal: null,
    isMe: player.id === viewer.meId,
    figure: figure ?? NO_VALUE,
    spokenFigure: figure ? `${t("lastProgress.title")} ${figure}` : "",
    ...staleNote(player, viewer),
  };
}
