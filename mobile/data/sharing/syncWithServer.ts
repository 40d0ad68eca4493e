import type { Page, SharedRace } from "@rivalry/core/api";
import { callOff, isRaceOpen } from "@rivalry/core/race";

import { ServerError, nullOn, type Call } from "@/lib/server";

import { currentDatabase, type Database } from "../database";
import { useTracker } from "../store";
import { judgeContests } from "../sync/judgeContests";
import { putRace } from "../sync/judgeRaces";
import { SaveError, transact } from "../transact";
import { accountSender, isSignedIn, markSignedIn, type Sender } from "./account";
import { calls } from "./calls";
import { refreshPartnerEvents } from "./partnerEvents";
import { pendingWork, type Work } from "./pendingWork";
import { challengesOfRace, openSharedRaces } from "./selectors";
import { sendEvents } from "./sendEvents";
import { storeSharedRace } from "./sharedRaces";
import { storeChallenge, storeChallenges } from "./storeChallenges";

/** The data that a sync began with, and the account that it speaks for. */
type SyncContext = { db: Database; send: Sender; userId: string };

/** Stores the server's challenges and races, then sends what has been waiting. */
export async function syncWithServer({ signal }: { signal: AbortSignal }): Promise<null> {
  const [db, send] = [currentDatabase(), await accountSender()];
  try {
    const { userId, ...firstPages } = await send(calls.sharedState());
    const challenges = await wholeList(send, firstPages.challenges, calls.challenges);
    const races = await wholeList(send, firstPages.races, calls.races);
    await transact((draft) => {
      if (signal.aborted || !isSignedIn()) return;
      // Restored data may date from before this sign-in.
      markSignedIn(draft, userId);
      storeChallenges(draft, userId, challenges);
      races.forEach((race) => storeSharedRace(draft, race));
    }, db);
    if (signal.aborted) return null;

    const context = { db, send, userId };
    for (const work of pendingWork(useTracker.getState(), userId)) await doWork(context, work);
    await readUnlistedRaces(context, races);
    await sendEvents(db, send, userId);
    refreshPartnerEvents();
    return null;
  } catch (error) {
    if (!(error instanceof ServerError || error instanceof SaveError)) db.deps.reportError(error);
    throw error;
  } finally {
    // It announces the results that were stored above.
    await judgeContests(db);
  }
}

async function wholeList<Item>(
  send: Sender,
  { items, nextCursor }: Page<Item>,
  pageAt: (cursor: string) => Call<Page<Item>>,
): Promise<Item[]> {
  if (nextCursor === null) return items;
  return [...items, ...(await wholeList(send, await send(pageAt(nextCursor)), pageAt))];
}

async function doWork({ db, send }: SyncContext, work: Work): Promise<void> {
  if (work.kind === "endChallenge") {
    await send(calls.endChallenge(work.id)).catch(nullOn("notFound"));
  } else if (work.kind === "rename") {
    const renamed = await send(calls.rename(work.id, work.name)).catch(nullOn("samePlayer"));
    if (renamed) await transact((draft) => storeChallenge(draft, renamed), db);
  } else {
    const race = await send(calls.judge(work.id)).catch(nullOn("notFound"));
    if (race) await transact((draft) => storeSharedRace(draft, race), db);
  }
}

/** Such a race ended long ago, went with the partner's account, or is another account's. */
async function readUnlistedRaces(
  { db, send, userId }: SyncContext,
  listed: readonly SharedRace[],
): Promise<void> {
  for (const { id, remoteId } of openSharedRaces(useTracker.getState())) {
    if (remoteId === null || listed.some((race) => race.id === remoteId)) continue;
    const shared = await send(calls.race(remoteId)).catch(nullOn("notFound"));
    await transact((draft) => {
      const copy = draft.races.get(id);
      if (!copy || !isRaceOpen(copy)) return;
      const isAnotherAccounts = challengesOfRace(draft, copy).some((one) => one.userId !== userId);
      if (shared) storeSharedRace(draft, shared);
      else if (!isAnotherAccounts) putRace(draft, callOff(copy, "rivalryEnded", Date.now()));
    }, db);
  }
}
