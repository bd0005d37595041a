import type { LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";

export interface Device {
  os: string;
  /** Such as "18.4.1". */
  version: string;
}

/** Three waypoints and a destination: the most that Google Maps takes in a phone's browser. */
const MAX_PLACES_PER_LINK = 4;

const MODE_NAMES = {
  walk: { google: "walking", apple: "walking", letter: "w" },
  cycle: { google: "bicycling", apple: "cycling", letter: "b" },
  drive: { google: "driving", apple: "driving", letter: "d" },
} satisfies Record<TravelMode, object>;

/** Apple Maps changed its links in iOS 18.4, and reads coordinates in the old ones badly since. */
function hasUnifiedMapLinks({ version }: Device): boolean {
  const [major, minor = 0] = version.split(".").map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

function pair({ lat, lng }: LatLng): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

function googleLink(destination: string, waypoints: string[], mode: TravelMode): string {
  const via = waypoints.length > 0 ? `&waypoints=${encodeURIComponent(waypoints.join("|"))}` : "";
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}${via}&travelmode=${MODE_NAMES[mode].google}&dir_action=navigate`;
}

/** How many places one link can carry on this device with none of them dropped. */
export function placesPerLink(device: Device, mode: TravelMode): number {
  // Apple does not say that a cycle route keeps its waypoints.
  const takesWaypoints = device.os !== "ios" || (hasUnifiedMapLinks(device) && mode !== "cycle");
  return takesWaypoints ? MAX_PLACES_PER_LINK : 1;
}

/** Links that guide from wherever the phone is through `places`, best first. They hold no text. */
export function navigationLinks(device: Device, places: LatLng[], mode: TravelMode): string[] {
  const waypoints = places.slice(0, -1).map(pair);
  const destination = pair(places[places.length - 1]);
  const { apple, letter } = MODE_NAMES[mode];
  const google = googleLink(destination, waypoints, mode);

  if (device.os === "ios" && hasUnifiedMapLinks(device)) {
    const via = waypoints.map((waypoint) => `&waypoint=${waypoint}`).join("");
    return [
      `https://maps.apple.com/directions?destination=${destination}${via}&mode=${apple}`,
      google,
    ];
  }
  if (waypoints.length > 0) return [google];
  // The older Apple link has no way to ask for cycling.
  if (device.os === "ios" && mode !== "cycle") {
    return [`https://maps.apple.com/?daddr=${destination}&dirflg=${letter}`, google];
  }
  if (device.os === "android") {
    return [
      `google.navigation:q=${destination}&mode=${letter}`,
      `geo:0,0?q=${destination}`,
      google,
    ];
  }
  return [google];
}
