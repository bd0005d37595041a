import type { LatLng } from "@/core/geo";

export interface Fix extends LatLng {
  accuracyM: number | null;
  takenAtMs: number;
}

/** Where the device is. */
export interface Locator {
  /** Asks the user if they have not been asked yet. */
  requestPermission(): Promise<boolean>;
  /** Never asks. Left out where the answer cannot change behind the app's back. */
  hasPermission?(): Promise<boolean>;
  currentFix(): Promise<Fix>;
  /** Resolves to a stop. */
  watch(onFix: (fix: Fix) => void): Promise<() => void>;
}

interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export function toFix({ coords, timestamp }: Reading): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    takenAtMs: timestamp,
  };
}
