import { DAY_MS, MINUTE_MS, SECOND_MS } from "@rivalry/core/time";
import type { FastifyBaseLogger } from "fastify";

import { scrubDeleted } from "./db/scrub.ts";
import { describeCause } from "./errors.ts";
import type { Context } from "./services/context.ts";
import { shareHiscoresPause } from "./services/hiscoresPause.ts";
import type { RaceSchedule } from "./services/races/schedule.ts";
import { sweepExpired, sweepUnsharedEvents } from "./services/sweep.ts";

/** Starts the work that no request asks for. Gives a function that stops it. */
export async function startJobs(
  context: Context,
  schedule: RaceSchedule,
  log: FastifyBaseLogger,
): Promise<() => void> {
  const timers: NodeJS.Timeout[] = [];
  function repeat(intervalMs: number, failure: string, job: () => Promise<unknown>): Promise<void> {
    // One line for an outage, not one for every run.
    let isFailing = false;
    const run = async (): Promise<void> => {
      try {
        await job();
        isFailing = false;
      } catch (cause) {
        if (!isFailing) log.error({ cause: describeCause(cause) }, failure);
        isFailing = true;
      }
    };
    timers.push(setInterval(run, intervalMs).unref());
    return run();
  }

  await repeat(10 * MINUTE_MS, "Expired records were not cleared", () => sweepExpired(context));
  await repeat(DAY_MS, "Deleted and unshared records were not cleared", async () => {
    await sweepUnsharedEvents(context);
    await scrubDeleted(context, Infinity);
  });
  await repeat(SECOND_MS, "The hiscores' pause was not shared", () => shareHiscoresPause(context));
  void repeat(SECOND_MS, "A race was not judged", () => schedule.judgeDue());
  return () => timers.forEach(clearInterval);
}
