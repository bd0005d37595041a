import { LINZ } from "../support/factories";
import { editSpot, readSpot } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { descriptionField } from "./spotFormSteps";

/** Keeps every write to IndexedDB waiting until the page is gone, as a slow phone might. */
function stallStorage(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open("plumward").onsuccess = ({ target }) => {
          const entries = target.result.transaction("entries", "readwrite").objectStore("entries");
          const keepBusy = () => (entries.get("none").onsuccess = keepBusy);
          resolve(void keepBusy());
        };
      }),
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
