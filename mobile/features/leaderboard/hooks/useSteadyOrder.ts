import type { Standing } from "@rivalry/core/clan";
import { useMemo, useState } from "react";
import type { ViewProps } from "react-native";

import { useIsSyncing } from "@/features/sync";

type Steady = { rows: readonly Standing[]; isSyncing: boolean; touchProps: ViewProps };

/**
 * While a sync runs, rows keep their positions and only their figures change, so that nothing moves
 * under the thumb. They are sorted when it has ended and the finger is up, or when `board` changes.
 */
export function useSteadyOrder(standings: readonly Standing[], board: string): Steady {
  const isSyncing = useIsSyncing(standings.map(({ player }) => player.id));
  const [isTouching, setTouching] = useState(false);
  const resortKey = isSyncing || isTouching ? `${board} ${standings.length}` : standings;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The order is meant to lag behind the standings.
  const order = useMemo(() => standings.map(({ player }) => player.id), [resortKey]);

  const rows = useMemo(() => {
    const positions = new Map(order.map((id, position) => [id, position]));
    const positionOf = ({ player }: Standing): number => positions.get(player.id) ?? order.length;
    return [...standings].sort((one, other) => positionOf(one) - positionOf(other));
  }, [standings, order]);

  const lift = (): void => setTouching(false);
  return {
    rows,
    isSyncing,
    touchProps: {
      onTouchStart: () => setTouching(isSyncing),
      onTouchEnd: lift,
      onTouchCancel: lift,
    },
  };
}
