import { sql } from "kysely";
import PQueue from "p-queue";

import type { Context } from "../context.ts";
import { judgeIfDue } from "./judge.ts";
import { READING_INTERVAL_MS } from "./timing.ts";

/** Enough to keep the hiscores queue full, and few enough to be read well inside their claims. */
const RACES_AT_ONCE = 5;
const RACES_PER_RUN = 100;
const PRIORITY = { hourly: 0, requested: 1, ending: 2 };

/** This process's share of the judging. What is due is in the database, so a restart loses nothing. */
export class RaceSchedule {
  private readonly queue = new PQueue({ concurrency: RACES_AT_ONCE });
  private readonly jobs = new Map<string, Promise<void>>();
  private readonly waitingIds = new Set<string>();
  private isStopped = false;

  constructor(private readonly context: Context) {}

  /** Judges the most urgent of the races that are due. Gives zero where there was no work. */
  async judgeDue(): Promise<number> {
    const now = this.context.now();
    const priority = sql<number>`case
      when "closesAt" <= ${now} then ${sql.lit(PRIORITY.ending)}
      when "requestedAt" > ${now - READING_INTERVAL_MS} then ${sql.lit(PRIORITY.requested)}
      else ${sql.lit(PRIORITY.hourly)} end`;
    const due = await this.context.db
      .selectFrom("races")
      .select(["id", priority.as("priority")])
      .where("dueAt", "<=", now)
      .where("nextJudgeAt", "<=", now)
      .orderBy("priority", "desc")
      .orderBy("dueAt")
      .limit(sql.lit(RACES_PER_RUN))
      .execute();
    const running = [...this.jobs.values()];
    const jobs = new Set([...running, ...due.map((race) => this.judge(race.id, race.priority))]);
    await Promise.all(jobs);
    return jobs.size;
  }

  /** A race is claimed only when its turn comes, so until then any other process may take it. */
  judge(id: string, priority = PRIORITY.requested): Promise<void> {
    if (this.waitingIds.has(id)) this.queue.setPriority(id, priority);
    const queued = this.jobs.get(id);
    if (queued) return queued;

    this.waitingIds.add(id);
    const takeTurn = async (): Promise<void> => {
      this.waitingIds.delete(id);
      if (!this.isStopped) await judgeIfDue(this.context, id);
    };
    const job = this.queue.add(takeTurn, { id, priority }).finally(() => this.jobs.delete(id));
    this.jobs.set(id, job);
    return job;
  }

  /** Claims no more races, and waits for those that are being read. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.queue.onIdle();
  }
}
