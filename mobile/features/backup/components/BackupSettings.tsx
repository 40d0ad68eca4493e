import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import { useState, type ReactNode } from "react";

import { Notice } from "@/components/states/Notice";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";

import { describeCause, exportToFile, restoreFromFile } from "../utils/backupActions";

const ACTIONS = [
  { name: "export", icon: Upload, perform: exportToFile, failed: "backup.notExported" },
  { name: "restore", icon: Download, perform: restoreFromFile, failed: "backup.notRestored" },
] as const;

type Action = (typeof ACTIONS)[number];

export function BackupSettings(): ReactNode {
  // Not a react-query mutation, because a restore clears that cache.
  const [running, setRunning] = useState<Action | null>(null);
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);

  function start(action: Action): void {
    setRunning(action);
    setFailure(null);
    action
      .perform()
      .catch((error) => setFailure({ title: t(action.failed), message: describeCause(error) }))
      .finally(() => setRunning(null));
  }

  return (
    <Column space="ms">
      <SectionTitle title={t("backup.title")} />
      <Card>
        <Txt kind="note" tone="quiet">
          {t("backup.explanation")}
        </Txt>
        {ACTIONS.map((action) => (
          <Button
            key={action.name}
            testID={`backup-${action.name}`}
            icon={action.icon}
            label={t(`backup.${action.name}`)}
            busy={running === action}
            disabled={running !== null && running !== action}
            onPress={() => start(action)}
          />
        ))}
      </Card>
      {failure && <Notice {...failure} />}
    </Column>
  );
}
