import * as Location from "expo-location";
import type { Fix, Locator } from "./locator";

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    takenAtMs: timestamp,
  };
}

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
