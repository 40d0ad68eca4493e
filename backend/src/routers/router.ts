import { normalizeIP } from "@fastify/rate-limit";
import { errorReplySchema } from "@rivalry/core/api";
import type { FastifyRequest } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

import { ApiError } from "../errors.ts";
import type { Context } from "../services/context.ts";
import type { RaceSchedule } from "../services/races/schedule.ts";
import { userOfToken } from "../services/sessions.ts";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route whose schema has `SIGNED_IN`. */
    userId: string;
  }
}

export type Services = { context: Context; schedule: RaceSchedule };
export type Router = FastifyPluginAsyncZod<Services>;

/** Both documents a route as needing a session and makes `guardRoutes` demand one. */
export const SIGNED_IN = { security: [{ session: [] }] };
export const FAILURES = { default: errorReplySchema };
export const NO_CONTENT = { 204: z.undefined(), ...FAILURES };

/** Runs before the body is read, so a signed-out caller learns nothing of what is valid. */
export function guardRoutes(context: Context): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    if (!request.routeOptions.schema?.security) return;
    const userId = await userIfAny(context, request);
    if (userId === null) throw new ApiError("signedOut");
    request.userId = userId;
  };
}

export async function userIfAny(context: Context, request: FastifyRequest): Promise<string | null> {
  const token = bearerToken(request);
  return token ? userOfToken(context, token) : null;
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

/** Whom a rate is counted against: an IPv4 address, or an IPv6 network. */
export function clientOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}
