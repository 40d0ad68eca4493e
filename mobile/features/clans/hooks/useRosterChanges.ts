import type { Clan, Rename } from "@rivalry/core/clan";
import { nameKeyOf } from "@rivalry/core/game";
import { byName, type TrackedPlayer } from "@rivalry/core/player";
import { useState } from "react";

import { membersOf, trackedOnlyThrough } from "@/data/clans";
import { findByName } from "@/data/players/addPlayer";
import { suggestRenames } from "@/data/rosterUpdate";
import type { Records } from "@/data/storage/records";
import { useTracker } from "@/data/store";

import { useJoinerReadings, type JoinerLookups } from "./useJoinerReadings";
import type { RosterDraft } from "./useRosterDraft";

type RosterChanges = {
  lookups: JoinerLookups;
  suggested: Rename[];
  /** The suggestions that the organiser has not unticked. */
  renames: Rename[];
  setAgreed: (rename: Rename, isAgreed: boolean) => void;
  joiners: string[];
  leavers: TrackedPlayer[];
  /** The leavers who are tracked only through this clan. */
  dependants: TrackedPlayer[];
};

/** How a new list differs from the clan. It holds still while the organiser reads it. */
export function useRosterChanges(clan: Clan, draft: RosterDraft): RosterChanges {
  const [records] = useState(currentRecords);
  const [refusedIds, setRefusedIds] = useState<readonly string[]>([]);
  const stayerKeys = new Set(draft.members.map(nameKeyOf));
  const missing = membersOf(clan, records.players)
    .filter(({ nameKey }) => !stayerKeys.has(nameKey))
    .sort(byName);
  const untracked = draft.joiners.filter((name) => !findByName(records, name));
  const lookups = useJoinerReadings(missing.some(({ stats }) => stats) ? untracked : []);

  const suggested = lookups.isBusy
    ? []
    : suggestRenames(records, missing, draft.joiners, lookups.readings);
  const renames = suggested.filter(({ leaver }) => !refusedIds.includes(leaver.id));
  const leavers = missing.filter((player) => !renames.some(({ leaver }) => leaver === player));
  return {
    lookups,
    suggested,
    renames,
    setAgreed: ({ leaver }, isAgreed) =>
      setRefusedIds((ids) =>
        isAgreed ? ids.filter((id) => id !== leaver.id) : [...ids, leaver.id],
      ),
    joiners: draft.joiners.filter((name) => !renames.some(({ joiner }) => joiner.name === name)),
    leavers,
    dependants: trackedOnlyThrough({ ...clan, memberIds: leavers.map(({ id }) => id) }, records),
  };
}

function currentRecords(): Records {
  return useTracker.getState();
}
