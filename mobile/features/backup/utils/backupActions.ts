import { BackupError, MAX_BACKUP_MB } from "@rivalry/core/backup";
import { format } from "date-fns/format";

import { confirmLoss } from "@/components/ui/ask";
import { toast } from "@/components/ui/toast";
import { readBackupHeader, restoreBackup } from "@/data/backup/restoreBackup";
import { writeBackup } from "@/data/backup/writeBackup";
import { offerFile, pickFile } from "@/lib/files";
import { t } from "@/locales";
import { dayAndTime } from "@/locales/format";

export function exportToFile(): Promise<void> {
  return offerFile(`rivalry-tracker-${format(Date.now(), "yyyy-MM-dd")}.jsonl`, writeBackup);
}

export async function restoreFromFile(): Promise<void> {
  const file = await pickFile();
  if (!file) return;
  try {
    const { exportedAt, playerCount } = await readBackupHeader(file);
    const message = t("backup.confirmMessage", {
      when: dayAndTime(exportedAt),
      count: playerCount,
    });
    if (!(await confirmLoss(t("backup.confirmTitle"), message, t("backup.confirm")))) return;
    await restoreBackup(file);
    toast(t("backup.restored"));
  } finally {
    file.close();
  }
}

export function describeCause(error: unknown): string {
  const cause = error instanceof BackupError ? error.fault : "storage";
  return t(`backup.causes.${cause}`, { limit: MAX_BACKUP_MB });
}
