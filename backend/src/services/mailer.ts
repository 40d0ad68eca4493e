import { API_TIMEOUT_MS, CODE_LIFETIME_MS } from "@rivalry/core/api";
import { MINUTE_MS } from "@rivalry/core/time";
import { createTransport } from "nodemailer";

import { ApiError } from "../errors.ts";

export type SendCode = (email: string, code: string) => Promise<void>;

type SmtpError = { code?: string; command?: string; responseCode?: number; response?: string };

const SMTP_TIMEOUT_MS = 0.8 * API_TIMEOUT_MS;
const BAD_ADDRESS_CODES = [501, 550, 551, 553, 556];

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
      const failure = error as SmtpError;
      const cause = `SMTP ${failure.code} ${failure.responseCode ?? ""}`;
      throw new ApiError(isAddressRefused(failure) ? "mailRefused" : "mailDown", { cause });
    }
  };
}

/** A status of 5.7.x is about policy, such as a sender who may not relay, and not about the address. */
function isAddressRefused({ command, responseCode = 0, response = "" }: SmtpError): boolean {
  return (
    command === "RCPT TO" &&
    BAD_ADDRESS_CODES.includes(responseCode) &&
    !/^\d+[ -]5\.7\./.test(response)
  );
}
