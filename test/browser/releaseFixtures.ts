import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { installRelease } from "@/dev/installedRelease";
import { startMailbox, type Mailbox } from "@/dev/mailbox";
import { dataDirWithRegion } from "@/dev/preparedRegions";
import { startServerProcess } from "@/dev/serverProcess";
import { releaseWebBuild } from "@/dev/webBuild";
import { apiClient, type ApiClient } from "../support/apiClient";
import { signInByMail } from "../support/mailSignIn";
import { test as base } from "./fixtures";

interface Release {
  url: string;
  /** The web build that is being served. */
  webFolder: string;
  mailbox: Mailbox;
  guest: ApiClient;
  forager(handle: string): ReturnType<typeof signInByMail>;
}

/** The release's own web build, served by a real `plumward serve`. No stand-in is in either. */
export const test = base.extend<{ release: Release }, { webBuild: string }>({
  // Exported only for the tests that need it, and outside their time.
  webBuild: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    async ({}, provide) => provide(await releaseWebBuild()),
    { scope: "worker", timeout: 0 },
  ],
  release: async ({ webBuild, extract }, provide) => {
    const folder = fs.mkdtempSync(path.join(tmpdir(), "plumward-release-"));
    const DATA_DIR = path.join(folder, "data");
    if (extract) fs.cpSync(await dataDirWithRegion(extract), DATA_DIR, { recursive: true });
    const mailbox = await startMailbox();
    const { url, stop } = await startServerProcess(
      {
        DATA_DIR,
        SMTP_URL: mailbox.smtpUrl,
        MAIL_FROM: "hello@plumward.test",
      },
      installRelease(folder, webBuild),
    );
    await provide({
      url,
      webFolder: path.join(folder, "dist/web"),
      mailbox,
      guest: apiClient(url),
      forager: (handle) => signInByMail(url, mailbox, handle),
    });
    await Promise.all([stop(), mailbox.close()]);
    fs.rmSync(folder, { recursive: true });
  },
  serviceWorkers: "allow",
  baseURL: ({ release }, provide) => provide(release.url),
});

/** Waits until the browser holds the whole app, and so can start it with no network. */
export async function appIsInstalled(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
}
