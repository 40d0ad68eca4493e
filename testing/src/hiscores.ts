import { POINTS_AND_RATINGS, UNRANKED, nameKeyOf, skillName, type Stats } from "@rivalry/core/game";
import {
  HISCORE_TABLES,
  TABLE_PATHS,
  type HiscoreTable,
  type HttpReply,
} from "@rivalry/core/hiscores";
import { MINUTE_MS, isWithin } from "@rivalry/core/time";

/** How the stand-in answers in place of the truth. "silence" never answers. */
export type Fault = { status: number; retryAfter?: string } | "html" | "silence";

export type SeenRequest = { nameKey: string; table: HiscoreTable; at: number };

const PAGE = "<!DOCTYPE html><html><body>Nothing to see here</body></html>";

/** A reply's body in the service's own format. */
export function replyBody(name: string, stats: Stats): string {
  const skills = Object.entries(stats.skills).map(([key, stat]) => ({
    name: skillName(key),
    ...stat,
  }));
  const activities = [
    ...POINTS_AND_RATINGS.map((activity) => ({ name: activity, rank: UNRANKED, score: 7 })),
    ...Object.entries({ ...stats.activities, ...stats.bosses }).map(([row, { rank, count }]) => ({
      name: row,
      rank,
      score: count,
    })),
  ];
  const numbered = <T>(rows: T[]): (T & { id: number })[] =>
    rows.map((row, id) => ({ id, ...row }));
  return JSON.stringify({ name, skills: numbered(skills), activities: numbered(activities) });
}

/** The hiscores as a test wants them. Call `get` in-process, or put `serveHiscores` in front. */
export class HiscoresStandIn {
  readonly requests: SeenRequest[] = [];
  mostAtOnce = 0;
  /** How long each reply takes. */
  delayMs: (nameKey: string) => number = () => 0;
  now: () => number = () => Date.now();

  private readonly players = new Map<string, { stats: Stats; tables: readonly HiscoreTable[] }>();
  private readonly faults = new Map<string, Fault>();
  private faultForAll: Fault | null = null;
  private limit: { perMinute: number; fault: Fault; servedAt: number[] } | null = null;
  private inFlight = 0;

  set(name: string, stats: Stats, tables: readonly HiscoreTable[] = ["main"]): this {
    this.players.set(nameKeyOf(name), { stats, tables });
    return this;
  }

  update(name: string, change: (stats: Stats) => Stats): void {
    const player = this.players.get(nameKeyOf(name));
    if (player) this.set(name, change(player.stats), player.tables);
  }

  remove(name: string): void {
    this.players.delete(nameKeyOf(name));
  }

  /** Pass null to mend. */
  fail(name: string, fault: Fault | null): void {
    if (fault) this.faults.set(nameKeyOf(name), fault);
    else this.faults.delete(nameKeyOf(name));
  }

  failAll(fault: Fault | null): void {
    this.faultForAll = fault;
  }

  /** Answers this many requests in any minute, and the rest with the fault. Pass null to lift it. */
  throttle(perMinute: number | null, fault: Fault = { status: 429 }): void {
    this.limit = perMinute === null ? null : { perMinute, fault, servedAt: [] };
  }

  requestsFor(name: string): SeenRequest[] {
    return this.requests.filter((request) => request.nameKey === nameKeyOf(name));
  }

  readonly get = async (url: string): Promise<HttpReply> => {
    const { pathname, searchParams } = new URL(url, "http://127.0.0.1");
    const table = HISCORE_TABLES.find((candidate) => pathname.endsWith(TABLE_PATHS[candidate]));
    if (!table) return { status: 400, body: PAGE, retryAfter: null };

    const name = searchParams.get("player") ?? "";
    const nameKey = nameKeyOf(name);
    this.requests.push({ nameKey, table, at: this.now() });
    this.mostAtOnce = Math.max(this.mostAtOnce, ++this.inFlight);
    const delayMs = this.delayMs(nameKey);
    await (delayMs > 0 ? new Promise((resolve) => setTimeout(resolve, delayMs)) : null);
    this.inFlight--;
    return this.answer(name, table);
  };

  private checkRateLimit(): Fault | null {
    if (!this.limit) return null;
    const { perMinute, fault, servedAt } = this.limit;
    if (isWithin(servedAt.at(-perMinute) ?? null, MINUTE_MS, this.now())) return fault;
    servedAt.push(this.now());
    return null;
  }

  private async answer(name: string, table: HiscoreTable): Promise<HttpReply> {
    const fault = this.faults.get(nameKeyOf(name)) ?? this.faultForAll ?? this.checkRateLimit();
    if (fault === "silence") return new Promise(() => undefined);
    if (fault === "html") return { status: 200, body: PAGE, retryAfter: null };
    if (fault) return { status: fault.status, body: PAGE, retryAfter: fault.retryAfter ?? null };

    const player = this.players.get(nameKeyOf(name));
    return player?.tables.includes(table)
      ? { status: 200, body: replyBody(name, player.stats), retryAfter: null }
      : { status: 404, body: PAGE, retryAfter: null };
  }
}
