import { afterAll, afterEach, beforeAll, expect, vi } from "vitest";
import { startMailbox, type Mailbox } from "@/dev/mailbox";
import {
  createScratchDatabase,
  startScratchPostgres,
  type ScratchPostgres,
} from "@/dev/scratchPostgres";
import { startServerProcess, type ServerProcess } from "@/dev/serverProcess";
import { signInByMail } from "./mailSignIn";
import { scratchFolders } from "./scratch";

export const PATIENTLY = { timeout: 120_000, interval: 100 };

/** What a file needs to test real `plumward serve` processes: mail, PostgreSQL and clean-up. */
export function realServers() {
  const newFolder = scratchFolders();
  const running: ServerProcess[] = [];
  const rig = {
    mailbox: undefined as Mailbox,
    postgres: undefined as ScratchPostgres,

    /** The settings of a new, empty installation. */
    async installation(engine: "embedded" | "PostgreSQL") {
      return {
        DATA_DIR: newFolder(),
        DATABASE_URL: engine === "embedded" ? "" : await createScratchDatabase(rig.postgres.url),
        SMTP_URL: rig.mailbox.smtpUrl,
        MAIL_FROM: "hello@plumward.test",
      };
    },

    async serve(settings, command?: string) {
      const server = await startServerProcess(settings, command);
      running.push(server);
      let log = server.startLog.join("\n");
      server.child.stdout.on("data", (text) => (log += text));
      const logs = (text: string) => vi.waitFor(() => expect(log).toContain(text), PATIENTLY);
      return { ...server, logs };
    },

    signIn: (url: string, handle: string) => signInByMail(url, rig.mailbox, handle),
  };

  beforeAll(async () => {
    rig.mailbox = await startMailbox();
    rig.postgres = await startScratchPostgres();
  });
  afterEach(() => Promise.all(running.splice(0).map((server) => server.stop("SIGKILL"))));
  afterAll(async () => {
    rig.postgres.remove();
    await rig.mailbox.close();
  });
  return rig;
}
