import {
  eventQuerySchema,
  eventReceiptSchema,
  eventUploadSchema,
  pageSchema,
  sharedEventSchema,
} from "@rivalry/core/api";

import { listEvents, storeEvents } from "../services/events.ts";
import { FAILURES, SIGNED_IN, type Router } from "./router.ts";

export const eventsRouter: Router = async (app, { context }) => {
  app.post(
    "/events",
    {
      schema: {
        ...SIGNED_IN,
        summary: "Share events with my partners",
        body: eventUploadSchema,
        response: { 200: eventReceiptSchema, ...FAILURES },
      },
    },
    async ({ userId, body }) => ({ stored: await storeEvents(context, userId, body.events) }),
  );

  app.get(
    "/events",
    {
      schema: {
        ...SIGNED_IN,
        summary: "List my shared events, alone or with my partners'",
        querystring: eventQuerySchema,
        response: { 200: pageSchema(sharedEventSchema), ...FAILURES },
      },
    },
    ({ userId, query }) => listEvents(context, userId, query),
  );
};
