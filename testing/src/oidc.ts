import { createServer } from "node:http";

import { OAuth2Issuer, OAuth2Service, type MutableToken } from "oauth2-mock-server";

import { listenOnLoopback } from "./loopback.ts";

const CLIENT_ID = "rivalry-tracker";

export type LocalProvider = {
  /** The backend's settings that make it trust this provider. */
  env: { OIDC_ISSUER: string; OIDC_CLIENT_ID: string };
  /** Whom the provider's page signs in from now on. It asks nothing and redirects at once. */
  signInAs: (subject: string) => void;
  /** A signed ID token, valid unless the claims make it otherwise. */
  idToken: (claims: Record<string, unknown>) => Promise<string>;
  /** While true, every request gets a 503. */
  setDown: (isDown: boolean) => void;
  close: () => Promise<void>;
};

/** An OpenID Connect provider on loopback, with discovery, keys and the code flow with PKCE. */
export async function startProvider(): Promise<LocalProvider> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate("RS256");
  const service = new OAuth2Service(issuer);
  const state = { sub: "someone", isDown: false };
  service.on("beforeTokenSigning", ({ payload }: MutableToken) => (payload.sub = state.sub));

  const { url, close } = await listenOnLoopback(
    createServer((request, response) =>
      state.isDown ? response.writeHead(503).end() : service.requestHandler(request, response),
    ),
  );
  issuer.url = url;
  return {
    env: { OIDC_ISSUER: url, OIDC_CLIENT_ID: CLIENT_ID },
    signInAs: (subject) => void (state.sub = subject),
    setDown: (isDown) => void (state.isDown = isDown),
    idToken: (claims) =>
      issuer.buildToken({
        scopesOrTransform: (_header, payload) =>
          Object.assign(payload, { sub: state.sub, aud: CLIENT_ID }, claims),
      }),
    close,
  };
}
