import type { Leg, Step } from "@/core/api/plans";
import { distanceM, offsetBy, type LatLng } from "@/core/geo";
import { pointsOf } from "@/core/legLines";
import { offsetOf } from "./bearings";

export interface Cue {
  step: Step;
  alongM: number;
}

/** The line to the next waypoint, measured for following. */
export interface Course {
  points: LatLng[];
  /** Of each point. */
  alongM: number[];
  lengthM: number;
  cues: Cue[];
  /** Where a car or bicycle stays parked. */
  walks: [fromM: number, toM: number][];
  /** The straight stretches at each end, where there is no way to keep to. */
  startGapM: number;
  endGapM: number;
}

/** One of the places at which a course comes nearest to a position. */
export interface Pass {
  alongM: number;
  awayM: number;
  place: LatLng;
}

/** Several legs join up where the stops between them are skipped. An estimate cannot be followed. */
export function courseOf(legs: Leg[]): Course | null {
  if (legs.length === 0 || legs.some((leg) => leg.estimated)) return null;
  const lines = legs.map(pointsOf);
  const points = lines.flat();
  let lengthM = 0;
  const alongM = points.map((point, at) => (lengthM += distanceM(points[at - 1] ?? point, point)));
  if (lengthM === 0) return null;

  const cues: Cue[] = [];
  const walks: Course["walks"] = [];
  let first = 0;
  for (const [index, leg] of legs.entries()) {
    const last = lines[index].length - 1;
    const at = (point: number): number => alongM[first + point];
    const leadsToSkippedStop = ({ point }: Step): boolean =>
      index < legs.length - 1 && point >= last - Number(leg.endsOffRoad);
    for (const step of leg.steps ?? [])
      if (!leadsToSkippedStop(step)) cues.push({ step, alongM: at(step.point) });
    if (leg.onFoot) walks.push([at(0), at(last)]);
    if (leg.startParking) walks.push([at(0), at(leg.startParking.point)]);
    if (leg.endParking) walks.push([at(leg.endParking.point), at(last)]);
    first += last + 1;
  }
  const startGapM = legs[0].startsOffRoad ? alongM[1] : 0;
  const endGapM = legs[legs.length - 1].endsOffRoad ? lengthM - alongM[alongM.length - 2] : 0;
  return { points, alongM, lengthM, cues, walks, startGapM, endGapM };
}

/** A path that is walked twice passes twice, and so may a hairpin. */
export function passesNear({ points, alongM }: Course, position: LatLng, withinM: number): Pass[] {
  const passes: Pass[] = [];
  let from = offsetOf(position, points[0]);
  let wasNearing = true;
  for (let end = 1; end < points.length; end++) {
    const to = offsetOf(position, points[end]);
    const [north, east] = [to.northM - from.northM, to.eastM - from.eastM];
    if (north === 0 && east === 0) continue;
    const foot = -(from.northM * north + from.eastM * east) / (north ** 2 + east ** 2);
    const share = Math.min(1, Math.max(0, foot));
    const [northM, eastM] = [from.northM + share * north, from.eastM + share * east];
    const awayM = Math.hypot(northM, eastM);
    const isNearest = share === 1 ? alongM[end] === alongM.at(-1) : share > 0 || wasNearing;
    if (isNearest && awayM <= withinM)
      passes.push({
        alongM: alongM[end - 1] + share * (alongM[end] - alongM[end - 1]),
        awayM,
        place: offsetBy(position, northM, eastM),
      });
    wasNearing = share === 1;
    from = to;
  }
  return passes;
}

export function nearestOn(course: Course, position: LatLng): LatLng {
  const [nearest] = passesNear(course, position, Infinity).sort((a, b) => a.awayM - b.awayM);
  return nearest?.place ?? course.points[0];
}

export function isWalkedAt({ walks }: Course, alongM: number): boolean {
  return walks.some(([fromM, toM]) => alongM >= fromM && alongM <= toM);
}
