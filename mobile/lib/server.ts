import { API_TIMEOUT_MS, errorReplySchema, type ErrorCode } from "@rivalry/core/api";
import axios from "axios";
import type { z } from "zod";

import { serverUrl } from "@/constants/api";

import { isOffline } from "./connection";

/** `code` is the server's own, or "noServer", "offline" or "notAnswering" where it gave none. */
export class ServerError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null = null,
  ) {
    super(`The server call failed: ${code}`);
  }
}

export function failedWith(error: unknown, ...codes: string[]): error is ServerError {
  return error instanceof ServerError && codes.includes(error.code);
}

/** For `.catch`, where this refusal is an answer and no failure. */
export function nullOn(code: ErrorCode): (error: unknown) => null {
  return (error) => {
    if (failedWith(error, code)) return null;
    throw error;
  };
}

export type Call<Reply> = {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  query?: Record<string, string | undefined>;
  body?: object;
  reply: z.ZodType<Reply>;
};

/** Rejects only with a `ServerError`, which names no address, player or token. */
export async function send<Reply>(call: Call<Reply>, token: string | null = null): Promise<Reply> {
  const baseURL = serverUrl();
  if (baseURL === null) throw new ServerError("noServer");
  if (await isOffline()) throw new ServerError("offline");

  const { status, data } = await axios
    .request<unknown>({
      baseURL,
      method: call.method,
      url: call.path,
      params: call.query,
      data: call.body,
      headers: token === null ? {} : { Authorization: `Bearer ${token}` },
      timeout: API_TIMEOUT_MS,
      validateStatus: () => true,
      withCredentials: false,
    })
    .catch(() => Promise.reject(new ServerError("notAnswering")));

  const reply = status < 300 ? call.reply.safeParse(data) : null;
  if (reply?.success) return reply.data;
  // Anything but our own error, such as a proxy's page, says nothing about the request.
  const refusal = errorReplySchema.safeParse(data).data;
  throw refusal ? new ServerError(refusal.error.code, status) : new ServerError("notAnswering");
}
