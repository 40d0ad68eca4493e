import Constants from "expo-constants";

import { isExpoGo } from "./expoGo";

type Firebase = typeof import("@react-native-firebase/crashlytics");

const ERRORS_WITH_DETAIL = ["StorageError", "DamagedValueError"];
const MAX_CAUSES = 10;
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
  if (isExpoGo() || Constants.expoConfig?.extra?.hasFirebase !== true) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would throw without it
  return require("@react-native-firebase/crashlytics");
}

/**
 * The kind of the error and of its root cause, and the functions and positions in their stacks. Any
 * word of a message could be a player's name, so no message is kept, and no file's address either.
 */
function anonymous(thrown: unknown): Error {
  const errors = thrown instanceof Error ? [...new Set([thrown, rootCause(thrown)])] : [];
  const title = errors.map(kindOf).join(" caused by ") || "Error";
  // The cause's frames go on top, since Crashlytics groups reports by the first.
  const frames = errors.reverse().flatMap(framesOf);
  return Object.assign(new Error(title), { stack: [title, ...frames].join("\n") });
}

function rootCause(error: Error, depth = 0): Error {
  const { cause } = error;
  return cause instanceof Error && depth < MAX_CAUSES ? rootCause(cause, depth + 1) : error;
}

/** Our storage errors have a `detail`, such as "write" or "settings.meId". It holds no user data. */
function kindOf({ name, detail }: Error & { detail?: unknown }): string {
  const kind = /^[A-Za-z]*Error$/.test(name) ? name : "Error";
  return ERRORS_WITH_DETAIL.includes(name) ? `${kind} (${String(detail)})` : kind;
}

function framesOf({ message, stack = "" }: Error): string[] {
  return stack
    .replace(message, "")
    .split("\n")
    .flatMap((line) => {
      const [frame, caller = "anonymous", row, column] = FRAME.exec(line) ?? [];
      return frame ? [`    at ${caller} (bundle:${row}:${column})`] : [];
    });
}
