import {
  challengeIdSchema,
  challengePageSchema,
  challengeSchema,
  challengeViewSchema,
  endChallengeQuerySchema,
  newChallengeSchema,
  ownPlayerSchema,
  pageQuerySchema,
} from "@rivalry/core/api";
import { z } from "zod";

import { acceptChallenge, endChallenge, issueChallenge } from "../services/challenges.ts";
import { listChallenges, readChallenge } from "../services/challengeViews.ts";
import { renamePlayer } from "../services/rename.ts";
import { FAILURES, NO_CONTENT, SIGNED_IN, userIfAny, type Router } from "./router.ts";

const params = z.object({ id: challengeIdSchema });

export const challengesRouter: Router = async (app, { context }) => {
  app.post(
    "/challenges",
    {
      schema: {
        ...SIGNED_IN,
        summary: "Make a challenge link",
        body: newChallengeSchema,
        response: { 201: challengeSchema, ...FAILURES },
      },
    },
    async ({ userId, body }, reply) =>
      reply.code(201).send(await issueChallenge(context, userId, body)),
  );

  app.get(
    "/challenges",
    {
      schema: {
        ...SIGNED_IN,
        summary: "List my challenges",
        querystring: pageQuerySchema,
        response: { 200: challengePageSchema, ...FAILURES },
      },
    },
    ({ userId, query }) => listChallenges(context, userId, query),
  );

  app.get(
    "/challenges/:id",
    {
      schema: {
        summary: "Read a challenge: whole for its parties, a preview for anyone else",
        params,
        response: { 200: challengeViewSchema, ...FAILURES },
      },
    },
    async (request) => readChallenge(context, await userIfAny(context, request), request.params.id),
  );

  app.post(
    "/challenges/:id/accept",
    {
      schema: {
        ...SIGNED_IN,
        summary: "Accept a challenge",
        params,
        body: ownPlayerSchema,
        response: { 200: challengeSchema, ...FAILURES },
      },
    },
    ({ userId, params: { id }, body }) => acceptChallenge(context, userId, id, body.playerName),
  );

  app.put(
    "/challenges/:id/name",
    {
      schema: {
        ...SIGNED_IN,
        summary: "Rename my player in a challenge and its open races",
        params,
        body: ownPlayerSchema,
        response: { 200: challengeSchema, ...FAILURES },
      },
    },
    ({ userId, params: { id }, body }) => renamePlayer(context, userId, id, body.playerName),
  );

  app.delete(
    "/challenges/:id",
    {
      schema: {
        ...SIGNED_IN,
        summary: "Revoke an open challenge, or end an accepted one",
        params,
        querystring: endChallengeQuerySchema,
        response: NO_CONTENT,
      },
    },
    async ({ userId, params: { id }, query }, reply) => {
      await endChallenge(context, userId, id, query);
      return reply.code(204).send();
    },
  );
};
