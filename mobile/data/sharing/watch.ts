import { focusManager } from "@tanstack/react-query";
import { sharedEventTypeSchema } from "@rivalry/core/api";
import type { Race } from "@rivalry/core/race";
import { SECOND_MS } from "@rivalry/core/time";

import { findDatabase } from "../database";
import { useTracker } from "../store";
import { subscribeToNews } from "../sync/news";
import { isSignedIn, releaseToken, useAccount } from "./account";
import { exchange } from "./exchange";
import { partnershipsToEnd } from "./partnerships";
import { awaitsJudgement, openSharedRaces } from "./raceCopies";

const RETRY_MS = 20 * SECOND_MS;

/** Starts an exchange whenever there is cause for one, until the function that it gives is called. */
export function watchForExchanges(): () => void {
  let hasFailed = false;
  let chores = listChores();
  let db = findDatabase();
  const start = (): void => void exchange().then((isDone) => (hasFailed = !isDone));

  const onChange = (): void => {
    const [choresBefore, dbBefore] = [chores, db];
    [chores, db] = [listChores(), findDatabase()];
    // A new database means restored data.
    if (db !== dbBefore || chores.some((chore) => !choresBefore.includes(chore))) start();
  };
  const timer = setInterval(() => {
    if (focusManager.isFocused() && (hasFailed || dueRaces().length > 0)) start();
  }, RETRY_MS);
  const stops = [
    () => clearInterval(timer),
    useTracker.subscribe(onChange),
    useAccount.subscribe((now, before) => before.token === null && isSignedIn(now) && start()),
    focusManager.subscribe((isFocused) => isFocused && start()),
    subscribeToNews((events) => {
      const isShareable = events.some(({ type }) => sharedEventTypeSchema.safeParse(type).success);
      if (isShareable && useTracker.getState().sharing.partnerships.length > 0) start();
    }),
    releaseToken,
  ];
  start();
  return () => stops.forEach((stop) => stop());
}

/** What the server has yet to hear or to say, each under a name of its own. */
function listChores(): string[] {
  const state = useTracker.getState();
  const blocked = state.sharing.waiting.filter(({ partnerName }) => partnerName !== null);
  return [
    ...dueRaces().map(({ id, status }) => `race ${id} ${status}`),
    ...partnershipsToEnd(state).map(({ id }) => `end ${id}`),
    ...blocked.map(({ id }) => `room ${id} ${state.players.size}`),
  ];
}

function dueRaces(): Race[] {
  return openSharedRaces(useTracker.getState()).filter(
    (race) => awaitsJudgement(race) || (race.endAt ?? Infinity) <= Date.now(),
  );
}
