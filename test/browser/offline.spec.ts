import sharp from "sharp";
import { groupsApi } from "@/core/api/groups";
import { photosApi } from "@/core/api/photos";
import { storedInBrowser } from "@/dev/browserStorage";
import { spotsSeenBy } from "../support/nearbySpots";
import { plainPicture } from "../support/pictures";
import { me, readSpot, shareAmong } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { marker } from "./mapActions";
import { pickFromLibrary, shownBalance, startSpot } from "./spotFormSteps";
import { choose, openTab } from "./userSteps";

test("acceptance check 11: offline sync", async ({ page, context, server }) => {
  await openAs(page, await server.forager());
  await button(page, "Pin here").waitFor();
  await context.setOffline(true);
  await startSpot(page, "Apple");
  await button(page, "Save spot").click();
  await expect(marker(page, "Apple spot, waiting to sync")).toBeVisible();
  await openTab(page, "Profile");
  await expect(shownBalance(page, 0)).toBeVisible();
  expect(await spotsSeenBy(server.guest)).toEqual([]);

  server.faults.set({ kind: "lose-reply", only: "POST /spots", times: 1 });
  await context.setOffline(false);
  await expect(shownBalance(page, 10)).toBeVisible();
  await openTab(page, "Map");
  await expect(marker(page, "Apple spot")).toBeVisible();
  expect(await spotsSeenBy(server.guest)).toHaveLength(1);
});

test("markers and shrunken photos saved behind a Wi-Fi login page survive a restart", async ({
  page,
  server,
}) => {
  server.faults.set({ kind: "login-page" });
  await openAs(page, await server.forager());
  await startSpot(page, "Plum");
  await pickFromLibrary(
    page,
    await plainPicture(2000, 200).jpeg().toBuffer(),
    await plainPicture().jpeg().toBuffer(),
  );
  await button(page, "Remove photo 2").waitFor();
  await button(page, "Save spot").click();
  await startSpot(page, "Plum", "A second one beside it");
  await button(page, "Save spot").click();
  await button(page, "Save anyway").click();
  await button(page, "4 in Outbox").waitFor();

  await page.reload();
  await button(page, "4 in Outbox").click();
  const firstPhoto = page.getByRole("img", { name: "Queued photo" }).first();
  await expect(firstPhoto).toHaveJSProperty("naturalWidth", 1600);
  server.faults.set(null);
  await expect(text(page, "Everything is synced")).toBeVisible();

  const spots = await spotsSeenBy(server.guest);
  expect(spots.map(({ photoIds }) => photoIds.length).sort()).toEqual([0, 2]);
  const { id, photoIds } = spots.find((spot) => spot.photoIds.length > 0);
  const photo = await server.guest.call(photosApi.getPhoto, {
    params: { id, photoId: photoIds[0] },
  });
  expect(await sharp(photo).metadata()).toMatchObject({ width: 1600, height: 160 });
});

test("a spot never opened can be read and rated after an offline restart", async ({
  page,
  server,
}) => {
  const spot = await (
    await server.forager()
  ).dropSpot({ description: "Russets along the towpath" });
  const rater = await server.forager();
  await openAs(page, rater);
  await expect.poll(() => storedInBrowser(page, "plumward.spots.")).toContain(spot.id);
  server.faults.set({ kind: "unreachable" });
  await page.reload();
  await expect(text(page, /^Offline$/)).toBeVisible();
  await marker(page, "Apple spot").click();
  await choose(page, "4 stars");
  await expect(text(page, "Rating saved on this device")).toBeVisible();
  await expect(text(page, "Russets along the towpath")).toBeVisible();

  server.faults.set(null);
  await expect(text(page, "Rating synced · +3 Snackberries")).toBeVisible();
  expect(await readSpot(rater, spot)).toMatchObject({ myStars: 4 });
});

test("listed spots stay on the map when the signal goes before the cache has filled", async ({
  page,
  context,
  server,
}) => {
  await (await server.forager()).dropSpot({ description: "Russets along the towpath" });
  await page.route(/\/squares/, () => {});
  await page.goto("/");
  await text(page, "Russets along the towpath").waitFor();

  await context.setOffline(true);
  await text(page, /^Offline$/).waitFor();
  await expect(text(page, "1 spot, nearest first")).toBeVisible();
  await expect(marker(page, "Apple spot")).toBeVisible();
});

for (const screen of ["the map", "the Outbox"])
  test(`after removal from a group, its spots leave the device and those queued for it are refused, reconnecting on ${screen}`, async ({
    page,
    context,
    server,
  }) => {
    const [owner, member] = [await server.forager(), await server.forager()];
    const inGroup = await shareAmong(owner, member);
    await owner.dropSpot({ ...inGroup, description: "The family's secret morels" });
    await openAs(page, member);
    await expect.poll(() => storedInBrowser(page)).toMatch(/(?=.*secret morels)(?=.*Family)/);
    await context.setOffline(true);
    await startSpot(page, "Plum");
    await choose(page, "Group");
    await button(page, "Save spot").click();
    await startSpot(page, "Pear");
    await expect(page.getByRole("radio", { name: "Family" })).toBeChecked();
    await button(page, "Save spot").click();
    await button(page, "2 in Outbox").waitFor();

    await owner.call(groupsApi.removeMember, {
      params: { id: inGroup.groupId, userId: member.id },
    });
    if (screen === "the Outbox") await button(page, "2 in Outbox").click();
    await context.setOffline(false);
    if (screen === "the map") await button(page, "Open Outbox").click();
    await expect(text(page, "That group is unavailable.")).toHaveCount(2);
    await expect.poll(() => storedInBrowser(page)).not.toContain("secret morels");

    await page.getByRole("group", { name: "Pear spot" }).getByLabel("Discard this spot").click();
    await button(page, "Discard").click();
    await page.getByRole("group", { name: "Plum spot" }).getByLabel("Edit").click();
    await choose(page, "Private");
    await button(page, "Save spot").click();
    await expect(text(page, "Everything is synced")).toBeVisible();
    expect(await spotsSeenBy(member)).toMatchObject([{ snackType: "plum", visibility: "private" }]);
    expect((await me(member)).balance).toBe(10);
  });

test("a removed member's open map loses the group's spots within a minute", async ({
  page,
  server,
}) => {
  const [owner, member] = [await server.forager(), await server.forager()];
  const inGroup = await shareAmong(owner, member);
  await owner.dropSpot({ ...inGroup, description: "The family's secret morels" });
  await page.clock.install();
  await openAs(page, member);
  await expect(text(page, "secret morels")).toBeVisible();
  await expect.poll(() => storedInBrowser(page)).toContain("Family");

  await owner.call(groupsApi.removeMember, { params: { id: inGroup.groupId, userId: member.id } });
  await page.clock.fastForward("01:00");
  await expect(text(page, "secret morels")).toHaveCount(0);
  await expect(marker(page, "Apple spot, group")).toHaveCount(0);
});
