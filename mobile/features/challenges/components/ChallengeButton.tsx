import Send from "lucide-react-native/icons/send";
import { useState, type ReactNode } from "react";

import { ErrorCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { addPlayer } from "@/data/players/addPlayer";
import { makeChallenge } from "@/data/sharing/challenges";
import { useMe } from "@/data/store";
import { describeServerFailure, isWorthRetrying, withSignIn } from "@/features/account";
import { NameForm } from "@/features/players";
import { describeFailure } from "@/features/sync";
import { newId } from "@/lib/ids";
import { t } from "@/locales";

import { ChallengePanel } from "./ChallengePanel";

// The sheet is closed while the challenge is made, since it would cover Sign In.
type Step =
  | { kind: "closed" | "making" | "askingName" }
  | { kind: "failed"; error: unknown; retry: () => void }
  | { kind: "made"; id: string };

const CLOSED: Step = { kind: "closed" };

export function ChallengeButton({ grow = true }: { grow?: boolean }): ReactNode {
  const me = useMe();
  const [step, setStep] = useState(CLOSED);
  const close = (): void => setStep(CLOSED);

  async function make(name: string, clientId = newId()): Promise<void> {
    setStep({ kind: "making" });
    try {
      const id = await withSignIn(() => makeChallenge(name, clientId));
      setStep(id ? { kind: "made", id } : CLOSED);
    } catch (error) {
      setStep({ kind: "failed", error, retry: () => void make(name, clientId) });
    }
  }

  async function nameMe(name: string): Promise<string | null> {
    const result = await addPlayer(name, { asMe: true });
    if (!("player" in result)) return describeFailure(result);
    void make(result.player.name);
    return null;
  }

  return (
    <>
      <Button
        testID="challenge-friend"
        grow={grow}
        icon={Send}
        label={t("challenge.start")}
        busy={step.kind === "making"}
        onPress={() => (me ? void make(me.name) : setStep({ kind: "askingName" }))}
      />
      {step.kind !== "closed" && step.kind !== "making" && (
        <Sheet title={t("challenge.start")} onClose={close}>
          {step.kind === "askingName" && (
            <>
              <Txt tone="quiet">{t("challenge.whoAreYou")}</Txt>
              <NameForm
                testID="challenger"
                label={t("challenge.yourName")}
                submitLabel={t("challenge.next")}
                onSubmit={nameMe}
              />
            </>
          )}
          {step.kind === "failed" && (
            <ErrorCard
              title={t("challenge.notMade")}
              message={describeServerFailure(step.error)}
              onRetry={isWorthRetrying(step.error) ? step.retry : undefined}
            />
          )}
          {step.kind === "made" && <ChallengePanel id={step.id} sharesAtOnce onLeave={close} />}
        </Sheet>
      )}
    </>
  );
}
