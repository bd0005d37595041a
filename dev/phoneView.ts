import { wrapLng, type Bbox, type LatLng } from "@/core/geo";
import { fromWorld, toWorld } from "@/core/mercator";

/** The box that a map of 390 by 844 points shows. */
export function phoneView(centre: LatLng, zoom: number): Bbox {
  const { x, y } = toWorld(centre);
  const [halfWidth, halfHeight] = [195, 422].map((points) => points / (256 * 2 ** zoom));
  const southWest = fromWorld({ x: x - halfWidth, y: y + halfHeight });
  const northEast = fromWorld({ x: x + halfWidth, y: y - halfHeight });
  const [west, east] = zoom === 0 ? [-180, 180] : [southWest.lng, northEast.lng].map(wrapLng);
  return [west, southWest.lat, east, northEast.lat];
}
