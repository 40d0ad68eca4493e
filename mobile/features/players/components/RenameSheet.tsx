import type { TrackedPlayer } from "@rivalry/core/player";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { mergePlayers } from "@/data/players/mergePlayers";
import { planRename, renamePlayer, type RenamePlan } from "@/data/players/renamePlayer";
import { describeFailure } from "@/features/sync";
import { t } from "@/locales";

import { NameForm } from "./NameForm";

type Props = {
  player: TrackedPlayer;
  onClose: () => void;
  /** A merge gives the player a new id. */
  onMerged?: (id: string) => void;
};

type Proposal = { name: string; plan: RenamePlan };

export function RenameSheet({ player, onClose, onMerged }: Props): ReactNode {
  const [proposal, setProposal] = useState<Proposal | null>(null);

  async function carryOut({ name, plan }: Proposal): Promise<string | null> {
    if ("other" in plan) {
      const id = await mergePlayers(player.id, plan.other.id);
      if (id !== null) onMerged?.(id);
    } else if (!(await renamePlayer(player.id, name, plan.found))) {
      return t("player.alreadyTracked", { name });
    }
    onClose();
    return null;
  }

  async function propose(name: string): Promise<string | null> {
    const plan = await planRename(player, name);
    if (plan.kind === "rename") return carryOut({ name, plan });
    if (plan.kind === "taken")
      return t("rename.taken", { name: plan.other.name, oldName: player.name });
    if (!("found" in plan || "other" in plan)) return describeFailure(plan);
    setProposal({ name, plan });
    return null;
  }

  const agree = useMutation({ mutationFn: carryOut });
  const kind = proposal?.plan.kind === "merge" ? "merge" : "lessXp";
  const failure = agree.isError ? t("storage.writeFailed.title") : agree.data;
  return (
    <Sheet title={proposal ? t(`rename.${kind}.title`) : t("player.editName")} onClose={onClose}>
      {proposal ? (
        <>
          <Txt tone="quiet">
            {t(`rename.${kind}.message`, { name: proposal.name, oldName: player.name })}
          </Txt>
          {failure ? <ErrorText message={failure} /> : null}
          <Button
            kind="main"
            label={t(`rename.${kind}.action`)}
            busy={agree.isPending}
            onPress={() => agree.mutate(proposal)}
          />
          <Button kind="quiet" label={t("common.cancel")} onPress={onClose} />
        </>
      ) : (
        <>
          <Txt kind="note" tone="quiet">
            {t("rename.explanation")}
          </Txt>
          <NameForm
            autoFocus
            testID="rename"
            label={t("rename.label")}
            submitLabel={t("common.save")}
            initialName={player.name}
            onSubmit={propose}
          />
        </>
      )}
    </Sheet>
  );
}
