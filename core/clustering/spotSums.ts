import { boxTouches, joinBounds } from "../boxes";
import type { Bbox, LatLng } from "../geo";
import { sideAt, toGrid } from "../mercator";

/** Some spots, added up. One of a single spot becomes a marker, and any other a cluster. */
export interface SpotSum {
  count: number;
  sumX: number;
  sumY: number;
  bounds: Bbox;
}

/** The world's width on the screen at zoom 0. */
export const WORLD_POINTS = 256;

/** The map gathers spots by squares this wide on the screen. */
export const SQUARE_POINTS = 64;

/** Markers whose centres are nearer than this would overlap. */
export const OVERLAP_POINTS = 42;

/** A sum's fate depends on nothing beyond three overlaps, so with this margin panning never changes it. */
export const MARGIN_SQUARES = Math.ceil((3 * OVERLAP_POINTS) / SQUARE_POINTS);

export function sumOfOne({ lat, lng }: LatLng): SpotSum {
  const { x, y } = toGrid({ lat, lng });
  return { count: 1, sumX: x, sumY: y, bounds: [lng, lat, lng, lat] };
}

export function joinSums(a: SpotSum, b: SpotSum): SpotSum {
  return {
    count: a.count + b.count,
    sumX: a.sumX + b.sumX,
    sumY: a.sumY + b.sumY,
    bounds: joinBounds(a.bounds, b.bounds),
  };
}

export function totalCount(sums: SpotSum[]): number {
  return sums.reduce((total, { count }) => total + count, 0);
}

function addTo(sums: Map<number, SpotSum>, place: number, sum: SpotSum): void {
  const known = sums.get(place);
  sums.set(place, known ? joinSums(known, sum) : sum);
}

function gapSquared(a: SpotSum, b: SpotSum): number {
  return (a.sumX / a.count - b.sumX / b.count) ** 2 + (a.sumY / a.count - b.sumY / b.count) ** 2;
}

/**
 * What a view shows: one sum for each square of the level, with each joined to the largest
 * neighbour that it would overlap, unless that one has itself joined another.
 */
export function gather(parts: SpotSum[], level: number, view: Bbox): SpotSum[] {
  const side = sideAt(level);
  const across = 1 << level;
  const overlap = (side * OVERLAP_POINTS) / SQUARE_POINTS;
  const neighbourSteps = [-across - 1, -across, -across + 1, -1, 1, across - 1, across, across + 1];

  const bySquare = new Map<number, SpotSum>();
  for (const part of parts) {
    const column = Math.floor(part.sumX / part.count / side);
    const row = Math.floor(part.sumY / part.count / side);
    addTo(bySquare, row * across + column, part);
  }

  const leaders = new Map<number, number>();
  for (const [place, sum] of bySquare) {
    let leader = place;
    let leaderCount = sum.count;
    for (const step of neighbourSteps) {
      const other = bySquare.get(place + step);
      if (!other || gapSquared(sum, other) >= overlap ** 2) continue;
      if (other.count > leaderCount || (other.count === leaderCount && place + step < leader)) {
        leader = place + step;
        leaderCount = other.count;
      }
    }
    leaders.set(place, leader);
  }

  const joined = new Map<number, SpotSum>();
  const inView = new Set<number>();
  for (const [place, sum] of bySquare) {
    const leader = leaders.get(place) ?? place;
    const home = leaders.get(leader) === leader ? leader : place;
    addTo(joined, home, sum);
    if (boxTouches(view, sum.bounds)) inView.add(home);
  }
  return [...joined].filter(([place]) => inView.has(place)).map(([, sum]) => sum);
}
