import type { FastifyPluginAsync } from "fastify";

import type { Config } from "../config.ts";

const HIDDEN = { schema: { hide: true } };

/** The files by which iOS and Android let the app open this domain's challenge links. */
export const appLinksRouter: FastifyPluginAsync<{ config: Config }> = async (app, { config }) => {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = config;
  if (IOS_APP_ID) {
    app.get("/.well-known/apple-app-site-association", HIDDEN, () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ "/": "/challenge/*" }] }] },
    }));
  }
  if (ANDROID_PACKAGE) {
    app.get("/.well-known/assetlinks.json", HIDDEN, () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
};
