import { availableSpots } from "@/core/api/routes";
import { pointsOf } from "@/core/legLines";
import { MONTHS } from "@/core/seasons";
import { storedInBrowser } from "@/dev/browserStorage";
import { townExtract } from "@/dev/sampleStreets";
import { Dice } from "@/dev/town/Dice";
import { pointsAlongStreets } from "@/dev/town/streetPoints";
import { TOWN_CENTRE } from "@/dev/town/town";
import { townRegion } from "../server/routing/tinyMaps";
import { harvestsOf } from "../support/harvestActs";
import { noisyReceiver, pacedAlong, SPEEDS_MPS, standing, wrongEnd } from "../support/madeUpTracks";
import { visitsOf } from "../support/visitActs";
import { button, expect, text } from "./fixtures";
import { appIsInstalled, test } from "./releaseFixtures";
import { choose, openTab, signUp } from "./userSteps";

const BANNER_HEIGHT = 100;
const FIX_EVERY_S = 12;

test.use({ position: TOWN_CENTRE, extract: await townExtract() });

/** Stamps each new position of the browser's so much later than the last, and notes each buzz. */
function fastForward(everyMs) {
  let [lastLat, aheadMs] = [null, 0];
  Object.defineProperty(GeolocationPosition.prototype, "timestamp", {
    get() {
      if (this.coords.latitude !== lastLat) aheadMs += everyMs;
      lastLat = this.coords.latitude;
      return Date.now() + aheadMs;
    },
  });
  window.buzzes = [];
  navigator.vibrate = (pattern) => Boolean(window.buzzes.push(pattern.length));
}

test("an outing on the release: suggested, kept, walked with no signal, and synced once", async ({
  page,
  context,
  release,
}) => {
  test.slow();
  const author = await release.forager("town_mapper");
  const places = pointsAlongStreets(await townRegion(), {
    count: 4,
    seed: 3,
    centre: TOWN_CENTRE,
    radiusM: 170,
  });
  for (const [at, snackType] of ["plum", "fig", "pear", "cherry"].entries())
    await author.dropSpot({ ...places[at], snackType, seasonMonths: MONTHS });

  const directions = page.getByRole("group", { name: "Directions" });
  const fixAt = noisyReceiver(new Dice(7), { jumpShare: 0 });
  async function walk(...line) {
    const truths = pacedAlong(line, FIX_EVERY_S * SPEEDS_MPS.walk);
    for (const { lat, lng, accuracyM } of [...truths, ...standing(line.at(-1), 3)].map(fixAt)) {
      await context.setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
  }
  /** As a person would: any quicker counts as a double tap. */
  const tap = (name) => button(page, name).click({ delay: 450 });

  await page.goto("/sign-in");
  await signUp(page, release.mailbox, "hedge_walker");
  await openTab(page, "Routes");
  await choose(page, "Walk");
  const suggested = page.waitForResponse((response) => response.url().endsWith("/suggest"));
  await tap("Suggest a loop of 1 h");
  const { legs, stops } = await (await suggested).json();
  const spots = availableSpots(stops);
  expect([spots.length, legs.length]).toEqual([4, 5]);

  await tap("Route menu");
  await tap(/^Keep this area/);
  await tap("Keep");
  await expect(text(page, "Area kept")).toBeVisible();

  await test.step("restart with no signal", async () => {
    await appIsInstalled(page);
    await context.setOffline(true);
    await context.addInitScript(fastForward, FIX_EVERY_S * 1000);
    await page.goto("/");
    await openTab(page, "Routes");
    await tap("Guide me");
    await expect(text(page, "Stop 1 of 4")).toBeVisible();
    await expect(directions).toContainText(/Head|Walk/);
  });

  await test.step("a wrong turn, then a pick that tells others", async () => {
    const lost = wrongEnd(legs[0], TOWN_CENTRE, 90);
    await walk(TOWN_CENTRE, lost);
    await expect(directions).toContainText("Off the route");
    await expect(text(page, "A new plan needs a connection.")).toBeVisible();
    await walk(lost, ...pointsOf(legs[0]));
    await expect(directions).toContainText("You're there");
    // Three pulses for going astray, two for arriving, and one before a turn.
    expect(await page.evaluate(() => window.buzzes.filter((parts) => parts > 1))).toEqual([5, 3]);
    await tap("Picked");
    await page.getByRole("switch", { name: "Tell others it was ripe" }).click();
    await choose(page, "kg");
    const toast = page.waitForFunction(
      () => document.querySelector("[role=status]")?.getBoundingClientRect().top,
    );
    await tap("1.5 kg");
    expect(await (await toast).jsonValue()).toBeGreaterThan(BANNER_HEIGHT);
    await expect(text(page, "Stop 2 of 4")).toBeVisible();
  });

  await test.step("a restart resumes, and the next pick has the same unit", async () => {
    await expect
      .poll(() => storedInBrowser(page, "plumward.records.signIn"))
      .toContain(`"passed":["${spots[0].id}"]`);
    await page.goto("/");
    await expect(text(page, "Stop 2 of 4")).toBeVisible();
    await walk(...pointsOf(legs[1]));
    await tap("Picked");
    await tap("2 kg");
    await expect(text(page, "Stop 3 of 4")).toBeVisible();
    await tap("Step back");
    await expect(text(page, "You picked 2 kg here.")).toBeVisible();
    await tap("Move on");
  });

  await test.step("a bare tree, a skipped one, and the way home", async () => {
    await walk(...pointsOf(legs[2]));
    await tap("Nothing there");
    await tap("Nothing left");
    await expect(text(page, "Stop 4 of 4")).toBeVisible();
    await tap("Skip");
    await expect(text(page, "Back to the start")).toBeVisible();
    await walk(...pointsOf(legs[3]), ...pointsOf(legs[4]));
    await expect(page.getByRole("group", { name: "The way you went" })).toContainText("3 of 4");
    const basket = page.getByRole("group", { name: "Your basket" });
    await expect(basket).toContainText(`${spots[0].snackType}1.5 kg`, { ignoreCase: true });
    await expect(basket).toContainText(`${spots[1].snackType}2 kg`, { ignoreCase: true });
    await expect(text(page, "5 in Outbox")).toBeVisible();
    await tap("Done");
  });

  await context.setOffline(false);
  await page.goto("/outbox");
  await expect(text(page, "Everything is synced")).toBeVisible();
  const harvests = await harvestsOf(await release.forager("hedge_walker"));
  expect(harvests.reverse()).toMatchObject([
    { spotId: spots[0].id, quantity: 1.5, unit: "kg" },
    { spotId: spots[1].id, quantity: 2, unit: "kg" },
  ]);
  expect(await Promise.all(spots.map((spot) => visitsOf(author, spot)))).toMatchObject([
    [{ state: "ripe" }],
    [{ state: "ripe" }],
    [{ state: "over" }],
    [],
  ]);
});
