import type { Stats } from "../game/index.ts";

/** Names one row of the hiscores. Overall counts as a skill here. */
export type RowRef = { kind: "skill" | "boss"; key: string };

export type SnapshotSource = "manual" | "auto";

export type Snapshot = Stats & {
  id: string;
  playerId: string;
  takenAt: number;
  /** The values are known to have held from `takenAt` until this moment. */
  confirmedAt: number;
  source: SnapshotSource;
};

/** One row's real value in one snapshot. A hidden value makes no point. */
export type SeriesPoint = Pick<Snapshot, "takenAt" | "confirmedAt" | "source"> & {
  /** XP, or a boss's kill count. */
  value: number;
  /** 0 for a boss. */
  level: number;
};

/**
 * Points are stored in the order that they were read, with whatever the clock then said. Where the
 * clock was later set back, the newer time is trusted and earlier points are drawn back to meet it.
 */
export function withTimesInOrder(points: readonly SeriesPoint[], now: number): SeriesPoint[] {
  let limit = now;
  return [...points]
    .reverse()
    .map((point) => {
      const confirmedAt = Math.min(point.confirmedAt, limit);
      limit = Math.min(point.takenAt, confirmedAt);
      return confirmedAt === point.confirmedAt && limit === point.takenAt
        ? point
        : { ...point, takenAt: limit, confirmedAt };
    })
    .reverse();
}
