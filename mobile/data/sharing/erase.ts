import { forgetOfferedFiles } from "@/lib/files";

import { replaceAllData } from "../open";
import { useTracker } from "../store";
import { dropToken, revokeToken, isSignedIn, sendSignedIn } from "./account";
import { calls } from "./calls";

/** Signing out leaves the server's records in place. */
export function mayHaveServerRecords(): boolean {
  return isSignedIn() || useTracker.getState().sharing.account !== "never";
}

export async function eraseOnServer(): Promise<void> {
  await sendSignedIn(calls.deleteAccount());
  await dropToken();
}

/** Signs out first, or the next poll would bring the shared rivalries back. */
export async function eraseOnPhone(): Promise<void> {
  await revokeToken();
  await replaceAllData(async () => undefined);
  forgetOfferedFiles();
}
