import { harvestsOf } from "../support/harvestActs";
import { me } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { choose, openTab } from "./userSteps";

test.use({ locale: "de-DE" });

test("the app follows the device until another language is chosen, which outlives a reload", async ({
  page,
  server,
}) => {
  const forager = await server.forager();
  async function expectLanguage(language: string, settings: string) {
    await expect(page.getByRole("heading", { name: settings })).toBeVisible();
    await expect(page.locator("html")).toHaveAttribute("lang", language);
    await expect.poll(async () => (await me(forager)).language).toBe(language);
  }

  await openAs(page, forager, "/settings");
  await expectLanguage("de", "Einstellungen");
  await button(page, /^Sprache/).click();
  await text(page, "Français").click();
  await expectLanguage("fr", "Réglages");
  await page.reload();
  await expectLanguage("fr", "Réglages");

  await button(page, /^Langue/).click();
  await text(page, "Comme l’appareil (Deutsch)").click();
  await expectLanguage("de", "Einstellungen");
  await button(page, "Zurück").click();
  await expect(page.getByRole("tab", { name: "Karte" })).toBeVisible();
  await expect(button(page, "Eintragen")).toBeVisible();
});

test("a German device reads and shows 1,234 kg as a little over one, in English too", async ({
  page,
  server,
}) => {
  const forager = await server.forager();
  await openAs(page, forager, "/harvest/new");
  await choose(page, "Pflaume");
  await choose(page, "kg");
  await page.getByRole("textbox", { name: "Menge" }).fill("1.234");
  await button(page, "Ernte speichern").click();
  await expect(text(page, "Meinst du 1,234 oder 1234?")).toBeVisible();
  await page.getByRole("textbox", { name: "Menge" }).fill("1,234");
  await button(page, "Ernte speichern").click();
  await expect.poll(() => harvestsOf(forager)).toMatchObject([{ quantity: 1.234, unit: "kg" }]);
  await openTab(page, "Ernten");
  await expect(page.getByRole("group", { name: /geerntet$/ })).toContainText("1,234 kg");

  await page.goto("/settings");
  await button(page, /^Sprache/).click();
  await text(page, "English").click();
  await button(page, "Back").click();
  await openTab(page, "Harvests");
  await expect(text(page, /^Plum · /)).toHaveText("Plum · 1,234 kg");
});
