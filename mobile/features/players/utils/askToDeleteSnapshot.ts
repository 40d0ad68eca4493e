import type { SnapshotInfo } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";

import { confirmLoss } from "@/components/ui/ask";
import { toast } from "@/components/ui/toast";
import { deleteSnapshot } from "@/data/players/deleteSnapshots";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";
import { dayAndTime } from "@/locales/format";

export async function askToDeleteSnapshot(
  player: TrackedPlayer,
  snapshot: SnapshotInfo,
): Promise<void> {
  const message = t("snapshot.deleteMessage", {
    name: player.name,
    when: dayAndTime(snapshot.takenAt),
  });
  if (await confirmLoss(t("snapshot.deleteTitle"), message, t("common.delete"))) {
    await deleteSnapshot(player.id, snapshot.id).then(
      () => toast(t("snapshot.deleted")),
      ignoreSaveError,
    );
  }
}
