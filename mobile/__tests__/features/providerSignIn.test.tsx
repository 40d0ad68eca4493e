import { openAuthSessionAsync } from "expo-web-browser";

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

beforeAll(() => {
  globalThis.fetch = async (url, { method, headers, body }) => {
    const { data } = await axios.request({ url, method, headers, data: body });
    return { headers: new Map(), json: async () => data };
  };
});

/** The provider's page redirects at once. `tamper` may change the link that comes back. */
function browserReturns(tamper = (url) => url) {
  openAuthSessionAsync.mockImplementation(async (url) => {
    const { headers } = await axios.get(url, { maxRedirects: 0, validateStatus: null });
    return { type: "success", url: tamper(headers.location) };
  });
}

async function tryProvider() {
  await launch("/settings");
  await tap("Sign in");
  await tap("provider-sign-in");
}

test("the provider signs in, and is asked for no name or address", async () => {
  browserReturns();
  await tryProvider();
  expect(screen).toHavePathname("/settings");
  const [token] = keychain.values();
  expect((await server.request("GET /me/shared", { token })).status).toBe(200);
  expect(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get("scope")).toBe("openid");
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
