import { router } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";

import { currentToken, isSignedIn } from "@/data/sharing/account";
import { failedWith } from "@/lib/server";

const callers: ((isSignedIn: boolean) => void)[] = [];

/** Lays Sign In over the screen, and answers once it has gone again. */
export function askToSignIn(): Promise<boolean> {
  router.navigate("/sign-in");
  return new Promise((resolve) => callers.push(resolve));
}

export function answerCallers(): void {
  callers.splice(0).forEach((answer) => answer(isSignedIn()));
}

/** Does what the user asked for, by way of Sign In where that is needed. Null where they decline. */
export async function withSignIn<T>(action: () => Promise<T>): Promise<T | null> {
  if ((await currentToken()) === null && !(await askToSignIn())) return null;
  try {
    return await action();
  } catch (error) {
    if (failedWith(error, "signedOut")) return withSignIn(action);
    throw error;
  }
}

/** In the browser's popup, this also hands the provider's reply to the page that opened it. */
export function isSignInPopup(): boolean {
  return maybeCompleteAuthSession().type === "success";
}
