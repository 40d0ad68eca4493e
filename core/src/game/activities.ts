export type ActivityKey = string & { readonly keyOf?: "activity" };

/** Counts that are stored, charted and ranked like bosses, but are in no rivalry's score. */
export const KNOWN_ACTIVITIES: readonly ActivityKey[] = [
  "Clue Scrolls (all)",
  "Clue Scrolls (beginner)",
  "Clue Scrolls (easy)",
  "Clue Scrolls (medium)",
  "Clue Scrolls (hard)",
  "Clue Scrolls (elite)",
  "Clue Scrolls (master)",
  "Rifts closed",
  "Collections Logged",
];

/** Listed beside the bosses, and left out: they fall and reset, so they have no gains. */
export const POINTS_AND_RATINGS: readonly string[] = [
  "Grid Points",
  "League Points",
  "Deadman Points",
  "Bounty Hunter - Hunter",
  "Bounty Hunter - Rogue",
  "Bounty Hunter (Legacy) - Hunter",
  "Bounty Hunter (Legacy) - Rogue",
  "LMS - Rank",
  "PvP Arena - Rank",
  "Soul Wars Zeal",
  "Colosseum Glory",
];
