import type { LngLat } from "maplibre-gl";
import { wrapLng, type LatLng } from "@/core/geo";

/** MapLibre's longitudes run on past ±180 into its copies of the world. */
export function fromLngLat({ lat, lng }: LngLat): LatLng {
  return { lat, lng: wrapLng(lng) };
}
