import * as Location from "expo-location";

/** A phone's compass comes with its location. */
export function askForCompass(): void {}

/** Tells where the top of the device points, in degrees from north, or null when unsure. Returns a stop. */
export function watchCompass(onBearing: (bearing: number | null) => void): () => void {
  const watching = Location.watchHeadingAsync(({ trueHeading, magHeading, accuracy }) => {
    if (accuracy === 0) onBearing(null);
    else onBearing(trueHeading < 0 ? magHeading : trueHeading);
  }).catch(() => null);
  return () => void watching.then((subscription) => subscription?.remove());
}
