import { act, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { notificationAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { watchHeadingAsync } from "expo-location";
import { offsetBy } from "@/core/geo";
import { HOUR_MS } from "@/core/time";
import { wasInterrupted } from "@/lib/guiding/tripSteps";
import { usePreferences } from "@/lib/preferences/preferencesStore";
import { loadSavedRoute, useDraft } from "@/lib/routes/draftStore";
import { forgetSpot } from "@/lib/spots/spotForgetting";
import { harvestsOf } from "@/test/support/harvestActs";
import { dropRow, saveRoute } from "@/test/support/routeActs";
import { visitsOf } from "@/test/support/visitActs";
import { drawnLines, setPhonePosition } from "../support/mapActions";
import { storedOnPhone } from "../support/phoneStorage";
import { strayWordsOnScreen } from "../support/pseudoScreens";
import { renderApp, server } from "../support/renderApp";
import { press, pressAgain, see, type } from "../support/screenActions";

const HEDGE = { lat: -42.7, lng: 171.2 };

async function setOut(fields = {}) {
  usePreferences.setState({ units: "metric" });
  const forager = await server.forager();
  const spots = await dropRow(forager, HEDGE, [0, 300, 600], { visibility: "private", ...fields });
  const route = await saveRoute(forager, spots);
  await renderApp("/routes", forager);
  await screen.findByLabelText("Saved routes");
  act(() => loadSavedRoute(route));
  await press("Guide me");
  await see("Stop 1 of 3");
  return { forager, spots };
}

test("the arrow turns with the way one goes, then with the compass, and no position is sent or kept unasked", async () => {
  const sent = [];
  const watch = axios.interceptors.request.use((request) => sent.push(request.data) && request);
  const moveTo = (position, seconds) => setPhonePosition(position, { ageMs: -1000 * seconds });
  setPhonePosition(offsetBy(HEDGE, 0, -200));
  const { spots } = await setOut();
  expect(useKeepAwake).toHaveBeenCalled();
  await screen.findByLabelText("Arrow to 3 o'clock");
  await see("It lies to the east");

  const onTheWay = offsetBy(HEDGE, 0, -120);
  const isIn = (text) => text.includes(String(onTheWay.lng).slice(0, 9));
  moveTo(onTheWay, 60);
  await screen.findByLabelText("Arrow to 12 o'clock");
  await see("120 m");
  act(() => jest.mocked(watchHeadingAsync).mock.lastCall[0]({ trueHeading: 180, accuracy: 3 }));
  await screen.findByLabelText("Arrow to 9 o'clock");
  expect([JSON.stringify(sent), await storedOnPhone(/./)].map(isIn)).toEqual([false, false]);

  // The device has stood still, and its last fix has grown old.
  moveTo(onTheWay, -60);
  await press("New plan from here");
  await waitFor(() => expect(drawnLines("dashed")).toHaveLength(1));
  await see("It lies to the east");
  expect(isIn(JSON.stringify(sent))).toBe(true);
  axios.interceptors.request.eject(watch);

  for (const seconds of [150, 154]) moveTo(spots[0], seconds);
  await screen.findByLabelText("Picked");
  expect(notificationAsync).toHaveBeenLastCalledWith("success");

  // The new way would show where a spot was that has gone out of sight.
  act(() => forgetSpot(spots[0].id));
  expect(useDraft.getState().detour).toBeNull();
});

test("with location denied one taps on, and a step back can mend what was logged", async () => {
  const { forager, spots } = await setOut();
  await see("Location is off");
  await press("I'm here");
  await press("Picked");
  await press("Tell others it was ripe");
  await press("500 g");
  await see("Stop 2 of 3");

  await press("Step back");
  await see("You picked 500 g here.");
  await press("Take it back");
  await press("Picked");
  await screen.findByLabelText("Another amount");
  type("Another amount", "-4");
  await press("Save harvest");
  await see("The quantity can't be negative.");
  type("Another amount", "430");
  await press("Save harvest");
  await see("Stop 2 of 3");

  await press("Skip");
  pressAgain(await screen.findByLabelText("Skip"));
  await see("Stop 3 of 3");
  await see("Location is off");
  await press("Pause guiding");
  await screen.findByLabelText("Resume");
  await waitFor(() => expect(screen.getAllByText("Passed")).toHaveLength(2));
  // Taken up on another day, it outlasts a restart again, and its duration leaves the wait out.
  const longAgo = { startedAtMs: 0, changedAtMs: 2 * HOUR_MS };
  act(() => useDraft.setState(({ guided }) => ({ guided: { ...guided, ...longAgo } })));
  await press("Resume");
  await screen.findByLabelText("End");
  expect(wasInterrupted()).toBe(true);
  await press("End");
  await see("430 g");
  await see("1 of 3");
  await see(/^2 h/);
  await press("Done");
  await screen.findByLabelText("Guide me");
  expect(await harvestsOf(forager)).toMatchObject([{ quantity: 430, spotId: spots[0].id }]);
  expect(await visitsOf(forager, spots[0])).toMatchObject([{ state: "ripe" }]);
});

test("a poisonous stop warns on the way and there, and invites no picking", async () => {
  await setOut({ plantName: "Deadly nightshade" });
  await see(/model-labelled/);
  await press("I'm here");
  await screen.findByLabelText("Nothing there");
  await see(/model-labelled/);
  expect(screen.queryByLabelText("Picked")).toBeNull();
  await press("Skip");
  await screen.findByLabelText("Just move on");
  expect(screen.queryByLabelText("Ripe")).toBeNull();
  expect(await strayWordsOnScreen()).toEqual([]);
});

test("a stop names its plant's deadly look-alikes before anything is picked", async () => {
  await setOut({ plantName: "Wild garlic", snackType: "herb" });
  await press("I'm here");
  await screen.findByLabelText("Picked");
  await see(/Poisonous look-alikes: .*Lily of the valley/);
  expect(screen.getAllByText("Deadly").length).toBeGreaterThan(1);
});
