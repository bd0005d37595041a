import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, wrapLng, type LatLng } from "@/core/geo";

/** Latitude then longitude of each point, in millionths of a degree: about 11 cm. */
export type Points = Int32Array;

export const UNITS_PER_DEGREE = 1e6;
const METRES_PER_UNIT = (EARTH_RADIUS_M * RADIANS_PER_DEGREE) / UNITS_PER_DEGREE;

export function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

export function pointAt(points: Points, point: number): LatLng {
  return {
    lat: points[2 * point] / UNITS_PER_DEGREE,
    lng: points[2 * point + 1] / UNITS_PER_DEGREE,
  };
}

/** The position `share` of the way from one point to the next, as exact as the points are. */
export function pointAfter(points: Points, point: number, share: number): LatLng {
  const between = (at: number): number =>
    Math.round(points[at] + share * (points[at + 2] - points[at])) / UNITS_PER_DEGREE;
  return { lat: between(2 * point), lng: between(2 * point + 1) };
}

export interface MeasuredPoints {
  points: Points;
  /** Per point, how far along its line it lies. */
  alongM: Float64Array | Float32Array;
}

/** From one point of a line to the place `spanM` farther along it towards `last`, or to `last` if that is nearer. */
export function offsetAlong(
  { points, alongM }: MeasuredPoints,
  from: number,
  last: number,
  spanM: number,
): { north: number; east: number } {
  const step = last < from ? -1 : 1;
  let to = from;
  while (to !== last && (alongM[to] - alongM[from]) * step < spanM) to += step;
  const overM = (alongM[to] - alongM[from]) * step - spanM;
  const before = overM > 0 ? to - step : to;
  const back = overM > 0 ? overM / Math.abs(alongM[to] - alongM[before]) : 0;
  const north = points[2 * to] - points[2 * from] + back * (points[2 * before] - points[2 * to]);
  const east =
    points[2 * to + 1] -
    points[2 * from + 1] +
    back * (points[2 * before + 1] - points[2 * to + 1]);
  return { north: north / UNITS_PER_DEGREE, east: wrapLng(east / UNITS_PER_DEGREE) };
}

/** How long a degree of longitude is there, in degrees of latitude. */
export function eastScaleAt(points: Points, point: number): number {
  return Math.cos((points[2 * point] / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE);
}

/** Of `offsetAlong`, in degrees clockwise from north, within ±180. */
export function bearingAlong(
  line: MeasuredPoints,
  from: number,
  last: number,
  spanM: number,
): number {
  const { north, east } = offsetAlong(line, from, last, spanM);
  return Math.atan2(east * eastScaleAt(line.points, from), north) / RADIANS_PER_DEGREE;
}

/** Measures from one position to nearby segments, taking the ground around it as flat. */
export class SegmentRuler {
  /** How far along the segment last measured its nearest position lies, from 0 to 1. */
  share = 0;
  private readonly lat: number;
  private readonly lng: number;
  private readonly cosLat: number;

  constructor(
    private readonly points: Points,
    origin: LatLng,
  ) {
    this.lat = toUnits(origin.lat);
    this.lng = toUnits(origin.lng);
    this.cosLat = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  }

  /** The distance to the segment that runs from `point` to the next one. */
  distanceM(point: number): number {
    const { points, cosLat } = this;
    const y = points[2 * point] - this.lat;
    const x = (points[2 * point + 1] - this.lng) * cosLat;
    const dy = points[2 * point + 2] - points[2 * point];
    const dx = (points[2 * point + 3] - points[2 * point + 1]) * cosLat;
    const share = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    this.share = share;
    return Math.sqrt((x + share * dx) ** 2 + (y + share * dy) ** 2) * METRES_PER_UNIT;
  }
}
