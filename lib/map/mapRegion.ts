import type { LatLng as Coordinate, Region } from "react-native-maps";
import { wrapLng, type LatLng } from "@/core/geo";
import { clampZoom, viewOf, worldSizeAt, zoomToShow, type Camera, type Size } from "./camera";

/** Google's map takes a wider region for the narrow one on the other side of the world. */
const MAX_LNG_DELTA = 179;

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: wrapLng(longitude) };
}

/** Apple's map has no zoom and Google's no altitude, but both take the region within their padding. */
export function toRegion(camera: Camera, clearSize: Size): Region {
  const [, south, , north] = viewOf(camera, clearSize).bbox;
  const roomToPole = 90 - Math.abs(camera.centre.lat);
  return {
    ...toCoordinate(camera.centre),
    latitudeDelta: Math.min(north - south, 2 * roomToPole),
    longitudeDelta: Math.min(MAX_LNG_DELTA, (360 * clearSize.width) / worldSizeAt(camera.zoom)),
  };
}

export function fromRegion(region: Region, clearSize: Size): Camera {
  // Android gives east minus west, which is negative across the antimeridian.
  const lngDelta = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    centre: fromCoordinate(region),
    zoom: clampZoom(zoomToShow(lngDelta / 360, clearSize.width)),
  };
}
