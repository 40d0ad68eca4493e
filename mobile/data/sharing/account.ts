import { create } from "zustand";

import { ServerError, failedWith, send, type Call } from "@/lib/server";
import { loadToken, storeToken } from "@/lib/tokenStorage";

import { useTracker } from "../store";
import { SaveError, transact } from "../transact";
import { calls } from "./calls";
import { changeSharing } from "./document";

/** `token` is undefined until secure storage has been read. */
export const useAccount = create<{ token: string | null | undefined }>(() => ({
  token: undefined,
}));

export function isSignedIn({ token } = useAccount.getState()): boolean {
  return typeof token === "string";
}

export function useIsSignedIn(): boolean {
  return useAccount(isSignedIn);
}

/** Waits for the stored token, which is read on first use. */
export async function currentToken(): Promise<string | null> {
  if (useAccount.getState().token === undefined) {
    const stored = await loadToken().catch(() => null);
    // The iOS keychain outlives the app, and a fresh install must start signed out.
    const isOurs = useTracker.getState().sharing.account === "signedIn";
    const token = isOurs ? stored : null;
    useAccount.setState((state) => (state.token === undefined ? { token } : state));
  }
  return useAccount.getState().token ?? null;
}

/** Has the token read again when the data is next opened, as another tab may change it. */
export function releaseToken(): void {
  useAccount.setState({ token: undefined });
}

export type Sender = <Reply>(call: Call<Reply>) => Promise<Reply>;

/** Makes calls as the present account, and refuses them once the phone has left that account. */
export async function accountSender(): Promise<Sender> {
  const token = await currentToken();
  const isCurrent = (): boolean => token !== null && useAccount.getState().token === token;
  return async (call) => {
    if (!isCurrent()) throw new ServerError("signedOut");
    try {
      const reply = await send(call, token);
      if (!isCurrent()) throw new ServerError("signedOut");
      return reply;
    } catch (error) {
      if (failedWith(error, "signedOut") && isCurrent()) await dropToken();
      throw error;
    }
  };
}

export const sendSignedIn: Sender = async (call) => (await accountSender())(call);

/** Takes a call that ends in a session. */
export async function signIn(call: Call<{ token: string }>): Promise<void> {
  const { token } = await send(call);
  await storeToken(token).catch((cause: unknown) => {
    throw new SaveError("The token could not be stored", { cause });
  });
  await transact((draft) => changeSharing(draft, { account: "signedIn" }));
  useAccount.setState({ token });
}

/** Local data stays. It works offline too, and the forgotten session then expires by itself. */
export async function signOut(): Promise<void> {
  // Together, so that no poll marks the phone as signed in between the two.
  await Promise.all([
    revokeToken(),
    transact((draft) => changeSharing(draft, { account: "signedOut", waiting: [] })),
  ]);
}

export async function revokeToken(): Promise<void> {
  const { token } = useAccount.getState();
  await dropToken();
  if (token) send(calls.signOut(), token).catch(() => undefined);
}

export async function dropToken(): Promise<void> {
  useAccount.setState({ token: null });
  // A token that stays behind has ended on the server, or is ignored at the next launch.
  await storeToken(null).catch(() => undefined);
}
