import * as Location from "expo-location";
import { toFix, type Locator } from "./locator";

export const deviceLocator: Locator = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  currentFix: async () =>
    toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  async watch(onFix) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 5 },
      (location) => onFix(toFix(location)),
    );
    return () => subscription.remove();
  },
};
