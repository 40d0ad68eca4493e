import type { Page } from "@rivalry/core/api";
import PQueue from "p-queue";

import { reportCrash } from "@/lib/crashReports";
import { ServerError, failedWith, type Call } from "@/lib/server";

import { findDatabase, perDatabase, type Database } from "../database";
import { useTracker } from "../store";
import { priorityPlayerIds } from "../sync/priorities";
import { syncPlayers } from "../sync/syncPlayers";
import { judgeContests } from "../sync/judgeContests";
import { SaveError, transact } from "../transact";
import { accountSender, currentToken, isSignedIn, type Sender } from "./account";
import { calls } from "./calls";
import { changeSharing } from "./document";
import { giveNotice } from "./notices";
import { refreshPartnerEvents } from "./partnerEvents";
import { applyChallenges, partnershipsToEnd } from "./partnerships";
import { applyRaces } from "./raceCopies";
import { sendEvents } from "./sendEvents";
import { sendRaces } from "./sendRaces";
import type { Visit } from "./visit";

const lineOf = perDatabase(() => ({
  queue: new PQueue({ concurrency: 1 }),
  /** The exchange that has yet to begin. All who ask meanwhile share it. */
  next: null as Promise<boolean> | null,
  changeCount: 0,
}));

/**
 * Reads what the server knows and sends what has been waiting. False where it has to be tried
 * again. All that is left to do follows from stored data, so nothing is lost with a failure or a kill.
 */
export async function exchange(): Promise<boolean> {
  const db = findDatabase();
  if (!db || (await currentToken()) === null) return true;

  const line = lineOf(db);
  line.next ??= line.queue.add(async () => {
    // Later than the assignment above, even where the queue starts this at once.
    const send = await accountSender();
    line.next = null;
    try {
      return await visitServer(db, send);
    } catch (error) {
      if (!(error instanceof ServerError || error instanceof SaveError)) reportCrash(error);
      return false;
    }
  });
  return line.next;
}

/** The user has changed a challenge, so a list that is on its way may be out of date. */
export function outdateLists(db: Database): void {
  lineOf(db).changeCount++;
}

/** A player who came with a challenge has no stats until their first look-up. */
export function syncNewcomers(): void {
  const state = useTracker.getState();
  const ids = [...priorityPlayerIds(state)].filter(
    (id) => state.players.get(id)?.lastAttemptAt === null,
  );
  if (ids.length > 0) void syncPlayers(ids, { urgent: true });
}

async function visitServer(db: Database, send: Sender): Promise<boolean> {
  const { changeCount } = lineOf(db);
  const { userId, ...firstPages } = await send(calls.sharedState());
  const challenges = await wholeList(send, firstPages.challenges, calls.challenges);
  const races = await wholeList(send, firstPages.races, calls.races);

  const notices = await transact((draft) => {
    if (lineOf(db).changeCount !== changeCount || !isSignedIn()) return null;
    // Restored data may date from before this sign-in.
    changeSharing(draft, { account: "signedIn" });
    const heard = applyChallenges(draft, userId, challenges);
    applyRaces(draft, userId, races);
    return heard;
  }, db);
  if (notices === null) return visitServer(db, send);
  if (!db.isOpen) return false;
  notices.forEach(giveNotice);
  syncNewcomers();

  const visit = { db, send, userId };
  try {
    await endDeletedPartnerships(visit);
    await sendRaces(visit, races);
    await sendEvents(visit);
  } finally {
    // It also announces the results that were stored above.
    await judgeContests(db);
  }
  refreshPartnerEvents();
  return true;
}

async function wholeList<Item>(
  send: Sender,
  { items, nextCursor }: Page<Item>,
  pageAt: (cursor: string) => Call<Page<Item>>,
): Promise<Item[]> {
  if (nextCursor === null) return items;
  return [...items, ...(await wholeList(send, await send(pageAt(nextCursor)), pageAt))];
}

async function endDeletedPartnerships({ db, send, userId }: Visit): Promise<void> {
  for (const ended of partnershipsToEnd(useTracker.getState())) {
    if (ended.userId !== userId) continue;
    await send(calls.endChallenge(ended.id)).catch((error: unknown) => {
      if (!failedWith(error, "notFound")) throw error;
    });
    await transact((draft) => {
      const partnerships = draft.sharing.partnerships.filter(({ id }) => id !== ended.id);
      changeSharing(draft, { partnerships });
    }, db);
  }
}
