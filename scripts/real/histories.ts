import { OVERALL } from "@rivalry/core/game";
import { chartLine } from "@rivalry/core/history";

import { seriesOf } from "@/data/history/series";
import { currentDatabase } from "@/data/database";
import { readArchive, readSnapshots } from "@/data/storage/archive";

import { replayHistory } from "./replay.ts";
import { check } from "./tally.ts";

const MAX_BYTES_PER_SNAPSHOT = 350;

/** Level-ups and the all-time Overall gain, worked out separately. */
export const HISTORY_FIGURES = {
  "friend-a_daily": [183, 14_462_037],
  "friend-b_daily": [34, 23_677_875],
  "friend-c_daily_hidden-skills": [2, 272_982],
  "hardcore_sailing-arrives": [409, 7_019_659],
  "ironman_7-months": [149, 135_251_830],
};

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

    const history = { archive: await readArchive(disk, player, -Infinity), latest: player.latest };
    const { gain } = chartLine(
      seriesOf(history, { kind: "skill", key: OVERALL }, Date.now()),
      "all",
      Date.now(),
    );
    check(
      `${name}: level-ups and gain`,
      [events.filter(({ type }) => type === "levelUp").length, gain?.amount],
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
