import type { TrackedPlayer } from "@rivalry/core/player";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { planRename, type RenamePlan } from "@/data/players/planRename";
import { renamePlayer } from "@/data/players/renamePlayer";
import { describeFailure } from "@/features/sync";
import { t } from "@/locales";

import { DoubtQuestion } from "./DoubtQuestion";
import { MergeQuestion } from "./MergeQuestion";
import { NameForm } from "./NameForm";

const TITLES = { doubtful: "doubt.title", merge: "rename.merge.title" } as const;

type Question = Extract<RenamePlan, { kind: keyof typeof TITLES }> & { name: string };

type Props = {
  player: TrackedPlayer;
  /** Starts with the question about the player's held reading. */
  reviewsHeld?: boolean;
  onClose: () => void;
};

export function RenameSheet({ player, reviewsHeld = false, onClose }: Props): ReactNode {
  const { held } = player;
  const [isReviewing, setReviewing] = useState(reviewsHeld);
  const [asked, setQuestion] = useState<Question | null>(null);
  // A sync can replace or end the hold while the sheet is open, and the answer must be to that.
  const question: Question | null =
    isReviewing && held
      ? { kind: "doubtful", name: player.name, reading: held, doubt: held.doubt }
      : asked;
  const isSettled = isReviewing && !held;
  useEffect(() => {
    if (isSettled) onClose();
  }, [isSettled, onClose]);

  function editName(): void {
    setReviewing(false);
    setQuestion(null);
  }

  async function rename(name: string, signal: AbortSignal): Promise<string | null> {
    const plan = await planRename(player, name, signal);
    switch (plan.kind) {
      case "doubtful":
      case "merge":
        setQuestion({ ...plan, name });
        return null;
      case "taken":
        return t("rename.taken", { name: plan.other.name, oldName: player.name });
      case "rename":
        if (!(await renamePlayer(player.id, name, plan.reading)))
          return t("player.alreadyTracked", { name });
        onClose();
        return null;
      default:
        return describeFailure(plan);
    }
  }

  return (
    <Sheet title={t(question ? TITLES[question.kind] : "player.editName")} onClose={onClose}>
      {question?.kind === "merge" && (
        <MergeQuestion {...question} keptId={player.id} onClose={onClose} />
      )}
      {question?.kind === "doubtful" && (
        <View testID="doubt-notice">
          <DoubtQuestion
            {...question}
            player={player}
            onChangedName={editName}
            onAnswered={onClose}
          />
        </View>
      )}
      {!question && !isSettled && (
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
            onSubmit={rename}
          />
        </>
      )}
    </Sheet>
  );
}
