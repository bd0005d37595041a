import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { groupsApi } from "@/core/api/groups";
import { block, createGroup, earn, follow, foragers, join } from "@/test/support/communityActs";
import { comment } from "@/test/support/spotActs";
import { renderApp, server, setAirplaneMode } from "../support/renderApp";
import { press, pressText, see } from "../support/screenActions";

const TARTU = { lat: 58.378, lng: 26.729 };

test("a guest is told what each screen is for, and still reaches Settings", async () => {
  const id = crypto.randomUUID();
  const pitches = {
    "/community": "See what others are finding",
    "/shop": "Frames, badges and titles",
    "/join/ABCDEFGH": "You're invited to a group",
    [`/group/${id}`]: "For members only",
    [`/forager/${id}/following`]: "See who follows whom",
    "/profile": "Settings",
  };
  for (const [path, pitch] of Object.entries(pitches)) {
    await renderApp(path);
    await see(pitch);
    await see("Sign in");
    screen.unmount();
  }
});

test("a forager found by handle and followed fills the feed and the followed leaderboard", async () => {
  const [reader, finder] = await foragers(server, 2);
  await comment(finder, await finder.dropSpot(TARTU), "Ripe on the south side");
  await renderApp("/community", reader);
  await press("Search by handle");
  fireEvent.changeText(await screen.findByLabelText("Handle"), finder.handle.toUpperCase());
  await pressText(`@${finder.handle}`);
  await press("Follow");
  await see("Unfollow");
  await pressText("Followers");
  await see(`@${reader.handle}`);
  for (let depth = 0; depth < 3; depth++) await press("Back");

  await see("Ripe on the south side");
  await pressText("Leaderboards");
  await press("Following");
  await see(`@${finder.handle}`);
  await setAirplaneMode(true);
  await see("Updated just now");
});

test("a quiet feed says so and can be refreshed, and a low place is shown above the leaders", async () => {
  const [reader, ...others] = await foragers(server, 5);
  for (const other of others) await follow(reader, other);
  await renderApp("/community", reader);
  await see("Nothing yet from the foragers you follow");
  await others[0].dropSpot({ ...TARTU, description: "A first find by the river" });
  await press("Refresh");
  await see("A first find by the river");

  await Promise.all([earn(reader, 10), ...others.map((other) => earn(other, 20))]);
  await pressText("Leaderboards");
  await press("Following");
  await waitFor(() => expect(screen.getByLabelText("Your place")).toHaveTextContent(/^5.*You/));
});

test("a forager is reported and blocked from their profile", async () => {
  const [forager, pest] = await foragers(server, 2);
  await follow(forager, pest);
  await renderApp(`/forager/${pest.id}`, forager);
  await see("No public spots yet");
  await press("More");
  await pressText("Report");
  await press("Spam");
  await press("Send report");
  await see(/report has been sent/);

  await press("More");
  await pressText("Block");
  await press("Block");
  await see("Unblock");
});

test("a blocked forager is listed until they are unblocked", async () => {
  const [forager, pest] = await foragers(server, 2);
  await block(forager, pest);
  await renderApp("/blocked", forager);
  await press(`Unblock @${pest.handle}`);
  await see("You haven't blocked anyone");
});

test("what is bought and equipped shows on the profile, with the balance, offline too", async () => {
  const forager = await server.forager();
  await earn(forager, 90);
  await renderApp("/profile", forager);
  await screen.findByLabelText("90 Snackberries");
  await pressText("Shop");
  for (const [name, price] of [
    ["Willow Wreath", 50],
    ["Windfall Finder", 20],
  ]) {
    await press(`Buy ${name}`);
    await press(`Buy for ${price}`);
    await waitFor(() => expect(screen.getByLabelText(`Equip ${name}`)).not.toBeBusy());
    await press(`Equip ${name}`);
    await screen.findByLabelText(`Take off ${name}`);
  }
  await setAirplaneMode(true);
  expect(screen.getByLabelText("Buy First Sprout")).toBeDisabled();

  await press("Back");
  await see("Your spots");
  await see("Windfall Finder");
  expect(screen.getByLabelText("20 Snackberries")).toBeOnTheScreen();
  expect(screen.getByTestId("willow-wreath", { includeHiddenElements: true })).toBeTruthy();
});

test("an owner creates a group, shares its newest link and deletes it", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const owner = await server.forager();
  await renderApp("/community?section=Groups", owner);
  await press("Create");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Sunday pickers");
  await press("Create group");
  await press("More");
  await pressText("New invite code");
  await press("Make a new code");
  await see("The group has a new code.");

  const [{ inviteCode, inviteLink }] = (await owner.call(groupsApi.listGroups)).items;
  await see(`${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`);
  await press("Share invite link");
  expect(share).toHaveBeenCalledWith({
    message: `Join “Sunday pickers” on Plumward: ${inviteLink}`,
  });

  await press("More");
  await pressText("Delete group");
  await press("Delete");
  await see("No groups yet");
});

test("an owner removes a member, hands over and leaves, told how many spots turn private", async () => {
  const [owner, heir, lodger] = await foragers(server, 3);
  const group = await createGroup(owner);
  await Promise.all([join(heir, group), join(lodger, group)]);
  for (const author of [lodger, lodger, owner])
    await author.dropSpot({ ...TARTU, visibility: "group", groupId: group.id });
  await renderApp("/community?section=Groups", owner);
  await pressText("Family");
  await press("Members");

  await press(`Manage @${lodger.handle}`);
  await pressText("Remove from group");
  await see(/Their 2 spots will become private to them/);
  await press("Remove");
  await see("2 members · 1 spot");

  await press(`Manage @${heir.handle}`);
  await pressText("Make owner");
  await press("Hand over");
  await waitFor(() => expect(screen.queryAllByText("Invite code").length).toBe(0));
  await press("More");
  await pressText("Leave group");
  await see(/Your 1 spot will become private to you/);
  await press("Leave");
  await see("No groups yet");
});

test("a third group brings the upgrade prompt, from an invite as from the form, which keeps its name", async () => {
  const [forager, owner] = await foragers(server, 2);
  const [{ inviteCode }] = await Promise.all(
    [owner, forager, forager].map((one) => createGroup(one)),
  );
  await renderApp(`/join/${inviteCode}`, forager);
  await press("Join group");
  await see(/The free plan allows 2 groups/);
  await press("Close");
  screen.unmount();

  await renderApp("/community?section=Groups", forager);
  await press("Create");
  fireEvent.changeText(await screen.findByLabelText("Name"), "One too many");
  await press("Create group");
  await press("Not now");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("One too many");
});
