import type { LatLng } from "@/core/geo";
import { deviceLocator } from "@/lib/locator/deviceLocator";
import type { Fix, Locator } from "@/lib/locator/locator";
import { devServer } from "./devServer";

const standInPosition = devServer.get<LatLng | null>("/position").then(
  ({ data }) => data,
  () => null,
);

async function standInFix(): Promise<Fix | null> {
  const position = await standInPosition;
  return position && { ...position, accuracyM: 8, takenAtMs: Date.now() };
}

/** Stands among the sample spots when the fake backend has some, and is the device's own otherwise. */
export const standInLocator: Locator = {
  requestPermission: async () =>
    (await standInPosition) !== null || deviceLocator.requestPermission(),
  currentFix: async () => (await standInFix()) ?? deviceLocator.currentFix(),
  async watch(onFix) {
    const fix = await standInFix();
    if (!fix) return deviceLocator.watch(onFix);
    onFix(fix);
    return () => {};
  },
};
