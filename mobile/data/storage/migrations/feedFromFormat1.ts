import { expandAchievement, withPlayers, type FeedEvent } from "@rivalry/core/feed";
import { z } from "zod";

import { keyNumbers } from "../archive";
import type { Disk } from "../disk";
import { encodeFeedPages, readFeedIndexes, type FeedPage } from "../feedPages";

const PAGES_PER_WRITE = 25;

const rowSchema = z.tuple([
  z.string(),
  z.string(),
  z.string(),
  z.enum(["levelUp", "milestone", "raceResult", "leadChange"]),
  z.string(),
  z.int(),
  z.int(),
  z.object({ id: z.string(), name: z.string() }).nullable(),
  z.string().nullable(),
  z.enum(["won", "deadHeat", "expired"]).nullable(),
]);
const pageSchema = z.array(rowSchema);

/** A merged player, whose events may not have passed to their new id yet. Oldest first. */
type Merge = { id: string; heirId: string | null };

/** Moves a few pages at a time to their new keys, so it needs little room and can be resumed. */
export async function feedFromFormat1(disk: Disk, merges: readonly Merge[]): Promise<void> {
  const follow = (id: string): string =>
    merges.reduce((own, merge) => (own === merge.id ? (merge.heirId ?? own) : own), id);
  const decode = (json: unknown): FeedPage => ({
    events: pageSchema
      .parse(json)
      .flatMap((row) => withPlayers(eventOf(row), (one) => ({ ...one, id: follow(one.id) })) ?? []),
    unknown: [],
  });

  const unmoved = await keyNumbers(disk, "feed/");
  while (unmoved.length > 0) {
    const numbers = unmoved.splice(0, PAGES_PER_WRITE);
    const keys = numbers.map((number) => `feed/${number}`);
    const read = await disk.read(keys, decode);
    const pages = new Map(numbers.flatMap((number, i) => (read[i] ? [[number, read[i]]] : [])));
    await disk.apply(encodeFeedPages(pages, await readFeedIndexes(disk, numbers)));
    await disk.remove(keys);
  }
}

function eventOf(row: z.infer<typeof rowSchema>): FeedEvent {
  const [id, playerId, playerName, type, skillKey, value, occurredAt, ...contest] = row;
  const common = { id, occurredAt, playerId, playerName, skillKey };
  if (type === "levelUp" || type === "milestone") {
    return { ...common, ...expandAchievement({ type, skillKey, value }, common) };
  }

  const [opponent, subjectId, outcome] = contest;
  if (!opponent || subjectId === null) throw new Error("A contest has only one side");
  return type === "leadChange"
    ? { ...common, type, opponent, rivalryId: subjectId, leadXp: value }
    : {
        ...common,
        type,
        opponent,
        raceId: subjectId,
        gainXp: value,
        outcome: outcome ?? "expired",
      };
}
