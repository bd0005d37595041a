import { act, screen, waitFor } from "@testing-library/react-native";
import { collectionsApi } from "@/core/api/collections";
import { commentsApi } from "@/core/api/comments";
import { harvestsApi } from "@/core/api/harvests";
import { DEFAULT_PAGE_SIZE } from "@/core/api/paging";
import { remindersApi } from "@/core/api/reminders";
import { TIER_LIMITS } from "@/core/tierLimits";
import { localBilling } from "@/dev/app/localBilling";
import { queryClient } from "@/lib/api/queryCache";
import { useSession } from "@/lib/session/sessionStore";
import { wiring } from "@/lib/wiring";
import { earn } from "@/test/support/communityActs";
import { harvestsOf, logHarvest } from "@/test/support/harvestActs";
import { createCollection } from "@/test/support/routeActs";
import { at, me } from "@/test/support/spotActs";
import { visit } from "@/test/support/visitActs";
import { answeredCalls, failReplies, loseReplies, mendSignal } from "../support/badSignal";
import { renderApp, server, setAirplaneMode } from "../support/renderApp";
import { press, pressAgain, pressText, see, type } from "../support/screenActions";

const HEDGE = { lat: -43.61, lng: 171.42 };
const readAgain = () => act(() => queryClient.invalidateQueries());

test("a comment whose reply is lost is posted once, and reloads only the comments", async () => {
  const forager = await server.forager();
  const spot = await forager.dropSpot(HEDGE);
  await renderApp(`/spot/${spot.id}`, forager);
  await screen.findByLabelText("Add a comment");
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  mendSignal();
  loseReplies(/^POST/);
  type("Add a comment", "Ripe this week");
  await press("Post comment");
  await see("Ripe this week");
  expect(screen.getByLabelText("Add a comment")).toHaveDisplayValue("");
  expect((await forager.call(commentsApi.listComments, at(spot))).total).toBe(1);
  // The user and open corrections are read on any return of the connection.
  expect(answeredCalls.filter((call) => !/comments|corrections|health|\/me$/.test(call))).toEqual(
    [],
  );
});

test("a collection sent again after every reply was lost is made once", async () => {
  const forager = await server.forager();
  await renderApp("/collections", forager);
  await press("Create");
  await screen.findByLabelText("Name");
  type("Name", "Jam fruit");
  loseReplies(/^POST/, 2);
  await press("Create collection");
  await see(/may not have gone through/);
  await setAirplaneMode(false);
  await see("Jam fruit");
  await press("Create collection");
  await waitFor(() => expect(screen.queryByLabelText("Name")).not.toBeOnTheScreen());
  expect((await forager.call(collectionsApi.listCollections)).items).toHaveLength(1);
});

test("a double tap deletes one reminder, even when its reply is lost", async () => {
  const forager = await server.forager();
  for (const snackType of ["pear", "plum"])
    await forager.call(remindersApi.createReminder, { body: { snackType, month: 9 } });
  await renderApp("/reminders", forager);
  loseReplies(/^DELETE/);
  const next = await screen.findByLabelText(/^Delete Pear/);
  await press(/^Delete Plum/);
  pressAgain(next);
  await see("Reminder deleted");
  await waitFor(() => expect(screen.queryAllByText("Plum").length).toBe(0));
  expect((await forager.call(remindersApi.listReminders)).items).toMatchObject([
    { snackType: "pear" },
  ]);
});

test("a gone spot is deleted with no complaint when the reply is lost", async () => {
  const author = await server.forager();
  const spot = await author.dropSpot(HEDGE);
  await visit(await server.forager(), spot, "gone");
  await renderApp(`/spot/${spot.id}`, author);
  await see("Yes, delete it");
  loseReplies(/gone$/);
  await press("Yes, delete it");
  await press("Delete");
  await see("Spot deleted.");
});

test("a collection that has been answered 404 does not come back offline", async () => {
  const owner = await server.forager();
  const collection = await createCollection(owner, { name: "Secret figs", isPublic: true });
  await renderApp(`/collection/${collection.id}`, await server.forager());
  await see("Secret figs");
  await owner.call(collectionsApi.deleteCollection, at(collection));
  await readAgain();
  await see("Not available");
  await setAirplaneMode(true);
  const cached = queryClient.getQueriesData({}).map(([, data]) => data);
  expect(JSON.stringify(cached)).not.toContain("Secret figs");
  expect(screen.queryByText("Secret figs")).toBeNull();
});

test("the calendar claims no empty month after a failed read", async () => {
  await renderApp("/harvests", await server.forager());
  await see(/^Nothing picked/);
  failReplies(/^GET \/harvests/);
  await readAgain();
  await see("It broke.");
  expect(screen.queryByText(/^Nothing picked/)).toBeNull();
  mendSignal();
  await pressText("Retry");
  await see(/^Nothing picked/);
});

test("with a stale balance, Buy still asks first", async () => {
  const forager = await server.forager();
  await renderApp("/shop", forager);
  await waitFor(() => expect(answeredCalls).toContain("GET /me"));
  await earn(forager, 50);
  await press("Buy Willow Wreath");
  await see(/It costs 50 of your 50 Snackberries/);
  expect((await me(forager)).balance).toBe(50);
  loseReplies(/buy$/);
  await press("Buy for 50");
  await see("Willow Wreath is yours.");
});

test("a sheet steps aside for Premium, and comes back with its text", async () => {
  const forager = await server.forager();
  for (let made = 0; made < TIER_LIMITS.collections.free; made++) await createCollection(forager);
  const billing = jest.replaceProperty(wiring, "billing", localBilling);
  await renderApp(`/spot/${(await forager.dropSpot(HEDGE)).id}`, forager);
  await pressText("Collect");
  await screen.findAllByLabelText("Jam fruit");
  await press("New collection");
  await screen.findByLabelText("Name");
  type("Name", "Hedgerow");
  await press("Create collection");
  await press("See Premium");
  await see("Route stops");
  await press("Back");
  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Hedgerow");
  billing.restore();
});

test("offline, a history that is only partly loaded says so", async () => {
  const forager = await server.forager(undefined, { isPremium: true });
  for (let made = 0; made <= DEFAULT_PAGE_SIZE; made++) await logHarvest(forager);
  await renderApp("/harvests", forager);
  await pressText("History");
  await waitFor(() => expect(answeredCalls).toContain("GET /harvests"));
  await setAirplaneMode(true);
  await see(/only what is saved on this device/);
});

test("an account whose deletion's reply is lost is known to be deleted", async () => {
  await renderApp("/account/delete", await server.forager());
  await waitFor(() => expect(answeredCalls).toContain("GET /me"));
  loseReplies(/^DELETE/);
  await press("Delete my account");
  await press("Delete for good");
  await see("Your account has been deleted");
  expect(useSession.getState().lastEnd).toBe("account deleted");
});

test("an edited harvest sends only what was changed", async () => {
  const forager = await server.forager();
  const { id } = await logHarvest(forager, { quantity: 500, note: "For jam" });
  await renderApp(`/harvest/${id}`, forager);
  await screen.findByLabelText("Quantity");
  await forager.call(harvestsApi.updateHarvest, { params: { id }, body: { note: "For chutney" } });
  type("Quantity", "650");
  await press("Save harvest");
  await waitFor(async () =>
    expect(await harvestsOf(forager)).toMatchObject([{ quantity: 650, note: "For chutney" }]),
  );
});

test("a switch that was saved stays turned when the user cannot be read again", async () => {
  await renderApp("/settings", await server.forager());
  await waitFor(() => expect(answeredCalls).toContain("GET /me"));
  failReplies(/^GET \/me$/);
  await press("Zone alerts");
  await waitFor(() => expect(useSession.getState().user.wantsZoneAlerts).toBe(false));
});
