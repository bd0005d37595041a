import { WAY_KINDS, type WayKind } from "@/core/api/plans";
import { membersOf, type Grouping } from "../packed/grouping";
import { bearingAlong, type Points } from "../packed/points";

/**
 * The ways, open or not, cut at their junctions into edges. A link is an edge taken in one
 * direction: link `2e` follows the points of edge `e`, and link `2e + 1` runs against them.
 */
export interface Network {
  points: Points;
  /** Edge `e` owns the points from `firstPoint[e]` up to `firstPoint[e + 1]`. */
  firstPoint: Int32Array;
  /** Per point, how far along its edge it lies. */
  alongM: Float32Array;
  /** Per point. Null without terrain, and NaN beyond it. */
  heightsM: Float32Array | null;
  lengthM: Float32Array;
  /** Per edge, an index into `WAY_KINDS`. */
  kind: Uint8Array;
  name: Int32Array;
  /** Per link, the junction that it leaves. */
  startJunction: Int32Array;
  /** Per link, the bearing on which it leaves. */
  startBearing: Float32Array;
  /** Per junction, the links that leave it. */
  exits: Grouping;
}

/** A position on an edge: `share` of the way from one of its points to the next. */
export interface Contact {
  edge: number;
  point: number;
  share: number;
}

export const NO_LINK = -1;

/** Short enough to follow a bend, long enough to overlook a kink at the kerb. */
export const BEARING_SPAN_M = 12;

export const edgeOf = (link: number): number => link >> 1;
export const reverseOf = (link: number): number => link ^ 1;
export const isBackward = (link: number): boolean => (link & 1) === 1;

export function kindOf(network: Network, link: number): WayKind {
  return WAY_KINDS[network.kind[edgeOf(link)]];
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

/** NaN without terrain. */
export function heightAfter({ heightsM }: Network, { point, share }: Contact): number {
  return heightsM ? heightsM[point] + share * (heightsM[point + 1] - heightsM[point]) : NaN;
}

export function measureStartBearing(network: Network, link: number): number {
  return bearingAlong(network, startPoint(network, link), endPoint(network, link), BEARING_SPAN_M);
}

/**
 * Degrees turned, within ±180 and positive to the right, given the bearings from the junction back
 * along the way in and on along the way out.
 */
export function turnAngle(backBearing: number, onwardBearing: number): number {
  const between = onwardBearing - backBearing;
  return between > 0 ? between - 180 : between + 180;
}
