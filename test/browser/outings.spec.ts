import { routesApi } from "@/core/api/routes";
import { offsetBy } from "@/core/geo";
import { MONTHS } from "@/core/seasons";
import { townExtract } from "@/dev/sampleStreets";
import { TOWN_CENTRE } from "@/dev/town/town";
import { dropRow, evenly } from "../support/routeActs";
import { shareAmong } from "../support/spotActs";
import { visit } from "../support/visitActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { choose, openTab } from "./userSteps";

test.use({ position: TOWN_CENTRE, extract: await townExtract(), timezoneId: "Europe/Vienna" });

const ALL_YEAR = { seasonMonths: MONTHS };

const stops = (page) => page.getByRole("list", { name: "Stops" });
const suggestion = (page) => page.getByRole("group", { name: "Suggested loop" });
const routesOf = async (forager) => (await forager.call(routesApi.listRoutes)).items;

test("a suggested loop is shared with a group, copied by a member, and then shared by link", async ({
  page,
  server,
}) => {
  const [leader, member] = [await server.forager("leader"), await server.forager()];
  const group = await shareAmong(leader, member);
  const [, , plum] = await dropRow(
    leader,
    offsetBy(TOWN_CENTRE, 200, -500),
    evenly(9, 120),
    ALL_YEAR,
  );
  const secret = await leader.dropSpot({
    ...offsetBy(TOWN_CENTRE, -150, 0),
    snackType: "mulberry",
    plantName: "Secret mulberry",
    visibility: "private",
  });
  for (const spot of [plum, secret]) await visit(leader, spot, "ripe");

  await openAs(page, leader, "/routes");
  await button(page, "Suggest a loop of 1 h").click();
  await expect(suggestion(page)).toContainText(/Plum.* seen ripe .* in season/s);
  const first = await stops(page).innerText();
  await page.reload();
  await button(page, "Another").dblclick();
  await expect(stops(page)).not.toHaveText(first, { useInnerText: true });
  await expect(stops(page)).toContainText("Secret mulberry");

  await button(page, "Route menu").click();
  await button(page, /^Save and share/).click();
  await page.getByLabel("Name", { exact: true }).fill("Plum Saturday");
  await button(page, "Save").click();
  await choose(page, "Group");
  await page.getByRole("switch", { name: "Set a date and time" }).click();
  await page.getByLabel("Date", { exact: true }).fill("");
  await button(page, "Share with the group").click();
  await expect(text(page, "Choose a date and a time.")).toBeVisible();
  await page.getByLabel("Date", { exact: true }).fill("2047-09-07");
  await page.getByLabel("Time", { exact: true }).fill("14:30");
  await expect(text(page, /1 stop isn't public/)).toBeVisible();
  server.faults.set({ kind: "lose-reply", only: "PATCH /routes", times: 1 });
  await button(page, "Share with the group").click();
  await expect(text(page, "Shared with the group")).toBeVisible();
  const [route] = await routesOf(leader);
  expect(route).toMatchObject({ ...group, startsAt: "2047-09-07T12:30:00.000Z" });

  await openAs(page, member, "/inbox");
  await expect(text(page, /@leader plans the outing “Plum Saturday”/)).toHaveCount(1);
  await page.goto(`/group/${group.groupId}`);
  await button(page, /Plum Saturday/).click();
  await expect(stops(page).getByRole("listitem")).toHaveCount(4);
  await button(page, "Take a copy").dblclick();
  await expect(button(page, "Route menu")).toBeVisible();
  expect(await routesOf(member)).toMatchObject([
    { visibility: "private", stopSpotIds: route.stopSpotIds.filter((id) => id !== secret.id) },
  ]);

  await openAs(page, leader, `/route/${route.id}`);
  await button(page, "Share route").click();
  await choose(page, "Link");
  await expect(text(page, "The group will no longer list this route.")).toBeVisible();
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await button(page, "Share the link").click();
  await expect(text(page, /^Copied/)).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  expect(message).toContain("7 September 2047, 14:30");
  await page.goto(message.split("\n").at(-1));
  await expect(page.getByRole("main")).toContainText(/September 7, 2047 at 2:30.*4 stops/s);
  await expect(page.getByRole("img", { name: "A map of the route" })).toBeVisible();
  const download = page.waitForEvent("download");
  await page.getByRole("link", { name: "Download GPX" }).click();
  expect((await download).suggestedFilename()).toBe("Plum Saturday.gpx");
});

test.describe("with location denied", () => {
  test.use({ position: null });

  test("a loop starts at the middle of the map, and one that does not fit offers what would", async ({
    page,
    server,
  }) => {
    const forager = await server.forager();
    await dropRow(forager, TOWN_CENTRE, [-1200, -800, 800, 1200], ALL_YEAR);
    await openAs(page, forager);
    await expect(text(page, "800 m")).toHaveCount(2);
    await openTab(page, "Routes");
    await button(page, "Suggest a loop of 30 min").click();
    await expect(text(page, /starts at the middle of the map/)).toBeVisible();
    await expect(button(page, "Take 1 h")).toBeVisible();
    await button(page, "Cycle for 30 min").click();
    await expect(suggestion(page)).toContainText("in season");
    await expect(page.getByRole("radio", { name: "Cycle" })).toBeChecked();
  });
});
