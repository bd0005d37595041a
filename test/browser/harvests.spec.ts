import { harvestsOf, logHarvest } from "../support/harvestActs";
import { deleteSpot, me } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { choose, openTab } from "./userSteps";

const quantityField = (page) => page.getByRole("textbox", { name: "Quantity" });

test.use({ timezoneId: "America/Los_Angeles" });

test("acceptance check 9: monthly stats", async ({ page, server }) => {
  await openAs(page, await server.forager(), "/harvests");
  for (const [quantity, unit, date] of [
    ["500", "g", "2026-05-01"],
    ["1", "kg", "2026-05-31"],
  ]) {
    await button(page, "Add").click();
    await choose(page, "Blackberry");
    await quantityField(page).fill(quantity);
    await choose(page, unit);
    await page.getByLabel("Date", { exact: true }).fill(date);
    await button(page, "Save harvest").click();
  }

  const totals = page.getByRole("group", { name: "Picked in May" });
  await expect(totals).toContainText(/2 entries.*Blackberry.*1\.5 kg/);
  await expect(page.getByRole("radio", { name: /^(1|31) May, Blackberry$/ })).toHaveCount(2);
  await choose(page, "1 May, Blackberry");
  await expect(text(page, /^Blackberry · /)).toHaveText(["Blackberry · 500 g"]);
});

test("a harvest logged offline at a spot waits, syncs, outlives the spot, and can be edited and deleted", async ({
  page,
  context,
  server,
}) => {
  const [author, picker] = [await server.forager(), await server.forager()];
  const spot = await author.dropSpot({ snackType: "nut", plantName: "Walnut" });
  await openAs(page, picker, `/harvest/new?spotId=${spot.id}`);
  await quantityField(page).fill("1,500");
  await context.setOffline(true);
  await choose(page, "kg");
  await button(page, "Save harvest").click();
  await expect(text(page, "Do you mean 1.5 or 1500?")).toBeVisible();
  await quantityField(page).fill("1,5");
  await button(page, "Save harvest").click();
  await openTab(page, "Harvests");
  await expect(button(page, /^Walnut · /)).toContainText(/1\.5 kg.*Waiting to sync.*Walnut spot/);

  await context.setOffline(false);
  await expect(text(page, "Harvest synced · +2 Snackberries")).toBeVisible();
  await deleteSpot(author, spot);
  await choose(page, "History");
  // The plant was the spot's, so only the type is left.
  const entry = button(page, /^Nut · /);
  await entry.click();
  await quantityField(page).fill("2");
  await button(page, "Save harvest").click();
  await expect(entry).toContainText(/2 kg.*Spot unavailable/);

  await entry.click();
  await expect(quantityField(page)).toHaveValue("2");
  await button(page, "Delete harvest").click();
  await button(page, "Delete").click();
  await expect(text(page, "No harvests yet")).toBeVisible();
  expect((await me(picker)).balance).toBe(0);
});

test("a free forager's 31st harvest brings the upgrade prompt and keeps the form", async ({
  page,
  server,
}) => {
  const picker = await server.forager();
  await Promise.all(Array.from({ length: 30 }, () => logHarvest(picker)));
  await openAs(page, picker, "/harvest/new");
  await choose(page, "Apple");
  await quantityField(page).fill("750");
  await button(page, "Save harvest").click();
  await expect(text(page, "The free plan allows 30 harvests a month.")).toBeVisible();
  await button(page, "Not now").click();
  await expect(quantityField(page)).toHaveValue("750");
  expect(await harvestsOf(picker)).toHaveLength(30);
});

test("a year typed as 27 is asked for in full", async ({ page, server }) => {
  await openAs(page, await server.forager(), "/harvest/new");
  await page.getByLabel("Date", { exact: true }).pressSequentially("050527");
  await button(page, "Save harvest").click();
  await expect(page.getByText("Write the year in full, such as 2027.")).toBeVisible();
});
