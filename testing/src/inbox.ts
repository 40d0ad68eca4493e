import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

export type Mail = { to: string; raw: string };

export type Inbox = {
  /** The backend's settings that send its mail here. */
  env: { SMTP_URL: string; MAIL_FROM: string };
  mails: Mail[];
  /** The code in the newest mail to the address. It is here once the request for it is answered. */
  codeFor: (email: string) => string;
  /** Mail to these addresses is refused. */
  refused: Set<string>;
  /** While true, all mail is put off with a temporary failure. */
  setDown: (isDown: boolean) => void;
  close: () => Promise<void>;
};

/** A real SMTP server on loopback. */
export async function startInbox(): Promise<Inbox> {
  const mails: Mail[] = [];
  const refused = new Set<string>();
  let isDown = false;
  const smtp = new SMTPServer({
    // The package's own certificate has expired.
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_from, _session, done) =>
      done(isDown ? Object.assign(new Error("Try later"), { responseCode: 451 }) : null),
    onRcptTo: ({ address }, _session, done) =>
      done(refused.has(address) ? new Error(`No mailbox for ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, raw })));
      done();
    },
  });
  // A sender that is killed mid-message resets its connection.
  smtp.on("error", () => undefined);
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  const { port } = smtp.server.address() as AddressInfo;
  return {
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "codes@rivalry.test" },
    mails,
    refused,
    setDown: (value) => void (isDown = value),
    codeFor(email) {
      const mail = mails.findLast(({ to }) => to === email.trim().toLowerCase());
      const code = /code is (\d+)/.exec(mail?.raw ?? "")?.[1];
      if (!code) throw new Error(`No code has reached ${email}`);
      return code;
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
