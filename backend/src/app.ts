import { existsSync } from "node:fs";
import { join } from "node:path";

import swagger from "@fastify/swagger";
import { API_TIMEOUT_MS, MAX_BODY_BYTES } from "@rivalry/core/api";
import Fastify, { LogController, type FastifyInstance } from "fastify";
import { jsonSchemaTransform, validatorCompiler } from "fastify-type-provider-zod";
import { compile, type ZodType } from "zod";

import type { Config } from "./config.ts";
import { ApiError, handleError } from "./errors.ts";
import { addHeaders, addPageHeaders, limitCalls } from "./protections.ts";
import { VERSION } from "./release.ts";
import { appLinksRouter } from "./routers/appLinks.ts";
import { authRouter } from "./routers/auth.ts";
import { challengesRouter } from "./routers/challenges.ts";
import { eventsRouter } from "./routers/events.ts";
import { healthRouter } from "./routers/health.ts";
import { linkPagesRouter } from "./routers/linkPages.ts";
import { meRouter } from "./routers/me.ts";
import { racesRouter } from "./routers/races.ts";
import { relayRouter } from "./routers/relay.ts";
import { guardRoutes, type Services } from "./routers/router.ts";
import { webAppRouter } from "./routers/webApp.ts";

export type LogSink = { write: (line: string) => void };

const API_ROUTERS = [authRouter, meRouter, challengesRouter, racesRouter, eventsRouter];

export function createApp(config: Config, log: LogSink): FastifyInstance {
  const app = Fastify({
    logger: { level: "warn", stream: log },
    // Fastify's own lines hold the client's address and the URL.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY?.length ? config.TRUST_PROXY : false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 3 * API_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Parsing drops whatever the schema does not list, and is quicker than the provider's encoding.
  app.setSerializerCompiler<ZodType>(({ schema }) => {
    const compiled = compile(schema);
    return (data) => JSON.stringify(compiled.parse(data));
  });
  app.setErrorHandler(handleError);
  app.decorateRequest("userId", "");

  // Many clients label every request as JSON, even a DELETE with no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body === "" ? done(null) : parseJson(request, body, done)),
  );
  return app;
}

export async function addRoutes(
  app: FastifyInstance,
  { config, services, webRoot }: { config: Config; services: Services; webRoot: string },
): Promise<void> {
  const hasWebApp = config.WEB_APP && existsSync(join(webRoot, "index.html"));
  await addHeaders(app, config);
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Rivalry Tracker", version: VERSION },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });

  await app.register(healthRouter, services);
  await app.register(appLinksRouter, { config });
  await app.register(async (api) => {
    await limitCalls(api);
    api.addHook("onRequest", guardRoutes(services.context));
    for (const router of API_ROUTERS) await api.register(router, services);
    if (!hasWebApp) {
      await api.register(async (pages) => {
        await addPageHeaders(pages, config);
        await pages.register(linkPagesRouter, services);
      });
    }
    api.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
  });
  if (config.WEB_APP) {
    await app.register(async (relay) => {
      await limitCalls(relay);
      await relay.register(relayRouter, services);
    });
  }

  if (hasWebApp) {
    await app.register(async (pages) => {
      await addPageHeaders(pages, config);
      await pages.register(webAppRouter, { root: webRoot });
    });
  } else {
    app.setNotFoundHandler(() => {
      throw new ApiError("notFound");
    });
  }
}
