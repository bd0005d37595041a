import { setTimeout as sleep } from "node:timers/promises";
import { LINZ } from "../support/factories";
import { button, expect, text } from "./fixtures";
import { marker } from "./mapActions";
import { test } from "./releaseFixtures";
import { openTab } from "./userSteps";

const FIRST_PART = /\/index-\w+\.js$/;
const LATE_PARTS = /\/(LibreCanvas|laterScreens)-\w+\.js$/;

test.use({ serviceWorkers: "block" });

test("on a slow link a small first part lists and opens spots, and lost parts come by themselves", async ({
  page,
  release,
}) => {
  const author = await release.forager("fig_keeper");
  const { description } = await author.dropSpot({ ...LINZ, snackType: "fig" });
  await page.route(LATE_PARTS, (request) => request.abort());
  await page.route(FIRST_PART, (request) => request.abort());
  await page.goto("/");
  expect(
    await page.locator("#root").evaluate((root) => getComputedStyle(root, "::after").content),
  ).toContain("The connection dropped.");

  const script = page.waitForResponse(FIRST_PART);
  await page.route(FIRST_PART, (request) => sleep(3000).then(() => request.continue()));
  await page.waitForEvent("load");
  await expect(text(page, description)).toBeVisible();
  expect((await script).headers()).toMatchObject({
    "content-encoding": "br",
    "cache-control": expect.stringContaining("immutable"),
  });
  const sizes = await page.evaluate(() =>
    performance.getEntriesByType("resource").map((entry) => entry.toJSON().transferSize),
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(900_000);

  await text(page, description).click();
  await expect(button(page, "Show on the map")).toBeVisible();
  await button(page, "Back").click();
  await expect(text(page, "Part of the app didn't arrive")).toBeVisible();

  await openTab(page, "Profile");
  await expect(text(page, "That didn't load")).toBeVisible();
  await page.unroute(LATE_PARTS);
  await expect(button(page, "Sign in")).toBeVisible();

  await openTab(page, "Map");
  await expect(marker(page, "Fig spot")).toBeVisible();
});
