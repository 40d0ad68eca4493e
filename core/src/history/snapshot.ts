import type { Stats } from "../game/index.ts";

export type SnapshotSource = "manual" | "auto";

/** A snapshot without its stats. */
export type SnapshotInfo = {
  id: string;
  takenAt: number;
  /** The values are known to have held from `takenAt` until this moment. */
  confirmedAt: number;
  source: SnapshotSource;
  /** The values before it were out of date, so the step up to it is no gain. */
  isBaseline: boolean;
  /** Never stored. It was confirmed under a fast clock, so when it last held is not known. */
  isOpenEnded?: boolean;
};

export type Snapshot = Stats & SnapshotInfo;
