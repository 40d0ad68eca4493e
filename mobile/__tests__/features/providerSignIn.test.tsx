import Constants from "expo-constants";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { holdClock } from "../support/clock";
import { axios, keychain, launch, screen, server, tap } from "../support/server";

// The library's own flow runs against the local provider. Only the phone's browser is faked.
jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => {
  const { createHash, randomFillSync } = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    getRandomValues: (array) => randomFillSync(array),
    digestStringAsync: async (_, text) => createHash("sha256").update(text).digest("base64"),
  };
});

const GOOGLE = "https://accounts.google.com";
const APP_ID = "com.example.rivalry";
const HTTPS_SERVER = "https://rivals.test";
let localIssuer, changeOffer;

beforeAll(() => {
  Object.assign(Constants.expoConfig, {
    ios: { bundleIdentifier: APP_ID },
    android: { package: APP_ID },
  });
  // The local provider answers for Google, and the local server for one on HTTPS.
  globalThis.fetch = async (address, { method, headers, body }) => {
    const url = localIssuer + new URL(address).pathname;
    const { data } = await axios.request({ url, method, headers, data: body });
    return { headers: new Map(), json: async () => data };
  };
  axios.interceptors.request.use((request) => ({ ...request, baseURL: server.url }));
  axios.interceptors.response.use((reply) => {
    if (!reply.data?.nonce) return reply;
    localIssuer = reply.data.issuer;
    return { ...reply, data: { ...reply.data, ...changeOffer(reply.data) } };
  });
});

beforeEach(() => {
  changeOffer = () => ({});
});

/** The provider's page redirects at once. `tamper` may change the link that comes back. */
function browserReturns(tamper = (url) => url) {
  openAuthSessionAsync.mockImplementation(async (url) => {
    const { headers } = await axios.get(url, { maxRedirects: 0, validateStatus: null });
    return { type: "success", url: tamper(headers.location) };
  });
}

const asked = () => Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

async function expectSignedIn() {
  expect(screen).toHavePathname("/settings");
  const [token] = keychain.values();
  expect((await server.request("GET /me/shared", { token })).status).toBe(200);
}

async function tryProvider() {
  await launch("/settings");
  await tap("Sign in");
  await tap("provider-sign-in");
}

test("the provider signs in, and is asked for no name or address", async () => {
  browserReturns();
  await tryProvider();
  await expectSignedIn();
  expect(asked()).toMatchObject({
    scope: "openid",
    redirect_uri: expect.stringMatching(/^\w+:\/\/provider-return$/),
  });
});

test.each([
  ["any provider", {}, "openid"],
  ["Google", { issuer: GOOGLE }, "openid email"],
])("with %s, a platform's own client gets its reply at the app's id", async (_, more, scope) => {
  changeOffer = ({ clientId }) => ({
    clientId: "web",
    nativeClientIds: { ios: "other", android: "other", [Platform.OS]: clientId },
    ...more,
  });
  browserReturns();
  await tryProvider();
  await expectSignedIn();
  expect(asked()).toMatchObject({
    scope,
    redirect_uri: `${APP_ID}:/provider-return`,
    code_challenge_method: "S256",
  });
});

describe("Google's web client", () => {
  beforeEach(() => {
    changeOffer = () => ({ issuer: GOOGLE });
  });

  if (Platform.OS === "android") {
    test("returns the ID token through an app link", async () => {
      process.env.EXPO_PUBLIC_API_URL = HTTPS_SERVER;
      openAuthSessionAsync.mockImplementation(async () => {
        const { nonce, state, redirect_uri } = asked();
        const signing = server.idToken({ nonce });
        holdClock(signing);
        return { type: "success", url: `${redirect_uri}#state=${state}&id_token=${await signing}` };
      });
      await tryProvider();
      await expectSignedIn();
      expect(asked()).toMatchObject({
        response_type: "id_token",
        redirect_uri: `${HTTPS_SERVER}/provider-return`,
      });
      expect(Object.keys(asked()).join()).not.toContain("code_challenge");
    });
  }

  test("is not offered where no app link could bring its reply", async () => {
    await launch("/sign-in");
    expect(await server.takeCalls()).toEqual(["GET /auth/provider"]);
    expect(screen.getByTestId("email-input")).toBeOnTheScreen();
    expect(screen.queryByTestId("provider-sign-in")).toBeNull();
  });
});

test("a reply to some other request signs no one in", async () => {
  browserReturns((url) => url.replace("state=", "state=x"));
  await tryProvider();
  expect(screen.getByText(/The provider could not sign you in/)).toBeOnTheScreen();
  expect(keychain.size).toBe(0);
});

test("closing the provider's page is no error", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  await tryProvider();
  expect(screen).toHavePathname("/sign-in");
  expect(screen.queryByRole("alert")).toBeNull();
});
