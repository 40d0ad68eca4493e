import { sum } from "d3-array";

import { OVERALL, OVERALL_METRIC, countMaxedSkills, visibleSkill } from "../game/index.ts";
import { gainBetween, usualDates, type History, type TimeWindow } from "../history/index.ts";
import type { TrackedPlayer } from "../player/index.ts";

export type ClanTotals = {
  level: number;
  xp: number;
  maxedCount: number;
  /** Over the counted members. */
  averageLevel: number | null;
  /** Members who have a total. The others add nothing. */
  counted: number;
};

export function clanTotals(members: readonly Pick<TrackedPlayer, "stats">[]): ClanTotals {
  const overalls = members.flatMap(({ stats }) => visibleSkill(stats, OVERALL) ?? []);
  const level = sum(overalls, (overall) => overall.level);
  return {
    level,
    xp: sum(overalls, (overall) => overall.xp),
    maxedCount: sum(members, ({ stats }) => (stats ? countMaxedSkills(stats) : 0)),
    averageLevel: overalls.length > 0 ? Math.round(level / overalls.length) : null,
    counted: overalls.length,
  };
}

/** `from` and `to` are the dates that most of the members' gains cover. */
export type ClanGain = TimeWindow & {
  xp: number;
  levels: number;
  /** Members with enough history for a gain, and those of them who gained XP. */
  counted: number;
  played: number;
};

/** The sum of the members' own gains, so joining or leaving is no gain. Null if no one has one. */
export function clanGain(
  members: readonly Pick<TrackedPlayer, "id">[],
  histories: ReadonlyMap<string, History>,
  window: TimeWindow,
): ClanGain | null {
  const gains = members.flatMap(
    ({ id }) => gainBetween(histories.get(id)?.series(OVERALL_METRIC) ?? [], window) ?? [],
  );
  const dates = usualDates(gains);
  return (
    dates && {
      ...dates,
      xp: sum(gains, (gain) => gain.amount),
      levels: sum(gains, (gain) => gain.levels),
      counted: gains.length,
      played: gains.filter((gain) => gain.amount > 0).length,
    }
  );
}
