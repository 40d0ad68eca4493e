import type { Documents } from "../storage/documents";
import type { Draft } from "../transact";

export type Sharing = Documents["sharing"];
export type KnownPartnership = Sharing["partnerships"][number];
export type WaitingLink = Sharing["waiting"][number];

/** Most polls bring nothing new, and those should write nothing. */
export function changeSharing(draft: Draft, change: Partial<Sharing>): void {
  const changed = { ...draft.sharing, ...change };
  if (JSON.stringify(changed) !== JSON.stringify(draft.sharing)) draft.sharing = changed;
}
