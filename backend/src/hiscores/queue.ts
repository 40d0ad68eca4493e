import { setTimeout as sleep } from "node:timers/promises";

import { nameKeyOf } from "@rivalry/core/game";
import {
  HISCORES_TIMEOUT_MS,
  LOOKUP_INTERVAL_MS,
  hiscoresUrl,
  readRetryAfter,
  type HiscoreTable,
  type HttpReply,
} from "@rivalry/core/hiscores";
import { DAY_MS, MINUTE_MS, SECOND_MS, isWithin } from "@rivalry/core/time";
import PQueue from "p-queue";

import { requestHiscores } from "./request.ts";

const MAX_REQUESTS_AT_ONCE = 5;
const DEFAULT_PAUSE_MS = MINUTE_MS;
const MAX_PAUSE_MS = DAY_MS;
/** How much sooner a client's own minute between look-ups may end than ours. */
const EARLY_MS = 3 * SECOND_MS;

/** `reply` is null where none came. A shared answer keeps the times of the real request. */
export type Answer = { reply: HttpReply | null; askedAt: number; readAt: number };
export type Purpose = "race" | "relay";

type Request = { askedAt: number; answer: Promise<Answer> };

/**
 * Every request that the process makes to the hiscores: five at a time, races before the relay, one
 * a minute for a name, and none while the service has asked for a pause.
 */
export class HiscoresQueue {
  pausedUntil = 0;
  private readonly slots = new PQueue({ concurrency: MAX_REQUESTS_AT_ONCE });
  private readonly requests = new Map<string, Request>();

  constructor(
    private readonly baseUrl: string,
    private readonly now: () => number,
  ) {}

  async ask(name: string, table: HiscoreTable, purpose: Purpose): Promise<Answer> {
    const key = `${table} ${nameKeyOf(name)}`;
    // Whoever has waited out their own minute must not be given the same reading again.
    const leftMs = (this.recent(key)?.askedAt ?? Infinity) + LOOKUP_INTERVAL_MS - this.now();
    if (leftMs < EARLY_MS) await sleep(leftMs + 10);

    return (
      this.recent(key)?.answer ?? this.enqueue(key, hiscoresUrl(this.baseUrl, name, table), purpose)
    );
  }

  pauseUntil(moment: number): void {
    this.pausedUntil = Math.max(this.pausedUntil, moment);
  }

  private enqueue(key: string, url: string, purpose: Purpose): Promise<Answer> {
    // The browser has given up by then, so its request is never made.
    const giveUp = new AbortController();
    const timer =
      purpose === "relay" ? setTimeout(() => giveUp.abort(), HISCORES_TIMEOUT_MS) : undefined;

    return new Promise((resolve) => {
      const takeTurn = async (): Promise<void> => {
        clearTimeout(timer);
        // Another caller may have asked meanwhile. Waiting for their answer holds no slot.
        resolve(this.recent(key)?.answer ?? (await this.send(key, url)));
      };
      this.slots
        .add(takeTurn, { priority: purpose === "race" ? 1 : 0, signal: giveUp.signal })
        .catch(() => resolve(this.answerNow(null)));
    });
  }

  private async send(key: string, url: string): Promise<Answer> {
    const askedAt = this.now();
    if (askedAt < this.pausedUntil) {
      const retryAfter = String(Math.ceil((this.pausedUntil - askedAt) / SECOND_MS));
      return this.answerNow({ status: 429, body: "", retryAfter });
    }

    const answer = requestHiscores(url).then((reply) => {
      const readAt = this.now();
      if (reply) this.pauseUntil(pauseEnd(reply, readAt));
      return { reply, askedAt, readAt };
    });
    this.requests.set(key, { askedAt, answer });
    setTimeout(() => {
      if (this.requests.get(key)?.answer === answer) this.requests.delete(key);
    }, LOOKUP_INTERVAL_MS).unref();
    return answer;
  }

  private recent(key: string): Request | undefined {
    const request = this.requests.get(key);
    return request && isWithin(request.askedAt, LOOKUP_INTERVAL_MS, this.now())
      ? request
      : undefined;
  }

  private answerNow(reply: HttpReply | null): Answer {
    return { reply, askedAt: this.now(), readAt: this.now() };
  }
}

/** Zero where the reply asks for no pause. */
function pauseEnd({ status, retryAfter }: HttpReply, now: number): number {
  const pauseMs = readRetryAfter(retryAfter, now) ?? (status === 429 ? DEFAULT_PAUSE_MS : 0);
  return pauseMs > 0 ? now + Math.min(pauseMs, MAX_PAUSE_MS) : 0;
}
