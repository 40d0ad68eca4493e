import { CODE_LIFETIME_MS, type ProviderOffer, type Session } from "@rivalry/core/api";

import { ApiError } from "../errors.ts";
import { inTransaction, type Context } from "./context.ts";
import type { IdentityProvider } from "./identityProvider.ts";
import { randomText } from "./secrets.ts";
import { startSession } from "./sessions.ts";
import { checkRateLimit } from "./rateLimits.ts";

export async function offerProvider(context: Context, client: string): Promise<ProviderOffer> {
  const { issuer, clientId, nativeClientIds } = await requireProvider(context, client);
  const nonce = randomText(16);
  const expiresAt = context.now() + CODE_LIFETIME_MS;
  await context.db
    .insertInto("nonces")
    .values({ nonceHash: context.hash("nonce", nonce), expiresAt })
    .execute();
  return { issuer, clientId, nativeClientIds, nonce };
}

export async function signInWithProvider(
  context: Context,
  idToken: string,
  client: string,
): Promise<Session> {
  const provider = await requireProvider(context, client);
  const { sub, nonce } = await provider.verify(idToken);
  return inTransaction(context, async (tx) => {
    const { numDeletedRows } = await tx.db
      .deleteFrom("nonces")
      .where("nonceHash", "=", tx.hash("nonce", nonce))
      .where("expiresAt", ">", tx.now())
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw new ApiError("providerRefused");
    return startSession(tx, tx.hash("provider", provider.issuer, sub));
  });
}

async function requireProvider(context: Context, client: string): Promise<IdentityProvider> {
  if (!context.provider) throw new ApiError("notFound", { message: "No provider is set up" });
  await checkRateLimit(context, ["signInStepsPerClient", client]);
  return context.provider;
}
