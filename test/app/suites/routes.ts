import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";
import { routesApi } from "@/core/api/routes";
import { offsetBy } from "@/core/geo";
import { HOUR_MS } from "@/core/time";
import { queryClient } from "@/lib/api/queryCache";
import { useWhereabouts } from "@/lib/location/locationStore";
import { addToRoute } from "@/lib/routes/draftActions";
import { loadSavedRoute, removeStop, useDraft } from "@/lib/routes/draftStore";
import { keptRoutes } from "@/lib/routes/keptRoutes";
import { optimiseDraft } from "@/lib/routes/planning";
import { endSession, startSession } from "@/lib/session/sessionStore";
import { forgetGroupSpots } from "@/lib/spots/spotForgetting";
import { createCollection, dropRow, evenly, saveRoute } from "@/test/support/routeActs";
import { deleteSpot, editSpot, shareAmong } from "@/test/support/spotActs";
import { drawnLines, setPhonePosition } from "../support/mapActions";
import { storedOnPhone } from "../support/phoneStorage";
import { renderApp, server, setAirplaneMode } from "../support/renderApp";
import { press, pressAgain, pressText, see } from "../support/screenActions";

const ORCHARD = { lat: -41.25, lng: 173.1 };
const openURL = jest.mocked(Linking.openURL);

const control = (name) => screen.getByLabelText(name);
const pair = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;
const openedLinks = () => openURL.mock.calls.map(([url]) => decodeURIComponent(url));
const handedPlaces = () => openedLinks().map((url) => url.match(/-?\d+\.\d+,-?\d+\.\d+/g));
const setOsVersion = (version) => jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
const storedRoutes = () => storedOnPhone(/routeDraft|savedRoutes/);

async function openPlanner(forager, spots, fields = {}) {
  const route = await saveRoute(forager, spots, fields);
  await renderApp("/routes", forager);
  await screen.findByLabelText("Saved routes");
  act(() => loadSavedRoute(route));
}

async function planRow(count, fields = {}) {
  const forager = await server.forager(undefined, { isPremium: count > 5 });
  const spots = await dropRow(forager, ORCHARD, evenly(count), { visibility: "private" });
  await openPlanner(forager, spots, fields);
  return { forager, spots };
}

async function restart(forager) {
  screen.unmount();
  const stored = await storedOnPhone(/routeDraft/);
  useDraft.setState(JSON.parse(stored.slice(stored.indexOf("{"))).state, true);
  await renderApp("/routes", forager);
}

beforeEach(() => {
  openURL.mockReset().mockResolvedValue(true);
  setOsVersion(Platform.OS === "ios" ? "18.4" : 35);
});

test("a short route is handed over whole, as coordinates and a mode with no spot's text", async () => {
  const { spots } = await planRow(4, { mode: "drive" });
  expect(drawnLines("dashed")).toHaveLength(3);
  await press("Start");

  const [a, b, c, d] = spots.map(pair);
  expect(openedLinks()).toEqual([
    Platform.select({
      ios: `https://maps.apple.com/directions?destination=${d}&waypoint=${a}&waypoint=${b}&waypoint=${c}&mode=driving`,
      android: `https://www.google.com/maps/dir/?api=1&destination=${d}&waypoints=${a}|${b}|${c}&travelmode=driving&dir_action=navigate`,
    }),
  ]);

  setOsVersion("17.6");
  await press("Start");
  expect(handedPlaces()[1]).toEqual(Platform.select({ ios: [a], android: [d, a, b, c] }));
});

test("a round trip from here goes stop by stop, through a restart, a lost signal and a refusal", async () => {
  const home = offsetBy(ORCHARD, 300, 0);
  setPhonePosition(home);
  const { forager, spots } = await planRow(4, { roundTrip: true });
  await press("Start from here");
  await screen.findByText("Your position");
  await press("Start");
  await screen.findByText("Heading to stop 1, Apple");

  await restart(forager);
  await setAirplaneMode(true);
  openURL.mockRejectedValue(new Error("No app"));
  await press("Next stop");
  await screen.findByText(/No maps app could be opened/);
  openURL.mockClear().mockResolvedValue(true);
  for (const name of ["stop 2, Pear", "stop 3, Plum", "stop 4, Cherry", "the start"]) {
    await press("Next stop");
    await screen.findByText(`Heading to ${name}`);
  }
  expect(handedPlaces()).toEqual([...spots.slice(1), home].map((place) => [pair(place)]));
  await press("Finish trip");
  expect(await screen.findByLabelText("Start")).toBeEnabled();
});

test("a double tap skips no stop, and a stop can be gone back to", async () => {
  await planRow(6);
  await press("Start");
  pressAgain(await screen.findByLabelText("Next stop"));
  await press("Next stop");
  await see("Heading to stop 2, Pear");
  expect(openURL).toHaveBeenCalledTimes(2);
  await press("Previous stop");
  await see("Heading to stop 1, Apple");
});

test("a kept route follows a moved and a deleted stop, with its line and directions", async () => {
  const { forager, spots } = await planRow(5);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await editSpot(forager, spots[0], offsetBy(ORCHARD, 300, 0));
  await deleteSpot(forager, spots[1]);
  await press("Optimise");
  await see("Spot unavailable");
  const { items } = await forager.call(routesApi.listRoutes);
  await waitFor(() => expect(keptRoutes()).toEqual(items));
  expect(await addToRoute(await forager.dropSpot({ ...ORCHARD, visibility: "private" }))).toBe(
    true,
  );
});

test("a round trip from here reaches a new device, and offline returns to where it is opened", async () => {
  const forager = await server.forager();
  const spots = await dropRow(forager, ORCHARD, evenly(2), { visibility: "private" });
  await saveRoute(forager, spots, { roundTrip: true, startFromHere: true });
  await renderApp("/profile", forager);
  await waitFor(() => expect(keptRoutes()).toHaveLength(1));
  screen.unmount();

  const here = offsetBy(ORCHARD, -400, 0);
  setPhonePosition(here);
  useWhereabouts.setState({
    fix: { ...ORCHARD, accuracyM: 5, takenAtMs: Date.now() - 2 * HOUR_MS },
  });
  await renderApp("/saved-routes", forager);
  await setAirplaneMode(true);
  await pressText("Sunday round");
  await see("Back to the start");
  expect(drawnLines("dashed")).toHaveLength(1);
  await press("Start");
  expect(handedPlaces()).toEqual([[here, ...spots].map(pair)]);
});

test("an unavailable stop is left out of the hand-off, and one stop cannot be started", async () => {
  const { forager, spots } = await planRow(3);
  await deleteSpot(forager, spots[1]);
  await restart(forager);
  await screen.findByText("Spot unavailable");
  await press("Start");
  expect(handedPlaces()).toEqual([[pair(spots[2]), pair(spots[0])]]);
  expect(await storedRoutes()).not.toContain(String(spots[1].lng));

  await press("Remove stop 2, Plum");
  expect(control("Start")).toBeDisabled();
});

test("a group's stops leave the device with the membership, and all routes with the account", async () => {
  const [forager, friend] = [await server.forager(), await server.forager()];
  const own = await dropRow(forager, ORCHARD, [50, 150], { visibility: "private" });
  const [shared] = await dropRow(friend, ORCHARD, [250], await shareAmong(friend, forager));
  await openPlanner(forager, [...own, shared]);
  await setAirplaneMode(true);
  expect(await storedRoutes()).toContain(String(shared.lng));
  act(() => forgetGroupSpots(shared.groupId));
  expect(await storedRoutes()).not.toContain(String(shared.lng));
  expect(drawnLines("dashed")).toEqual([]);

  act(() => endSession("signed out"));
  expect(await storedRoutes()).not.toContain(own[0].id);
  act(() => startSession(friend));
  expect(screen.getByText("Suggest a loop")).toBeOnTheScreen();
});

test.each([
  [5, "The free plan allows 5 route stops. Premium allows 25."],
  [25, "A route can have at most 25 stops."],
])("a full route of %i takes no spot twice, and no other", async (count, message) => {
  const { forager, spots } = await planRow(count);
  const extra = await forager.dropSpot({ ...ORCHARD, visibility: "private" });
  await act(() => addToRoute(spots[0]));
  expect(screen.queryByText(message)).toBeNull();
  await act(() => addToRoute(extra));
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryAllByText("Contact them")).toHaveLength(count === 5 ? 1 : 0);
  expect(useDraft.getState().stops).toHaveLength(count);
});

test("an answer for an earlier route never replaces a later change", async () => {
  const { spots } = await planRow(3);
  await act(async () => {
    const optimising = optimiseDraft();
    removeStop(spots[0].id);
    await optimising;
  });
  expect(useDraft.getState().stops.map(({ spotId }) => spotId)).toEqual([spots[1].id, spots[2].id]);
  await press("Optimise");
  expect(await screen.findByText("No faster order found")).toBeOnTheScreen();
});

test("a route is saved under a new name, and shared as a GPX file", async () => {
  const { forager } = await planRow(2);
  await press("Route menu");
  fireEvent.press(await screen.findByText("Save as a new route"));
  fireEvent.changeText(await screen.findByLabelText("Name"), "Plums / pears");
  await press("Save");
  await screen.findByText("Route saved");
  expect(keptRoutes()).toEqual((await forager.call(routesApi.listRoutes)).items);

  await press("Route menu");
  fireEvent.press(await screen.findByText("Export GPX"));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/cache\/Plums-pears\.gpx$/),
      expect.objectContaining({ mimeType: "application/gpx+xml" }),
    ),
  );
  const shared = new File(jest.mocked(shareAsync).mock.lastCall[0]);
  expect(Buffer.from(await shared.bytes()).toString()).toContain("<name>Plums / pears</name>");
});

test("a guest reads a public collection, and is asked to sign in to plan a route from it", async () => {
  const owner = await server.forager();
  const { id } = await createCollection(
    owner,
    { isPublic: true },
    await dropRow(owner, ORCHARD, [0, 90]),
  );
  await renderApp(`/collection/${id}`);
  expect(await screen.findByText("Public · 2 spots")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Collection menu")).toBeNull();
  await press("Plan a route");
  expect(await screen.findByText("Sign in to Plumward")).toBeOnTheScreen();
});

test("many stops are drawn as beads, and without terrain the planner says that hills are not counted", async () => {
  await planRow(9);
  await screen.findByText("Hills are not counted");
  await waitFor(() =>
    expect(control(/^Apple spot.*stop 1$/).props.image).toEqual({ uri: "bead_1" }),
  );
});
