import sharp from "sharp";
import { photosApi } from "@/core/api/photos";
import { LINZ } from "../support/factories";
import { spotsSeenBy } from "../support/nearbySpots";
import { plainPicture } from "../support/pictures";
import { addPhoto, rate, readSpot, shareAmong } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { dragPin, marker } from "./mapActions";
import { descriptionField, pickFromLibrary, shownBalance, startSpot } from "./spotFormSteps";
import { choose, openTab, signUp } from "./userSteps";

test("acceptance check 1: adding a spot", async ({ page, server }) => {
  await openAs(page, await server.forager());
  await startSpot(page, "Apple", "Old tree by the path");
  await button(page, "Save spot").click();

  await expect(text(page, "+10 Snackberries")).toBeVisible();
  await expect(marker(page, "Apple spot")).toBeVisible();
  await openTab(page, "Profile");
  await expect(shownBalance(page, 10)).toBeVisible();
  await expect(text(page, "Old tree by the path")).toBeVisible();
  expect(await spotsSeenBy(server.guest)).toMatchObject([
    { ...LINZ, yield: "medium", seasonMonths: [8, 9, 10] },
  ]);
});

test("a marker can be dropped and its pin moved by keyboard alone", async ({ page, server }) => {
  async function tabTo(target) {
    await target.waitFor();
    for (let presses = 0; presses < 80; presses += 1) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press("Tab");
    }
    await expect(target).toBeFocused();
  }
  const activate = async (target) => {
    await tabTo(target);
    await page.keyboard.press("Enter");
  };
  await openAs(page, await server.forager());
  await activate(button(page, "Pin here"));
  await activate(button(page, "Drag to adjust, or use arrows"));
  await activate(button(page, "Move the pin north"));
  await activate(page.getByRole("radio", { name: "Pear" }));
  await tabTo(descriptionField(page));
  await page.keyboard.type("Behind the bus stop");
  await activate(button(page, "Save spot"));

  await expect(marker(page, "Pear spot")).toBeVisible();
  const [spot] = await spotsSeenBy(server.guest);
  expect(spot.lat).toBeGreaterThan(LINZ.lat);
  expect(spot.distanceM).toBeCloseTo(2, 0);
});

test("what a guest typed outlasts a slip, sign-in, a duplicate, a drag and a full device", async ({
  page,
  server,
}) => {
  await (
    await server.forager()
  ).dropSpot({ snackType: "plum", description: "The one that was here first" });
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.goto(`/spot/new?lat=${LINZ.lat}&lng=${LINZ.lng}&source=centre`);
  await expect(text(page, "the pin starts at the map's centre")).toBeVisible();
  await choose(page, "Plum");
  await descriptionField(page).fill("Damsons over the wall");
  await button(page, "Close Add spot").click();
  await button(page, "Keep editing").click();
  await button(page, "Save spot").click();
  await signUp(page, server.mailbox, "sloe_walker");

  const duplicate = page.getByRole("dialog", { name: "Possible duplicate" });
  await duplicate.getByText("The one that was here first").click();
  await button(page, "Back").click();
  await duplicate.getByRole("button", { name: "Keep editing" }).click();
  await dragPin(page, 70, 20);

  const freeSpace = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full.", "QuotaExceededError");
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await button(page, "Save spot").click();
  await expect(text(page, "This device could not store that.")).toBeVisible();
  await freeSpace.evaluate((free) => free());
  await button(page, "Save spot").click();

  await expect(text(page, "+10 Snackberries")).toBeVisible();
  const [, saved] = await spotsSeenBy(server.guest);
  expect(saved).toMatchObject({
    description: "Damsons over the wall",
    author: { handle: "sloe_walker" },
  });
  expect(saved.distanceM).toBeGreaterThan(15);
});

test("an edit needs a connection, keeps the ratings and can swap a photo", async ({
  page,
  context,
  server,
}) => {
  const author = await server.forager();
  const inGroup = await shareAmong(author);
  const picture = await plainPicture().jpeg().toBuffer();
  const spot = await addPhoto(author, await author.dropSpot({ seasonMonths: [11] }), picture);
  await rate(await server.forager(), spot, 4);
  await openAs(page, author, `/spot/edit/${spot.id}`);
  await choose(page, "Pear");
  await choose(page, "Group");
  await choose(page, "Family");
  await button(page, "Remove photo 1").click();
  const transparent = await plainPicture().ensureAlpha(0).png().toBuffer();
  await pickFromLibrary(page, "Shopping list", Buffer.from("No picture"), transparent);
  await expect(text(page, "That file could not be opened as a picture.")).toBeVisible();
  await button(page, "Remove photo 1").waitFor();

  await context.setOffline(true);
  await expect(button(page, "Save spot")).toBeDisabled();
  await context.setOffline(false);
  await button(page, "Save spot").click();
  await expect(marker(page, /^Pear spot/)).toBeVisible();
  const newPhotoIds = async () =>
    (await readSpot(author, spot)).photoIds.filter((id) => id !== spot.photoIds[0]);
  await expect.poll(newPhotoIds).toHaveLength(1);
  expect(await readSpot(author, spot)).toMatchObject({
    ...inGroup,
    snackType: "pear",
    seasonMonths: [11],
    ratingSum: 4,
    photoIds: await newPhotoIds(),
  });
  const params = { id: spot.id, photoId: (await newPhotoIds())[0] };
  const { channels } = await sharp(await author.call(photosApi.getPhoto, { params })).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});
