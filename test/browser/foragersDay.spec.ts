import { offsetBy } from "@/core/geo";
import { MONTHS } from "@/core/seasons";
import { townExtract } from "@/dev/sampleStreets";
import { TOWN_CENTRE } from "@/dev/town/town";
import { spotsSeenBy } from "../support/nearbySpots";
import { plainPicture } from "../support/pictures";
import { me } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { countOnMap, longPressMap, marker } from "./mapActions";
import { descriptionField, pickFromLibrary } from "./spotFormSteps";
import { choose, openTab } from "./userSteps";

test.use({ position: TOWN_CENTRE, extract: await townExtract() });

test("a forager's day, from a ripe tree through a lost signal to the shop", async ({
  page,
  context,
  server,
}) => {
  test.slow();
  const [forager, neighbour] = [await server.forager(), await server.forager()];
  await neighbour.dropSpot({
    ...offsetBy(TOWN_CENTRE, 60, 0),
    snackType: "herb",
    seasonMonths: MONTHS,
  });
  await neighbour.dropSpot({
    ...offsetBy(TOWN_CENTRE, 0, 150),
    snackType: "nut",
    seasonMonths: [],
  });
  await page.addInitScript(() => {
    window.open = (url) => void sessionStorage.setItem("opened", String(url));
  });

  await openAs(page, forager);
  await marker(page, "Nut spot").waitFor();
  await page.getByRole("checkbox", { name: "In season now" }).click();
  await expect.poll(() => countOnMap(page)).toBe(1);

  await context.setOffline(true);
  for (const snack of ["Apple", "Pear", "Plum", "Cherry", "Fig"]) {
    await longPressMap(page, { x: 110, y: 260 });
    await choose(page, snack);
    await descriptionField(page).fill(`${snack} over the wall`);
    await pickFromLibrary(page, await plainPicture().jpeg().toBuffer());
    await button(page, "Remove photo 1").waitFor();
    await button(page, "Save spot").click();
    await marker(page, `${snack} spot, waiting to sync`).click({ trial: true });
  }
  await button(page, "10 in Outbox").waitFor();
  await context.setOffline(false);
  await expect
    .poll(async () =>
      (await spotsSeenBy(server.guest, TOWN_CENTRE)).flatMap(({ photoIds }) => photoIds),
    )
    .toHaveLength(5);

  await marker(page, "Fig spot").click();
  await button(page, "Share").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`${server.url}/s/`);
  await button(page, "Back").click();

  await openTab(page, "Community");
  await openTab(page, "Groups");
  await button(page, "Create").click();
  await page.getByRole("textbox").fill("Family");
  await button(page, "Create group").click();
  await expect(text(page, "1 member · 0 spots")).toBeVisible();
  await button(page, "Back").click();

  await openTab(page, "Map");
  for (const snack of ["Apple", "Fig", "Plum"]) await button(page, `Add ${snack} to route`).click();
  await openTab(page, "Routes");
  await choose(page, "Cycle");
  await button(page, "Start").click();
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem("opened")))
    .toContain("travelmode=bicycling");

  await openTab(page, "Harvests");
  await button(page, "Add").click();
  await choose(page, "Plum");
  await page.getByRole("textbox", { name: "Quantity" }).fill("800");
  await button(page, "Save harvest").click();

  await openTab(page, "Profile");
  await button(page, "Shop").click();
  await button(page, "Buy Willow Wreath").click();
  await button(page, "Buy for 50").click();
  await button(page, "Equip Willow Wreath").click();
  await expect
    .poll(() => me(forager))
    .toMatchObject({ balance: 2, avatarFrameId: "willow-wreath" });
});
