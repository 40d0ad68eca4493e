import type { TrackedPlayer } from "@rivalry/core/player";
import { useMutation } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import type { ComponentProps, ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { toast } from "@/components/ui/toast";
import { takeSnapshot } from "@/data/players/takeSnapshot";
import { useSyncState } from "@/data/sync/syncState";
import { useWait } from "@/features/sync";
import { t } from "@/locales";

type Props = { player: TrackedPlayer; kind?: "main" | "plain" };

export function TakeSnapshotButton({ player, kind = "main" }: Props): ReactNode {
  const isWanted = useSyncState(({ manualIds }) => manualIds.has(player.id));
  const isBusy = useSyncState(({ busyIds }) => busyIds.has(player.id));
  const take = useMutation({
    mutationFn: () => takeSnapshot(player.id),
    onSuccess: (outcome) =>
      toast(t(outcome === "offline" ? "sync.offline" : `snapshot.${outcome}`)),
  });
  const button = {
    grow: true,
    testID: "take-snapshot",
    kind,
    icon: Camera,
    busy: take.isPending || isWanted,
    onPress: () => take.mutate(),
  };
  return isWanted && !isBusy ? (
    <CountdownButton player={player} {...button} />
  ) : (
    <Button label={t("snapshot.take")} {...button} />
  );
}

type CountdownProps = Omit<ComponentProps<typeof Button>, "label"> & { player: TrackedPlayer };

function CountdownButton({ player, ...button }: CountdownProps): ReactNode {
  return <Button label={t("snapshot.countdown", { wait: useWait([player]) })} {...button} />;
}
