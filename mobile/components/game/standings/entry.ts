import type { Medal } from "@rivalry/core/leaderboard";

import type { Tone } from "@/constants/theme";

/** A player's standing in words, ready for a podium, a row or a shared picture. */
export type StandingEntry = {
  /** Null for someone who is no longer tracked, and so cannot be opened. */
  playerId: string | null;
  name: string;
  place: number | null;
  medal: Medal | null;
  /** "+5.20M". */
  figure: string;
  /** The figure in full, with what it counts: "Mining gained +5,204,311". */
  spokenFigure: string;
  note?: string;
  noteTone?: Tone;
  /** Places climbed in the last week, or lost if negative. */
  moved?: number;
  isMe?: boolean;
};

export type OpenPlayer = (player: { id: string }) => void;
