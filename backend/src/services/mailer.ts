import { API_TIMEOUT_MS, CODE_LIFETIME_MS } from "@rivalry/core/api";
import { MINUTE_MS } from "@rivalry/core/time";
import { createTransport } from "nodemailer";

import { Refusal } from "../errors.ts";

export type SendCode = (email: string, code: string) => Promise<void>;

const SMTP_TIMEOUT_MS = 0.8 * API_TIMEOUT_MS;

/** For someone who runs the server for themselves, with no mail sender. */
export const printCode: SendCode = async (_email, code) => {
  console.log(`Sign-in code: ${code}`);
};

export function smtpMailer(url: string, from: string): SendCode {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (to, code) => {
    const text = [
      `Your sign-in code is ${code}`,
      `It works once, for ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
      "If you did not ask for it, ignore this message. We do not keep your address.",
    ].join("\n\n");
    try {
      await transport.sendMail({ from, to, subject: "Your Rivalry Tracker code", text });
    } catch (error) {
      // A mail server's refusal quotes the address, so only its kind may reach the log.
      const { code: kind, responseCode = "" } = error as { code?: string; responseCode?: number };
      const cause = `SMTP ${kind} ${responseCode}`;
      throw new Refusal("unavailable", { message: "The code could not be sent", cause });
    }
  };
}
