import type { Metric } from "../game/index.ts";
import type { Series } from "./series.ts";
import type { SnapshotInfo } from "./snapshot.ts";

/** One player's snapshots, back to before the window that they were read for. */
export type History = {
  /** Oldest first. */
  snapshots: readonly SnapshotInfo[];
  /** Worked out on first use, and then kept. */
  series: (metric: Metric) => Series;
};
