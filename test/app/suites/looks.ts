import { screen } from "@testing-library/react-native";
import { Appearance, Platform } from "react-native";
import { MAP_COLORS } from "@/lib/theme/mapColors";
import { nativeMap, setPhonePosition } from "../support/mapActions";
import { renderApp, server } from "../support/renderApp";
import { press, pressText, see, type } from "../support/screenActions";
import { openLink, resizeWindow, WINDOW } from "../support/systemActions";

const HERE = { lat: -54.8, lng: -68.3 };

afterEach(() => resizeWindow(WINDOW));

test("a chosen theme reaches the system and its map, and can be handed back", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await renderApp("/settings");
  await pressText("Dark");
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
  await press("Back");
  await see("Pin here");
  const { userInterfaceStyle, customMapStyleString } = nativeMap().props;
  if (Platform.OS === "ios") expect(userInterfaceStyle).toBe("dark");
  else expect(customMapStyleString).toContain(MAP_COLORS.dark.land);

  await openLink("plumward://settings");
  await pressText("System");
  expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
});

test("turning the phone keeps what was typed, and lists Nearby beside the map", async () => {
  const forager = await server.forager();
  await forager.dropSpot({ ...HERE, plantName: "Bramley" });
  setPhonePosition(HERE);
  await renderApp(`/spot/new?lat=${HERE.lat}&lng=${HERE.lng}`, forager);
  type("Description", "Half a thought");
  await resizeWindow({ width: 844, height: 390 });
  expect(screen.getByLabelText("Description")).toHaveDisplayValue("Half a thought");
  await press("Close Add spot");
  await press("Discard");
  await see("Bramley");
  expect(nativeMap().props.mapPadding?.bottom ?? 0).toBe(0);
});
