import { API_TIMEOUT_MS, type ProviderOffer } from "@rivalry/core/api";
import {
  AuthRequest,
  ResponseType,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  type DiscoveryDocument,
} from "expo-auth-session";

import { providerRequest } from "./providerRequest";

/** Signs in on the provider's page, in the system's browser. Null where the user backs out. */
export async function askProviderForIdToken(offer: ProviderOffer): Promise<string | null> {
  const config = providerRequest(offer);
  if (!config) throw new Error("The provider has no client for this build");
  const discovery = await inTime(fetchDiscoveryAsync(offer.issuer.replace(/\/$/, "")));
  const request = new AuthRequest(config);

  const result = await request.promptAsync(discovery);
  if (result.type === "error" && result.params.error !== "access_denied")
    throw new Error("The provider refused");
  if (result.type !== "success") return null;

  const idToken =
    request.responseType === ResponseType.IdToken
      ? result.params.id_token
      : await inTime(redeemCode(result.params.code ?? "", request, discovery));
  if (!idToken) throw new Error("The provider gave no ID token");
  return idToken;
}

async function redeemCode(
  code: string,
  { clientId, redirectUri, codeVerifier = "" }: AuthRequest,
  discovery: DiscoveryDocument,
): Promise<string | undefined> {
  const extraParams = { code_verifier: codeVerifier };
  return (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery)).idToken;
}

/** The library's own calls have no time-out. */
function inTime<T>(call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("The provider is silent")), API_TIMEOUT_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
