import type { ProviderOffer } from "@rivalry/core/api";
import { Prompt, ResponseType, makeRedirectUri, type AuthRequestConfig } from "expo-auth-session";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { PROVIDER_RETURN_PATH, serverUrl } from "@/constants/api";

import { isExpoGo } from "./expoGo";

const GOOGLE_ISSUER = "https://accounts.google.com";

/** What to ask of the provider: as a rule, a code with PKCE. Null where it would refuse this build. */
export function providerRequest(offer: ProviderOffer): AuthRequestConfig | null {
  const { ios, android } = offer.nativeClientIds ?? {};
  const nativeClientId = Platform.select({ ios, android });
  const request: AuthRequestConfig = {
    clientId: nativeClientId ?? offer.clientId,
    redirectUri: makeRedirectUri({
      native: nativeClientId && nativeRedirectUri(),
      path: PROVIDER_RETURN_PATH,
    }),
    // "openid" alone, so that the provider hands over no name and no address.
    scopes: ["openid"],
    extraParams: { nonce: offer.nonce },
  };
  return offer.issuer === GOOGLE_ISSUER ? forGoogle(request, Boolean(nativeClientId)) : request;
}

/** The form that RFC 8252 gives a native client: the app's id as the scheme, and no host. */
function nativeRedirectUri(): string {
  const { ios, android } = Constants.expoConfig ?? {};
  const appId = Platform.select({ ios: ios?.bundleIdentifier, android: android?.package });
  return `${appId}:/${PROVIDER_RETURN_PATH}`;
}

function forGoogle(standard: AuthRequestConfig, isNativeClient: boolean): AuthRequestConfig | null {
  if (isExpoGo()) return null;
  // Google requires a second scope. The prompt forces a tap, which Chrome needs to open an app.
  const request = { ...standard, scopes: ["openid", "email"], prompt: Prompt.SelectAccount };
  if (isNativeClient) return request;

  // Its web client trades a code only for a secret, so the ID token is asked for directly.
  const webRequest = { ...request, responseType: ResponseType.IdToken, usePKCE: false };
  if (Platform.OS === "web") return webRequest;

  // It takes no custom scheme on Android, so there the reply comes back as an app link.
  const server = serverUrl();
  if (Platform.OS !== "android" || !server?.startsWith("https://")) return null;
  return { ...webRequest, redirectUri: new URL(`/${PROVIDER_RETURN_PATH}`, server).href };
}
