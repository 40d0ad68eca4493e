import { APP_SCHEME, challengeIdSchema, type ChallengePreview } from "@rivalry/core/api";
import escapeHtml from "escape-html";
import { z } from "zod";

import { errorReply } from "../errors.ts";
import { ERROR_FOR_STATUS } from "../services/challenges.ts";
import { findChallenge, previewOf } from "../services/challengeViews.ts";
import type { Router } from "./router.ts";

const expiryFormat = new Intl.DateTimeFormat("en-GB", {
  dateStyle: "long",
  timeStyle: "long",
  timeZone: "UTC",
});

const HTML = "text/html; charset=utf-8";

/** What the app's links show in a browser, where the browser build is not served. */
export const linkPagesRouter: Router = async (app, { context }) => {
  app.get("/provider-return", { schema: { hide: true } }, (_request, reply) =>
    reply.type(HTML).send(page("<h1>Go back to the app to sign in</h1>")),
  );

  const schema = { hide: true, params: z.object({ id: z.string() }) };
  app.get("/challenge/:id", { schema }, async ({ params: { id } }, reply) => {
    const row = challengeIdSchema.safeParse(id).success && (await findChallenge(context, id));
    const content = row ? describe(id, previewOf(row, context.now())) : closed("revoked");
    return reply
      .code(row ? 200 : 404)
      .type(HTML)
      .send(page(content));
  });
};

function describe(id: string, challenge: ChallengePreview): string {
  if (challenge.status !== "open") return closed(challenge.status);
  return `<h1>${escapeHtml(challenge.challengerPlayerName)} challenges you</h1>
<p>Become rivals in every skill and boss of Old School RuneScape.</p>
<p>This link expires on ${expiryFormat.format(challenge.expiresAt)}.</p>
<a href="${APP_SCHEME}://challenge/${escapeHtml(id)}">Open in app</a>`;
}

function closed(status: keyof typeof ERROR_FOR_STATUS): string {
  return `<h1>${errorReply(ERROR_FOR_STATUS[status]).error.message}</h1>`;
}

function page(content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Rivalry Tracker</title>
<style>
body { margin: 0; background: #0a0a0a; color: #fff; font: 17px/1.5 system-ui, sans-serif }
main { max-width: 26rem; margin: 18vh auto 0; padding: 0 24px; text-align: center }
h1 { line-height: 1.2 }
a { display: block; margin-top: 32px; padding: 14px; border-radius: 14px; background: #f2b830;
    color: #0a0a0a; font-weight: 700; text-decoration: none }
</style>
<main>${content}</main>
</html>`;
}
