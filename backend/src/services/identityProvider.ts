import { API_TIMEOUT_MS, type ProviderOffer } from "@rivalry/core/api";
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";

import type { Config } from "../config.ts";
import { ApiError } from "../errors.ts";

/** Discovery and the keys are two calls, and both must fit in the phone's time-out. */
const CALL_TIMEOUT_MS = 0.4 * API_TIMEOUT_MS;
const CLOCK_TOLERANCE_S = 30;
/** Google's tokens name their issuer with or without the scheme. */
const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];

const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string(), exp: z.number() });

export type IdentityProvider = Omit<ProviderOffer, "nonce"> & {
  /** Checks the signature, issuer, audience and expiry. The nonce is the caller's to check. */
  verify: (idToken: string) => Promise<z.infer<typeof claimsSchema>>;
};

/** Null where none is set up. */
export function openIdProvider(config: Config): IdentityProvider | null {
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId } = config;
  if (!issuer || !clientId) return null;
  const nativeClientIds = {
    ios: config.OIDC_IOS_CLIENT_ID,
    android: config.OIDC_ANDROID_CLIENT_ID,
  };
  const expected = {
    issuer: GOOGLE_ISSUERS.includes(issuer) ? GOOGLE_ISSUERS : issuer,
    audience: [clientId, ...Object.values(nativeClientIds).flatMap((id) => id ?? [])],
    clockTolerance: CLOCK_TOLERANCE_S,
  };

  let keys: JWTVerifyGetKey | undefined;
  const findKey: JWTVerifyGetKey = async (header, token) => {
    try {
      keys ??= await discoverKeys(issuer);
      return await keys(header, token);
    } catch (cause) {
      if (isTokensFault(cause)) throw cause;
      throw new ApiError("unavailable", { message: "The provider is not answering", cause });
    }
  };

  return {
    issuer,
    clientId,
    nativeClientIds,
    async verify(idToken) {
      try {
        return claimsSchema.parse((await jwtVerify(idToken, findKey, expected)).payload);
      } catch (error) {
        throw error instanceof ApiError ? error : new ApiError("providerRefused");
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
