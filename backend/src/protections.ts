import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import { MINUTE_MS } from "@rivalry/core/time";
import type { FastifyInstance } from "fastify";

import type { Config } from "./config.ts";
import { ApiError } from "./errors.ts";

export const MAX_CALLS_PER_MINUTE = 1_000;
const EXPO_DEV_SERVER = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** For every reply: a browser runs nothing in it, and neither frames it nor guesses its type. */
export async function addHeaders(app: FastifyInstance, config: Config): Promise<void> {
  const { PUBLIC_URL, isProduction } = config;
  const isHttps = PUBLIC_URL?.startsWith("https:");
  // On the raw reply, where Helmet replaces them for a page.
  app.addHook("onRequest", (_request, { raw }, done) => {
    raw.setHeader("Content-Security-Policy", "default-src 'none';frame-ancestors 'none'");
    raw.setHeader("X-Content-Type-Options", "nosniff");
    if (isHttps) raw.setHeader("Strict-Transport-Security", "max-age=31536000; includeSubDomains");
    done();
  });
  if (!isProduction) {
    await app.register(cors, {
      origin: EXPO_DEV_SERVER,
      methods: ["GET", "POST", "PUT", "DELETE"],
      exposedHeaders: ["Retry-After"],
    });
  }
}

/** Helmet works its headers out anew for each request, so only pages and their files get them. */
export async function addPageHeaders(
  scope: FastifyInstance,
  { OIDC_ISSUER }: Config,
): Promise<void> {
  // The page redeems the provider's code, and a provider's token endpoint can be on any host.
  const provider = OIDC_ISSUER ? [new URL(OIDC_ISSUER).origin, "https:"] : [];
  await scope.register(helmet, {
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
    strictTransportSecurity: false,
  });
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
  scope.addHook("onRequest", (_request, reply, done) => {
    reply.header("Cache-Control", "no-store");
    done();
  });
}
