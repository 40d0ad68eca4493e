import type { Side } from "@rivalry/core/rivalry";

import type { Tone } from "@/constants/theme";

import type { Duel } from "../hooks/useDuel";

/** A player's colour. Gold is only ever me. */
export function sideTone({ isMine }: Duel, side: Side): Tone {
  if (side === "rival") return "rival";
  return isMine ? "gold" : "ink";
}

/** Green and red are good and bad for me, so between two others it is the favoured one's colour. */
export function favourTone(duel: Duel, favoured: Side | null): Tone {
  if (!favoured) return "quiet";
  if (!duel.isMine) return sideTone(duel, favoured);
  return favoured === "me" ? "lead" : "trail";
}
