import { authApi } from "@/core/api/auth";
import { button, expect, openAs, test, text } from "./fixtures";

test("a wrong code and a taken handle each get a message under the field", async ({
  page,
  server,
}) => {
  await server.forager("bramble");
  await page.goto("/sign-in");
  await page.getByLabel("Email", { exact: true }).fill("New@plumward.test");
  await button(page, "Email me a code").click();

  const codeField = page.getByLabel("Code", { exact: true });
  await codeField.waitFor();
  const code = server.mailbox.latestCode("new@plumward.test");
  await codeField.fill(code === "000000" ? "000001" : "000000");
  await button(page, "Continue").click();
  await expect(text(page, "That code is wrong")).toBeVisible();
  await codeField.fill(code);
  await button(page, "Continue").click();

  await page.getByLabel("Handle").fill("Bramble");
  await button(page, "Start foraging").click();
  await expect(text(page, "That handle is taken.")).toBeVisible();
  await page.getByLabel("Handle").fill("sloe_walker");
  await button(page, "Start foraging").click();
  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();
});

test("locked out by a stranger, one signs in by the mailed link, which asks first and replaces no sign-in", async ({
  page,
  server,
}) => {
  const email = "new+plums@plumward.test";
  for (let count = 0; count < 5; count++)
    await server.guest.call(authApi.requestCode, { body: { email } });
  await page.goto("/sign-in");
  await page.getByLabel("Email", { exact: true }).fill(email);
  await button(page, "Email me a code").click();
  await expect(text(page, "Sign in with the link")).toBeVisible();

  const link = server.mailbox.latestLink(email);
  await openAs(page, await server.forager("bramble"), link);
  await expect(text(page, `The link is for ${email}.`)).toBeVisible();
  await button(page, "Sign out").click();
  await button(page, "Yes, sign me in").waitFor();
  await page.reload();
  await expect(text(page, email)).toBeVisible();
  await button(page, "Yes, sign me in").dblclick();
  await page.getByLabel("Handle").fill("sloe_walker");
  expect(page.url()).not.toContain("secret");
  await button(page, "Start foraging").click();
  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();
});
