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

type Seen = NonNullable<Rivalry["seenLeaders"]>;

/** Tells whether a row's lead has changed since the user last looked. The marks stay for this visit. */
export function useNewLeads(
  rivalry: Rivalry,
  comparison: Comparison,
): (row: ComparedRow) => boolean {
  const [seen] = useState(
    () => rivalry.seenLeaders ?? seenAfter({ skills: {}, bosses: {} }, comparison),
  );
  const { id } = rivalry;
  useFocusEffect(
    useCallback(() => {
      rememberSeenLeaders(id, seenAfter(seen, comparison)).catch(ignoreSaveError);
    }, [id, seen, comparison]),
  );
  return useCallback(
    (row) => hasChangedHands(row.kind === "skill" ? seen.skills : seen.bosses, row),
    [seen],
  );
}

function seenAfter(seen: Seen, { skills, bosses }: Comparison): Seen {
  return { skills: leadersAfter(seen.skills, skills), bosses: leadersAfter(seen.bosses, bosses) };
}
