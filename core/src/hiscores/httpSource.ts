import { SECOND_MS } from "../time/index.ts";
import { readReply } from "./reply.ts";
import type { HiscoreTable, HiscoreSource, Lookup } from "./source.ts";

export const OFFICIAL_HISCORES_URL = "https://secure.runescape.com";
export const HISCORES_TIMEOUT_MS = 10 * SECOND_MS;
/** The service can refuse a request that has no User-Agent. */
export const HISCORES_USER_AGENT = "RivalryTracker";

export const TABLE_PATHS: Record<HiscoreTable, string> = {
  main: "/m=hiscore_oldschool/index_lite.json",
  ironman: "/m=hiscore_oldschool_ironman/index_lite.json",
};

export type HttpReply = { status: number; body: string; retryAfter: string | null };

/** Resolves for every status, and rejects when no reply comes within `HISCORES_TIMEOUT_MS`. */
export type HttpGet = (url: string) => Promise<HttpReply>;

export function hiscoresUrl(baseUrl: string, name: string, table: HiscoreTable): string {
  return `${baseUrl.replace(/\/$/, "")}${TABLE_PATHS[table]}?player=${encodeURIComponent(name)}`;
}

type HttpSourceOptions = { baseUrl: string; get: HttpGet; now: () => number };

export function createHttpSource({ baseUrl, get, now }: HttpSourceOptions): HiscoreSource {
  return {
    async lookUp(name, table): Promise<Lookup> {
      const reply = await get(hiscoresUrl(baseUrl, name, table)).catch(() => null);
      return lookupOf(reply, table, now());
    },
  };
}

export function lookupOf(reply: HttpReply | null, table: HiscoreTable, now: number): Lookup {
  if (!reply) return { kind: "error" };
  if (reply.status === 404) return { kind: "notFound" };
  const stats = reply.status === 200 ? readReply(reply.body) : null;
  if (stats) return { kind: "found", stats, table };

  const retryAfterMs = readRetryAfter(reply.retryAfter, now);
  const isLimit = reply.status === 429 || retryAfterMs !== null;
  return isLimit ? { kind: "rateLimited", retryAfterMs } : { kind: "error" };
}

/** The header holds either seconds or a date. */
export function readRetryAfter(header: string | null, now: number): number | null {
  if (header === null) return null;
  const waitMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - now;
  return Number.isFinite(waitMs) ? Math.max(0, waitMs) : null;
}
