import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import axios from "axios";
import { createElement } from "react";
import { Dimensions, Linking, Platform } from "react-native";
import { MARKER_PICTURES } from "@/assets/markers";
import { ClusterMarker } from "@/components/map/native/NativeMarkers";
import { PictureMarker } from "@/components/map/native/PictureMarker";
import { distanceM, offsetBy } from "@/core/geo";
import { MONTHS } from "@/core/seasons";
import { showSpotOnMap } from "@/lib/map/mapFocus";
import { fromCoordinate, fromRegion } from "@/lib/map/mapRegion";
import { usePreferences } from "@/lib/preferences/preferencesStore";
import { spotsOnDevice } from "@/lib/spots/shownSpots";
import {
  longPressMap,
  mapCentre,
  nativeMap,
  panMapTo,
  pressMarker,
  setPhonePosition,
} from "../support/mapActions";
import { renderApp, server, setAirplaneMode } from "../support/renderApp";

const LAT = -52;
let nextLng = -150;

const press = async (name, role = "button") =>
  void fireEvent.press(await screen.findByRole(role, { name }));
const markerNames = () =>
  within(nativeMap())
    .queryAllByLabelText(/ spot/)
    .map(({ props }) => props.accessibilityLabel)
    .sort();
const expectMarkers = (...names) => waitFor(() => expect(markerNames()).toEqual(names));
const expectCentre = (position) =>
  waitFor(() => expect(distanceM(mapCentre(), position)).toBeLessThan(1));
const pinPosition = async () =>
  fromCoordinate((await screen.findByLabelText("Pin")).props.coordinate);

/** Opens the map at a place of its own, with spots so many metres north of it. */
async function openMapAmong(spots, fixOptions = {}) {
  const here = { lat: LAT, lng: nextLng++ };
  const forager = await server.forager();
  const dropped = [];
  for (const { northM, ...fields } of spots)
    dropped.push(await forager.dropSpot({ ...offsetBy(here, northM, 0), ...fields }));
  usePreferences.setState({ units: "metric" });
  setPhonePosition(fixOptions && here, fixOptions ?? {});
  await renderApp("/", forager);
  return { here, forager, dropped };
}

const PLUM_AND_FIG = [
  { northM: 300, snackType: "fig", visibility: "private", seasonMonths: [] },
  { northM: -120, snackType: "plum", seasonMonths: MONTHS },
];

test("the map opens on the user, with bundled pictures as markers and the nearest spot first", async () => {
  const { here } = await openMapAmong(PLUM_AND_FIG);
  await expectMarkers("Fig spot, private", "Plum spot");
  await expectCentre(here);
  const pictures = { "Plum spot": "spot_plum", private: "badge_private", "Your position": "user" };
  for (const [name, uri] of Object.entries(pictures)) {
    const { props, children } = screen.getByLabelText(name);
    expect([props.image, props.tracksViewChanges, children]).toEqual([{ uri }, false, []]);
  }
  expect(await screen.findByText("2 spots, nearest first")).toBeOnTheScreen();
  expect((await screen.findAllByText(/^\d+ m$/)).map(({ children }) => children[0])).toEqual([
    "120 m",
    "300 m",
  ]);

  await press("Satellite view", "switch");
  await waitFor(() => expect(nativeMap().props.mapType).toBe("hybrid"));
  await pressMarker("Plum spot");
  expect(await screen.findByText(/Identify the plant/)).toBeOnTheScreen();
});

test("filters add up, an empty result offers to clear them, and so does showing a spot", async () => {
  const { dropped } = await openMapAmong(PLUM_AND_FIG);
  await press("In season now", "checkbox");
  await expectMarkers("Plum spot");
  await press("Fig", "checkbox");
  await expectMarkers();
  expect(screen.getByLabelText("Filters, 2 on")).toBeOnTheScreen();
  await press("Clear filters");
  await expectMarkers("Fig spot, private", "Plum spot");

  await press("Plum", "checkbox");
  await expectMarkers("Plum spot");
  act(() => showSpotOnMap(dropped[0]));
  await expectCentre(dropped[0]);
  expect(await screen.findByLabelText("Fig spot, private")).toBeOnTheScreen();
});

test("a cluster zooms in, and lists its spots once they share a point", async () => {
  const { here } = await openMapAmong([
    { northM: 50, snackType: "pear" },
    { northM: 0, plantName: "Bramley" },
    { northM: 0, plantName: "Russet" },
  ]);
  // Until then the map may still show the world, and a cluster of three from another test.
  await expectCentre(here);
  await expectMarkers("Cluster of 3 spots");
  expect(screen.getByLabelText("Cluster of 3 spots").props.image).toBe(MARKER_PICTURES.cluster_3);
  await pressMarker("Cluster of 3 spots");
  await expectMarkers("Cluster of 2 spots", "Pear spot");
  await pressMarker("Cluster of 2 spots");
  const sheet = within(await screen.findByLabelText("2 spots here"));
  expect(await sheet.findAllByText(/^(Bramley|Russet|Pear)$/)).toHaveLength(2);
});

test("a cluster of over a hundred shows its exact count, figure by figure", () => {
  render(createElement(ClusterMarker, { lat: LAT, lng: 0, count: 1825 }));
  const parts = screen.UNSAFE_getAllByType(PictureMarker).map(({ props }) => props);
  expect(parts.map(({ picture }) => picture)).toEqual([
    "disc_52",
    ...[1, 8, 2, 5].map((figure) => `figure_${figure}`),
  ]);
  expect(parts.filter(({ picture }) => !MARKER_PICTURES[picture])).toEqual([]);
  expect(parts.slice(1).map(({ centerOffset }) => Math.round(centerOffset.x))).toEqual([
    -14, -5, 5, 14,
  ]);
});

test("a region over the antimeridian shows the spots on both sides", async () => {
  const { here, forager } = await openMapAmong([]);
  await forager.dropSpot({ lat: LAT, lng: 179.5, snackType: "fig" });
  await forager.dropSpot({ lat: LAT, lng: -179.5, snackType: "nut" });
  await expectCentre(here);
  panMapTo({ lat: LAT, lng: 180 }, { longitudeDelta: Platform.OS === "android" ? -358.8 : 1.2 });
  await expectMarkers("Fig spot", "Nut spot");
});

test("a late answer for an earlier filter does not replace the later one", async () => {
  await openMapAmong(PLUM_AND_FIG);
  await expectMarkers("Fig spot, private", "Plum spot");
  const held = [];
  const holder = axios.interceptors.response.use((response) =>
    response.config.url.includes("types=fig")
      ? new Promise((resolve) => held.push(() => resolve(response)))
      : response,
  );
  await press("Fig", "checkbox");
  await waitFor(() => expect(held).toHaveLength(2));
  axios.interceptors.response.eject(holder);
  await press("Fig", "checkbox");
  await press("Plum", "checkbox");
  await expectMarkers("Plum spot");
  await screen.findByText("1 spot, nearest first");

  await act(async () => held.forEach((release) => release()));
  expect(markerNames()).toEqual(["Plum spot"]);
  expect(screen.queryByText("300 m")).toBeNull();
});

test("with location denied, the map opens on the server's spots, then where it was left", async () => {
  const { here, forager } = await openMapAmong(PLUM_AND_FIG.slice(1), null);
  expect(await screen.findByText(/^\d+ spots?, nearest first/)).toBeOnTheScreen();
  expect(screen.getByText(/the map centre$/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(fromRegion(nativeMap().props.region, Dimensions.get("window")).zoom).toBeGreaterThan(6),
  );
  fireEvent.changeText(
    screen.getByLabelText("Search a place or plant"),
    `${here.lat}.0, ${here.lng}.0`,
  );
  await press(new RegExp(`^${here.lat}`));
  await expectCentre(here);
  expect(await screen.findByText(/^Within [12] km of the map centre$/)).toBeOnTheScreen();
  expect(await screen.findByText("120 m")).toBeOnTheScreen();

  await press("Show my position");
  await press("Open settings");
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

  screen.unmount();
  await renderApp("/", forager);
  await expectCentre(here);
});

test("offline, the cached spots can still be filtered but search is off", async () => {
  const { dropped } = await openMapAmong(PLUM_AND_FIG);
  await waitFor(() =>
    expect(spotsOnDevice().map(({ id }) => id)).toEqual(
      expect.arrayContaining(dropped.map(({ id }) => id)),
    ),
  );
  await setAirplaneMode(true);
  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(screen.getByLabelText("Search a place or plant")).toBeDisabled();
  await press("Fig", "checkbox");
  await expectMarkers("Fig spot, private");
  expect(screen.getByText("1 spot, nearest first")).toBeOnTheScreen();
});

test.each([
  ["at a fresh fix", 0, 0],
  ["at the map centre when the fix is older than 30 s", 31_000, 400],
])("Pin here opens the form %s", async (_name, ageMs, expectedM) => {
  const { here } = await openMapAmong([], { ageMs });
  await expectCentre(here);
  panMapTo(offsetBy(here, 400, 0));
  await press("Pin here");
  expect(distanceM(await pinPosition(), here)).toBeCloseTo(expectedM, 0);
});

test("a long press opens the form at that point", async () => {
  const { here } = await openMapAmong([]);
  const pressed = offsetBy(here, 80, 80);
  longPressMap(pressed);
  expect(distanceM(await pinPosition(), pressed)).toBeLessThan(0.5);
});
