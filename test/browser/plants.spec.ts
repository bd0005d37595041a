import { offsetBy } from "@/core/geo";
import { LINZ } from "../support/factories";
import { logHarvest } from "../support/harvestActs";
import { spotsSeenBy } from "../support/nearbySpots";
import { button, expect, openAs, test, text } from "./fixtures";
import { countOnMap, marker } from "./mapActions";
import { descriptionField } from "./spotFormSteps";
import { choose, openTab } from "./userSteps";

test("a search finds a plant nearby, whose spot gives advice and whose harvests add up", async ({
  page,
  server,
}) => {
  const forager = await server.forager();
  const walnut = await forager.dropSpot({
    ...offsetBy(LINZ, 60, 0),
    plantId: "juglans-regia",
    yieldIsKnown: false,
  });
  await forager.dropSpot({ ...offsetBy(LINZ, 0, 200), plantName: "Eibe", snackType: "other" });
  await logHarvest(forager, {
    spotId: walnut.id,
    snackType: "nut",
    date: `${new Date().getFullYear() - 1}-10-01`,
  });
  await openAs(page, forager);
  await expect(marker(page, "Other spot, poisonous")).toBeVisible();
  await expect(button(page, /^Eibe.*Poisonous/)).toBeVisible();

  // Enter comes before the results do.
  await page.getByRole("searchbox").fill("walnut");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("checkbox", { name: "Walnut" })).toBeChecked();
  await expect.poll(() => countOnMap(page)).toBe(1);
  await expect(text(page, "Eibe")).toBeHidden();

  await marker(page, "Walnut spot").click();
  await expect(page.getByRole("group", { name: "About this plant" })).toContainText(
    /Juglans regia.*Nuts.*nut allergy.*not checked by a botanist/s,
  );
  await expect(text(page, "Medium yield")).toBeHidden();

  await page.goBack();
  await openTab(page, "Harvests");
  await choose(page, "Year");
  await expect(page.getByRole("group", { name: "Walnut" })).toContainText(/Nothing.*500 g/s);
});

test("the form takes a plant by its whole name or from a suggestion, and warns of poison", async ({
  page,
  server,
}) => {
  const nameField = page.getByRole("textbox", { name: "Plant name" });
  await openAs(page, await server.forager());
  await button(page, "Pin here").click();
  await nameField.fill("conker");
  await expect(text(page, "Poisonous. Do not eat it.")).toBeVisible();
  await nameField.fill("hazelnuts");
  await expect(page.getByRole("radio", { name: "Nut", exact: true })).toBeChecked();
  await nameField.fill("bärl");
  await button(page, "Wild garlic, Allium ursinum").click();
  await descriptionField(page).fill("All along the stream");
  await button(page, "Save spot").click();

  await expect(marker(page, "Wild garlic spot")).toBeVisible();
  expect(await spotsSeenBy(server.guest)).toMatchObject([
    { plantId: "allium-ursinum", snackType: "herb", seasonMonths: [3, 4, 5], isPoisonous: false },
  ]);
});
