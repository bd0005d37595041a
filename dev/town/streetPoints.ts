import { distanceM, offsetBy, type LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { pointAfter, pointAt } from "@/server/src/routing/packed/points";
import type { Region } from "@/server/src/routing/Region";
import { Dice } from "./Dice";

export interface StreetPointOptions {
  count: number;
  seed: number;
  /** Without a centre, the points spread over the whole region. */
  centre?: LatLng;
  radiusM?: number;
  mode?: TravelMode;
  /** How far from its way a point may lie. */
  maxGapM?: number;
}

/** About a kilometre. */
const CELL_DEGREES = 0.01;

/** Seeded points beside a region's ways. With no way near the centre, it takes the nearest ones. */
export function pointsAlongStreets(region: Region, options: StreetPointOptions): LatLng[] {
  const { count, seed, centre, radiusM = 1000, mode = "walk", maxGapM = 15 } = options;
  const { points, firstPoint } = region.data.network;
  let edges = joinableEdges(region, mode);
  if (centre) {
    const awayM = edges.map((edge) => distanceM(centre, pointAt(points, firstPoint[edge])));
    const nearestM = awayM.reduce((least, each) => Math.min(least, each));
    const limitM = nearestM < radiusM ? radiusM : nearestM + radiusM;
    edges = edges.filter((_, index) => awayM[index] <= limitM);
  }
  const dice = new Dice(seed);
  return Array.from({ length: count }, () => {
    const edge = dice.pick(edges);
    const onWay = pointAfter(
      points,
      dice.roll(firstPoint[edge], firstPoint[edge + 1] - 2),
      dice.between(0, 1),
    );
    const [gapM, angle] = [dice.between(0.3, 1) * maxGapM, dice.between(0, 2 * Math.PI)];
    return offsetBy(onWay, gapM * Math.sin(angle), gapM * Math.cos(angle));
  });
}

/** A junction in the part of a region where the ways are densest: the middle of its main town. */
export function busiestPlace(region: Region): LatLng {
  const { points, firstPoint } = region.data.network;
  const counts = new Map<string, number>();
  let [busiest, most] = [pointAt(points, 0), 0];
  for (const edge of joinableEdges(region, "walk")) {
    const junction = pointAt(points, firstPoint[edge]);
    const cell = [junction.lat, junction.lng]
      .map((degrees) => Math.round(degrees / CELL_DEGREES))
      .join();
    const count = (counts.get(cell) ?? 0) + 1;
    counts.set(cell, count);
    if (count > most) [busiest, most] = [junction, count];
  }
  return busiest;
}

function joinableEdges(region: Region, mode: TravelMode): number[] {
  const { isJoinable } = region.data.modes[mode];
  return Array.from(isJoinable.keys()).filter((edge) => isJoinable[edge]);
}
