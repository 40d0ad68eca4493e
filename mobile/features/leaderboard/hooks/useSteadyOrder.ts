import { useState } from "react";

import type { ListedRow } from "../utils/listing";

type Held = { key: string; ids: readonly string[] };

/** For as long as `key` is given and stays the same, the rows keep the order that they first had. */
export function useSteadyOrder(rows: readonly ListedRow[], key?: string): readonly ListedRow[] {
  const [held, setHeld] = useState<Held | null>(null);
  if (held?.key !== key) setHeld(key ? { key, ids: rows.map(({ player }) => player.id) } : null);
  if (!held || held.key !== key) return rows;

  const positions = new Map(held.ids.map((id, position) => [id, position]));
  const positionOf = ({ player }: ListedRow): number => positions.get(player.id) ?? positions.size;
  return [...rows].sort((one, other) => positionOf(one) - positionOf(other));
}
