import { describe, expect, it } from "vitest";

import { readConfig } from "../src/config.ts";

const PRODUCTION = {
  NODE_ENV: "production",
  SECRET_KEY: "k".repeat(32),
  SMTP_URL: "smtps://user:password@mail.test",
  MAIL_FROM: "Rivalry Tracker <codes@rivals.test>",
  PUBLIC_URL: "https://rivals.test",
  TRUST_PROXY: "loopback",
};

describe("the settings", () => {
  it("need nothing on one's own machine, and stay on loopback", () => {
    expect(readConfig({ PORT: "", DATABASE_URL: "" })).toEqual({
      PORT: 8080,
      HOST: "127.0.0.1",
      DATA_DIR: ".data",
      HISCORES_URL: "https://secure.runescape.com",
      WEB_APP: true,
      isProduction: false,
    });
  });

  it("leave the browser build off in production unless it is asked for", () => {
    expect(readConfig(PRODUCTION).WEB_APP).toBe(false);
    expect(readConfig({ ...PRODUCTION, WEB_APP: "on" }).WEB_APP).toBe(true);
  });

  it("let an operator say that no proxy is to be believed", () => {
    expect(readConfig({ ...PRODUCTION, TRUST_PROXY: "none" }).TRUST_PROXY).toEqual([]);
  });

  it.each([
    ["SECRET_KEY", ""],
    ["SECRET_KEY", "too-brief"],
    ["SMTP_URL", ""],
    ["MAIL_FROM", ""],
    ["PUBLIC_URL", ""],
    ["PUBLIC_URL", "http://rivals.test"],
    ["PORT", "eighty"],
    ["DATABASE_URL", "mysql://user:password@db.test"],
    ["OIDC_ISSUER", "https://id.test"],
    ["OIDC_IOS_CLIENT_ID", "for-ios"],
    ["TRUST_PROXY", ""],
    ["TRUST_PROXY", "true"],
    ["WEB_APP", "perhaps"],
  ])("refuse %s=%s by name, without quoting it", (name, value) => {
    const read = () => readConfig({ ...PRODUCTION, [name]: value });
    expect(read).toThrow(name);
    if (value) expect(read).not.toThrow(value);
  });
});
