import type { Records } from "@/data/storage/records";
import { useTracker } from "@/data/store";
import { usePolling } from "@/data/usePolling";
import { push } from "@/lib/push";
import type { Reminder } from "@/lib/pushChannel";
import { t } from "@/locales";

/** Keeps a notification waiting for each competition's end, since the closing sync needs the app open. */
export function useCompetitionReminders(): void {
  const wanted = useTracker((state) => JSON.stringify(remindersOf(state)));
  // On each return too, since permission may have been given in the system's settings.
  usePolling(`reminders ${wanted}`, scheduleReminders, false);
}

/** For the moment when the user can see what the permission is for. */
export async function askToRemind(): Promise<void> {
  if ((await push.permission()) !== "askable") return;
  await push.register();
  await scheduleReminders();
}

function scheduleReminders(): Promise<void> {
  return push.setReminders(remindersOf(useTracker.getState()));
}

function remindersOf({ competitions, settings }: Records): Reminder[] {
  if (settings.mutedTypes.includes("competitionResult")) return [];
  return [...competitions.values()]
    .filter(({ result }) => result === null)
    .map(({ id, name, endAt }) => ({
      title: t("competitions.ended", { name }),
      body: t("competitions.reminder"),
      path: `/competition/${id}`,
      at: endAt,
    }));
}
