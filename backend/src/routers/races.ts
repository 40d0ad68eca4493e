import {
  newRaceSchema,
  pageQuerySchema,
  raceIdSchema,
  sharedRacePageSchema,
  sharedRaceSchema,
} from "@rivalry/core/api";
import { z } from "zod";

import { requestJudgement, startRace } from "../services/races/requests.ts";
import { listRaces, readRace } from "../services/races/views.ts";
import { FAILURES, SIGNED_IN, type Router } from "./router.ts";

const ONE_RACE = {
  ...SIGNED_IN,
  params: z.object({ id: raceIdSchema }),
  response: { 200: sharedRaceSchema, ...FAILURES },
};

export const racesRouter: Router = async (app, { context, schedule }) => {
  app.post(
    "/races",
    {
      schema: {
        ...SIGNED_IN,
        summary: "Start a race with a partner",
        body: newRaceSchema,
        response: { 201: sharedRaceSchema, ...FAILURES },
      },
    },
    async ({ userId, body }, reply) =>
      reply.code(201).send(await startRace(context, schedule, userId, body)),
  );

  app.get(
    "/races",
    {
      schema: {
        ...SIGNED_IN,
        summary: "List my races",
        querystring: pageQuerySchema,
        response: { 200: sharedRacePageSchema, ...FAILURES },
      },
    },
    ({ userId, query }) => listRaces(context, userId, query),
  );

  app.get("/races/:id", { schema: { ...ONE_RACE, summary: "Read a race" } }, ({ userId, params }) =>
    readRace(context, userId, params.id),
  );

  app.post(
    "/races/:id/judge",
    { schema: { ...ONE_RACE, summary: "Have the server read the hiscores and judge" } },
    ({ userId, params }) => requestJudgement(context, schedule, userId, params.id),
  );
};
