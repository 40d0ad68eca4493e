import { createServer } from "node:http";

import type { HiscoresStandIn } from "./hiscores.ts";
import { listenOnLoopback, type Listening } from "./loopback.ts";

/** Like the real service, it sends no CORS header. */
export function serveHiscores(standIn: HiscoresStandIn): Promise<Listening> {
  return listenOnLoopback(
    createServer(async (request, response) => {
      const { status, body, retryAfter } = await standIn.get(request.url ?? "/");
      response.writeHead(status, {
        "Content-Type": body.startsWith("<") ? "text/html" : "application/json",
        ...(retryAfter === null ? {} : { "Retry-After": retryAfter }),
      });
      response.end(body);
    }),
  );
}
