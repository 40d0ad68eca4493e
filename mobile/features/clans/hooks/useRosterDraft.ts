import {
  MAX_ROSTER_LENGTH,
  findExcess,
  readRoster,
  type Clan,
  type ColumnChoice,
  type Excess,
  type Roster,
} from "@rivalry/core/clan";
import { nameKeyOf } from "@rivalry/core/game";
import { useEffect, useMemo, useState } from "react";

import { membersOf } from "@/data/clans";
import { currentDatabase, perDatabase } from "@/data/database";
import { useTracker } from "@/data/store";

type Draft = {
  name: string;
  text: string;
  choice: ColumnChoice | null;
  typedNames: readonly string[];
};

const EMPTY: Draft = { name: "", text: "", choice: null, typedNames: [] };

/** What was typed is still there when the user comes back to the form. By clan; "" is a new one. */
const draftsOf = perDatabase(() => new Map<string, Draft>());

export type RosterDraft = {
  draft: Draft;
  change: (fields: Partial<Draft>) => void;
  /** Takes a paste, or refuses one that is too large and keeps what was there. */
  setText: (text: string) => void;
  wasTooLarge: boolean;
  roster: Roster;
  /** From the list and those added one at a time, without anyone who is in the clan already. */
  names: string[];
  isListed: (name: string) => boolean;
  excess: Excess | null;
  discard: () => void;
};

export function useRosterDraft(clan: Clan | undefined): RosterDraft {
  const key = clan?.id ?? "";
  const [drafts] = useState(() => draftsOf(currentDatabase()));
  const [draft, setDraft] = useState(drafts.get(key) ?? EMPTY);
  const [wasTooLarge, setTooLarge] = useState(false);
  useEffect(() => void drafts.set(key, draft), [drafts, key, draft]);

  const players = useTracker((state) => state.players);
  // As text, so that a sync in the background does not have a long paste read again.
  const memberList = (clan ? membersOf(clan, players) : [])
    .map(({ nameKey }) => nameKey)
    .join("\n");
  const memberKeys = useMemo(() => new Set(memberList.split("\n")), [memberList]);
  const { text, choice, typedNames } = draft;
  const roster = useMemo(
    () => readRoster(text, { choice, memberKeys }),
    [text, choice, memberKeys],
  );

  const pasted = roster.kind === "read" ? roster.names : [];
  const pastedKeys = new Set(pasted.map(nameKeyOf));
  const names = [...pasted, ...typedNames.filter((name) => !pastedKeys.has(nameKeyOf(name)))];
  const trackedKeys = new Set([...players.values()].map(({ nameKey }) => nameKey));
  const change = (fields: Partial<Draft>): void =>
    setDraft((current) => ({ ...current, ...fields }));
  return {
    draft,
    change,
    setText(next) {
      setTooLarge(next.length > MAX_ROSTER_LENGTH);
      if (next.length <= MAX_ROSTER_LENGTH)
        change({ text: next, ...(next === "" && { choice: null }) });
    },
    wasTooLarge,
    roster,
    names,
    isListed: (name) =>
      memberKeys.has(nameKeyOf(name)) || names.map(nameKeyOf).includes(nameKeyOf(name)),
    excess: findExcess(names, clan?.memberIds.length ?? 0, trackedKeys),
    discard: () => drafts.delete(key),
  };
}
