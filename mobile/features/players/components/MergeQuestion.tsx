import type { TrackedPlayer } from "@rivalry/core/player";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/Field";
import { Txt } from "@/components/ui/Txt";
import { countMergeLosses, mergePlayers } from "@/data/players/mergePlayers";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

type Props = { former: TrackedPlayer; current: TrackedPlayer; keptId: string; onClose: () => void };

export function MergeQuestion({ former, current, keptId, onClose }: Props): ReactNode {
  const plan = { formerId: former.id, currentId: current.id, keptId };
  const [counts] = useState(() => countMergeLosses(useTracker.getState(), plan));
  const merge = useMutation({ mutationFn: () => mergePlayers(plan), onSuccess: onClose });
  const [first, second] = (["rivalries", "races"] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`player.losses.${kind}`, { count: counts[kind] }));
  return (
    <>
      <Txt tone="quiet">
        {t("rename.merge.message", { name: current.name, oldName: former.name })}
      </Txt>
      {first ? (
        <Txt>
          {t("rename.merge.removes", {
            losses: second ? t("common.and", { first, second }) : first,
          })}
        </Txt>
      ) : null}
      {merge.isError && <ErrorText message={t("storage.writeFailed.title")} />}
      <Button
        kind="main"
        label={t("rename.merge.action")}
        busy={merge.isPending}
        onPress={() => merge.mutate()}
      />
      <Button kind="quiet" label={t("common.cancel")} onPress={onClose} />
    </>
  );
}
