import { storedInBrowser } from "@/dev/browserStorage";
import { LINZ } from "../support/factories";
import { plainPicture } from "../support/pictures";
import { editSpot, readSpot } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { descriptionField, pickFromLibrary } from "./spotFormSteps";

/** Keeps every write to IndexedDB waiting until it is freed or the page is gone, as a slow phone might. */
function stallStorage(page, database = "plumward", store = "entries") {
  return page.evaluate(
    ([name, table]) =>
      new Promise((resolve) => {
        const opening = indexedDB.open(name);
        opening.onupgradeneeded = () => opening.result.createObjectStore(table);
        opening.onsuccess = ({ target }) => {
          const entries = target.result.transaction(table, "readwrite").objectStore(table);
          const keepBusy = () => window.isStorageFree || (entries.get("none").onsuccess = keepBusy);
          resolve(void keepBusy());
        };
      }),
    [database, store],
  );
}

test("a sign-in and a sign-out outlast a reload that comes before they are stored", async ({
  page,
}) => {
  await page.goto("/sign-in");
  await button(page, "Free").waitFor();
  await stallStorage(page);
  await button(page, "Free").click();
  await expect(button(page, "Pin here")).toBeVisible();
  await page.goto("/settings");
  await button(page, /^Sign out/).waitFor();

  await stallStorage(page);
  await page.route("**/auth/session", (route) => route.abort());
  await button(page, /^Sign out/).click();
  await expect(button(page, /^Sign out/)).toHaveCount(0);
  await page.goto("/profile");
  await expect(button(page, "Sign in")).toBeVisible();
});

test("an edit outlasts such a reload too, over what was changed elsewhere meanwhile", async ({
  page,
  server,
}) => {
  const author = await server.forager();
  const spot = await author.dropSpot(LINZ);
  await openAs(page, author, `/spot/edit/${spot.id}`);
  await descriptionField(page).waitFor();
  await stallStorage(page);
  await descriptionField(page).fill("Now behind a fence");
  await editSpot(author, spot, { visibility: "private" });
  await page.reload();
  await expect(descriptionField(page)).toHaveValue("Now behind a fence");
  await expect(page.getByRole("radio", { name: "Private" })).toBeChecked();
  await button(page, "Save spot").click();
  await expect(text(page, "Nearby")).toBeVisible();
  expect(await readSpot(author, spot)).toMatchObject({
    description: "Now behind a fence",
    visibility: "private",
  });
});

test("a photo shows only once a reload would keep it, and until then the browser asks", async ({
  page,
  server,
}) => {
  const isLeavingQuestioned = () =>
    page.evaluate(() => !dispatchEvent(new Event("beforeunload", { cancelable: true })));
  const tile = button(page, "Remove photo 1");
  await openAs(page, await server.forager(), `/spot/new?lat=${LINZ.lat}&lng=${LINZ.lng}`);
  await stallStorage(page, "plumward.drafts.guest", "photos");
  await pickFromLibrary(page, await plainPicture().jpeg().toBuffer());
  await expect
    .poll(() => storedInBrowser(page, "plumward.records.account"))
    .toContain('"photoIds":["');
  await expect(tile).toHaveCount(0);
  expect(await isLeavingQuestioned()).toBe(true);

  await page.evaluate(() => (window.isStorageFree = true));
  await tile.waitFor();
  await expect.poll(isLeavingQuestioned).toBe(false);
  await page.reload();
  await expect(tile).toBeVisible();
});
