// Time in the screens' tests is fake, and passes only here. How busy the machine is changes nothing.
import { setImmediate as nextRealTurn } from "node:timers/promises";

import { act } from "expo-router/testing-library";

/** Longer than the app's short waits, such as the 450 ms between two sheets on iOS. */
const MOMENT_MS = 500;

const holds = new Set();

/** Stops the clock until work that takes real time, such as a call to the server, is done. */
export function holdClock(work) {
  holds.add(work);
  void Promise.allSettled([work]).then(() => holds.delete(work));
}

/** Waits for that work, and for whatever more of it the results set off. No timer fires. */
export async function finishRealWork() {
  while (holds.size > 0) {
    await act(async () => {
      while (holds.size > 0) await Promise.allSettled(holds).then(() => nextRealTurn());
    });
  }
}

/** Lets this much time pass, and draws the screen after each timer. */
export async function settle(ms = MOMENT_MS) {
  let isOver = false;
  setTimeout(() => (isOver = true), ms);
  await act(async () => undefined);
  await finishRealWork();
  while (!isOver) {
    await act(async () => jest.advanceTimersToNextTimer());
    await finishRealWork();
  }
}

/** Moves the clock without running the timers in between, as when the phone sleeps. */
export function skip(ms) {
  jest.setSystemTime(Date.now() + ms);
}
