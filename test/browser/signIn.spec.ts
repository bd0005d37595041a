import { button, expect, test, text } from "./fixtures";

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
