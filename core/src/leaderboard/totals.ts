import { range, sum } from "d3-array";

import { OVERALL, OVERALL_METRIC, visibleSkill } from "../game/index.ts";
import {
  gainBetween,
  gainPath,
  heldAt,
  usualDates,
  type History,
  type TimeWindow,
  type Vertex,
} from "../history/index.ts";
import type { TrackedPlayer } from "../player/index.ts";
import { rankBy } from "./standings.ts";

export type ClanTotals = {
  level: number;
  xp: number;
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

/** Each member's XP gained over time, the greatest gain first. */
export function gainPaths(
  members: readonly TrackedPlayer[],
  histories: ReadonlyMap<string, History>,
  window: TimeWindow,
): { name: string; path: Vertex[] }[] {
  const pathOf = ({ id }: TrackedPlayer): Vertex[] => {
    const series = histories.get(id)?.series(OVERALL_METRIC) ?? [];
    const gain = gainBetween(series, window);
    return gain ? gainPath(series, gain) : [];
  };
  return rankBy(members, (member) => pathOf(member).at(-1)?.y ?? null).map(({ player }) => ({
    name: player.name,
    path: pathOf(player),
  }));
}

/** Members are read at different moments, so their sum is drawn at this many even steps. */
const PATH_STEPS = 60;

/** The members' gains over time, added up. */
export function sumOfPaths(paths: readonly Vertex[][]): Vertex[] {
  const from = Math.min(...paths.flatMap((path) => path[0]?.x ?? []));
  const to = Math.max(...paths.flatMap((path) => path.at(-1)?.x ?? []));
  if (from > to) return [];
  return range(PATH_STEPS + 1).map((step) => {
    const x = Math.round(from + ((to - from) * step) / PATH_STEPS);
    return { x, y: sum(paths, (path) => heldAt(path, x)?.y) };
  });
}
