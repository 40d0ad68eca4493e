import { DAY_MS, HOUR_MS } from "@rivalry/core/time";

import { sampleCompetitions, withCompetitions } from "./competitions.ts";
import { inventHistory, inventNames, type Reading } from "./histories.ts";
import type { SavedData, SavedPlayer } from "./savedData.ts";

const MEMBERS = inventNames(36);
const FRIENDS = 5;
const DAYS = 240;
const BOSS_OF_THE_CLAN = "Zulrah";
/** For how many days each of the last few members has not played. */
const QUIET_DAYS = [9, 16, 25, 41, 112];

export const [SHOWCASE_ME = "", SHOWCASE_RIVAL = ""] = MEMBERS;
export const SHOWCASE_CLAN = "Bog Lanterns";
export const SHOWCASE_QUIET = MEMBERS.slice(-QUIET_DAYS.length);

/** Invented players with eight months of history, for the demo and the docs' pictures. */
export function showcase(now: number): SavedData {
  const players = MEMBERS.map((name, index): SavedPlayer => ({
    name,
    clanOnly: index >= FRIENDS,
    history: historyOf(name, index, now),
  }));
  const data: SavedData = {
    me: SHOWCASE_ME,
    players,
    rivalries: MEMBERS.slice(1, 4).map((rival) => [SHOWCASE_ME, rival]),
    clans: [{ name: SHOWCASE_CLAN, members: MEMBERS }],
    events: "earned",
  };
  return withCompetitions(data, sampleCompetitions(now), now);
}

function historyOf(name: string, index: number, now: number): Reading[] {
  const quietDays = QUIET_DAYS[SHOWCASE_QUIET.indexOf(name)] ?? 0;
  const days = DAYS - quietDays;
  const readings = inventHistory({
    seed: 40 + index,
    count: days,
    spanMs: days * DAY_MS - index * HOUR_MS,
    endAt: now - quietDays * DAY_MS,
    ...(index < FRIENDS && {
      level: 86 - index,
      xpPerDay: 330_000 - 40_000 * index,
      bossShare: 0.6,
    }),
    ...(index % 3 !== 2 && { regularBoss: BOSS_OF_THE_CLAN }),
  });
  return readings.map((reading, i) =>
    i === days - 1 ? { ...reading, confirmedAt: now } : reading,
  );
}
