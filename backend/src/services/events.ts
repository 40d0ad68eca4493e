import {
  MAX_STORED_EVENTS,
  wouldPartnerSee,
  type EventQuery,
  type Page,
  type SharedEvent,
  type UploadedEvent,
} from "@rivalry/core/api";
import { nameKeyOf } from "@rivalry/core/game";

import { pageOf, paged } from "../db/paging.ts";
import { Refusal } from "../errors.ts";
import { asUser } from "./accounts.ts";
import { partnersOf, type Partner } from "./challengeViews.ts";
import type { Context } from "./context.ts";

/** Gives the number of events that were new and that a partner will see. */
export function storeEvents(
  context: Context,
  userId: string,
  events: UploadedEvent[],
): Promise<number> {
  return asUser(context, userId, async (tx) => {
    const partners = await partnersOf(tx, userId);
    const rows = events
      // A phone whose clock runs ahead must not pin its events to the top of a feed.
      .map((event) => ({ ...event, occurredAt: Math.min(event.occurredAt, tx.now()) }))
      .filter((event) => wouldPartnerSee(event, partners))
      .map((event) => ({ ...event, userId, nameKey: nameKeyOf(event.playerName) }));
    if (rows.length === 0) return 0;

    const { numInsertedOrUpdatedRows: stored } = await tx.db
      .insertInto("events")
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    const { total } = await tx.db
      .selectFrom("events")
      .select(({ fn }) => fn.countAll<number>().as("total"))
      .where("userId", "=", userId)
      .executeTakeFirstOrThrow();
    if (total > MAX_STORED_EVENTS) throw new Refusal("tooManyEvents");
    return Number(stored);
  });
}

/** One page is read from each source's index and then merged, so long histories cost nothing. */
export async function listEvents(
  context: Context,
  userId: string,
  query: EventQuery,
): Promise<Page<SharedEvent>> {
  const { db } = context;
  const partners = query.scope === "everyone" ? await partnersOf(context, userId) : [];
  const newest = paged(db.selectFrom("events").selectAll(), "occurredAt", query);
  const sources = [
    newest.where("userId", "=", userId),
    ...distinctPlayers(partners).map(({ partnerId, partnerName, since }) =>
      newest
        .where("userId", "=", partnerId)
        .where("nameKey", "=", nameKeyOf(partnerName))
        .where("occurredAt", ">=", since),
    ),
  ];
  const merged = sources
    .map((source) => db.selectFrom(source.as("source")).selectAll())
    .reduce((all, source) => all.unionAll(source));

  const everything = db.selectFrom(merged.as("merged")).selectAll();
  const rows = await paged(everything, "occurredAt", { limit: query.limit }).execute();
  const events = rows.map(({ userId: uploader, nameKey, ...event }) => ({
    ...event,
    isMine: uploader === userId,
  }));
  return pageOf(events, "occurredAt", query);
}

/** Where several challenges name the same partner's player, the oldest covers the others. */
function distinctPlayers(partners: Partner[]): Partner[] {
  const newestFirst = partners.toSorted((one, other) => other.since - one.since);
  const keyOf = ({ partnerId, partnerName }: Partner): string => partnerId + nameKeyOf(partnerName);
  return [...new Map(newestFirst.map((partner) => [keyOf(partner), partner])).values()];
}
