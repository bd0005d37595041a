import type { Page } from "@playwright/test";
import type { Mailbox } from "@/dev/mailbox";
import { testEmail } from "@/dev/testLogins";
import { button } from "./fixtures";

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();
export const choose = (page: Page, name: string) =>
  page.getByRole("radio", { name, exact: true }).click();

/** On the sign-in screen, as someone with no account yet. */
export async function signUp(page: Page, mailbox: Mailbox, handle: string) {
  const codeField = page.getByLabel("Code", { exact: true });
  await page.getByLabel("Email", { exact: true }).fill(testEmail(handle));
  await button(page, "Email me a code").click();
  await codeField.waitFor();
  await codeField.fill(mailbox.latestCode(testEmail(handle)));
  await button(page, "Continue").click();
  await page.getByLabel("Handle").fill(handle);
  await button(page, "Start foraging").click();
}
