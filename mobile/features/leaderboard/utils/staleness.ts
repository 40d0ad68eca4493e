import { needsUser, troubleOf, type TrackedPlayer } from "@rivalry/core/player";
import { HOUR_MS } from "@rivalry/core/time";

import type { StandingEntry } from "@/components/game/standings/entry";
import { t } from "@/locales";
import { ago } from "@/locales/format";

import type { Viewer } from "./listing";
import { joined } from "./measureText";

export function typicalPlayer(players: readonly TrackedPlayer[]): TrackedPlayer | undefined {
  const read = players
    .filter((player) => player.stats && !needsUser(player))
    .sort((one, other) => (one.lastSyncedAt ?? 0) - (other.lastSyncedAt ?? 0));
  return read[Math.floor(read.length / 2)];
}

/**
 * The age of a row's figures and its cause, only where they are older than the rest of the list.
 * `dates` is given for a gain whose own dates say that better.
 */
export function staleNote(
  player: TrackedPlayer,
  { now, typical }: Viewer,
  dates?: string,
): Pick<StandingEntry, "note" | "noteTone"> | null {
  const { lastSyncedAt: syncedAt } = player;
  const isBehind = (typical?.lastSyncedAt ?? now) - (syncedAt ?? 0) >= HOUR_MS;
  if (!isBehind && !needsUser(player)) return null;

  const trouble = troubleOf(player);
  const cause = trouble && t(`leaderboard.causes.${trouble}`);
  const noteTone = cause ? "trail" : "quiet";
  if (syncedAt === null) return { note: cause ?? t("sync.never"), noteTone };

  const age = ago(syncedAt, now);
  if (cause) return { note: joined(cause, dates ?? age), noteTone };
  return { note: dates ?? t("leaderboard.synced", { ago: age }), noteTone };
}
