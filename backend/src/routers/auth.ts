import {
  codeAnswerSchema,
  codeRequestSchema,
  providerAnswerSchema,
  providerOfferSchema,
  sessionSchema,
} from "@rivalry/core/api";

import { mailCode, signInWithCode } from "../services/emailCodes.ts";
import { offerProvider, signInWithProvider } from "../services/providerSignIn.ts";
import { signOut } from "../services/sessions.ts";
import { FAILURES, NO_CONTENT, SIGNED_IN, bearerToken, clientOf, type Router } from "./router.ts";

const SESSION = { 200: sessionSchema, ...FAILURES };

export const authRouter: Router = async (app, { context }) => {
  app.post(
    "/auth/otp/request",
    { schema: { summary: "Mail a code", body: codeRequestSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await mailCode(context, request.body.email, clientOf(request));
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/otp/verify",
    { schema: { summary: "Sign in with a code", body: codeAnswerSchema, response: SESSION } },
    (request) => signInWithCode(context, request.body, clientOf(request)),
  );

  app.get(
    "/auth/provider",
    {
      schema: {
        summary: "Learn of the provider, and take a nonce",
        response: { 200: providerOfferSchema, ...FAILURES },
      },
    },
    (request) => offerProvider(context, clientOf(request)),
  );

  app.post(
    "/auth/provider",
    { schema: { summary: "Sign in by ID token", body: providerAnswerSchema, response: SESSION } },
    (request) => signInWithProvider(context, request.body.idToken, clientOf(request)),
  );

  app.post(
    "/auth/sign-out",
    { schema: { ...SIGNED_IN, summary: "End this session", response: NO_CONTENT } },
    async (request, reply) => {
      await signOut(context, bearerToken(request));
      return reply.code(204).send();
    },
  );
};
