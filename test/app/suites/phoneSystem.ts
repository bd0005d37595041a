import { fireEventAsync, render, screen, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { createElement, createRef } from "react";
import { Keyboard, KeyboardAvoidingView, Platform, TextInput } from "react-native";
import { FieldScroll } from "@/components/ui/KeyboardRoom";
import { useWhereabouts } from "@/lib/location/locationStore";
import { deviceLocator } from "@/lib/locator/deviceLocator";
import { answerLocation, setPhonePosition } from "../support/mapActions";
import { renderApp, server } from "../support/renderApp";
import { press, see, type } from "../support/screenActions";
import {
  closeKeyboard,
  openKeyboard,
  pressAndroidBack,
  setAppState,
  showSystemBars,
  WINDOW,
} from "../support/systemActions";

const HERE = { lat: -46.4, lng: 168.3 };
const NEW_SPOT = `/spot/new?lat=${HERE.lat}&lng=${HERE.lng}`;
const IS_ANDROID = Platform.OS === "android";

const layOut = (view, layout) =>
  fireEventAsync(view, "layout", { nativeEvent: { layout }, persist() {} });

test("a screen makes room for the keyboard, and takes all of it back", async () => {
  await renderApp("/credits");
  showSystemBars();
  const room = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType("View");
  await layOut(room, WINDOW);
  await openKeyboard(300);
  expect(room).toHaveStyle({ paddingBottom: 300 });
  await closeKeyboard();
  expect(room).toHaveStyle({ paddingBottom: 0 });
});

test("a sheet that opens while typing stands above the keyboard, and leaves the scrim free", async () => {
  await renderApp(NEW_SPOT, await server.forager());
  showSystemBars();
  await openKeyboard(300);
  await press("Add a photo");
  const surface = await screen.findByTestId(
    IS_ANDROID ? "modal-surface" : "modal-surface-outer-layer",
  );
  expect(surface).not.toHaveStyle({ flex: 1 });
  expect(surface.findByProps({ role: "dialog" }).findByType("View")).toHaveStyle({
    paddingBottom: 300,
  });
});

test("a field that the keyboard would hide is scrolled into view", async () => {
  const field = { measureLayout: (_content, answer) => answer(0, 500, 300, 70) };
  const focused = jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(field);
  const ref = createRef();
  render(createElement(FieldScroll, { ref }));
  screen.root.props.innerViewRef.current = {};
  const scrollTo = ref.current.scrollTo.mockClear();
  for (const height of [700, 600, 300]) await layOut(screen.root, { height });
  focused.mockRestore();
  expect(scrollTo.mock.calls).toEqual([[{ y: 286 }]]);
});

test("going back closes a sheet first, then asks about a changed form with the keyboard away", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  const goBack = (label) => (IS_ANDROID ? pressAndroidBack() : press(label));
  await renderApp(NEW_SPOT, await server.forager());
  type("Description", "Half a thought");
  await press("Add a photo");
  await see("Take a photo");
  await goBack("Close");
  await waitFor(() => expect(screen.queryAllByText("Take a photo").length).toBe(0));

  dismiss.mockClear();
  await goBack("Close Add spot");
  await press("Keep editing");
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Half a thought");
  await goBack("Close Add spot");
  await press("Discard");
  await see("Pin here");
});

test("location allowed or withdrawn outside the app counts on the return to it", async () => {
  await renderApp("/");
  await waitFor(() => expect(useWhereabouts.getState().status).toBe("denied"));
  answerLocation(HERE);
  await setAppState("active");
  await screen.findByLabelText("Your position");
  answerLocation(null);
  await setAppState("active");
  await waitFor(() =>
    expect(useWhereabouts.getState()).toEqual({ status: "denied", fix: null, latestFix: null }),
  );
});

test("Android's location dialog shows only for a fix asked for with location off", async () => {
  const mayAsk = (call) => jest.mocked(call).mock.lastCall[0].mayShowUserSettingsDialog;
  setPhonePosition(HERE);
  await deviceLocator.watch(() => {});
  await deviceLocator.currentFix();
  expect([Location.watchPositionAsync, Location.getCurrentPositionAsync].map(mayAsk)).toEqual([
    false,
    false,
  ]);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);
  await deviceLocator.currentFix();
  expect(mayAsk(Location.getCurrentPositionAsync)).toBe(true);
});
