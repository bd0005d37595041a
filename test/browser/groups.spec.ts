import { groupsApi } from "@/core/api/groups";
import { createGroup, foragers } from "../support/communityActs";
import { LINZ } from "../support/factories";
import { at } from "../support/spotActs";
import { button, expect, openAs, test, text } from "./fixtures";
import { countOnMap, marker } from "./mapActions";
import { openTab, signUp } from "./userSteps";

test("acceptance check 6: group visibility", async ({ page, server }) => {
  const [owner, viewer] = await foragers(server, 2);
  const group = await createGroup(owner);
  await owner.dropSpot({ snackType: "fig", visibility: "group", groupId: group.id });
  await owner.dropSpot({ snackType: "pear", lng: LINZ.lng + 0.002 });

  await openAs(page, viewer);
  await expect(marker(page, "Pear spot")).toBeVisible();
  expect(await countOnMap(page)).toBe(1);

  await openTab(page, "Community");
  await openTab(page, "Groups");
  await button(page, "Join with a code").click();
  await page.getByLabel("Invite code").fill("ZZZZ ZZZZ");
  await button(page, "Join group").click();
  await expect(text(page, "That invite code doesn't work.")).toBeVisible();
  await page.getByLabel("Invite code").fill(group.inviteCode.toLowerCase());
  await button(page, "Join group").click();
  await expect(page.getByRole("heading", { name: "Family" })).toBeVisible();
  await expect(marker(page, "Fig spot, group")).toBeVisible();
  await button(page, "Back").click();
  await openTab(page, "Map");
  await expect(marker(page, "Fig spot, group")).toBeVisible();

  await openTab(page, "Community");
  await button(page, /^Family/).click();
  await button(page, "More").click();
  await button(page, "Leave group").click();
  await button(page, "Leave").click();
  await expect(text(page, "No groups yet")).toBeVisible();
  await openTab(page, "Map");
  await expect.poll(() => countOnMap(page)).toBe(1);
});

test("an invite link survives sign-in and asks before joining", async ({ page, server }) => {
  const owner = await server.forager("bramble");
  const group = await createGroup(owner, "Sunday pickers");
  await page.goto(group.inviteLink);
  await expect(text(page, group.inviteCode)).toBeVisible();
  await page.getByRole("link", { name: "Open in the browser" }).click();

  await button(page, "Sign in").click();
  await signUp(page, server.mailbox, "sloe_walker");

  await expect(page.getByRole("heading", { name: "Sunday pickers" })).toBeVisible();
  await expect(text(page, "@bramble")).toBeVisible();
  expect((await owner.call(groupsApi.getGroup, at(group))).memberCount).toBe(1);
  await button(page, "Join group").click();
  await expect(text(page, "2 members · 0 spots")).toBeVisible();
});
