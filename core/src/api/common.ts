import { z } from "zod";

import { DAY_MS, SECOND_MS } from "../time/index.ts";

export const API_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_BODY_BYTES = 32_768;
export const MAX_PAGE_SIZE = 100;
/** How long a challenge or race stays in its list once it is over. */
export const LISTED_AFTER_END_MS = 30 * DAY_MS;

/** The browser build's base URL for the hiscores. */
export const RELAY_PATH = "/hiscores";
export const APP_SCHEME = "rivalrytracker";

/** An id made by the phone. A write that repeats one does not happen again. */
export const clientIdSchema = z.string().regex(/^[\w:.-]{1,64}$/);

export const pageQuerySchema = z.object({
  /** The `nextCursor` of the page before. */
  cursor: z
    .string()
    .regex(/^\d{1,15}_[\w:.-]{1,64}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Newest first. `nextCursor` is null on the last page. */
export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
