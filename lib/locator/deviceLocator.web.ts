import { toFix, type Locator } from "./locator";

const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 5000 };

function currentPosition(options: PositionOptions): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );
}

// In a browser, expo-location answers with a fix of any age, and loses a watch that follows it.
export const deviceLocator: Locator = {
  // The wait for the user's answer does not count towards the timeout.
  requestPermission: () =>
    currentPosition({ maximumAge: Infinity, timeout: 1000 }).then(
      () => true,
      (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
    ),
  currentFix: async () => toFix(await currentPosition(OPTIONS)),
  async watch(onFix) {
    const watch = navigator.geolocation.watchPosition(
      (found) => onFix(toFix(found)),
      null,
      OPTIONS,
    );
    return () => navigator.geolocation.clearWatch(watch);
  },
};
