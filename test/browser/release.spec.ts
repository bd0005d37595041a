import { distanceM, offsetBy } from "@/core/geo";
import { storedInBrowser } from "@/dev/browserStorage";
import { VERSION } from "@/server/src/packageFiles";
import { LINZ } from "../support/factories";
import { spotsSeenBy } from "../support/nearbySpots";
import { plainPicture } from "../support/pictures";
import { firstReleaseDevice, ITS_QUEUE_SYNCED, syncedBy } from "../support/storedDevice";
import { button, expect, text } from "./fixtures";
import { drawnOnMap, marker } from "./mapActions";
import { test } from "./releaseFixtures";
import { descriptionField, pickFromLibrary, startSpot } from "./spotFormSteps";
import { choose, openTab, signUp } from "./userSteps";

const chosen = (page, name) => page.getByRole("radio", { name, checked: true });

test("the release follows a real position, and keeps a secret spot through reloads and a sign-out", async ({
  page,
  context,
  release,
}) => {
  const moveTo = ({ lat, lng }, accuracy) =>
    context.setGeolocation({ latitude: lat, longitude: lng, accuracy });
  const tree = offsetBy(LINZ, 60, 0);
  await moveTo(LINZ, 80);
  await page.goto("/credits");
  await expect(text(page, `Plumward ${VERSION}`)).toBeVisible();
  await page.goto("/sign-in");
  await expect(text(page, "Test logins")).toHaveCount(0);
  await signUp(page, release.mailbox, "sloe_walker");

  await startSpot(page, "Fig", "Behind the old wall");
  await expect(text(page, "Your location is rough")).toBeVisible();
  await moveTo(tree, 6);
  await expect(text(page, "Within 6 m")).toBeVisible();
  await moveTo(offsetBy(tree, 200, 0), 3);
  await choose(page, "Private");
  await pickFromLibrary(page, await plainPicture().jpeg().toBuffer());
  await expect
    .poll(() => storedInBrowser(page, "plumward.records.account"))
    .toContain('"photoIds":["');

  await page.reload();
  await expect(descriptionField(page)).toHaveValue("Behind the old wall");
  await expect(button(page, "Remove photo 1")).toBeVisible();
  expect(distanceM((await drawnOnMap(page)).pin, tree)).toBeLessThan(0.5);
  await button(page, "Save spot").click();
  await expect(marker(page, "Fig spot, private")).toBeVisible();
  expect(await spotsSeenBy(release.guest)).toEqual([]);
  await expect.poll(() => storedInBrowser(page, "plumward.spots.")).toContain('"photoIds":["');

  await test.step("with location denied, the map and the audience are as they were left", async () => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await page.reload();
    await expect(marker(page, "Fig spot, private")).toBeInViewport();
    await button(page, "Pin here").click();
    await expect(chosen(page, "Private")).toBeVisible();
    expect(distanceM((await drawnOnMap(page)).pin, tree)).toBeLessThan(300);
    await button(page, "Close Add spot").click();
  });

  await test.step("the next person's map is not where the spot is", async () => {
    await openTab(page, "Profile");
    await button(page, "Settings").click();
    await button(page, /^Sign out/).click();
    await openTab(page, "Map");
    await button(page, "Pin here").click();
    await signUp(page, release.mailbox, "next_person");
    await expect(chosen(page, "Public")).toBeVisible();
    expect(distanceM((await drawnOnMap(page)).pin, tree)).toBeGreaterThan(100_000);
  });
});

test("a browser left by release 1.0.0 opens whole, and syncs its queue", async ({
  page,
  context,
  release,
}) => {
  const forager = await release.forager("fig_keeper");
  const { browser, stops } = firstReleaseDevice(forager);
  for (const stop of stops) await forager.dropSpot(stop);
  await context.setStorageState({ cookies: [], origins: [{ origin: release.url, ...browser }] });

  await page.goto("/routes");
  await expect(chosen(page, "Cycle")).toBeVisible();
  await expect(marker(page, "Plum spot, stop 2")).toBeVisible();
  await expect.poll(() => syncedBy(forager)).toMatchObject(ITS_QUEUE_SYNCED);
  await page.goto("/settings");
  await expect(chosen(page, "Imperial")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(forager.token);
});
