import type { Session } from "@rivalry/core/api";
import { create } from "zustand";

import { ServerError, failedWith, send, type Call } from "@/lib/server";
import { loadToken, storeToken } from "@/lib/tokenStorage";

import { useTracker } from "../store";
import { SaveError, transact, type Draft } from "../transact";
import { calls } from "./calls";

/** `token` is undefined until secure storage has been read. */
export const useAccount = create<{ token?: string | null }>(() => ({}));

export function isSignedIn({ token } = useAccount.getState()): boolean {
  return typeof token === "string";
}

export function useIsSignedIn(): boolean {
  return useAccount(isSignedIn);
}

/** False until the stored token has been read, so that no notice flashes at launch. */
export function useIsSignedOut(): boolean {
  return useAccount(({ token }) => token === null);
}

/** Waits for the stored token, which is read on first use. */
export async function currentToken(): Promise<string | null> {
  if (useAccount.getState().token === undefined) {
    const stored = await loadToken().catch(() => null);
    // The iOS keychain outlives the app, and a fresh install must start signed out.
    const token = useTracker.getState().sharing.account === "signedIn" ? stored : null;
    useAccount.setState((state) => (state.token === undefined ? { token } : state));
  }
  return useAccount.getState().token ?? null;
}

export type Sender = <Reply>(call: Call<Reply>) => Promise<Reply>;

/** Makes calls as the present account, and refuses them once the phone has left that account. */
export async function accountSender(): Promise<Sender> {
  const token = await currentToken();
  const isCurrent = (): boolean => token !== null && useAccount.getState().token === token;
  return async (call) => {
    if (!isCurrent()) throw new ServerError("signedOut");
    const reply = await send(call, token).catch(async (error: unknown) => {
      if (failedWith(error, "signedOut") && isCurrent()) await dropToken();
      throw error;
    });
    if (!isCurrent()) throw new ServerError("signedOut");
    return reply;
  };
}

export const sendSignedIn: Sender = async (call) => (await accountSender())(call);

export async function signIn(call: Call<Session>): Promise<void> {
  const { token, userId } = await send(call);
  await storeToken(token).catch((cause: unknown) => {
    throw new SaveError("The token could not be stored", { cause });
  });
  await transact((draft) => markSignedIn(draft, userId));
  useAccount.setState({ token });
}

export function markSignedIn({ sharing }: Draft, userId: string): void {
  sharing.account = "signedIn";
  if (!sharing.userIds.includes(userId)) sharing.userIds.push(userId);
}

/** Local data stays. It works offline too, and the forgotten session then expires by itself. */
export async function signOut(): Promise<void> {
  // Together, so that no poll marks the phone as signed in between the two.
  await Promise.all([
    revokeToken(),
    transact(({ sharing }) => {
      sharing.account = "signedOut";
      sharing.challenges = sharing.challenges.filter((one) => "rivalryId" in one && one.rivalryId);
    }),
  ]);
}

export async function revokeToken(): Promise<void> {
  const { token } = useAccount.getState();
  await dropToken();
  if (token) send(calls.signOut(), token).catch(() => undefined);
}

async function dropToken(): Promise<void> {
  useAccount.setState({ token: null });
  // A token that stays behind has ended on the server, or is ignored at the next launch.
  await storeToken(null).catch(() => undefined);
}
