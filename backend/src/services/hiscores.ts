import { API_TIMEOUT_MS } from "@rivalry/core/api";
import {
  HISCORES_USER_AGENT,
  MAX_REPLY_LENGTH,
  createHttpSource,
  type HiscoreSource,
  type HttpReply,
} from "@rivalry/core/hiscores";
import PQueue from "p-queue";

const MAX_CALLS_AT_ONCE = 5;
/** A race's readings, with any wait for a turn, end before the phone gives up on the request. */
const READING_DEADLINE_MS = 0.8 * API_TIMEOUT_MS;

/** Redirects are not followed: the hiscores only redirect to an outage page. */
export async function getFromHiscores(url: string, signal: AbortSignal): Promise<HttpReply> {
  const headers = { "User-Agent": HISCORES_USER_AGENT };
  const reply = await fetch(url, { headers, signal, redirect: "manual" });
  let body = "";
  for await (const text of reply.body?.pipeThrough(new TextDecoderStream()) ?? []) {
    body += text;
    if (body.length > MAX_REPLY_LENGTH) break;
  }
  return { status: reply.status, body, retryAfter: reply.headers.get("Retry-After") };
}

export function hiscoresForRaces(baseUrl: string, now: () => number): () => HiscoreSource {
  const queue = new PQueue({ concurrency: MAX_CALLS_AT_ONCE });
  return () => {
    const signal = AbortSignal.timeout(READING_DEADLINE_MS);
    const get = (url: string): Promise<HttpReply> =>
      queue.add(() => getFromHiscores(url, signal), { signal });
    return createHttpSource({ baseUrl, get, now });
  };
}
