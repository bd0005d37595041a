import { collectionsApi } from "@/core/api/collections";
import { LINZ } from "../support/factories";
import { createCollection, dropRow, evenly } from "../support/routeActs";
import { deleteSpot } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";

test("acceptance check 5: collection limit", async ({ page, server }) => {
  const forager = await server.forager();
  for (const name of ["Jam", "Cider", "Nuts"]) await createCollection(forager, { name });
  await openAs(page, forager, "/collections");
  await button(page, "Add").click();
  const nameField = page.getByLabel("Name", { exact: true });
  await nameField.fill("One too many");
  await button(page, "Create collection").click();

  await expect(text(page, "The free plan allows 3 collections.")).toBeVisible();
  await button(page, "Not now").click();
  await expect(nameField).toHaveValue("One too many");
  expect((await forager.call(collectionsApi.listCollections)).items).toHaveLength(3);
});

test("a spot is collected, and the collection tidied and turned into a route", async ({
  page,
  server,
}) => {
  const forager = await server.forager();
  const [apple, pear, plum] = await dropRow(forager, LINZ, evenly(3));
  const { id } = await createCollection(forager, {}, [apple, pear]);
  await deleteSpot(forager, pear);
  await openAs(page, forager, `/spot/${plum.id}`);
  await button(page, "Collect").click();
  await page.getByRole("checkbox", { name: "Jam fruit" }).click();
  await expect(text(page, "Private · 2 spots")).toBeVisible();

  await page.goto(`/collection/${id}`);
  await button(page, "Options for Spot unavailable").click();
  await button(page, "Remove from collection").click();
  await expect(button(page, /^Options for/)).toHaveCount(2);
  await button(page, "Options for Plum").click();
  await button(page, "Move up").click();
  await expect(button(page, /^Options for/).first()).toHaveAccessibleName("Options for Plum");

  await button(page, "Plan a route").click();
  await expect(page.getByRole("listitem")).toContainText(["Plum", /Apple.*Estimate/]);
  await expect(text(page, "Includes an estimate")).toBeVisible();
});
