import { useMutation } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { toast } from "@/components/ui/toast";
import { takeSnapshot, type SnapshotResult } from "@/data/players/snapshots";
import { toastOutcome } from "@/features/sync";
import { t } from "@/locales";

type Props = {
  playerId: string;
  /** The sync scope whose status the screen shows. */
  scope: string;
  kind?: "main" | "plain";
};

export function TakeSnapshotButton({ playerId, scope, kind = "main" }: Props): ReactNode {
  const take = useMutation({
    mutationFn: () => takeSnapshot(playerId, scope),
    onSuccess: announce,
  });
  return (
    <Button
      grow
      testID="take-snapshot"
      kind={kind}
      icon={Camera}
      label={t("snapshot.take")}
      busy={take.isPending}
      onPress={() => take.mutate()}
    />
  );
}

function announce(result: SnapshotResult): void {
  if (result === "takenFromFresh") toast(t("snapshot.taken"), t("snapshot.willLookAgain"));
  else toastOutcome(result);
}
