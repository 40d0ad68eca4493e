import { RELAY_PATH } from "@rivalry/core/api";
import { playerNameSchema } from "@rivalry/core/game";
import {
  HISCORE_TABLES,
  TABLE_PATHS,
  HISCORES_TIMEOUT_MS,
  hiscoresUrl,
  readReply,
} from "@rivalry/core/hiscores";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

import { Refusal, errorReply } from "../errors.ts";
import { getFromHiscores } from "../services/hiscores.ts";

const schema = { hide: true, querystring: z.object({ player: playerNameSchema }) };

/** Browsers may not call the hiscores. Only a well-formed reading's body is ever passed on. */
export const relayRouter: FastifyPluginAsyncZod<{ upstream: string }> = async (app, options) => {
  for (const table of HISCORE_TABLES) {
    app.get(RELAY_PATH + TABLE_PATHS[table], { schema }, async ({ query }, reply) => {
      const url = hiscoresUrl(options.upstream, query.player, table);
      const answer = await getFromHiscores(url, AbortSignal.timeout(HISCORES_TIMEOUT_MS)).catch(
        () => null,
      );
      if (answer?.status === 200 && readReply(answer.body)) {
        return reply.type("application/json").send(answer.body);
      }
      if (!answer || answer.status < 400) throw new Refusal("hiscoresDown");

      if (answer.retryAfter !== null) reply.header("Retry-After", answer.retryAfter);
      const code = answer.status === 404 ? "notFound" : "hiscoresDown";
      return reply.code(answer.status).send(errorReply(code));
    });
  }
};
