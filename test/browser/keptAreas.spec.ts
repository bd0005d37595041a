import { offsetBy } from "@/core/geo";
import { storedInBrowser } from "@/dev/browserStorage";
import { townExtract } from "@/dev/sampleStreets";
import { Dice } from "@/dev/town/Dice";
import { TOWN_CENTRE } from "@/dev/town/town";
import { plant, scatter } from "../server/features/map/mapSupport";
import { createCollection } from "../support/routeActs";
import { visit } from "../support/visitActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { paintedOnMap } from "./mapActions";
import { appIsInstalled } from "./releaseFixtures";

test.use({ position: TOWN_CENTRE, extract: await townExtract(), serviceWorkers: "allow" });

test("a kept area opens with no network: its streets, exact counts and the user's own things", async ({
  page,
  context,
  server,
}) => {
  const forager = await server.forager();
  // More than looking at the map would keep.
  const ids = await plant(server.db, scatter(new Dice(1), TOWN_CENTRE, 700, 1200));
  for (const id of ids.slice(0, 3)) await visit(forager, { id }, "ripe");
  const mine = {
    ...offsetBy(TOWN_CENTRE, 700, 700),
    snackType: "fig",
    visibility: "private",
  } as const;
  const { id } = await createCollection(forager, { name: "Jam" }, [await forager.dropSpot(mine)]);
  await openAs(page, forager);
  await text(page, "1,201 spots, nearest first").waitFor();
  await button(page, "Keep this area").click();
  await expect(text(page, "1,201 spots, with streets and paths")).toBeVisible();
  await expect(text(page, /^About [\d.]+ MB$/)).toBeVisible();
  await button(page, "Keep").dblclick();
  await text(page, "Area kept").waitFor();
  await appIsInstalled(page);
  await expect
    .poll(() => storedInBrowser(page, "plumward.answers"))
    .toContain("/collections/:id/spots");

  await context.setOffline(true);
  await (await context.newCDPSession(page)).send("Network.clearBrowserCache");
  await page.reload();
  await expect(text(page, "1,201 spots, nearest first")).toBeVisible();
  await expect.poll(() => paintedOnMap(page)).toContain("road");
  expect(await paintedOnMap(page)).not.toContain("shade");
  for (const [name, count] of Object.entries({ "Seen ripe": "3 spots", Mine: "1 spot" })) {
    const chip = page.getByRole("checkbox", { name });
    await chip.click();
    await expect(text(page, new RegExp(`^${count}, nearest first`))).toBeVisible();
    await chip.click();
  }
  for (let step = 0; step < 4; step++) await button(page, "Zoom out").click({ delay: 450 });
  await expect(text(page, "Grey parts may have more spots.")).toBeVisible();
  await expect.poll(() => paintedOnMap(page)).toContain("shade");

  await page.goto(`/collection/${id}`);
  await expect(text(page, "Old tree by the path")).toBeVisible();
  await page.goto("/kept-areas");
  await expect(text(page, /^1,201 spots · [\d.]+ MB$/)).toBeVisible();
  const second = await context.newPage();
  await second.goto("/kept-areas");
  await button(second, /^Remove ./).click();
  await button(second, "Remove").click();
  await expect(text(page, "No areas kept yet")).toBeVisible();
});
