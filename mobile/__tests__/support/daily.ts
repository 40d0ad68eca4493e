import { DAY_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";

/** A player who was read on each of `days` days. `recipeOn` gives the stats of day 0, 1, 2 and so on. */
export function dailyPlayer(name, days, recipeOn, { endedDaysAgo = 0, ...more } = {}) {
  const history = Array.from({ length: days }, (_, day) => ({
    stats: buildStats({ baseLevel: 60, ...recipeOn(day) }),
    takenAt: Date.now() - (days - 1 - day + endedDaysAgo) * DAY_MS,
  }));
  return { name, history, ...more };
}

/** Each day: 100,000 Thieving, 20,000 Fishing, 3,000 Mining, 1 Attack, 5 Zulrah and a clue. */
export const busy = (day) => ({
  xp: {
    thieving: 5_000_000 + 100_000 * day,
    fishing: 14_000_000 + 20_000 * day,
    mining: 14_000_000 + 3_000 * day,
    attack: 14_000_000 + day,
  },
  kills: { Kraken: 900, Zulrah: 100 + 5 * day },
  activities: { "Clue Scrolls (all)": 10 + day },
});

export const idle = () => ({});
