import { MAX_OPEN_RACES, type RaceTerms } from "@rivalry/core/race";
import type { Rivalry } from "@rivalry/core/rivalry";

import { ask } from "@/components/ui/ask";
import { checkRace, createLocalRace, type RaceRefusal } from "@/data/races";
import { createSharedRace } from "@/data/sharing/sharedRaces";
import { describeServerFailure, isWorthRetrying, withSignIn } from "@/features/account";
import { newId } from "@/lib/ids";
import { ServerError } from "@/lib/server";
import { t } from "@/locales";
import { exact } from "@/locales/format";

/** Null where the user gave up. */
type Result = { raceId: string } | { problem: string } | null;
type Request = { rivalry: Rivalry; rivalName: string; terms: RaceTerms };

export async function startRace(request: Request): Promise<Result> {
  const { rivalry, terms } = request;
  const refusal = await checkRace(rivalry.id, terms);
  if (refusal) return { problem: describeRefusal(refusal) };
  return rivalry.remoteId === null
    ? startLocal(request, newId())
    : startShared(request, newId(), rivalry.remoteId);
}

async function startLocal({ rivalry, terms }: Request, raceId: string): Promise<Result> {
  const refusal = await createLocalRace(raceId, rivalry.id, terms);
  return refusal ? { problem: describeRefusal(refusal) } : { raceId };
}

/** Every try has the same id, so a reply that was lost makes no second race. */
async function startShared(
  request: Request,
  clientId: string,
  challengeId: string,
): Promise<Result> {
  let failure: ServerError | null = null;
  try {
    const raceId = await withSignIn(() =>
      createSharedRace({ ...request.terms, clientId, challengeId }),
    );
    if (raceId) return { raceId };
  } catch (error) {
    if (!(error instanceof ServerError)) throw error;
    if (error.code === "pastXpCap") return { problem: describeServerFailure(error) };
    failure = error;
  }

  const again = {
    value: "retry",
    label: t(failure ? "common.retry" : "signIn.title"),
    kind: "main",
  } as const;
  const local = { value: "local", label: t("raceSetup.keepHere") } as const;
  const answer = await ask({
    title: t("raceSetup.notSent", { name: request.rivalName }),
    message: failure ? describeServerFailure(failure) : t("raceSetup.needsSignIn"),
    answers: !failure || isWorthRetrying(failure) ? [again, local] : [local],
  });
  if (answer === "retry") return startShared(request, clientId, challengeId);
  return answer && startLocal(request, clientId);
}

function describeRefusal(refusal: RaceRefusal): string {
  if (refusal.kind === "rivalryGone") return t("missing.rivalry");
  if (refusal.kind === "tooMany") return t("raceSetup.tooMany", { limit: MAX_OPEN_RACES });
  return t("raceSetup.pastCap", { name: refusal.name, room: exact(refusal.roomXp) });
}
