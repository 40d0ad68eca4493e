import Constants from "expo-constants";
import fc from "fast-check";

import { serverUrl } from "@/constants/api";
import { appLinkTo, routeForLink } from "@/lib/links";

const SEEDED = { seed: 22, numRuns: 1_000 };
const ID = "k3Jd-9sL_a0Zx7Qw2Er5Ty";
const ids = fc.stringMatching(/^[\w-]{22}$/);
const open = (path, initial = false) => routeForLink({ path, initial });

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare" },
}));

describe("reading a link", () => {
  test("finds the challenge in every form of link, whatever follows it", () => {
    const bases = ["https://rivals.test", "http://127.0.0.1:8080", "exp://127.0.0.1:8081/--", ""];
    const tails = fc.oneof(
      fc.constantFrom("", "/", ".", "),"),
      fc.string({ unit: "binary" }).map((text) => `?${text}`),
      fc.string({ unit: "binary" }).map((text) => `#${text}`),
    );
    fc.assert(
      fc.property(ids, fc.constantFrom(...bases), tails, (id, base, tail) => {
        expect(open(`${base}/challenge/${id}${tail}`)).toBe(`/challenge/${id}`);
        expect(open(appLinkTo(id) + tail)).toBe(`/challenge/${id}`);
      }),
      SEEDED,
    );
  });

  test("takes a damaged challenge link to Challenge Accept and nowhere else", () => {
    const pieces = ["/", "..", "%", "%2F", "%00", "+", "\\", "settings", ID, ID.slice(1), "\ud800"];
    const piece = fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: "binary" }));
    const starts = fc.constantFrom("https://rivals.test", "rivalrytracker:/", "https://[", "");
    fc.assert(
      fc.property(starts, fc.array(piece), (start, rest) => {
        const route = open(`${start}/challenge/${rest.join("")}`);
        expect(route).toMatch(/^\/challenge\/([\w-]{22}|broken)$/);
      }),
      SEEDED,
    );
  });

  test("passes any other text on, cut to a bounded length", () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: "binary" }), fc.webUrl()), (text) => {
        expect(open(text)).toBe(text);
      }),
      SEEDED,
    );
    expect(open(`/guide/${"x".repeat(1e6)}`)).toHaveLength(2_048);
  });

  test("keeps the provider's reply from the router", () => {
    const reply = "rivalrytracker://provider-return?code=abc&state=def";
    expect([open(reply), open(reply, true)]).toEqual([null, "/"]);
  });
});

describe("the server's address", () => {
  afterEach(() => {
    globalThis.__DEV__ = true;
    delete process.env.EXPO_PUBLIC_API_URL;
  });

  test.each([
    ["https://rivals.test", "https://rivals.test"],
    ["http://rivals.test", null],
    ["", null],
  ])("in a release, %j gives %j", (setting, expected) => {
    globalThis.__DEV__ = false;
    process.env.EXPO_PUBLIC_API_URL = setting;
    expect(serverUrl()).toBe(expected);
  });

  test("in development is the computer that runs Metro", () => {
    Constants.expoConfig = { hostUri: "127.0.0.2:8081" };
    expect(serverUrl()).toBe("http://127.0.0.2:8080");
  });
});
