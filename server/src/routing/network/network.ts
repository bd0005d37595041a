import { distanceM, RADIANS_PER_DEGREE, wrapLng, type LatLng } from "@/core/geo";
import { membersOf, type Grouping } from "../packed/grouping";
import { pointAt, type Points } from "../packed/points";

export const EDGE_KINDS = [
  "road",
  "motorway",
  "slipRoad",
  "roundabout",
  "track",
  "path",
  "cycleway",
  "steps",
  "ferry",
] as const;
export type EdgeKind = (typeof EDGE_KINDS)[number];

/**
 * The ways of all modes, cut at their junctions into edges. A link is an edge taken in one
 * direction: link `2e` follows the points of edge `e`, and link `2e + 1` runs against them.
 */
export interface Network {
  points: Points;
  /** Edge `e` owns the points from `firstPoint[e]` up to `firstPoint[e + 1]`. */
  firstPoint: Int32Array;
  lengthM: Float32Array;
  /** Per edge, an index into `EDGE_KINDS`. */
  kind: Uint8Array;
  name: Int32Array;
  /** Per link, the junction that it leaves. */
  startJunction: Int32Array;
  /** Per junction, the links that leave it. */
  exits: Grouping;
}

export const NO_LINK = -1;

/** Short enough to follow a bend, long enough to overlook a kink at the kerb. */
const BEARING_SPAN_M = 12;

export const edgeOf = (link: number): number => link >> 1;
export const reverseOf = (link: number): number => link ^ 1;
export const isBackward = (link: number): boolean => (link & 1) === 1;

export function kindOf(network: Network, link: number): EdgeKind {
  return EDGE_KINDS[network.kind[edgeOf(link)]];
}

export function endJunction(network: Network, link: number): number {
  return network.startJunction[reverseOf(link)];
}

/** Every link that leaves the junction at which `link` ends, the way back included. */
export function linksAfter(network: Network, link: number): number[] {
  return membersOf(network.exits, endJunction(network, link));
}

export function startPoint({ firstPoint }: Network, link: number): number {
  return isBackward(link) ? firstPoint[edgeOf(link) + 1] - 1 : firstPoint[edgeOf(link)];
}

export function endPoint(network: Network, link: number): number {
  return startPoint(network, reverseOf(link));
}

/** The length of the line through the points from `first` to `last`. */
export function lengthBetween(points: Points, first: number, last: number): number {
  let lengthM = 0;
  for (let point = first; point < last; point++) {
    lengthM += distanceM(pointAt(points, point), pointAt(points, point + 1));
  }
  return lengthM;
}

/** Degrees clockwise from north, within ±180, of the straight line on a map. */
export function bearingBetween(from: LatLng, to: LatLng): number {
  const east = wrapLng(to.lng - from.lng) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return Math.atan2(east, to.lat - from.lat) / RADIANS_PER_DEGREE;
}

export function startBearing(network: Network, link: number): number {
  const step = isBackward(link) ? -1 : 1;
  const last = endPoint(network, link);
  let point = startPoint(network, link);
  const start = pointAt(network.points, point);
  do point += step;
  while (point !== last && distanceM(start, pointAt(network.points, point)) < BEARING_SPAN_M);
  return bearingBetween(start, pointAt(network.points, point));
}

/**
 * Degrees turned, within ±180 and positive to the right, given the bearings from the junction back
 * along the way in and on along the way out.
 */
export function turnAngle(backBearing: number, onwardBearing: number): number {
  return wrapLng(onwardBearing - backBearing + 180);
}
