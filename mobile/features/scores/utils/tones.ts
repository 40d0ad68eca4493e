import type { Side } from "@rivalry/core/rivalry";

import type { Duel } from "../hooks/useDuel";

export type FavourTone = "lead" | "trail" | "ink" | "rival" | "quiet";

/** A player's colour. Gold is only ever me. */
export function sideTone({ isMine }: Duel, side: Side): "gold" | "ink" | "rival" {
  if (side === "rival") return "rival";
  return isMine ? "gold" : "ink";
}

/** Green and red are good and bad for me, so between two others it is the favoured one's colour. */
export function favourTone(duel: Duel, favoured: Side | null): FavourTone {
  if (!favoured) return "quiet";
  if (!duel.isMine) return favoured === "me" ? "ink" : "rival";
  return favoured === "me" ? "lead" : "trail";
}
