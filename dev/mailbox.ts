import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import type { Mail } from "@/server/src/mailer";

/** A real SMTP server on loopback that keeps what it is sent. */
export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  mails: (Mail & { headers: Record<string, string> })[];
  latestCode(email: string): string | undefined;
  latestLink(email: string): string | undefined;
  close(): Promise<void>;
}

export async function startMailbox(port: number = 0): Promise<Mailbox> {
  const mails: Mailbox["mails"] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const { subject = "", text = "", headers } = await PostalMime.parse(await buffer(stream));
      mails.unshift({
        to: session.envelope.rcptTo[0].address,
        subject,
        text,
        headers: Object.fromEntries(headers.map(({ key, value }) => [key, value])),
      });
      done();
    },
  });
  await once(smtp.listen(port, "127.0.0.1"), "listening");
  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    latestCode: (email) => mails.find(({ to }) => to === email)?.subject.match(/\d{6}/)?.[0],
    latestLink: (email) => mails.find(({ to }) => to === email)?.text.match(/^http\S+/m)?.[0],
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
