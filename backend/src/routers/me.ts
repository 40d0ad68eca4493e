import { pushTokenSchema, sharedStateSchema } from "@rivalry/core/api";

import { deleteAccount, setPushToken } from "../services/accounts.ts";
import { readSharedState } from "../services/sharedState.ts";
import { FAILURES, NO_CONTENT, SIGNED_IN, type Router } from "./router.ts";

export const meRouter: Router = async (app, { context }) => {
  app.get(
    "/me/shared",
    {
      schema: {
        ...SIGNED_IN,
        summary: "Poll my challenges and races",
        response: { 200: sharedStateSchema, ...FAILURES },
      },
    },
    ({ userId }) => readSharedState(context, userId),
  );

  app.put(
    "/me/push-token",
    {
      schema: {
        ...SIGNED_IN,
        summary: "Set or clear my push token",
        body: pushTokenSchema,
        response: NO_CONTENT,
      },
    },
    async ({ userId, body }, reply) => {
      await setPushToken(context, userId, body.pushToken);
      return reply.code(204).send();
    },
  );

  app.delete(
    "/me",
    { schema: { ...SIGNED_IN, summary: "Delete all my records", response: NO_CONTENT } },
    async ({ userId }, reply) => {
      await deleteAccount(context, userId);
      return reply.code(204).send();
    },
  );
};
