import Constants from "expo-constants";

import { reportCrash, startCrashReports } from "@/lib/crashReports";

const mockSent = [];
jest.mock("expo-constants", () => ({ ExecutionEnvironment: { StoreClient: "storeClient" } }));
// Like the real module, it puts a handler of its own in place when it is first used.
jest.mock("@react-native-firebase/crashlytics", () => {
  let instance = null;
  return {
    recordError: (_, error) => mockSent.push(error),
    getCrashlytics() {
      if (!instance) globalThis.ErrorUtils.setGlobalHandler((error) => mockSent.push(error));
      return (instance ??= {});
    },
  };
});

const PRIVATE = /otter|example|player=/i;
const sentText = () =>
  mockSent.map((error) => JSON.stringify(error, Object.getOwnPropertyNames(error))).join();

function revealingError() {
  const message = "otter@example.com could not read ?player=Moss%20Otter\n    at Otter (x:1:2)";
  return Object.assign(new TypeError(message, { cause: "Moss Otter" }), {
    config: { url: "https://example.com/?player=Moss%20Otter" },
    stack: [
      `TypeError: ${message}`,
      "    at saveReading (address at /Users/otter/main.jsbundle:1:20345)",
      "    at http://example.com/index.bundle?player=Otter:77:9",
    ].join("\n"),
  });
}

beforeEach(() => {
  mockSent.length = 0;
  Object.assign(Constants, {
    executionEnvironment: "bare",
    expoConfig: { extra: { hasFirebase: true } },
  });
});

test.each([
  ["a build without Firebase's files", { expoConfig: { extra: { hasFirebase: false } } }],
  ["Expo Go", { executionEnvironment: "storeClient" }],
])("%s reports nothing and leaves the error handler alone", (_, build) => {
  Object.assign(Constants, build);
  const handler = ErrorUtils.getGlobalHandler();
  startCrashReports();
  reportCrash(new Error("lost"));
  expect([mockSent, ErrorUtils.getGlobalHandler()]).toEqual([[], handler]);
});

test("an uncaught error is reported without its message, in a release and in development", () => {
  const showError = jest.fn();
  ErrorUtils.setGlobalHandler(showError);
  startCrashReports();
  for (const isDevelopment of [false, true]) {
    globalThis.__DEV__ = isDevelopment;
    ErrorUtils.getGlobalHandler()(revealingError(), true);
    ErrorUtils.getGlobalHandler()("Moss Otter", true);
  }
  expect(mockSent).toHaveLength(4);
  expect(sentText()).not.toMatch(PRIVATE);
  expect(showError).toHaveBeenLastCalledWith("Moss Otter", true);
});

test("a report holds the kind of error and its place in the code, and nothing else", () => {
  reportCrash(revealingError());
  expect(mockSent[0].stack).toBe(
    "TypeError\n    at saveReading (bundle:1:20345)\n    at anonymous (bundle:77:9)",
  );
  expect(sentText()).not.toMatch(PRIVATE);
});

test("a storage error is reported with what failed, and with its root cause", () => {
  const cause = new Error("Moss Otter", { cause: revealingError() });
  const error = Object.assign(new Error("Moss Otter", { cause }), {
    name: "DamagedValueError",
    detail: "settings.meId",
    stack: "Error: Moss Otter\n    at read (x:3:4)",
  });
  reportCrash(error);
  expect(mockSent[0].stack.split("\n    at ")).toEqual([
    "DamagedValueError (settings.meId) caused by TypeError",
    "saveReading (bundle:1:20345)",
    "anonymous (bundle:77:9)",
    "read (bundle:3:4)",
  ]);
});

test("a library's own detail is dropped, and a cause that loops does no harm", () => {
  const error = Object.assign(revealingError(), { detail: "Otter" });
  reportCrash(Object.assign(error, { cause: error }));
  expect(mockSent[0].message).toBe("TypeError");
  expect(sentText()).not.toMatch(PRIVATE);
});
