import AxeBuilder from "@axe-core/playwright";
import { distanceM, offsetBy } from "@/core/geo";
import { storedInBrowser } from "@/dev/browserStorage";
import { LINZ } from "../support/factories";
import { dropRow } from "../support/routeActs";
import { rate } from "../support/spotActs";
import { visit } from "../support/visitActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { countOnMap, drawnOnMap, longPressMap, mapOf, marker } from "./mapActions";

async function dropCherryAndNut(server) {
  const author = await server.forager();
  await author.dropSpot({
    ...offsetBy(LINZ, 0, -90),
    snackType: "cherry",
    seasonMonths: [6, 7, 8],
  });
  await author.dropSpot({ ...offsetBy(LINZ, 0, 110), snackType: "nut", seasonMonths: [10] });
  return author;
}

test("acceptance check 4: In-season filter", async ({ page, server }) => {
  await dropCherryAndNut(server);
  // Already July in the phone's time zone, though still June in UTC.
  await page.clock.setSystemTime("2027-06-30T23:00:00Z");
  await page.goto("/");
  await expect.poll(() => countOnMap(page)).toBe(2);

  const filtered = page.waitForRequest(/\/map\?.*month=7/);
  await page.getByRole("checkbox", { name: "In season now" }).click();
  await filtered;
  await expect(marker(page, "Nut spot")).toHaveCount(0);
  await expect(marker(page, "Cherry spot")).toBeVisible();
  await expect(text(page, "1 spot, nearest first")).toBeVisible();

  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === "serious" || impact === "critical")).toEqual(
    [],
  );
});

test("full rows keep to three lines, and one reached by keyboard raises the panel", async ({
  page,
  server,
}) => {
  const [author, visitor] = [await server.forager(), await server.forager()];
  const [nearest] = await dropRow(author, LINZ, [50, 100, 150, 200, 250], {
    access: "overhanging",
  });
  await Promise.all([rate(visitor, nearest, 4), visit(visitor, nearest, "ripe")]);
  await page.goto("/");
  const row = button(page, /Ripe, seen .* \(1\) Medium yield Overhangs a path$/);
  expect((await row.boundingBox()).height).toBeLessThan(77);

  const fifth = button(page, /^Add .* to route$/).nth(4);
  await fifth.focus();
  await expect(fifth).toBeInViewport();
  const topOf = async (name) => (await button(page, name).boundingBox()).y;
  await expect
    .poll(async () => (await topOf(/^Nearby/)) - (await topOf("Pin here")))
    .toBeGreaterThan(56);
});

test("a guest's long press asks for sign-in and then opens the same pin", async ({ page }) => {
  await page.goto("/");
  await expect(text(page, "No spots here yet")).toBeVisible();
  await marker(page, "Your position").hover();
  const dot = await marker(page, "Your position").boundingBox();
  await longPressMap(page, { x: dot.x + dot.width / 2 + 100, y: dot.y + dot.height / 2 });
  await button(page, "Free").click();

  await expect(marker(page, "Pin")).toBeVisible();
  const { pin } = await drawnOnMap(page);
  expect(distanceM(pin, offsetBy(LINZ, 0, 159))).toBeLessThan(5);
});

test("a mouse can hold to pin, and the keyboard can move the pin and open a marker", async ({
  page,
  server,
}) => {
  await openAs(page, await dropCherryAndNut(server));
  await expect(text(page, "2 spots, nearest first")).toBeVisible();
  const panelHeader = await button(page, /^Nearby/).boundingBox();
  await marker(page, "Nut spot").press("Enter");
  await expect(text(page, /Identify the plant/)).toBeVisible();
  await page.goBack();
  await expect.poll(() => button(page, /^Nearby/).boundingBox()).toEqual(panelHeader);

  await mapOf(page).hover({ position: { x: 100, y: 200 } });
  await page.mouse.down();
  await expect(marker(page, "Pin")).toBeVisible();
  await page.mouse.up();
  const { pin } = await drawnOnMap(page);
  await marker(page, "Pin").press("ArrowUp");
  await expect.poll(async () => (await drawnOnMap(page)).pin.lat).toBeGreaterThan(pin.lat);
});

test("a failed load offers Retry, and a restart shows the cached map before any answer", async ({
  page,
  server,
}) => {
  await dropCherryAndNut(server);
  server.faults.set({ kind: "fail", only: "GET /map" });
  await page.goto("/");
  await expect(button(page, "Retry")).toBeVisible();
  await expect.poll(() => storedInBrowser(page, "plumward.spots.")).toContain("cherry");
  server.faults.set(null);
  await button(page, "Retry").click();
  await expect(button(page, "Retry")).toHaveCount(0);

  server.faults.set({ kind: "delay", delayMs: 120_000 });
  await page.reload();
  await expect(marker(page, "Cherry spot")).toBeVisible();
  await expect(text(page, "2 spots, nearest first")).toBeVisible();
});

test("going back from a linked spot shows the map with Nearby open", async ({ page, server }) => {
  const spot = await (await server.forager()).dropSpot({ ...LINZ, snackType: "cherry" });
  await page.goto(`/spot/${spot.id}`);
  await expect(button(page, "Add to route")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /^Add Cherry.* to route$/)).toBeInViewport({ ratio: 1 });
  await expect(button(page, /^Nearby/)).toHaveAttribute("aria-expanded", "true");
});

test("one dropped read is asked again, and the app stays online", async ({ page, server }) => {
  const spot = await (await server.forager()).dropSpot();
  await page.route(`**/spots/${spot.id}`, (route) => route.abort(), { times: 1 });
  // Once offline, the app would stay so.
  await page.route("**/health", () => {});
  await page.goto(`/spot/${spot.id}`);
  await expect(text(page, spot.description)).toBeVisible();
  await expect(text(page, "Offline")).toHaveCount(0);
});

test("lists keep their place for the same search and start again for a new one", async ({
  page,
  server,
}) => {
  const author = await server.forager();
  const elsewhere = { lat: 47.66, lng: 9.17 };
  for (const place of [offsetBy(LINZ, 60, 0), offsetBy(elsewhere, 120, 0)])
    for (let count = 0; count < 14; count++) await author.dropSpot({ ...place, snackType: "nut" });
  await page.goto("/");
  await expect(text(page, "Within 1 km of you")).toBeVisible();
  await marker(page, "Cluster of 14 spots").click();
  const lastRow = page
    .getByRole("dialog", { name: "14 spots here" })
    .getByRole("button", { name: /^Nut/ })
    .nth(13);
  await lastRow.click();
  await button(page, "Back").click();
  await expect(lastRow).toBeInViewport();
  await button(page, "Close").click();

  const nearby = page.getByTestId("nearby");
  await nearby.evaluate((list) => (list.scrollTop = 300));
  await page.getByRole("searchbox").fill("47.66, 9.17");
  await button(page, /^47.66/).click();
  await expect(text(page, "Within 1 km of the map centre")).toBeVisible();
  await expect(text(page, "120 m").first()).toBeVisible();
  expect(await nearby.evaluate((list) => list.scrollTop)).toBe(0);

  const nutChip = page.getByRole("checkbox", { name: "Nut" });
  await button(page, "Filters").click();
  await page.getByRole("dialog").locator(nutChip).click();
  await button(page, "Close").click();
  await expect(nutChip).toBeInViewport({ ratio: 1 });
});

test.describe("with no location and no last view", () => {
  test.use({ position: null });

  test("the map opens on the world with the search ready, and asks no other host", async ({
    page,
    server,
  }) => {
    const hosts = new Set();
    page.on("request", (request) => hosts.add(new URL(request.url()).origin));
    const worldTile = page.waitForResponse(/\/tiles\/[01]\//);
    await page.goto("/");
    expect((await worldTile).ok()).toBe(true);
    await expect(page.getByRole("searchbox")).toBeFocused();

    await page.keyboard.type("zurich");
    const townTile = page.waitForResponse(/\/tiles\/1\d\//);
    await button(page, /^Zürich, .*Switzerland$/)
      .first()
      .click();
    await townTile;
    expect([...hosts]).toEqual([server.url]);
  });
});
