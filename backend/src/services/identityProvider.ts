import { API_TIMEOUT_MS } from "@rivalry/core/api";
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";

import { Refusal } from "../errors.ts";

/** Discovery and the keys are two calls, and both must fit in the phone's time-out. */
const CALL_TIMEOUT_MS = 0.4 * API_TIMEOUT_MS;
const CLOCK_TOLERANCE_S = 30;

const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string(), exp: z.number() });

export type IdentityProvider = {
  issuer: string;
  clientId: string;
  /** Checks the signature, issuer, audience and expiry. The nonce is the caller's to check. */
  verify: (idToken: string) => Promise<z.infer<typeof claimsSchema>>;
};

export function openIdProvider(issuer: string, clientId: string): IdentityProvider {
  let keys: JWTVerifyGetKey | undefined;
  const findKey: JWTVerifyGetKey = async (header, token) => {
    try {
      keys ??= await discoverKeys(issuer);
      return await keys(header, token);
    } catch (cause) {
      if (isTokensFault(cause)) throw cause;
      throw new Refusal("unavailable", { message: "The provider is not answering", cause });
    }
  };

  return {
    issuer,
    clientId,
    async verify(idToken) {
      try {
        const expected = { issuer, audience: clientId, clockTolerance: CLOCK_TOLERANCE_S };
        return claimsSchema.parse((await jwtVerify(idToken, findKey, expected)).payload);
      } catch (error) {
        throw error instanceof Refusal ? error : new Refusal("providerRefused");
      }
    },
  };
}

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const reply = await fetch(`${issuer.replace(/\/$/, "")}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
  });
  const metadata = z
    .object({ issuer: z.literal(issuer), jwks_uri: z.url() })
    .parse(await reply.json());
  return createRemoteJWKSet(new URL(metadata.jwks_uri), { timeoutDuration: CALL_TIMEOUT_MS });
}

/** The keys were there to search, and the token names none of them. */
function isTokensFault(error: unknown): boolean {
  return [errors.JWKSNoMatchingKey, errors.JWKSMultipleMatchingKeys, errors.JOSENotSupported].some(
    (kind) => error instanceof kind,
  );
}
