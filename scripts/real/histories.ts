import { OVERALL_METRIC, type Metric } from "@rivalry/core/game";
import { gainBetween, rangeWindow } from "@rivalry/core/history";

import { readHistories } from "@/data/history/historyCache";
import { currentDatabase } from "@/data/database";
import { readSnapshots } from "@/data/storage/archive";

import { replayHistory } from "./replay.ts";
import { check } from "./tally.ts";

const MAX_BYTES_PER_SNAPSHOT = 400;

/** Level-ups and the all-time Overall gain, worked out separately. */
export const HISTORY_FIGURES = {
  "friend-a_daily": [183, 14_462_037],
  "friend-b_daily": [34, 23_677_875],
  "friend-c_daily_hidden-skills": [2, 272_982],
  "hardcore_sailing-arrives": [409, 7_019_659],
  "ironman_7-months": [149, 135_251_830],
};

const IRONMAN_GAINS: [Metric, number][] = [
  [{ kind: "boss", key: "Kraken" }, 1_336],
  [{ kind: "boss", key: "Cerberus" }, 1_002],
  [{ kind: "activity", key: "Rifts closed" }, 291],
  [{ kind: "activity", key: "Clue Scrolls (all)" }, 125],
];

export async function checkHistories(folder: string): Promise<void> {
  const total = { bytes: 0, snapshots: 0 };
  for (const [name, expected] of Object.entries(HISTORY_FIGURES)) {
    const { player, shown, events, bytes } = await replayHistory(folder, name);
    const { disk } = currentDatabase();
    check(
      `${name}: ${shown.length} snapshots come back exactly`,
      await readSnapshots(disk, player),
      shown,
    );

    const history = (await readHistories([player], -Infinity)).get(player.id);
    const gainIn = (metric: Metric): number | undefined =>
      gainBetween(history?.series(metric) ?? [], rangeWindow("all", Date.now()))?.amount;
    if (name === "ironman_7-months") {
      for (const [metric, amount] of IRONMAN_GAINS)
        check(`${name}: ${metric.key}`, gainIn(metric), amount);
    }
    check(
      `${name}: level-ups and gain`,
      [events.filter(({ type }) => type === "levelUp").length, gainIn(OVERALL_METRIC)],
      expected,
    );
    total.bytes += bytes;
    total.snapshots += shown.length;
  }
  const average = Math.ceil(total.bytes / total.snapshots);
  check(
    `${average} bytes a snapshot is at most ${MAX_BYTES_PER_SNAPSHOT}`,
    average <= MAX_BYTES_PER_SNAPSHOT,
    true,
  );
}
