import {
  MAX_STORED_EVENTS,
  wouldPartnerSee,
  type EventQuery,
  type Page,
  type SharedEvent,
  type UploadedEvent,
} from "@rivalry/core/api";
import { OVERALL, isKnownSkill, nameKeyOf } from "@rivalry/core/game";

import { compiledOnce } from "../db/compiledOnce.ts";
import { newestEvents, type EventSource } from "../db/newestEvents.ts";
import { isMissingParent } from "../db/open.ts";
import { pageOf } from "../db/paging.ts";
import { ApiError } from "../errors.ts";
import { partnersOf, type Partner } from "./challengeViews.ts";
import type { Context } from "./context.ts";

const countEvents = compiledOnce(({ db }, args: { userId: string }) =>
  db
    .selectFrom("events")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("userId", "=", args.userId)
    .compile(),
);

/**
 * Gives the number of events that were new and that a partner will see. The commonest write takes no
 * lock, so simultaneous uploads can pass the limit by their own size.
 */
export async function storeEvents(
  context: Context,
  userId: string,
  events: UploadedEvent[],
): Promise<number> {
  const { db, now } = context;
  const [partners, [stored]] = await Promise.all([
    partnersOf(context, userId),
    countEvents(context, { userId }),
  ]);
  const rows = events
    // A partner's feed prints the skill's name.
    .filter(({ skillKey }) => skillKey === OVERALL || isKnownSkill(skillKey))
    // A phone whose clock runs ahead must not pin its events to the top of a feed.
    .map((event) => ({ ...event, occurredAt: Math.min(event.occurredAt, now()) }))
    .filter((event) => wouldPartnerSee(event, partners))
    .map((event) => ({ ...event, userId, nameKey: nameKeyOf(event.playerName) }));
  if (rows.length === 0) return 0;
  if ((stored?.count ?? 0) + rows.length > MAX_STORED_EVENTS) throw new ApiError("tooManyEvents");

  const { numInsertedOrUpdatedRows } = await db
    .insertInto("events")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow()
    .catch((error) => Promise.reject(isMissingParent(error) ? new ApiError("signedOut") : error));
  return Number(numInsertedOrUpdatedRows);
}

export async function listEvents(
  context: Context,
  userId: string,
  query: EventQuery,
): Promise<Page<SharedEvent>> {
  const partners = query.scope === "everyone" ? await partnersOf(context, userId) : [];
  const rows = await newestEvents(context, [[userId, null, 0], ...sourcesOf(partners)], query);
  const events = rows.map((row) => Object.assign(row, { isMine: row.userId === userId }));
  return pageOf(events, "occurredAt", query);
}

/** Where several challenges name the same partner's player, the oldest covers the others. */
function sourcesOf(partners: Partner[]): EventSource[] {
  const sources = new Map<string, EventSource>();
  for (const { partnerId, partnerName, since } of partners) {
    const nameKey = nameKeyOf(partnerName);
    const earliest = Math.min(since, sources.get(partnerId + nameKey)?.[2] ?? since);
    sources.set(partnerId + nameKey, [partnerId, nameKey, earliest]);
  }
  return [...sources.values()];
}
