import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import { MINUTE_MS } from "@rivalry/core/time";
import type { FastifyInstance } from "fastify";

import type { Config } from "./config.ts";
import { ApiError } from "./errors.ts";

export const MAX_CALLS_PER_MINUTE = 1_000;
const EXPO_DEV_SERVER = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export async function addHeaders(app: FastifyInstance, config: Config): Promise<void> {
  const { OIDC_ISSUER, PUBLIC_URL, isProduction } = config;
  // The page redeems the provider's code, and a provider's token endpoint can be on any host.
  const provider = OIDC_ISSUER ? [new URL(OIDC_ISSUER).origin, "https:"] : [];
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's own policy upgrades plain HTTP, which breaks an address on the local network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:", ...provider],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Any opener policy cuts the sign-in popup off from its page when it returns from the provider.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: PUBLIC_URL?.startsWith("https:") ?? false,
  });
  if (!isProduction) {
    await app.register(cors, {
      origin: EXPO_DEV_SERVER,
      methods: ["GET", "POST", "PUT", "DELETE"],
      exposedHeaders: ["Retry-After"],
    });
  }
}

/** For routes whose answers change: one allowance a client, counted in this process. No caching. */
export async function limitCalls(scope: FastifyInstance): Promise<void> {
  await scope.register(rateLimit, {
    global: false,
    max: MAX_CALLS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { ttl }) => new ApiError("rateLimited", { retryAfterMs: ttl }),
  });
  scope.addHook("onRequest", scope.rateLimit());
  scope.addHook("onRequest", async (_request, reply) => {
    reply.header("Cache-Control", "no-store");
  });
}
