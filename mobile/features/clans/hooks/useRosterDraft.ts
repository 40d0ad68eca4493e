import {
  MAX_ROSTER_LENGTH,
  findExcess,
  readRoster,
  type Clan,
  type ColumnChoice,
  type Excess,
  type Occupancy,
  type Roster,
} from "@rivalry/core/clan";
import { findNameProblem, nameKeyOf, tidyName } from "@rivalry/core/game";
import { useEffect, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { membersOf, trackedKeysOf, trackedOnlyThrough } from "@/data/clans";
import { currentDatabase, perDatabase } from "@/data/database";
import { useTracker } from "@/data/store";

type Fields = {
  name: string;
  text: string;
  choice: ColumnChoice | null;
  /** Added one at a time. */
  typedNames: readonly string[];
  /** Still in the field for one name. It counts without a tap on Add. */
  typing: string;
  /** Who goes in, where not everyone fits. */
  tickedNames: readonly string[];
};

const EMPTY: Fields = {
  name: "",
  text: "",
  choice: null,
  typedNames: [],
  typing: "",
  tickedNames: [],
};

/** What was typed is still there when the user comes back to the form. */
const draftsOf = perDatabase(() => new Map<string, Fields>());

export type RosterDraft = {
  fields: Fields;
  change: (fields: Partial<Fields>) => void;
  /** Takes a paste, or refuses one that is too large and keeps what was there. */
  setText: (text: string) => void;
  wasTooLarge: boolean;
  roster: Roster;
  /** Listed, and in the clan already. */
  members: string[];
  /** Listed, and not in the clan. */
  newcomers: string[];
  /** The newcomers who go in: all of them, or those ticked where there is an excess. */
  joiners: string[];
  occupancy: Occupancy;
  /** Of all the newcomers. */
  excess: Excess | null;
  discard: () => void;
};

/** A list that adds to the clan's members, or one that replaces them. */
export function useRosterDraft(clan: Clan | undefined, mode: "add" | "replace"): RosterDraft {
  const key = `${mode}/${clan?.id}`;
  const [drafts] = useState(() => draftsOf(currentDatabase()));
  const [fields, setFields] = useState(drafts.get(key) ?? EMPTY);
  const [wasTooLarge, setTooLarge] = useState(false);
  useEffect(() => void drafts.set(key, fields), [drafts, key, fields]);

  const trackedKeys = useTracker(useShallow(trackedKeysOf));
  const memberKeys = useTracker(
    useShallow(
      ({ players }) => new Set(clan && membersOf(clan, players).map((one) => one.nameKey)),
    ),
  );
  const dependantKeys = useTracker(
    useShallow((state) => (clan ? trackedOnlyThrough(clan, state).map((one) => one.nameKey) : [])),
  );
  const { text, choice, typedNames, typing, tickedNames } = fields;
  const roster = readRoster(text, { choice });

  const listed = distinctNames([
    ...(roster.kind === "read" ? roster.names : []),
    ...typedNames,
    ...(findNameProblem(typing) ? [] : [tidyName(typing)]),
  ]);
  const members = listed.filter((name) => memberKeys.has(nameKeyOf(name)));
  const newcomers = listed.filter((name) => !memberKeys.has(nameKeyOf(name)));
  const occupancy =
    mode === "add"
      ? { memberCount: memberKeys.size, trackedKeys }
      : occupancyOfStayers(members, trackedKeys, dependantKeys);
  const excess = findExcess(newcomers, occupancy);
  const ticked = new Set(tickedNames);
  const change = (changed: Partial<Fields>): void =>
    setFields((current) => ({ ...current, ...changed }));
  return {
    fields,
    change,
    setText(next) {
      setTooLarge(next.length > MAX_ROSTER_LENGTH);
      // An answer about one list's columns says nothing of the next list's.
      const isSameList = next.split("\n", 1)[0] === text.split("\n", 1)[0];
      if (next.length <= MAX_ROSTER_LENGTH)
        change({ text: next, choice: isSameList ? choice : null });
    },
    wasTooLarge,
    roster,
    members,
    newcomers,
    joiners: excess ? newcomers.filter((name) => ticked.has(name)) : newcomers,
    occupancy,
    excess,
    discard: () => drafts.delete(key),
  };
}

/** A leaver who is tracked only through the clan may turn out renamed, or be untracked to make room. */
function occupancyOfStayers(
  stayers: readonly string[],
  trackedKeys: ReadonlySet<string>,
  dependantKeys: readonly string[],
): Occupancy {
  const stayerKeys = new Set(stayers.map(nameKeyOf));
  const kept = [...trackedKeys].filter(
    (key) => stayerKeys.has(key) || !dependantKeys.includes(key),
  );
  return { memberCount: stayers.length, trackedKeys: new Set(kept) };
}

function distinctNames(names: readonly string[]): string[] {
  const seen = new Set<string>();
  return names.filter((name) => !seen.has(nameKeyOf(name)) && seen.add(nameKeyOf(name)));
}
