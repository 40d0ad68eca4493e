import { visibleSkill, type Stats } from "../game/index.ts";
import {
  HISCORE_TABLES,
  lookUpOnTables,
  type HiscoreSource,
  type HiscoreTable,
  type Lookup,
} from "../hiscores/index.ts";
import { isWithin } from "../time/index.ts";
import { findDoubt, type KnownAccount } from "./doubt.ts";
import type { Reading, TrackedPlayer } from "./player.ts";
import { DAILY_SYNC_MS } from "./schedule.ts";

export type PlayerLookup =
  { kind: "found"; reading: Reading; triedMainTable: boolean } | Exclude<Lookup, { kind: "found" }>;

export type LookupTarget = KnownAccount &
  Pick<TrackedPlayer, "name" | "table" | "syncState" | "mainTableTriedAt">;

/** One sync of one player, which may take a request to each table. */
export async function lookUpPlayer(
  source: HiscoreSource,
  player: LookupTarget,
  now: () => number,
): Promise<PlayerLookup> {
  const askedAt = now();
  const tables = tablesToTry(player, askedAt);
  const lookup = await lookUpOnTables(source, player.name, tables);
  if (lookup.kind !== "found") return lookup;

  const { stats, table } = lookup;
  let isBaseline = false;
  if (player.table === "ironman" && table === "main") {
    // A former ironman's row is frozen, so what was saved from it may be years out of date.
    const old = await source.lookUp(player.name, "ironman");
    if (old.kind === "error" || old.kind === "rateLimited") return old;
    // With no old row to vouch for the account, the main reading has to follow from the saved one.
    const vouching = old.kind === "found" ? old.stats : stats;
    const hasMoved = old.kind === "notFound" || differInXp(old.stats, stats);
    isBaseline = hasMoved && !findDoubt(player, vouching, now());
  }
  const reading = { stats, table, askedAt, readAt: now(), isBaseline };
  return { kind: "found", reading, triedMainTable: tables.includes("main") };
}

/** Low ironmen can be missing from the main table, so they are tried there only once a day. */
function tablesToTry(player: LookupTarget, now: number): readonly HiscoreTable[] {
  if (player.stats === null || player.syncState === "notFound") return HISCORE_TABLES;
  if (player.table === "main") return ["main"];
  return isWithin(player.mainTableTriedAt, DAILY_SYNC_MS, now) ? ["ironman"] : HISCORE_TABLES;
}

function differInXp(one: Stats, other: Stats): boolean {
  return Object.keys(one.skills).some((key) => {
    const [first, second] = [visibleSkill(one, key), visibleSkill(other, key)];
    return first && second && first.xp !== second.xp;
  });
}
