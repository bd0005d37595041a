import { zonesApi } from "@/core/api/zones";
import { offsetBy } from "@/core/geo";
import { addMonths, monthName } from "@/core/seasons";
import { foragers } from "../support/communityActs";
import { LINZ } from "../support/factories";
import { plainPicture } from "../support/pictures";
import { me, readSpot } from "../support/spotActs";
import { inboxOf, propose, spotWithNoAuthor, visit, visitsOf } from "../support/visitActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { countOnMap, dragPin, marker } from "./mapActions";
import { pickFromLibrary } from "./spotFormSteps";
import { choose, openTab } from "./userSteps";

const chip = (page, name) => page.getByRole("checkbox", { name, exact: true }).last();

test("a visit with a photo, made with no signal, survives a reload and arrives once", async ({
  page,
  server,
}) => {
  const [author, visitor] = await foragers(server, 2);
  const spot = await author.dropSpot(offsetBy(LINZ, 60, 0));
  await openAs(page, visitor, `/spot/${spot.id}`);
  await text(page, "How is it today?").waitFor();
  server.faults.set({ kind: "unreachable" });
  await choose(page, "Gone");
  await expect(text(page, "Your visit, waiting to sync")).toBeVisible();
  await page.getByRole("radio", { name: "Ripe", exact: true }).dblclick();
  await expect(text(page, "Gone, seen today")).toHaveCount(0);
  await pickFromLibrary(page, await plainPicture().jpeg().toBuffer());
  await button(page, "Enlarge photo of a visit").waitFor();
  await page.reload();
  await expect(text(page, "Ripe, seen today")).toHaveCount(2);

  server.faults.set({ kind: "lose-reply", only: "PUT /spots", times: 1 });
  await page.reload();
  await expect
    .poll(() => visitsOf(author, spot))
    .toMatchObject([{ state: "ripe", photoId: expect.any(String) }]);
  await expect(text(page, "Your visit, waiting to sync")).toHaveCount(0);
  await button(page, "Take back").click();
  await expect(text(page, "Ripe, seen today")).toHaveCount(0);
  expect(await visitsOf(author, spot)).toEqual([]);

  await button(page, "Harvest").click();
  await page.getByLabel("Quantity").fill("500");
  await page.getByRole("switch", { name: "Tell others it was ripe", checked: false }).click();
  await button(page, "Save harvest").click();
  await expect.poll(() => visitsOf(author, spot)).toMatchObject([{ state: "ripe" }]);
});

test("the map marks ripe and gone spots, and filters by ripe, mine and any month", async ({
  page,
  server,
}) => {
  const [forager, other] = await foragers(server, 2);
  const later = addMonths(new Date().getMonth() + 1, 5);
  await forager.dropSpot({
    ...offsetBy(LINZ, 90, 0),
    snackType: "fig",
    seasonMonths: [later],
    access: "ask",
  });
  await visit(other, await other.dropSpot({ ...offsetBy(LINZ, 0, 110), seasonMonths: [] }), "ripe");
  await visit(
    other,
    await other.dropSpot({ ...offsetBy(LINZ, 0, -110), seasonMonths: [] }),
    "gone",
  );
  await openAs(page, forager);
  await expect(marker(page, "Apple spot, seen as gone")).toBeVisible();
  for (const words of ["Ripe, seen today", "Gone, seen today", "Ask first"])
    await expect(text(page, words)).toHaveCount(1);

  for (const [name, left] of [
    ["Seen ripe", "Apple spot, seen ripe"],
    ["Mine", "Fig spot"],
  ]) {
    await chip(page, name).click();
    await expect.poll(() => countOnMap(page)).toBe(1);
    await expect(marker(page, left)).toBeVisible();
    await chip(page, name).click();
  }
  await button(page, "Filters").click();
  await chip(page, monthName(later)).click();
  await button(page, "Show spots").click();
  await expect(chip(page, `In season in ${monthName(later)}`)).toBeChecked();
  await expect.poll(() => countOnMap(page)).toBe(1);
});

test("a correction reaches its author's inbox, who sees old beside new and accepts it", async ({
  page,
  server,
}) => {
  const [author, proposer] = await foragers(server, 2);
  const spot = await author.dropSpot();
  await openAs(page, proposer, `/spot/${spot.id}`);
  await button(page, "Suggest a correction").click();
  await dragPin(page, 60, 0);
  await choose(page, "Pear");
  await choose(page, "Ask first");
  await button(page, "Send correction").click();
  await expect(text(page, "The reason can't be empty.")).toBeInViewport();
  await page.getByLabel("Reason").fill("Pears, behind a fence");
  server.faults.set({ kind: "lose-reply", only: "POST /spots", times: 1 });
  await button(page, "Send correction").dblclick();
  await expect(text(page, "Your correction is waiting")).toHaveCount(1);

  await author.call(zonesApi.createZone, { body: { name: "Home", ...LINZ, radiusM: 1000 } });
  await proposer.dropSpot({ ...offsetBy(LINZ, 200, 0), snackType: "fig" });
  await visit(proposer, spot, "gone");
  await server.runJobs();
  await openAs(page, author);
  await openTab(page, "Profile, 3 new");
  await button(page, /^Inbox/).click();
  await expect(text(page, /^New$/)).toHaveCount(3);
  await expect.poll(async () => (await inboxOf(author)).every(({ isRead }) => isRead)).toBe(true);
  await page.reload();
  await expect(text(page, "Home: A new fig spot was added.")).toBeVisible();
  await text(page, "proposed a correction to your Apple spot").click();
  await expect(page.getByLabel("Snack type: now Apple, proposed Pear")).toBeVisible();
  await button(page, "Accept").click();
  await expect(text(page, "Proposed correction")).toHaveCount(0);
  await button(page, "Still there").click();
  await expect(text(page, "Is it really gone?")).toHaveCount(0);
  const corrected = await readSpot(author, spot);
  expect(corrected).toMatchObject({ snackType: "pear", access: "ask", lastVisit: null });
  expect(corrected.lng).toBeGreaterThan(spot.lng);
});

test("an admin sees what waits, settles it, and chooses mail", async ({ page, server }) => {
  const [admin, forager] = [await server.admin(), await server.forager()];
  const spot = await spotWithNoAuthor(server);
  await Promise.all([visit(forager, spot, "gone"), propose(forager, spot, { access: "ask" })]);
  await openAs(page, admin, "/profile");
  await button(page, /^Review.*2 waiting/).click();
  await choose(page, "Corrections (1)");
  await button(page, "Decline").click();
  await choose(page, "Gone (1)");
  await expect(text(page, `@${forager.handle}`)).toBeVisible();
  await button(page, "Yes, delete it").click();
  await button(page, "Delete").click();
  await expect(text(page, "No spots to confirm")).toBeVisible();
  await expect(readSpot(forager, spot)).rejects.toMatchObject({ status: 404 });

  await page.goto("/settings");
  await page.getByRole("switch", { name: "Mail me when a season starts" }).click();
  await expect
    .poll(() => me(admin))
    .toMatchObject({ wantsReminderMail: true, timeZone: "Europe/Vienna" });
});
