import { CODE_LIFETIME_MS, type ProviderOffer, type Session } from "@rivalry/core/api";

import { Refusal } from "../errors.ts";
import { inTransaction, type Context } from "./context.ts";
import type { IdentityProvider } from "./identityProvider.ts";
import { randomText } from "./secrets.ts";
import { startSession } from "./sessions.ts";
import { spend } from "./throttle.ts";

export async function offerProvider(context: Context, client: string): Promise<ProviderOffer> {
  const { issuer, clientId } = await admit(context, client);
  const nonce = randomText(16);
  const expiresAt = context.now() + CODE_LIFETIME_MS;
  await context.db
    .insertInto("nonces")
    .values({ nonceHash: context.hash("nonce", nonce), expiresAt })
    .execute();
  return { issuer, clientId, nonce };
}

export async function signInWithProvider(
  context: Context,
  idToken: string,
  client: string,
): Promise<Session> {
  const provider = await admit(context, client);
  const { sub, nonce } = await provider.verify(idToken);
  return inTransaction(context, async (tx) => {
    const { numDeletedRows } = await tx.db
      .deleteFrom("nonces")
      .where("nonceHash", "=", tx.hash("nonce", nonce))
      .where("expiresAt", ">", tx.now())
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw new Refusal("providerRefused");
    return startSession(tx, tx.hash("provider", provider.issuer, sub));
  });
}

async function admit(context: Context, client: string): Promise<IdentityProvider> {
  if (!context.provider) throw new Refusal("notFound", { message: "No provider is set up" });
  await spend(context, "signInStepsPerClient", client);
  return context.provider;
}
