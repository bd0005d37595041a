import { existsSync } from "node:fs";
import path from "node:path";
import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

function findOnPath(program: string): string | undefined {
  return process.env.PATH?.split(path.delimiter)
    .map((folder) => path.join(folder, program))
    .find(existsSync);
}

/** Uses `CHROMIUM_PATH`, else the chromium on the PATH, else Playwright's own. */
export const CHROMIUM_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findOnPath("chromium"),
  // The map needs WebGL, which a machine without a GPU draws in software.
  args: ["--enable-unsafe-swiftshader", "--disable-gpu-compositing", "--disable-quic"],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "Europe/Vienna",
} satisfies BrowserContextOptions;
