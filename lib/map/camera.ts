import { MAX_ZOOM } from "@/core/api/map";
import { wrapLng, type Bbox, type LatLng } from "@/core/geo";
import { fromWorld, toWorld } from "@/core/mercator";

export interface Camera {
  /** The middle of the part of the map that nothing covers. */
  centre: LatLng;
  /** As on web maps: the world is 256 points wide at 0, and twice as wide with each step. */
  zoom: number;
}

export interface MapView extends Camera {
  /** Everything drawn, covered parts included. */
  bbox: Bbox;
}

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const ZOOMS = { world: 1, country: 4, town: 13, neighbourhood: 16, street: 17, tree: 18 };
export const WORLD_CAMERA: Camera = { centre: { lat: 30, lng: 0 }, zoom: ZOOMS.world };
export const NO_PADDING: Padding = { top: 0, right: 0, bottom: 0, left: 0 };

const TILE_SIZE = 256;
/** Keeps a marker and its badge whole at the edge of a fit. */
const FIT_MARGIN = 32;
const MIN_SIDE = 48;

export function worldSizeAt(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(0, zoom));
}

/** The zoom at which `share` of the world's width takes `points`. */
export function zoomToShow(share: number, points: number): number {
  return Math.log2(points / (TILE_SIZE * share));
}

export function sizeWithin({ width, height }: Size, padding: Padding): Size {
  return {
    width: Math.max(MIN_SIDE, width - padding.left - padding.right),
    height: Math.max(MIN_SIDE, height - padding.top - padding.bottom),
  };
}

/** The box between two corners of the world, whose x may run past the antimeridian. */
export function bboxBetween(left: number, top: number, right: number, bottom: number): Bbox {
  const southWest = fromWorld({ x: left, y: bottom });
  const northEast = fromWorld({ x: right, y: top });
  const south = bottom >= 1 ? -90 : southWest.lat;
  const north = top <= 0 ? 90 : northEast.lat;
  return right - left >= 1
    ? [-180, south, 180, north]
    : [wrapLng(southWest.lng), south, wrapLng(northEast.lng), north];
}

export function viewOf(camera: Camera, size: Size, padding: Padding = NO_PADDING): MapView {
  const { x, y } = toWorld(camera.centre);
  const { width, height } = sizeWithin(size, padding);
  const world = worldSizeAt(camera.zoom);
  const bbox = bboxBetween(
    x - (width / 2 + padding.left) / world,
    y - (height / 2 + padding.top) / world,
    x + (width / 2 + padding.right) / world,
    y + (height / 2 + padding.bottom) / world,
  );
  return { ...camera, bbox };
}

function spanOf(values: number[]): { middle: number; length: number } {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, length: most - least };
}

/** Shows one or more points, going the short way round the world from the first. */
export function cameraFitting(points: readonly LatLng[], size: Size): Camera {
  const places = points.map(toWorld);
  const across = spanOf(places.map(({ x }) => x - Math.round(x - places[0].x)));
  const down = spanOf(places.map(({ y }) => y));
  const room = (side: number): number => Math.max(MIN_SIDE, side - 2 * FIT_MARGIN);
  const zoom = Math.min(
    zoomToShow(across.length, room(size.width)),
    zoomToShow(down.length, room(size.height)),
    ZOOMS.tree,
  );
  const { lat, lng } = fromWorld({ x: across.middle, y: down.middle });
  return { centre: { lat, lng: wrapLng(lng) }, zoom: clampZoom(zoom) };
}

export function middleOf([west, south, east, north]: Bbox): LatLng {
  return { lat: (south + north) / 2, lng: wrapLng((west + east + (east < west ? 360 : 0)) / 2) };
}

/** Whether the two would look like the same view. */
export function isAlike(one: Camera, other: Camera): boolean {
  const [from, to] = [toWorld(one.centre), toWorld(other.centre)];
  const pointsApart = Math.hypot(to.x - from.x, to.y - from.y) * worldSizeAt(one.zoom);
  return pointsApart < FIT_MARGIN && Math.abs(one.zoom - other.zoom) < 0.5;
}
