import { DAY_MS, HOUR_MS } from "@rivalry/core/time";

import { inventHistory, inventNames } from "./histories.ts";
import type { SavedData, SavedPlayer } from "./savedData.ts";

const MEMBERS = inventNames(36);
const FRIENDS = 5;
const DAYS = 240;

export const [SHOWCASE_ME = "", SHOWCASE_RIVAL = ""] = MEMBERS;
export const SHOWCASE_CLAN = "Bog Lanterns";

/** Invented players with eight months of history, for the demo and the docs' pictures. */
export function showcase(now: number): SavedData {
  const players = MEMBERS.map((name, index): SavedPlayer => {
    const style =
      index < FRIENDS
        ? { level: 86 - index, xpPerDay: 330_000 - 40_000 * index, bossShare: 0.6 }
        : {};
    const spanMs = DAYS * DAY_MS - index * HOUR_MS;
    return {
      name,
      clanOnly: index >= FRIENDS,
      history: inventHistory({ seed: 40 + index, count: DAYS, spanMs, endAt: now, ...style }),
    };
  });
  return {
    me: SHOWCASE_ME,
    players,
    rivalries: MEMBERS.slice(1, 4).map((rival) => [SHOWCASE_ME, rival]),
    clans: [{ name: SHOWCASE_CLAN, members: MEMBERS }],
    events: "earned",
  };
}
