import { storedInBrowser } from "@/dev/browserStorage";
import { startLocalProvider } from "../support/localProvider";
import { comment } from "../support/spotActs";
import { startTestServer } from "../support/testServer";
import { appUnderTest, button, expect, openAs, test, text } from "./fixtures";

test("a deleted account's data can be exported first, and what stays reads former forager", async ({
  page,
  server,
}) => {
  const forager = await server.forager("bramble");
  const spot = await forager.dropSpot();
  await comment(forager, spot, "Plenty left");
  await openAs(page, forager, "/settings");
  await button(page, "Delete account").click();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, /Export my spots/).click(),
  ]);
  expect(download.suggestedFilename()).toBe("plumward-spots.geojson");
  await button(page, "Delete my account").click();
  await button(page, "Delete for good").click();
  await expect(text(page, "Your account has been deleted")).toBeVisible();
  await expect.poll(() => storedInBrowser(page)).not.toContain(forager.id);

  await page.goto(`/spot/${spot.id}`);
  await expect(text(page, "former forager")).toHaveCount(2);
});

test("a switch that the server refuses springs back with a message", async ({ page, server }) => {
  await openAs(page, await server.forager(), "/settings");
  const zoneAlerts = page.getByRole("switch", { name: "Zone alerts" });
  server.faults.set({ kind: "refuse", only: "PATCH /me" });
  await zoneAlerts.click();
  await expect(text(page, "The server was told to refuse.")).toBeVisible();
  await expect(zoneAlerts).toBeChecked();
});

test("a slow call shows a spinner, then Retry after 15 seconds", async ({ page, server }) => {
  await page.clock.install();
  server.faults.set({ kind: "delay", only: "GET /zones", times: 1, delayMs: 600_000 });
  await openAs(page, await server.forager(), "/watch-zones");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await page.clock.fastForward(15_000);
  await button(page, "Retry").click();
  await expect(button(page, "Add a zone")).toBeVisible();
});

test("Google's sign-in runs in a pop-up and leads to choosing a handle", async ({ page }) => {
  const provider = await startLocalProvider();
  provider.person = {
    sub: "person-1",
    email: "sloe@plumward.test",
    email_verified: true,
    hd: "plumward.test",
  };
  const server = await startTestServer({
    webApp: await appUnderTest(),
    environment: provider.settings,
  });
  await page.goto(`${server.url}/sign-in`);
  await button(page, "Continue with Google").click();
  await expect(page.getByLabel("Handle")).toBeVisible();
  provider.close();
  await server.close();
});
