import { RELAY_PATH } from "@rivalry/core/api";
import { playerNameSchema } from "@rivalry/core/game";
import { HISCORE_TABLES, TABLE_PATHS, readReply } from "@rivalry/core/hiscores";
import { z } from "zod";

import { ApiError, errorReply } from "../errors.ts";
import type { Router } from "./router.ts";

const schema = { hide: true, querystring: z.object({ player: playerNameSchema }) };

/** Browsers may not call the hiscores. Only a well-formed reading's body is ever passed on. */
export const relayRouter: Router = async (app, { context }) => {
  for (const table of HISCORE_TABLES) {
    app.get(RELAY_PATH + TABLE_PATHS[table], { schema }, async ({ query }, reply) => {
      const { reply: answer } = await context.hiscores.ask(query.player, table, "relay");
      if (answer?.status === 200 && readReply(answer.body)) {
        return reply.type("application/json").send(answer.body);
      }
      if (!answer || answer.status < 400) throw new ApiError("hiscoresDown");

      if (answer.retryAfter !== null) reply.header("Retry-After", answer.retryAfter);
      const code = answer.status === 404 ? "notFound" : "hiscoresDown";
      return reply.code(answer.status).send(errorReply(code));
    });
  }
};
