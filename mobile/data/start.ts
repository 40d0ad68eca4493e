import { focusManager, onlineManager } from "@tanstack/react-query";

import { isOffline, subscribeToConnection } from "@/lib/connection";
import { reportCrash } from "@/lib/crashReports";
import { subscribeToFocus } from "@/lib/foreground";
import { hiscores } from "@/lib/hiscores";
import { newId } from "@/lib/ids";
import { claimStorage, storage } from "@/lib/storage";

import { closeTracker, openTracker } from "./open";
import { findDatabase } from "./database";

let opening: Promise<void> | null = null;

/** Opens this device's data, unless it is open already. The screens and a background task share it. */
export async function startTracker(): Promise<void> {
  if (findDatabase()) return;
  opening ??= open().finally(() => (opening = null));
  await opening;
}

function open(): Promise<void> {
  focusManager.setEventListener(subscribeToFocus);
  onlineManager.setEventListener(subscribeToConnection);
  claimStorage(() => closeTracker("elsewhere"));
  return openTracker({ storage, hiscores, isOffline, newId, reportError: reportCrash });
}
