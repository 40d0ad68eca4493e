import type { TimeWindow } from "@rivalry/core/history";
import type { Measure, Medal, Period } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";

import type { StandingEntry } from "@/components/game/standings/entry";

import type { Post } from "./postText";

export type Choice = {
  measure: Measure;
  period: Period;
  /** Where given, Last progress takes the leaderboard's place, for those quiet for this long. */
  quietDays: number | null;
};

export const FIRST_CHOICE: Choice = {
  measure: { kind: "level" },
  period: "total",
  quietDays: null,
};

/** Rows that are no news come last, under a heading that opens and closes. */
export const FOLDS = ["noGain", "unranked", "noHistory"] as const;
export type Fold = (typeof FOLDS)[number];

export type ListedRow = {
  player: TrackedPlayer;
  medal: Medal | null;
  fold: Fold | null;
  /** A function, so that only the rows on screen are put into words. */
  toEntry: () => StandingEntry;
};

/** A leaderboard, or the list of last progress, ready to show and to share. */
export type Listing = {
  rows: readonly ListedRow[];
  /** The player whose reading is as old as most. The list gives its age once. */
  typical: TrackedPlayer | undefined;
  /** In place of the period's name: "Since 25 Dec", or "3 days" for gains that fall short of a range. */
  periodText?: string;
  total?: string;
  caption?: string;
  empty?: { title: string; message?: string };
  /** A longer period to offer. */
  since?: TimeWindow | null;
  /** The names can be copied. */
  isCopyable?: boolean;
  myPlace?: string;
  /** Missing where there is nothing worth sharing. */
  toPost?: () => Omit<Post, "title">;
};

/** What every row's wording depends on. */
export type Viewer = { meId: string | null; now: number; typical: TrackedPlayer | undefined };
