import { readFile } from "node:fs/promises";
import { groupsApi } from "@/core/api/groups";
import { harvestsApi } from "@/core/api/harvests";
import { offsetBy } from "@/core/geo";
import { TIER_LIMITS } from "@/core/tierLimits";
import { storedInBrowser } from "@/dev/browserStorage";
import { LINZ } from "../support/factories";
import { harvestsOf, logHarvest } from "../support/harvestActs";
import { createCollection, dropRow, evenly, saveRoute } from "../support/routeActs";
import { editSpot } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { choose, openTab } from "./userSteps";

const stops = (page) => page.getByRole("list", { name: "Stops" }).getByRole("listitem");

test("a double click and a lost reply make one group", async ({ page, server }) => {
  const forager = await server.forager();
  await openAs(page, forager, "/community");
  await openTab(page, "Groups");
  await button(page, "Create").first().click();
  await page.getByLabel("Name").fill("Family");
  await page.route(
    `**${groupsApi.createGroup.path}`,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button(page, "Create group").dblclick();
  await expect(page).toHaveURL(/\/group\//);
  expect((await forager.call(groupsApi.listGroups)).items).toHaveLength(1);
});

test("a sheet keeps its text through Premium, whose receipt is sent until it is checked", async ({
  page,
  server,
}) => {
  const forager = await server.forager();
  for (let made = 0; made < TIER_LIMITS.collections.free; made++) await createCollection(forager);
  let sales = 0;
  page.on("request", (request) => (sales += Number(request.url().endsWith("/dev/sales"))));
  await openAs(page, forager, "/collections");
  await button(page, "Add").click();
  await page.getByLabel("Name").fill("Hedgerow");
  await button(page, "Create collection").click();
  await button(page, "See Premium").click();
  server.faults.set({ kind: "fail", only: "POST /subscription", times: 1 });
  await button(page, "Subscribe").dblclick();
  await expect(text(page, "The server was told to fail.")).toBeVisible();
  await button(page, "Check again").click();
  await expect(text(page, "You have Premium.")).toBeVisible();
  expect(sales).toBe(1);
  await button(page, "Back").click();
  await expect(page.getByLabel("Name")).toHaveValue("Hedgerow");
  await button(page, "Create collection").click();
  await expect(button(page, /^Hedgerow/)).toBeVisible();
});

test("a receipt outlives a reload, and then releases the harvest that the limit refused", async ({
  page,
  server,
}) => {
  const forager = await server.forager();
  for (let made = 0; made < TIER_LIMITS.harvests.free; made++) await logHarvest(forager);
  await openAs(page, forager, `/harvest/new?spotId=${(await forager.dropSpot()).id}`);
  await page.getByRole("textbox", { name: "Quantity" }).fill("2");
  server.faults.set({ kind: "fail", only: `POST ${harvestsApi.createHarvest.path}`, times: 1 });
  await button(page, "Save harvest").click();
  await expect(text(page, /could not be synced/).first()).toBeVisible();

  server.faults.set({ kind: "fail", only: "POST /subscription", times: 1 });
  await page.goto("/upgrade");
  await button(page, "Subscribe").click();
  await expect(text(page, "The server was told to fail.")).toBeVisible();
  await page.reload();
  await expect.poll(() => harvestsOf(forager)).toHaveLength(TIER_LIMITS.harvests.free + 1);
});

test("a reload keeps the code step, and the way back to the spot", async ({ page, server }) => {
  const spot = await (await server.forager()).dropSpot(LINZ);
  await page.goto(`/spot/${spot.id}`);
  await choose(page, "Ripe");
  await page.getByRole("textbox", { name: "Email" }).fill("picker@example.org");
  await page.keyboard.press("Enter");
  await expect.poll(() => storedInBrowser(page, "plumward.")).toContain("picker@example.org");
  await page.reload();
  await expect(text(page, "code to picker@example.org")).toBeVisible();

  const code = page.getByLabel("Code", { exact: true });
  await code.fill("123");
  await button(page, "Send a new code").click();
  await expect(code).toBeEmpty();
  await code.fill(server.mailbox.latestCode("picker@example.org"));
  await button(page, "Continue").click();
  await page.getByLabel("Handle").fill("picker");
  await button(page, "Start foraging").click();
  await expect(page).toHaveURL(`/spot/${spot.id}`);
});

test("two tabs add to one route", async ({ page, context, server }) => {
  const forager = await server.forager();
  const [apple, pear] = await dropRow(forager, LINZ, evenly(2));
  await openAs(page, forager, `/spot/${apple.id}`);
  await button(page, "Add to route").waitFor();
  const other = await context.newPage();
  await other.goto(`/spot/${pear.id}`);
  await button(other, "Add to route").waitFor();
  await Promise.all([page, other].map((tab) => button(tab, "Add to route").click()));
  await expect.poll(() => storedInBrowser(page, "plumward.records")).toContain(apple.id);
  await page.goto("/routes");
  await expect(stops(page)).toHaveCount(2);
});

test("a kept route follows a spot that has moved off the map in view", async ({ page, server }) => {
  const forager = await server.forager();
  const spots = await dropRow(forager, LINZ, evenly(2));
  await saveRoute(forager, spots, { roundTrip: true, startFromHere: true });
  const kept = () => storedInBrowser(page, "plumward.records");
  await openAs(page, forager, "/profile");
  await expect.poll(kept).toContain("Sunday round");
  const moved = await editSpot(forager, spots[1], offsetBy(LINZ, 9000, 0));
  await openTab(page, "Map");
  await expect.poll(kept).toContain(String(moved.lat));

  server.faults.set({ kind: "fail", only: "POST /routes" });
  await page.goto("/saved-routes");
  await button(page, /^Sunday round/).click();
  await expect(stops(page)).toContainText(["Your position", "Apple", "Pear", "Back to the start"]);
  await expect(text(page, "may be out of date")).toBeVisible();
});

test("a trip that 1.0.0 stored goes on offline", async ({ page, server }) => {
  const stored = JSON.parse(await readFile("test/fixtures/routes-1.0.0.json", "utf8"));
  await page.addInitScript(() => void (window.open = () => null));
  await page.goto("/dev/position");
  await page.evaluate((entries) => Object.assign(localStorage, entries), stored);
  server.faults.set({ kind: "unreachable" });
  await page.goto("/routes");
  await expect(text(page, "Heading to stop 1, Apple")).toBeVisible();
  await button(page, "Next stop").dblclick();
  await expect(text(page, "Heading to stop 2, Plum")).toBeVisible();
  await page.goto("/saved-routes");
  await expect(button(page, /^Sunday round/)).toBeVisible();
});
