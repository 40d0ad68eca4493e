import type { TrackedPlayer } from "@rivalry/core/player";
import { create } from "zustand";

import { emptyRecords, type Records } from "./storage/records";

/**
 * - newer: a later release wrote the data.
 * - unreadable: the storage itself does not answer.
 * - full: a migration found no room.
 * - failed: a fault in the app.
 * - elsewhere: another browser tab has taken the data over.
 */
export type TrackerStatus =
  "loading" | "ready" | "newer" | "unreadable" | "full" | "failed" | "elsewhere";

/** "changeFailed" is a fault in the app, where "writeFailed" is a refusal by the storage. */
export type StorageProblem = "damaged" | "writeFailed" | "changeFailed";

export type TrackerState = Records & {
  status: TrackerStatus;
  /** Shown until the user dismisses it. */
  problem: StorageProblem | null;
  /** Rises whenever the stored feed changes. */
  feedRevision: number;
};

export function initialState(): TrackerState {
  return { ...emptyRecords(), status: "loading", problem: null, feedRevision: 0 };
}

/** What the phone knows. It changes only after the change has been stored, through `transact`. */
export const useTracker = create<TrackerState>(initialState);

export function showProblem(problem: StorageProblem | null): void {
  useTracker.setState({ problem });
}

export function selectMe({
  players,
  settings,
}: Pick<Records, "players" | "settings">): TrackedPlayer | undefined {
  return players.get(settings.meId ?? "");
}

export function useMe(): TrackedPlayer | undefined {
  return useTracker(selectMe);
}

export function usePlayer(id: string | undefined): TrackedPlayer | undefined {
  return useTracker((state) => state.players.get(id ?? ""));
}
