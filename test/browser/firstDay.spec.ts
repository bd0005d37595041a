import { distanceM } from "@/core/geo";
import { pointsAlongStreets } from "@/dev/town/streetPoints";
import { sampleFileOrSkip } from "../support/sampleFiles";
import { button, expect, test, text } from "./fixtures";
import { drawnLines, drawnOnMap, longPressMap, marker } from "./mapActions";
import { choose, openTab, signUp } from "./userSteps";

const ANDORRA_LA_VELLA = { lat: 42.5072, lng: 1.5248 };
const extract = sampleFileOrSkip("osm/andorra.osm.pbf");

test.use({ extract, position: ANDORRA_LA_VELLA });
test.skip(!extract, "The Andorra extract is not in SAMPLE_DATA.");

/** The share of a route's corners that lie within 3 m of a street that the map draws. */
function shareOnStreets(region, lines) {
  const { lat, lng } = ANDORRA_LA_VELLA;
  const toMetres = ([x, y]) => [(x - lng) * 82_000, (y - lat) * 111_200];
  const streets = region
    .sceneryIn([lng - 0.03, lat - 0.02, lng + 0.03, lat + 0.02], 18)
    .filter(({ geometry }) => geometry.type === "LineString")
    .map(({ geometry }) => geometry.coordinates.map(toMetres));
  const isBeside = ([x, y], [ax, ay], [bx, by]) => {
    const along = Math.min(
      1,
      Math.max(
        0,
        ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2),
      ),
    );
    return Math.hypot(ax + along * (bx - ax) - x, ay + along * (by - ay) - y) < 3;
  };
  const corners = lines.flatMap(({ points }) =>
    points.map((point) => toMetres([point.lng, point.lat])),
  );
  expect(corners.length).toBeGreaterThan(30);
  const onStreets = corners.filter((corner) =>
    streets.some((street) =>
      street.some((end, index) => index > 0 && isBeside(corner, street[index - 1], end)),
    ),
  );
  return onStreets.length / corners.length;
}

test("a newcomer signs in, drops a marker, shares it and plans a route on real streets", async ({
  page,
  browser,
  server,
}) => {
  const [andorra] = server.context.regionStore.regions();
  const neighbour = await server.forager();
  const positions = pointsAlongStreets(andorra, {
    count: 3,
    seed: 3,
    centre: ANDORRA_LA_VELLA,
    radiusM: 500,
    mode: "drive",
  });
  for (const [index, snackType] of ["pear", "plum", "fig"].entries())
    await neighbour.dropSpot({ ...positions[index], snackType });

  await page.goto("/");
  await button(page, "Add Pear to route").waitFor();
  await longPressMap(page);
  await signUp(page, server.mailbox, "newcomer");

  // The press was up and to the left of the phone's own position.
  await choose(page, "Apple");
  const { pin } = await drawnOnMap(page);
  expect(pin.lat).toBeGreaterThan(ANDORRA_LA_VELLA.lat);
  expect(pin.lng).toBeLessThan(ANDORRA_LA_VELLA.lng);
  expect(distanceM(pin, ANDORRA_LA_VELLA)).toBeLessThan(400);
  await page.getByLabel("Description").fill("Red apples by the steps");
  await button(page, "Save spot").click();
  await expect(marker(page, "Apple spot")).toBeVisible();
  await openTab(page, "Profile");
  await expect(page.getByRole("img", { name: "10 Snackberries", exact: true })).toBeVisible();

  await openTab(page, "Map");
  await marker(page, "Apple spot").click();
  await button(page, "Share").click();
  await expect(text(page, /copied/i)).toBeVisible();
  const [link] = /http\S+/.exec(await page.evaluate(() => navigator.clipboard.readText()));
  const stranger = await browser.newPage({ javaScriptEnabled: false });
  await stranger.goto(link);
  await expect(stranger.getByText("Red apples by the steps")).toBeVisible();
  await stranger.close();

  await button(page, "Back").click();
  for (const title of ["Apple", "Pear", "Plum", "Fig"])
    await button(page, `Add ${title} to route`).click();
  await openTab(page, "Routes");
  await button(page, "Optimise").click();
  await expect(text(page, /saved$|No faster order found/)).toBeVisible();

  const routedLines = async () => (await drawnLines(page)).filter((line) => !line.isDashed);
  for (const mode of ["Cycle", "Drive", "Walk"]) {
    await choose(page, mode);
    await expect.poll(routedLines).toHaveLength(3);
    expect(shareOnStreets(andorra, await routedLines())).toBeGreaterThan(0.95);
  }
});
