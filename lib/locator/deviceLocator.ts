import * as Location from "expo-location";
import { toFix, type Locator } from "./locator";

// Android's settings dialog asks for Google's network location at every call, and a refusal
// withholds GPS too. So it shows only when a fix is asked for with location switched off.
export const deviceLocator: Locator = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  currentFix: async () =>
    toFix(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: !(await Location.hasServicesEnabledAsync()),
      }),
    ),
  async watch(onFix) {
    const subscription = await Location.watchPositionAsync(
      // With any distance, someone who stands still gets no new fix.
      { accuracy: Location.Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false },
      (location) => onFix(toFix(location)),
    );
    return () => subscription.remove();
  },
};
