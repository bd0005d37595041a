import { readFile } from "node:fs/promises";
import { routesApi } from "@/core/api/routes";
import { townExtract } from "@/dev/sampleStreets";
import { pointsAlongStreets } from "@/dev/town/streetPoints";
import { TOWN_CENTRE } from "@/dev/town/town";
import { createCollection, dropRow, saveRoute } from "../support/routeActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { drawnLines, marker } from "./mapActions";

test.use({ position: TOWN_CENTRE, extract: await townExtract() });

/** Apple, Pear, Plum and Cherry, in an order that crosses the town three times. */
const POOR_ORDER = [-210, 210, -70, 70];

const stops = (page) => page.getByRole("list", { name: "Stops" }).getByRole("listitem");
const totals = (page) => page.getByRole("group", { name: "Totals" });
const minutes = async (page) => parseInt(await totals(page).innerText());
const expectOrder = (page, titles) => expect(stops(page)).toContainText(titles);

async function openSaved(page, server) {
  const forager = await server.forager();
  const route = await saveRoute(forager, await dropRow(forager, TOWN_CENTRE, POOR_ORDER));
  await openAs(page, forager, "/saved-routes");
  await button(page, /^Sunday round/).click();
  await expectOrder(page, ["Apple", "Pear", "Plum", "Cherry"]);
  return { forager, route };
}

test("acceptance check 8: route optimisation", async ({ page, server }) => {
  const forager = await server.forager();
  await dropRow(forager, TOWN_CENTRE, POOR_ORDER);
  await openAs(page, forager, "/routes");
  for (const [index, title] of ["Apple", "Pear", "Plum", "Cherry"].entries()) {
    await marker(page, `${title} spot`).tap();
    await marker(page, `${title} spot, stop ${index + 1}`).waitFor();
  }
  await button(page, "Done · 4 of 5 stops").click();
  await expect(page.getByRole("radio", { name: "Walk" })).toBeChecked();
  await expectOrder(page, ["Apple", "Pear", "Plum", "Cherry"]);
  const before = await minutes(page);

  await button(page, "Optimise").click();
  await expectOrder(page, ["Apple", "Plum", "Cherry", "Pear"]);
  await expect(totals(page)).toContainText("min saved");
  expect(await minutes(page)).toBeLessThan(before);

  await button(page, "Undo").click();
  await expectOrder(page, ["Apple", "Pear", "Plum", "Cherry"]);
  expect(await minutes(page)).toBe(before);
});

test("stops are reordered by keyboard alone, by taps and by dragging", async ({ page, server }) => {
  await openSaved(page, server);
  const handle = button(page, "Reorder stop 1, Apple");
  await expect(async () => {
    await page.keyboard.press("Tab");
    expect(await handle.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0] });
  await page.keyboard.press("Enter");
  await expect(button(page, "Move down")).toBeVisible();
  await page.keyboard.press("Shift+Tab");
  await expect(button(page, "Move down")).toBeFocused();
  await page.keyboard.press("Enter");
  await expectOrder(page, ["Pear", "Apple", "Plum", "Cherry"]);
  await page.keyboard.press("Enter");
  await expectOrder(page, ["Pear", "Plum", "Apple", "Cherry"]);

  await button(page, "Reorder stop 2, Plum").tap();
  await stops(page).filter({ hasText: "Plum" }).getByLabel("Move up").tap();
  await expectOrder(page, ["Plum", "Pear", "Apple", "Cherry"]);

  const dragged = button(page, "Reorder stop 1, Plum");
  await dragged.tap({ trial: true });
  const from = await dragged.boundingBox();
  const device = await page.context().newCDPSession(page);
  const touch = (type, down?) =>
    device.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: down === undefined ? [] : [{ x: from.x + 22, y: from.y + 22 + down }],
    });
  await touch("touchStart", 0);
  await expect.poll(async () => (await dragged.boundingBox()).width).toBeGreaterThan(from.width);
  for (let down = 10; down <= 110; down += 10) await touch("touchMove", down);
  await touch("touchEnd");
  await expectOrder(page, ["Pear", "Apple", "Plum", "Cherry"]);

  await page.reload();
  await expectOrder(page, ["Pear", "Apple", "Plum", "Cherry"]);
  await button(page, "Route menu").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, /^Export GPX/).click(),
  ]);
  expect(download.suggestedFilename()).toBe("Sunday-round.gpx");
  expect(await readFile(await download.path(), "utf8")).toContain("<name>3. Plum</name>");
});

test("offline, a saved route that was never opened here is read and started, but not edited", async ({
  page,
  server,
}) => {
  const forager = await server.forager();
  const spots = await dropRow(forager, TOWN_CENTRE, POOR_ORDER);
  const { legs } = await saveRoute(forager, spots, { mode: "cycle" });
  await page.addInitScript(() => {
    window.open = (url) => void sessionStorage.setItem("opened", String(url));
  });
  await openAs(page, forager, "/routes");
  await button(page, "Saved routes").waitFor();

  server.faults.set({ kind: "unreachable" });
  await page.reload();
  await expect(text(page, /^Offline$/)).toBeVisible();
  await button(page, "Saved routes").click();
  await button(page, /^Sunday round/).click();
  await expectOrder(page, ["Apple", "Pear", "Plum", "Cherry"]);
  await expect(stops(page).last()).toBeInViewport();
  expect(await minutes(page)).toBeGreaterThan(0);
  const solidLines = async () => (await drawnLines(page)).filter((line) => !line.isDashed);
  await expect.poll(solidLines).toHaveLength(3);
  await expect(button(page, "Optimise")).toBeDisabled();
  await expect(button(page, "Add stop")).toBeDisabled();
  await expect(page.getByRole("radio", { name: "Walk" })).toBeDisabled();
  await expect(button(page, /^(Remove|Reorder) stop/)).toHaveCount(0);

  await stops(page).nth(1).getByRole("button").click();
  await expect(text(page, legs[0].steps[0].text).first()).toBeVisible();
  await expect.poll(solidLines).toHaveLength(1);

  await button(page, "Start").click();
  const { searchParams } = new URL(await page.evaluate(() => sessionStorage.getItem("opened")));
  expect(searchParams.get("travelmode")).toBe("bicycling");
  expect([...searchParams.get("waypoints").split("|"), searchParams.get("destination")]).toEqual(
    spots.map(({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`),
  );
});

test("a change clears the line and totals, and a failure offers Retry in their place", async ({
  page,
  server,
}) => {
  const { forager, route } = await openSaved(page, server);
  server.faults.set({ kind: "fail", only: "POST /routes/itinerary" });
  await page.getByRole("radio", { name: "Drive" }).click();
  await expect(button(page, "Retry")).toBeVisible();
  await expect(totals(page)).toHaveCount(0);
  expect(await drawnLines(page)).toEqual([]);

  server.faults.set(null);
  await button(page, "Retry").click();
  await expect(totals(page)).toBeVisible();
  await button(page, "Save changes").click();
  await expect(text(page, "Route saved")).toBeVisible();
  expect((await forager.call(routesApi.getRoute, { params: route })).mode).toBe("drive");
});

test("a collection over the limit is planned uphill, with its climb, cautions and what was left out", async ({
  page,
  server,
}) => {
  const forager = await server.forager(undefined, { isPremium: true });
  const [town] = server.context.regionStore.regions();
  const stairs = town
    .sceneryIn(town.bbox, 14)
    .find(({ properties }) => properties.class === "steps");
  const [lng, lat] = stairs.geometry.coordinates[1] as number[];
  const spots = [await forager.dropSpot({ lat, lng })];
  for (const position of pointsAlongStreets(town, {
    count: 26,
    seed: 3,
    centre: TOWN_CENTRE,
    radiusM: 700,
  }))
    spots.push(await forager.dropSpot({ ...position, snackType: "fig" }));
  const { id } = await createCollection(forager, {}, spots);
  await openAs(page, forager, `/collection/${id}`);
  await button(page, "Plan a route").click();
  await expect(text(page, "Only the first 25 spots fit. Left out: Fig, Fig.")).toBeVisible();
  await expect(totals(page).getByRole("img", { name: /^\d{3} m uphill$/ })).toBeVisible();
  await expect(page.getByRole("img", { name: /^Height profile, between 2\d\d m/ })).toBeVisible();
  await expect(page.locator(".marker-bead")).toHaveCount(25);

  const minutesIn = (shown) => {
    const [, hours = 0, rest = 0] =
      /(?:(\d+) h ?|(?<![<\d])(?=\d+ min))(?:(\d+) min)?/.exec(shown) ?? [];
    return 60 * hours + Number(rest);
  };
  const legMinutes = (await stops(page).allInnerTexts()).map(minutesIn);
  expect(legMinutes.reduce((sum, each) => sum + each)).toBe(
    minutesIn(await totals(page).innerText()),
  );

  await stops(page).filter({ hasText: "Steps" }).first().getByRole("button").first().click();
  await expect(text(page, /^There are steps/)).toBeVisible();
});
