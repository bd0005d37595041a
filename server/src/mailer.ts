import { createTransport } from "nodemailer";
import type { Settings } from "./settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Short enough that the caller hears of a dead mail server before the app stops waiting.
const TIMEOUTS_MS = { connectionTimeout: 5000, greetingTimeout: 8000, socketTimeout: 10_000 };

/** Null when mail is not set up. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport({ url: SMTP_URL, ...TIMEOUTS_MS }, { from: MAIL_FROM });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ to: { name: "", address: to }, subject, text });
    },
  };
}
