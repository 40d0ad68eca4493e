import {
  HISCORES_TIMEOUT_MS,
  HISCORES_USER_AGENT,
  MAX_REPLY_LENGTH,
  type HttpReply,
} from "@rivalry/core/hiscores";

/** Null where no reply came. Redirects are not followed: they only lead to an outage page. */
export async function requestHiscores(url: string): Promise<HttpReply | null> {
  try {
    const reply = await fetch(url, {
      headers: { "User-Agent": HISCORES_USER_AGENT },
      signal: AbortSignal.timeout(HISCORES_TIMEOUT_MS),
      redirect: "manual",
    });
    let body = "";
    for await (const text of reply.body?.pipeThrough(new TextDecoderStream()) ?? []) {
      body += text;
      if (body.length > MAX_REPLY_LENGTH) break;
    }
    return { status: reply.status, body, retryAfter: reply.headers.get("Retry-After") };
  } catch {
    return null;
  }
}
