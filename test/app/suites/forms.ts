import AsyncStorage from "@react-native-async-storage/async-storage";
import androidDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import dayjs from "dayjs";
import { getCurrentPositionAsync, watchPositionAsync } from "expo-location";
import { Platform } from "react-native";
import { offsetBy } from "@/core/geo";
import { fromCoordinate } from "@/lib/map/mapRegion";
import { navigationRef } from "@/lib/navigation";
import { openOverlays } from "@/lib/navigation/overlays";
import { endSession, startSession } from "@/lib/session/sessionStore";
import { noteSpots } from "@/lib/spots/knownSpots";
import { harvestsOf } from "@/test/support/harvestActs";
import { spotsSeenBy } from "@/test/support/nearbySpots";
import { dragPinTo, setPhonePosition } from "../support/mapActions";
import { clearFolder, filesIn, resize } from "../support/phoneFiles";
import { renderApp, server, setAirplaneMode } from "../support/renderApp";
import { press, pressText, type } from "../support/screenActions";
import { openKeyboard } from "../support/systemActions";

const picker = jest.requireMock("expo-image-picker");
const HOBART = { lat: -42.88, lng: 147.3 };

const openForm = ({ lat, lng }, forager, more = "") =>
  renderApp(`/spot/new?lat=${lat}&lng=${lng}${more}`, forager);

async function queueSpotWithPhotos(position, forager) {
  await openForm(position, forager);
  await setAirplaneMode(true);
  await press("Fig");
  type("Description", "Against the south wall");
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({
    assets: [{ uri: "tall.heic", width: 3024, height: 4032 }],
  });
  picker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "small.png", width: 800, height: 600 }],
  });
  for (const [index, source] of ["Take a photo", "Choose from library"].entries()) {
    await press("Add a photo");
    await pressText(source);
    await screen.findByLabelText(`Remove photo ${index + 1}`);
  }
  await press("Save spot");
  await screen.findByLabelText("Fig spot, waiting to sync");
}

test("photos are shrunk and kept as files that outlast the system's cache, until they are sent", async () => {
  const forager = await server.forager();
  await queueSpotWithPhotos(HOBART, forager);
  expect(resize.mock.calls).toEqual([["tall.heic", { height: 1600 }]]);
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: "compatible", selectionLimit: 2 }),
  );

  await pressText("3 in Outbox");
  await screen.findByText("Fig spot");
  clearFolder("file:///cache");
  await setAirplaneMode(false);
  await screen.findByText("Everything is synced");
  const [spot] = await spotsSeenBy(forager, HOBART);
  expect(spot.photoIds).toHaveLength(2);
  expect(spot.seasonMonths).toEqual([2, 3, 4]);
  expect(filesIn("file:///documents")).toEqual([]);
});

test("signing out keeps the queue, and deleting the account erases it", async () => {
  const forager = await server.forager();
  const traces = async () =>
    [...(await AsyncStorage.getAllKeys()), ...filesIn("file:///documents")].filter((name) =>
      name.includes(forager.id),
    );
  await queueSpotWithPhotos(offsetBy(HOBART, 5000, 0), forager);
  await act(async () => endSession("signed out"));
  expect(screen.queryByLabelText("Fig spot, waiting to sync")).toBeNull();
  expect((await traces()).filter((name) => name.includes("outbox"))).toHaveLength(5);

  await act(async () => startSession(forager));
  await screen.findByText("3 in Outbox");
  await act(async () => endSession("account deleted"));
  await waitFor(async () => expect(await traces()).toEqual([]));
});

test("a rough fix is flagged, no later fix moves a dragged pin, and touched months stay", async () => {
  const forager = await server.forager();
  const fix = offsetBy(HOBART, 10_000, 0);
  const dragged = offsetBy(fix, 30, 0);
  setPhonePosition(fix, { ageMs: 60_000 });
  await openForm(fix, forager, "&source=fix&accuracyM=40");
  expect(screen.getByText(/Your location is rough/)).toBeOnTheScreen();

  let giveFix;
  jest
    .mocked(getCurrentPositionAsync)
    .mockImplementation(() => new Promise((resolve) => (giveFix = resolve)));
  await press("Move the pin to my location");
  await waitFor(() => expect(giveFix).toBeDefined());
  dragPinTo(dragged);
  await act(async () =>
    giveFix({
      coords: { latitude: fix.lat, longitude: fix.lng, accuracy: 5 },
      timestamp: Date.now(),
    }),
  );
  expect(screen.queryByText(/Your location is rough/)).toBeNull();

  expect(screen.getByText(/^(Drag to adjust|Hold to drag)$/)).toBeOnTheScreen();
  await openKeyboard(344);
  expect(screen.queryByText(/^(Drag to adjust|Hold to drag)$/)).toBeNull();
  type("Description", "Too short");
  await press("Save spot");
  await screen.findByText("The description needs at least 10 characters.");
  expect(screen.getByText("Choose a snack type.")).toBeOnTheScreen();

  type("Description", "Long enough now");
  await press("May");
  await press("Cherry");
  await press("Save spot");
  await screen.findByLabelText("Cherry spot");
  expect(await spotsSeenBy(forager, fix)).toMatchObject([{ ...dragged, seasonMonths: [5] }]);
});

test("a pin at the map's centre follows each better fix, until one is within 25 m", async () => {
  const centre = offsetBy(HOBART, 20_000, 0);
  const [rough, good, later] = [300, 340, 500].map((northM) => offsetBy(centre, northM, 0));
  const pin = () => fromCoordinate(screen.getByLabelText("Pin").props.coordinate);
  setPhonePosition(later, { ageMs: 60_000 });
  await openForm(centre, await server.forager(), "&source=centre");
  await screen.findByText(/Still looking for you/);
  expect(jest.mocked(watchPositionAsync).mock.lastCall[0].distanceInterval).toBe(0);

  setPhonePosition(rough, { accuracyM: 60 });
  await waitFor(() => expect(pin()).toEqual(rough));
  setPhonePosition(later, { accuracyM: 900 });
  expect(pin()).toEqual(rough);
  setPhonePosition(good, { accuracyM: 25 });
  setPhonePosition(later, { accuracyM: 3 });
  expect(pin()).toEqual(good);
});

test("a form comes back with its photo after the app was ended behind the camera, for its own account only", async () => {
  const [forager, next] = [await server.forager(), await server.forager()];
  const place = offsetBy(HOBART, 25_000, 0);
  await openForm(place, forager);
  await press("Fig");
  type("Description", "Behind the old wall");
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await press("Add a photo");
  await pressText("Take a photo");
  screen.unmount();

  picker.getPendingResultAsync.mockResolvedValueOnce({
    assets: [{ uri: "late.jpg", width: 800, height: 600 }],
  });
  setPhonePosition(offsetBy(place, 300, 0));
  await renderApp("/", forager);
  await screen.findByLabelText("Remove photo 1");

  await act(async () => endSession("expired"));
  await act(async () => startSession(next));
  await screen.findByLabelText("Pin here");
  expect(
    screen.queryByDisplayValue("Behind the old wall", { includeHiddenElements: true }),
  ).toBeNull();

  clearFolder("file:///cache");
  await act(async () => startSession(forager));
  await press("Save spot");
  await waitFor(async () =>
    expect(await spotsSeenBy(forager, place)).toMatchObject([
      { ...place, description: "Behind the old wall", photoIds: [expect.any(String)] },
    ]),
  );
  expect(filesIn("file:///documents/drafts")).toEqual([]);
});

test("a harvest takes the day picked on the device, and its type from the chosen spot", async () => {
  const forager = await server.forager();
  const spot = await forager.dropSpot({ ...offsetBy(HOBART, 15_000, 0), snackType: "nut" });
  await renderApp("/harvests", forager);
  act(() => noteSpots([spot]));
  await press("Log a harvest");
  await press("Spot: No spot");
  await pressText(spot.description);
  type("Quantity", "250");

  const timestamp = new Date(2026, 4, 31, 23, 59).getTime();
  androidDialog.open.mockResolvedValue({ action: "dateSetAction", timestamp });
  await press(`Date: ${dayjs().format("dddd, D MMMM YYYY")}`);
  if (Platform.OS === "ios") {
    await screen.findByLabelText("Done");
    fireEvent(screen.UNSAFE_getByType("RNDateTimePicker"), "change", {
      nativeEvent: { timestamp },
    });
    await press("Done");
  }
  await screen.findByText("Sunday, 31 May 2026");
  await press("Save harvest");
  await screen.findByText("Picked in May");
  await waitFor(async () =>
    expect(await harvestsOf(forager)).toMatchObject([
      { date: "2026-05-31", snackType: "nut", spotId: spot.id },
    ]),
  );
});

test("a sheet asks at every Back before it discards its text, which no other account sees", async () => {
  const goBack = async () => {
    await waitFor(() => expect(openOverlays()).toHaveLength(1));
    await act(async () => navigationRef.goBack());
  };
  await renderApp("/collections", await server.forager());
  await press("Create");
  await screen.findByLabelText("Name");
  type("Name", "Jam");
  await goBack();
  await press("Keep editing");
  expect(screen.getByDisplayValue("Jam")).toBeOnTheScreen();
  await goBack();
  await press("Discard");
  await waitFor(() => expect(screen.queryByLabelText("Name")).not.toBeOnTheScreen());
  expect(navigationRef.getCurrentRoute().name).toBe("Collections");

  await press("Add");
  await screen.findByLabelText("Name");
  type("Name", "Secret");
  const next = await server.forager();
  act(() => startSession(next));
  await waitFor(() => expect(screen.queryByLabelText("Name")).not.toBeOnTheScreen());
});
