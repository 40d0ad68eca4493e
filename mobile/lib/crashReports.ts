import Constants, { ExecutionEnvironment } from "expo-constants";

type Firebase = typeof import("@react-native-firebase/crashlytics");

const FRAME = /^\s+at (?:([\w$.<>?]+) \()?.*:(\d+):(\d+)\)?$/;

/** Crashlytics would send an uncaught error's message, so our handler goes in front of its own. */
export function startCrashReports(): void {
  const firebase = loadFirebase();
  if (!firebase) return;

  const showError = ErrorUtils.getGlobalHandler();
  firebase.getCrashlytics();
  const reportAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (!__DEV__) return reportAndCrash(anonymous(error), isFatal);
    // A developer needs the message, and a development build shows it without crashing.
    reportCrash(error);
    showError(error, isFatal);
  });
}

export function reportCrash(error: unknown): void {
  const firebase = loadFirebase();
  firebase?.recordError(firebase.getCrashlytics(), anonymous(error));
}

/** Null unless this is a build that was made with Firebase's files; any other lacks the module. */
function loadFirebase(): Firebase | null {
  const isExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  if (isExpoGo || Constants.expoConfig?.extra?.hasFirebase !== true) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would throw without it
  return require("@react-native-firebase/crashlytics");
}

/**
 * The kind of error, and the functions and positions in its stack. Any word of a message could be a
 * player's name, so no message is kept, and no file's address either.
 */
function anonymous(error: unknown): Error {
  const { name = "", message = "", stack = "" } = error instanceof Error ? error : {};
  const kind = /^[A-Za-z]*Error$/.test(name) ? name : "Error";
  const frames = stack
    .replace(message, "")
    .split("\n")
    .flatMap((line) => {
      const [frame, caller = "anonymous", row, column] = FRAME.exec(line) ?? [];
      return frame ? [`    at ${caller} (bundle:${row}:${column})`] : [];
    });
  return Object.assign(new Error(kind), { stack: [kind, ...frames].join("\n") });
}
