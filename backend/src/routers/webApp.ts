import fastifyStatic from "@fastify/static";
import { RELAY_PATH } from "@rivalry/core/api";
import type { FastifyPluginAsync } from "fastify";

import { ApiError } from "../errors.ts";

const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;
const SERVER_PATH = new RegExp(`^(/(auth|challenges|events|health|me|races)|${RELAY_PATH})(/|$)`);

/** The browser build: its files, and its one page for every route of the app. */
export const webAppRouter: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  await app.register(fastifyStatic, {
    root,
    dotfiles: "ignore",
    cacheControl: false,
    setHeaders(response, file) {
      const caching = HASHED_NAME.test(file) ? "public, max-age=31536000, immutable" : "no-cache";
      response.setHeader("Cache-Control", caching);
    },
  });

  app.setNotFoundHandler(({ method, url }, reply) => {
    const [path = ""] = url.split("?");
    const isRead = method === "GET" || method === "HEAD";
    if (!isRead || path.includes(".") || SERVER_PATH.test(path)) throw new ApiError("notFound");
    return reply.sendFile("index.html");
  });
};
