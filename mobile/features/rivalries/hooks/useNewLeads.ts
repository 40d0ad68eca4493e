import {
  hasChangedHands,
  leadersAfter,
  type ComparedRow,
  type Comparison,
  type Rivalry,
} from "@rivalry/core/rivalry";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { rememberSeenLeaders } from "@/data/rivalries";
import { ignoreSaveError } from "@/data/transact";

export type SeenLeaders = NonNullable<Rivalry["seenLeaders"]>;

type NewLeads = { seen: SeenLeaders; isNewLead: (row: ComparedRow) => boolean };

/** Tells whether a row's lead has changed since the user last looked. The marks stay for this visit. */
export function useNewLeads(rivalry: Rivalry, comparison: Comparison): NewLeads {
  const [seen] = useState(
    () => rivalry.seenLeaders ?? seenAfter({ skills: {}, bosses: {} }, comparison),
  );
  return {
    seen,
    isNewLead: (row) => hasChangedHands(row.kind === "skill" ? seen.skills : seen.bosses, row),
  };
}

/** Stores the leads that are in view, for the next visit. */
export function useRememberLeads(id: string, seen: SeenLeaders, comparison: Comparison): void {
  useFocusEffect(
    useCallback(() => {
      rememberSeenLeaders(id, seenAfter(seen, comparison)).catch(ignoreSaveError);
    }, [id, seen, comparison]),
  );
}

function seenAfter(seen: SeenLeaders, { skills, bosses }: Comparison): SeenLeaders {
  return { skills: leadersAfter(seen.skills, skills), bosses: leadersAfter(seen.bosses, bosses) };
}
