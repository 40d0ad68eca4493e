import { syncWithServerOnce } from "@/data/sharing/serverQuery";
import { useTracker } from "@/data/store";
import { push } from "@/lib/push";
import { t } from "@/locales";

/** Syncs with the server while the app is closed, and notifies the user of a race sent to them. */
export async function shareInBackground(): Promise<void> {
  const knownCount = useTracker.getState().sharing.unseenUpdates.length;
  await syncWithServerOnce();

  const { sharing, settings } = useTracker.getState();
  const update = sharing.unseenUpdates.slice(knownCount).find(({ kind }) => kind === "newRace");
  if (!update || settings.mutedTypes.includes("raceResult")) return;
  const title = t("challenge.update.newRace", { name: update.name });
  // A notification that fails loses nothing: the update shows when the app is next opened.
  await push
    .onEvent({ title, body: t("races.openToSee"), path: "/rivalries" })
    .catch(() => undefined);
}
