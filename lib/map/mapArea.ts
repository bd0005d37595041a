import { bboxAround, bboxContains, distanceM, type Bbox, type LatLng } from "@/core/geo";
import { toWorld } from "@/core/mercator";
import { bboxBetween, worldSizeAt, type MapView } from "./camera";

export interface MapArea {
  bbox: Bbox;
  zoom: number;
}

export interface Reach {
  origin: LatLng;
  isFromUser: boolean;
  /** Left out when the view is so wide that everything is listed. */
  radiusM?: number;
}

const GRID_POINTS = 128;
const SHORT_WALK_M = 1000;
const CONTINENT_M = 3_000_000;
/** A phone's map may come to rest just short of the zoom that it was sent to. */
const ZOOM_SLACK = 0.2;

/** The view widened to a grid, so that a small pan, or one back again, needs no new answer. */
export function areaToLoad({ bbox: [west, south, east, north], ...view }: MapView): MapArea {
  const zoom = Math.floor(view.zoom + ZOOM_SLACK);
  const cells = worldSizeAt(zoom) / GRID_POINTS;
  const down = (share: number): number => Math.floor(share * cells) / cells;
  const up = (share: number): number => Math.ceil(share * cells) / cells;
  const first = toWorld({ lat: north, lng: west });
  const last = toWorld({ lat: south, lng: east < west ? east + 360 : east });
  return { bbox: bboxBetween(down(first.x), down(first.y), up(last.x), up(last.y)), zoom };
}

/** The view, but never less than a short walk around its centre. */
export function areaToList({ bbox, centre }: MapView): Bbox {
  const walk = bboxAround(centre, SHORT_WALK_M);
  const [west, , east] = bboxContains(bbox, { lat: centre.lat, lng: walk[0] }) ? bbox : walk;
  return [west, Math.min(bbox[1], walk[1]), east, Math.max(bbox[3], walk[3])];
}

/** What Nearby lists: a circle that covers the view, around the user if they are about, or else its centre. */
export function reachOf(view: MapView, user: LatLng | null): Reach {
  const isFromUser = user !== null && bboxContains(areaToList(view), user);
  const origin = isFromUser ? user : view.centre;
  const [west, south, east, north] = view.bbox;
  const farthestM = Math.max(
    SHORT_WALK_M,
    ...[south, north].flatMap((lat) => [west, east].map((lng) => distanceM(origin, { lat, lng }))),
  );
  if (farthestM > CONTINENT_M) return { origin, isFromUser };
  // A round figure reads well, and most pans then need no new answer.
  const stepM = 10 ** Math.floor(Math.log10(farthestM));
  return { origin, isFromUser, radiusM: Math.ceil(farthestM / stepM) * stepM };
}
