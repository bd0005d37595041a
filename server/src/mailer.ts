import { createTransport, type SendMailOptions } from "nodemailer";
import type { Settings } from "./settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** A POST to it stops such mail, which lets a mail app offer that in one click (RFC 8058). */
  unsubscribeUrl?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Short enough that the caller hears of a dead mail server before the app stops waiting.
const TIMEOUTS_MS = { connectionTimeout: 5000, greetingTimeout: 8000, socketTimeout: 10_000 };

function unsubscribeHeaders(url: string): SendMailOptions["headers"] {
  return {
    // Left on one line, since some mail apps do not read it folded.
    "List-Unsubscribe": { prepared: true, value: `<${url}>` },
    "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    "Auto-Submitted": "auto-generated",
  };
}

/** Null when mail is not set up. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport({ url: SMTP_URL, ...TIMEOUTS_MS }, { from: MAIL_FROM });
  return {
    async send({ to, subject, text, unsubscribeUrl }) {
      const headers = unsubscribeUrl ? unsubscribeHeaders(unsubscribeUrl) : {};
      await transport.sendMail({ to: { name: "", address: to }, subject, text, headers });
    },
  };
}
