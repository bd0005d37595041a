import type { LatLng } from "@/core/geo";

/** The one kind of link that gives directions on every device, with or without a maps app. */
export function directionsLink({ lat, lng }: LatLng): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat.toFixed(6)}%2C${lng.toFixed(6)}`;
}
