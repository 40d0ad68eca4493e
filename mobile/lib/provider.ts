import { API_TIMEOUT_MS, type ProviderOffer } from "@rivalry/core/api";
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from "expo-auth-session";

import { PROVIDER_RETURN_PATH } from "@/constants/api";

/** Runs the code flow with PKCE in the system's browser. Null where the user backs out. */
export async function askProviderForIdToken(offer: ProviderOffer): Promise<string | null> {
  const { issuer, clientId, nonce } = offer;
  const redirectUri = makeRedirectUri({ path: PROVIDER_RETURN_PATH });
  const discovery = await inTime(fetchDiscoveryAsync(issuer.replace(/\/$/, "")));
  // "openid" alone, so that the provider hands over no name and no address.
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ["openid"],
    extraParams: { nonce },
  });

  const result = await request.promptAsync(discovery);
  if (result.type === "error" && result.params.error !== "access_denied")
    throw new Error("The provider refused");
  if (result.type !== "success") return null;

  const extraParams = { code_verifier: request.codeVerifier ?? "" };
  const code = result.params.code ?? "";
  const { idToken } = await inTime(
    exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery),
  );
  if (!idToken) throw new Error("The provider gave no ID token");
  return idToken;
}

/** The library's own calls have no time-out. */
function inTime<T>(call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("The provider is silent")), API_TIMEOUT_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
