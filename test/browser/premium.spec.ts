import { collectionsApi } from "@/core/api/collections";
import { groupsApi } from "@/core/api/groups";
import { routesApi } from "@/core/api/routes";
import { zonesApi } from "@/core/api/zones";
import { TIER_LIMITS } from "@/core/tierLimits";
import { createGroup } from "../support/communityActs";
import { LINZ } from "../support/factories";
import { harvestsOf, logHarvest } from "../support/harvestActs";
import { createCollection, dropRow, evenly, saveRoute } from "../support/routeActs";
import { button, expect, openAs, test, text } from "./fixtures";

test("a free user meets each limit, subscribes, passes them and keeps everything after a downgrade", async ({
  page,
  server,
}) => {
  const forager = await server.forager();
  const sixSpots = await dropRow(forager, LINZ, evenly(6));
  const addOne = {
    collections: () => createCollection(forager),
    groups: () => createGroup(forager),
    harvests: () => logHarvest(forager),
    zones: () => forager.call(zonesApi.createZone, { body: { ...LINZ, radiusM: 500 } }),
  };
  for (const [limit, add] of Object.entries(addOne))
    await Promise.all(Array.from({ length: TIER_LIMITS[limit].free }, add));
  const { zones, ...others } = { ...addOne, routeStops: () => saveRoute(forager, sixSpots) };
  const expectLimits = async () => {
    for (const [limit, add] of Object.entries({ zones, ...others }))
      await expect(add()).rejects.toMatchObject({ code: "limit_reached", limit });
  };
  await expectLimits();

  await openAs(page, forager, "/watch-zones");
  await button(page, "Add").click();
  await page.getByLabel("Name").fill("Work");
  await button(page, "Save zone").click();
  await expect(text(page, "The free plan allows 1 watch zone.")).toBeVisible();
  await button(page, "See Premium").click();
  await button(page, "Subscribe").click();
  await expect(text(page, "You have Premium. It renews on")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Save zone").click();
  await expect(page.getByRole("switch", { name: "Alerts for Work" })).toBeChecked();
  for (const add of Object.values(others)) await add();

  await page.goto("/upgrade");
  await button(page, "Manage subscription").click();
  await button(page, "End it now").click();
  await button(page, "Restore a purchase").click();
  await expect(text(page, "That subscription is no longer paid for.")).toBeVisible();

  await expectLimits();
  const itemsOf = async (endpoint) => (await forager.call(endpoint)).items;
  expect(await itemsOf(collectionsApi.listCollections)).toHaveLength(4);
  expect(await itemsOf(groupsApi.listGroups)).toHaveLength(3);
  expect(await itemsOf(zonesApi.listZones)).toHaveLength(2);
  expect(await harvestsOf(forager)).toHaveLength(31);
  expect((await itemsOf(routesApi.listRoutes))[0].stopSpotIds).toHaveLength(6);
});
