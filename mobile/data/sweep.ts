import { storageKeys } from "@/constants/storageKeys";

import { currentDatabase, type Database } from "./database";
import type { Disk } from "./storage/disk";
import { decodeFeedPage, encodeFeedPage, type StoredEvent } from "./storage/feedPages";
import type { Records } from "./storage/records";
import { useTracker } from "./store";
import { transact, type Draft } from "./transact";

type Heirs = ReadonlyMap<string, string | null>;

const PAGES_PER_TURN = 20;

/** For a change that may remove players. */
export async function transactAndSweep<T>(
  work: (draft: Draft) => T,
  db = currentDatabase(),
): Promise<T> {
  const result = await transact(work, db);
  void sweepDeparted(db);
  return result;
}

/**
 * Clears away the history and events of players who are gone. That is too much for one transaction,
 * so they stay listed until it is done, and a launch finishes what was interrupted.
 */
export async function sweepDeparted(db: Database): Promise<void> {
  const { departed, feedPages } = useTracker.getState();
  if (departed.length === 0) return;

  const { disk, writes } = db;
  const heirs = heirsOf(departed);
  try {
    const leftovers = (await disk.keys()).filter((key) =>
      key.split("/").some((part) => heirs.has(part)),
    );
    await writes.add(() => disk.apply(leftovers.map((key) => [key, null])));
    for (let end = feedPages; end > 0; end -= PAGES_PER_TURN) {
      const pages = Array.from({ length: Math.min(PAGES_PER_TURN, end) }, (_, i) => end - 1 - i);
      await writes.add(() => sweepPages(disk, pages.map(storageKeys.feed), heirs));
    }
    await transact((draft) => {
      draft.departed = draft.departed.filter(({ id }) => !heirs.has(id));
    }, db);
    useTracker.setState((state) => ({ feedRevision: state.feedRevision + 1 }));
  } catch {
    // Nothing that is left can be seen, and the next launch tries again.
  }
}

/** An heir may have departed in turn. */
function heirsOf(departed: Records["departed"]): Heirs {
  const heirs = new Map<string, string | null>();
  for (const { id, heirId } of [...departed].reverse()) {
    heirs.set(id, heirId !== null && heirs.has(heirId) ? (heirs.get(heirId) ?? null) : heirId);
  }
  return heirs;
}

async function sweepPages(disk: Disk, keys: readonly string[], heirs: Heirs): Promise<void> {
  const texts = await disk.readText(keys);
  const ids = [...heirs.keys()];
  for (const [i, key] of keys.entries()) {
    const text = texts[i] ?? "";
    const events =
      ids.some((id) => text.includes(id)) && (await disk.decode(key, text, decodeFeedPage));
    if (events)
      await disk.apply([[key, encodeFeedPage(events.flatMap((event) => inherit(event, heirs)))]]);
  }
}

function inherit(event: StoredEvent, heirs: Heirs): StoredEvent[] {
  const successor = (id: string): string | null => (heirs.has(id) ? (heirs.get(id) ?? null) : id);
  const playerId = successor(event.playerId);
  if (playerId === null) return [];
  if (!event.opponent) return [{ ...event, playerId }];

  const id = successor(event.opponent.id);
  return id === null || id === playerId
    ? []
    : [{ ...event, playerId, opponent: { ...event.opponent, id } }];
}
