import { LINZ } from "../support/factories";
import { dropRow, saveRoute } from "../support/routeActs";
import { button, expect, openAs, test } from "./fixtures";
import { mapOf, marker } from "./mapActions";
import { descriptionField, startSpot } from "./spotFormSteps";

const tab = (page, name) => page.getByRole("tab", { name });

test("Back and Escape close a sheet or directions first, and the address follows the screen", async ({
  page,
  server,
}) => {
  const forager = await server.forager();
  await saveRoute(forager, await dropRow(forager, LINZ, [-100, 100]));
  await openAs(page, forager);
  const sheet = page.getByRole("dialog");

  await button(page, "Filters").click();
  await expect(sheet).toBeFocused();
  for (const key of ["Shift+Tab", "Tab", "Tab"]) {
    await page.keyboard.press(key);
    await expect(sheet.locator(":focus")).toHaveCount(1);
  }
  await page.keyboard.press("Escape");
  await expect(button(page, "Filters")).toBeFocused();
  await button(page, "Filters").click();
  await sheet.waitFor();
  await page.goBack();
  await expect(sheet).toHaveCount(0);
  await expect(page).toHaveURL("/");

  await tab(page, "Routes").click();
  await button(page, "Saved routes").click();
  await expect(page).toHaveURL("/saved-routes");
  await button(page, /^Sunday round/).click();
  await page.getByRole("list", { name: "Stops" }).getByText("Pear").click();
  await button(page, "Route menu").click();
  await sheet.waitFor();
  await page.goBack();
  await expect(sheet).toHaveCount(0);
  await expect(button(page, "Back to the stops")).toBeVisible();
  await page.goBack();
  await expect(button(page, "Back to the stops")).toHaveCount(0);
  await expect(page).toHaveURL("/routes");

  // A sheet that leads to a screen leaves no step of its own behind.
  await button(page, "Route menu").click();
  await button(page, /^Saved routes/).click();
  await expect(page).toHaveURL("/saved-routes");
  await page.goBack();
  await expect(page).toHaveURL("/routes");
  await page.goBack();
  await expect(button(page, "Pin here")).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("the keyboard stays out of a covered screen, and is let in again on the return", async ({
  page,
  server,
}) => {
  const forager = await server.forager();
  await dropRow(forager, LINZ, [100]);
  await openAs(page, forager);
  const search = page.getByRole("searchbox");
  const expectTabsToStayInView = async () => {
    for (const key of [...Array(3).fill("Tab"), ...Array(12).fill("Shift+Tab")]) {
      await page.keyboard.press(key);
      await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
    }
  };

  await marker(page, "Apple spot").press("Enter");
  await button(page, "Share").waitFor();
  await expectTabsToStayInView();
  await page.goBack();
  await search.focus();
  await expect(search).toBeFocused();

  await tab(page, "Community").click();
  await tab(page, "Harvests").click();
  await button(page, "Previous month").waitFor();
  await expectTabsToStayInView();
});

test("Back from a changed form asks first, and Back again keeps the form and its address", async ({
  page,
  server,
}) => {
  await openAs(page, await server.forager());
  await startSpot(page, "Plum", "Half a thought");
  const question = page.getByRole("alertdialog");
  await page.goBack();
  await expect(question).toBeFocused();
  await page.goBack();
  await expect(question).toHaveCount(0);
  await expect(descriptionField(page)).toHaveValue("Half a thought");
  await expect(page).toHaveURL(/spot\/new/);
  await page.goBack();
  await button(page, "Discard").click();
  await expect(button(page, "Pin here")).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("the theme follows the system until one is chosen, which holds from the first paint", async ({
  page,
}) => {
  const [light, dark] = ["rgb(247, 245, 240)", "rgb(16, 22, 21)"];
  const body = page.locator("body");
  const title = page.getByRole("heading", { name: "Settings" });
  await page.goto("/settings");
  await expect(body).toHaveCSS("background-color", light);
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(title).toHaveCSS("color", "rgb(241, 239, 233)");
  await page.getByRole("radio", { name: "Light" }).click();
  await expect(title).toHaveCSS("color", "rgb(26, 26, 26)");

  await page.emulateMedia({ colorScheme: "light" });
  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(body).toHaveCSS("background-color", dark);
  await page.route("**/*.js", (request) => request.abort());
  await page.reload();
  await expect(body).toHaveCSS("background-color", dark);
});

test.describe("on a laptop", () => {
  const viewport = { width: 1366, height: 768 };
  test.use({ viewport, isMobile: false });

  test("Nearby, a spot and the planner stand beside a full-height map, and a page is a column", async ({
    page,
    server,
  }) => {
    const expectBesideMap = (part) =>
      expect(async () => {
        const [box, map] = [await part.boundingBox(), await mapOf(page).boundingBox()];
        expect(box.x + box.width).toBeLessThanOrEqual(map.x);
        expect(map).toMatchObject({ height: viewport.height, width: viewport.width - map.x });
      }).toPass();
    const forager = await server.forager();
    await dropRow(forager, LINZ, [100]);
    await openAs(page, forager);
    await expectBesideMap(page.getByTestId("nearby"));
    await marker(page, "Apple spot").click();
    await expectBesideMap(button(page, "Share"));
    await page.goBack();
    await tab(page, "Routes").click();
    await expectBesideMap(button(page, "Pick spots"));
    await tab(page, "Profile").click();
    expect((await button(page, "Settings").boundingBox()).width).toBeLessThan(640);
  });
});
