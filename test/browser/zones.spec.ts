import { offsetBy } from "@/core/geo";
import { LINZ } from "../support/factories";
import { button, expect, openAs, test, text } from "./fixtures";
import { drawnOnMap } from "./mapActions";

const returnToApp = (page) =>
  Promise.all([
    page.waitForResponse(/\/pushes\?/),
    page.evaluate(() => document.dispatchEvent(new Event("visibilitychange"))),
  ]);

test("acceptance check 7: watch zone alert", async ({ page, server }) => {
  await openAs(page, await server.forager("watcher"), "/watch-zones");
  await button(page, "Add a zone").click();
  await page.getByLabel("Name").fill("Home");
  await button(page, "Save zone").click();
  await expect(text(page, /^1 km around/)).toBeVisible();

  await test.step("its toast takes no tap, and the zone can be seen, resized and renamed", async () => {
    await button(page, /^Home/).click();
    await button(page, "Larger radius").click();
    expect((await drawnOnMap(page)).circles).toEqual([{ centre: LINZ, radiusM: 1500 }]);
    await button(page, "Close").click();
    await button(page, "Keep editing").click();
    await page.getByLabel("Name").fill("Old town");
    await page.keyboard.press("Escape");
    await expect(text(page, "Discard your changes?")).toBeVisible();
    await page.keyboard.press("Escape");
    await button(page, "Save zone").click();
    await expect(text(page, "Zone saved")).toHaveCSS("pointer-events", "none");
    await expect(button(page, /^Old town 1.5 km around/)).toBeVisible();
  });

  const spot = await (await server.forager("finder")).dropSpot(offsetBy(LINZ, 400, 0));
  await server.runJobs();
  await returnToApp(page);
  await returnToApp(page);
  const alert = button(page, /A new apple spot was added/);
  await alert.click();

  await expect(page).toHaveURL(`/spot/${spot.id}`);
  await expect(text(page, spot.description)).toBeVisible();
  await expect(alert).toHaveCount(0);
});

test("a reminder for a snack type can be set, switched off and deleted", async ({
  page,
  server,
}) => {
  await openAs(page, await server.forager(), "/reminders");
  await button(page, "Add").click();
  await page.getByRole("radio", { name: "Cherry" }).click();
  await button(page, "Set reminder").click();

  const toggle = page.getByRole("switch", { name: "Cherry reminder for June" });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await button(page, "Delete Cherry reminder for June").click();
  await expect(text(page, "Set one from any spot")).toBeVisible();
});
