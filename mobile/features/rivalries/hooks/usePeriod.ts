import type { Rivalry, RivalryPeriod } from "@rivalry/core/rivalry";
import { useEffect, useState } from "react";

import { useRangeWindow } from "@/data/history/useHistory";
import { rememberView } from "@/data/rivalries";
import { ignoreSaveError } from "@/data/transact";

type Period = {
  /** Null while the gains run from an older reading that the user asked for. */
  period: RivalryPeriod | null;
  /** Where the gains start. For the totals that is a week ago, for their trends. */
  from: number;
  setPeriod: (period: RivalryPeriod) => void;
  setSince: (moment: number) => void;
};

/** A rivalry opens on the period that was last chosen. The tap does not wait for it to be stored. */
export function usePeriod({ id, createdAt, period: stored = "total" }: Rivalry): Period {
  const [period, setPeriod] = useState(stored);
  const [since, setSince] = useState<number | null>(null);
  const rolling = useRangeWindow(period === "30d" ? "30d" : "7d");
  useEffect(() => {
    if (period !== stored) rememberView(id, { period }).catch(ignoreSaveError);
  }, [id, period, stored]);

  return {
    period: since === null ? period : null,
    from: since ?? (period === "all" ? createdAt : rolling.from),
    setPeriod: (chosen) => {
      setPeriod(chosen);
      setSince(null);
    },
    setSince,
  };
}
