import { rangeWindow } from "@rivalry/core/history";
import type { Rivalry, RivalryPeriod } from "@rivalry/core/rivalry";
import { useDeferredValue, useEffect, useState } from "react";

import { readAhead, useHistories, useMinute } from "@/data/history/useHistory";
import { rememberView } from "@/data/rivalries";
import { ignoreSaveError } from "@/data/transact";
import type { Duel } from "@/features/scores";

/** A period, or the moment of an older reading to count from. */
type Choice = RivalryPeriod | number;

/** A period is null while the gains run from an older reading. */
type Periods = {
  chosen: RivalryPeriod | null;
  /** The one to show. It stays as it was until the chosen one's history has been read. */
  period: RivalryPeriod | null;
  /** Where its gains start. For the totals that is a week ago, for their trends. */
  from: number;
  choose: (choice: Choice) => void;
  /** Starts to read a period while the finger is still on it. */
  prepare: (choice: Choice) => void;
};

/** A rivalry opens on the period that was last chosen for it, which is stored once it has been drawn. */
export function usePeriod(rivalry: Rivalry, { me, rival }: Duel): Periods {
  const { id, createdAt, period = "total" } = rivalry;
  const [first] = useState(period);
  const [picked, choose] = useState<Choice>();
  const chosen = picked ?? first;
  const [shown, setShown] = useState(chosen);
  const now = useMinute();

  const { histories, hasFailed } = useHistories([me, rival], startOf(chosen, createdAt, now));
  if (shown !== chosen && (histories || hasFailed)) setShown(chosen);

  const drawn = useDeferredValue(shown === picked ? periodOf(picked) : null);
  useEffect(() => {
    if (drawn) rememberView(id, { period: drawn }).catch(ignoreSaveError);
  }, [id, drawn]);

  return {
    chosen: periodOf(chosen),
    period: periodOf(shown),
    from: startOf(shown, createdAt, now),
    choose,
    prepare: (choice) => readAhead([me, rival], startOf(choice, createdAt, now)),
  };
}

function startOf(choice: Choice, createdAt: number, now: number): number {
  if (typeof choice === "number") return choice;
  return choice === "all" ? createdAt : rangeWindow(choice === "30d" ? "30d" : "7d", now).from;
}

function periodOf(choice: Choice): RivalryPeriod | null {
  return typeof choice === "number" ? null : choice;
}
