import Send from "lucide-react-native/icons/send";
import { useState, type ReactNode } from "react";

import { ErrorCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { addPlayer } from "@/data/players/addPlayer";
import type { WaitingLink } from "@/data/sharing/document";
import { createLink } from "@/data/sharing/links";
import { useMe } from "@/data/store";
import { describeServerFailure, isWorthRetrying, withSignIn } from "@/features/account";
import { NameForm } from "@/features/players";
import { describeFailure } from "@/features/sync";
import { newId } from "@/lib/ids";
import { t } from "@/locales";

import { LinkPanel } from "./LinkPanel";

// The sheet is shut while the link is made, since it would cover Sign In.
type Step =
  | { kind: "shut" | "making" | "askingName" }
  | { kind: "failed"; error: unknown; retry: () => void }
  | { kind: "made"; link: WaitingLink };

const SHUT: Step = { kind: "shut" };

export function ChallengeButton({ grow = true }: { grow?: boolean }): ReactNode {
  const me = useMe();
  const [step, setStep] = useState(SHUT);
  const shut = (): void => setStep(SHUT);

  async function make(name: string, clientId = newId()): Promise<void> {
    setStep({ kind: "making" });
    try {
      const link = await withSignIn(() => createLink(name, clientId));
      setStep(link ? { kind: "made", link } : SHUT);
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
      {step.kind !== "shut" && step.kind !== "making" && (
        <Sheet title={t("challenge.start")} onClose={shut}>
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
          {step.kind === "made" && <LinkPanel link={step.link} sharesAtOnce onLeave={shut} />}
        </Sheet>
      )}
    </>
  );
}
