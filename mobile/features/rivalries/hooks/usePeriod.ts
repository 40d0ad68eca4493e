import type { Rivalry, RivalryPeriod } from "@rivalry/core/rivalry";
import { useState } from "react";

import { useHistories, useRangeWindow } from "@/data/history/useHistory";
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
};

/** A rivalry opens on the period that was last chosen for it. */
export function usePeriod({ id, createdAt, period }: Rivalry, { me, rival }: Duel): Periods {
  const [chosen, setChosen] = useState<Choice>(period ?? "total");
  const [shown, setShown] = useState(chosen);
  const weekAgo = useRangeWindow("7d").from;
  const monthAgo = useRangeWindow("30d").from;
  const starts = { total: weekAgo, "7d": weekAgo, "30d": monthAgo, all: createdAt };
  const startOf = (choice: Choice): number =>
    typeof choice === "number" ? choice : starts[choice];

  const { histories, hasFailed } = useHistories([me, rival], startOf(chosen));
  if (shown !== chosen && (histories || hasFailed)) setShown(chosen);

  return {
    chosen: periodOf(chosen),
    period: periodOf(shown),
    from: startOf(shown),
    choose: (choice) => {
      setChosen(choice);
      if (typeof choice !== "number") rememberView(id, { period: choice }).catch(ignoreSaveError);
    },
  };
}

function periodOf(choice: Choice): RivalryPeriod | null {
  return typeof choice === "number" ? null : choice;
}
