import type { FeedEvent } from "@rivalry/core/feed";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { createHttpSource } from "@rivalry/core/hiscores";
import type { Snapshot } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { MemoryStore } from "@rivalry/testing/memoryStore";
import { openInNode, storedEvents } from "@rivalry/testing/nodePhone";

import { addPlayer } from "@/data/players/addPlayer";
import { selectMe, useTracker } from "@/data/store";
import { syncPlayers } from "@/data/sync/syncPlayers";

type Replay = {
  player: TrackedPlayer;
  /** Each snapshot as the app last showed it. */
  shown: Snapshot[];
  events: FeedEvent[];
  /** Of the player's history and record, keys included. */
  bytes: number;
  storage: MemoryStore;
};

/** Plays a file of replies, one a line, through the real sync at the times they were taken, and restarts. */
export async function replayHistory(folder: string, name: string): Promise<Replay> {
  const storage = new MemoryStore();
  const realNow = Date.now;
  let body = "";
  const source = createHttpSource({
    baseUrl: "",
    get: async () => ({ status: 200, body, retryAfter: null }),
    now: realNow,
  });
  const me = (): TrackedPlayer | undefined => selectMe(useTracker.getState());
  const shown = new Map<string, Snapshot>();

  await openInNode(storage, source);
  for (body of readFileSync(join(folder, `${name}.jsonl`), "utf8")
    .trim()
    .split("\n")) {
    const takenAt = Date.parse((JSON.parse(body) as { takenAt: string }).takenAt);
    Date.now = () => takenAt;
    const id = me()?.id;
    await (id ? syncPlayers([id]) : addPlayer("Replayed", { asMe: true }));
    if (me()?.held) throw new Error(`A reading of ${name} was held as doubtful`);
    const latest = me()?.latest;
    if (latest) shown.set(latest.id, latest);
  }
  Date.now = realNow;

  await openInNode(storage, source);
  const player = me();
  if (!player) throw new Error(`${name} gave no player`);
  const own = [...storage.values].filter(([key]) => key.includes(player.id));
  return {
    player,
    shown: [...shown.values()],
    events: await storedEvents(),
    bytes: Buffer.byteLength(own.flat().join("")),
    storage,
  };
}
