import { plainPicture } from "../support/pictures";
import { addPhoto, comment, hideByReports, me, readSpot, shareAmong } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";

const stars = (page, count) => page.getByRole("radio", { name: `${count} star` });
const confirm = (page, name) => page.getByRole("alertdialog").getByRole("button", { name }).click();

test("acceptance check 2: Rating average", async ({ page, server }) => {
  const spot = await (await server.forager()).dropSpot();
  for (const [count, before] of [
    [4, "No ratings"],
    [5, "4.0 · 1 rating"],
  ] as const) {
    const rater = await server.forager();
    await openAs(page, rater, `/spot/${spot.id}`);
    await expect(text(page, before)).toBeVisible();
    await stars(page, count).click();
    await expect.poll(() => me(rater)).toMatchObject({ balance: 3 });
    await expect(stars(page, count)).toBeChecked();
  }
  await expect(text(page, "4.5 · 2 ratings")).toBeVisible();
});

test("acceptance check 3: No self-rating", async ({ page, server }) => {
  const author = await server.forager();
  await openAs(page, author, `/spot/${(await author.dropSpot()).id}`);
  await expect(text(page, "You can't rate your own spot")).toBeVisible();
  for (const count of [1, 2, 3, 4, 5]) await expect(stars(page, count)).toBeDisabled();
});

test("a guest comes by a share link, and their comment is posted once they have signed in", async ({
  page,
  server,
}) => {
  const spot = await (await server.forager()).dropSpot();
  const { user } = await server.forager("sloe_walker");
  await page.goto(`/s/${spot.id}`);
  await page.getByRole("link", { name: "Open in the browser" }).click();
  const field = page.getByLabel("Add a comment");
  await field.fill("Plenty left on the middle tree.");
  await button(page, "Post comment").click();
  await button(page, "Browse as guest").click();
  await expect(field).toHaveValue("Plenty left on the middle tree.");

  await button(page, "Post comment").click();
  await page.getByLabel("Email", { exact: true }).fill(user.email);
  await button(page, "Email me a code").click();
  const codeField = page.getByLabel("Code", { exact: true });
  await codeField.waitFor();
  await codeField.fill(server.mailbox.latestCode(user.email));
  await button(page, "Continue").click();
  await expect(field).toHaveValue("");
  await expect(text(page, "Plenty left on the middle tree.")).toBeVisible();

  await button(page, "Comment by @sloe_walker: more").click();
  await button(page, "Delete").click();
  await confirm(page, "Delete");
  await expect(text(page, "No comments yet")).toBeVisible();
});

test("a group's link takes a member past the missing page to the spot and its photo", async ({
  page,
  server,
}) => {
  const [author, member] = [await server.forager(), await server.forager()];
  const spot = await author.dropSpot(await shareAmong(author, member));
  await addPhoto(author, spot, await plainPicture().jpeg().toBuffer());
  await openAs(page, member, `/s/${spot.id}`);
  await expect(page.getByRole("heading", { name: "Spot unavailable" })).toBeVisible();
  await page.getByRole("link", { name: "Open in the browser" }).click();
  await expect(page.getByAltText("Photo 1")).toHaveJSProperty("naturalWidth", 40);

  await button(page, "Share").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${server.url}/s/${spot.id}`);
});

test("an admin restores a hidden spot, deletes a reported comment and suspends its writer", async ({
  page,
  server,
}) => {
  const [author, spammer] = [await server.forager(), await server.forager("spammer")];
  const spot = await author.dropSpot();
  await comment(spammer, spot, "Buy cheap ladders");
  await hideByReports(server, spot);

  await openAs(page, author, `/spot/${spot.id}`);
  await expect(text(page, "Under review")).toBeVisible();
  await button(page, "Comment by @spammer: more").click();
  await button(page, "Report").click();
  await button(page, "Send report").click();
  await expect(text(page, "The reason can't be empty.")).toBeVisible();
  await page.getByRole("radio", { name: "Spam" }).click();
  await button(page, "Send report").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await openAs(page, await server.admin(), "/review");
  await button(page, "Restore").click();
  await expect(text(page, "Hidden spot")).toBeHidden();
  expect(await readSpot(server.guest, spot)).toMatchObject({ status: "active" });
  await button(page, "Suspend @spammer").click();
  await confirm(page, "Suspend account");
  await button(page, "Delete comment").click();
  await confirm(page, "Delete");
  await expect(text(page, "Nothing to review")).toBeVisible();
  await page.getByRole("radio", { name: "Suspended" }).click();
  await expect(text(page, "@spammer")).toBeVisible();
  await button(page, "Lift suspension").click();
  await expect(text(page, "Nobody is suspended")).toBeVisible();
});

test("a group's owner reads a report, and an admin's suspension undoes one and is told to its user", async ({
  page,
  server,
}) => {
  const [owner, member] = [await server.forager(), await server.forager()];
  const inGroup = await shareAmong(owner, member);
  await openAs(page, member, `/spot/${(await owner.dropSpot(inGroup)).id}`);
  await button(page, "More").click();
  await button(page, "Report").click();
  await expect(text(page, "The group's owner reads your reason")).toBeVisible();
  await page.getByRole("radio", { name: "Private property" }).click();
  await button(page, "Send report").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await openAs(page, owner, `/group/${inGroup.groupId}`);
  await expect(text(page, "“Private property”")).toBeVisible();
  await button(page, "Mark as dealt with").click();
  await expect(text(page, "Reported by members")).toBeHidden();

  const spot = await owner.dropSpot();
  const [vandal] = await hideByReports(server, spot);
  await openAs(page, await server.admin(), "/review");
  await button(page, `Suspend @${vandal.handle}`).click();
  await confirm(page, "Suspend account");
  await expect(text(page, "Hidden spot")).toBeHidden();
  expect(await readSpot(server.guest, spot)).toMatchObject({ status: "active" });
  await openAs(page, vandal, "/profile");
  await expect(text(page, "Your account is suspended.")).toBeVisible();
});
