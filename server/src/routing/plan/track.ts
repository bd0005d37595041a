import { distanceM, type LatLng } from "@/core/geo";
import type { Stage } from "../network/CourseTable";
import { edgeOf, endPoint, isBackward, startPoint, type Network } from "../network/network";
import { intList, NumberList } from "../packed/NumberList";
import { pointAt, toUnits, type MeasuredPoints } from "../packed/points";
import type { Connection, Place } from "./connection";

/** Less than this is no distance: a stop stands on its way, or a link is only touched. */
export const NO_DISTANCE_M = 0.5;

/** Link `i` of a stage runs from the track's point `starts[i]` to `starts[i + 1]`. */
export interface TracedStage {
  stage: Stage;
  starts: number[];
}

/** The points of one leg. Its arrays are lent until the next leg is traced. */
export interface Track extends MeasuredPoints {
  count: number;
  /** Undefined unless the terrain covers both ends. Even then, some may be NaN. */
  heightsM: Float64Array | undefined;
  stages: TracedStage[];
}

// Legs are traced one at a time, so they share a workspace.
const points = intList();
const alongM = new NumberList<Float64Array>(Float64Array);
const heightsM = new NumberList<Float64Array>(Float64Array);

export function trackOf({ from, to, ways }: Connection): Track {
  points.length = alongM.length = heightsM.length = 0;
  const hasHeights = !Number.isNaN(from.heightM + to.heightM);
  const stages: TracedStage[] = [];
  add(from, 0);
  if (ways) {
    const [first, last] = [ways.stages[0].from, ways.stages[ways.stages.length - 1].to];
    let atM = first.gapM;
    if (atM >= NO_DISTANCE_M) add(first, atM);
    for (const stage of ways.stages) {
      const starts = [alongM.length - 1];
      atM = follow(ways.region.network, stage, atM, starts);
      if (stage.to !== last || last.gapM >= NO_DISTANCE_M) add(stage.to, atM);
      stages.push({ stage, starts });
    }
    add(to, atM + last.gapM);
  } else add(to, distanceM(from.position, to.position));
  return {
    count: alongM.length,
    points: points.values,
    alongM: alongM.values,
    heightsM: hasHeights ? heightsM.values : undefined,
    stages,
  };
}

export function positionOn(track: Track, point: number): LatLng {
  return pointAt(track.points, point);
}

/** How far a stage runs along its link of that index. */
export function lengthOn({ alongM }: Track, { starts }: TracedStage, index: number): number {
  return alongM[starts[index + 1]] - alongM[starts[index]];
}

function add({ position, heightM }: Place, atM: number): void {
  points.push(toUnits(position.lat));
  points.push(toUnits(position.lng));
  alongM.push(atM);
  heightsM.push(heightM);
}

/** Adds the points between a stage's two footholds, and gives the distance at its end. */
function follow(network: Network, { course }: Stage, startM: number, starts: number[]): number {
  const { from, to, links } = course;
  const lastIndex = links.length - 1;
  let linkStartM = startM - from.behindM;
  for (let index = 0; ; index++) {
    const link = links[index];
    const lengthM = network.lengthM[edgeOf(link)];
    const step = isBackward(link) ? -1 : 1;
    const first = index === 0 ? from.pointAhead : startPoint(network, link) + step;
    const last = index === lastIndex ? to.pointBehind : endPoint(network, link);
    const edgeStartM = isBackward(link) ? linkStartM + lengthM : linkStartM;
    addRun(network, first, Math.max(0, (last - first) * step + 1), step, edgeStartM);
    // The stage's own end is the next point to be added.
    starts.push(index === lastIndex ? alongM.length : alongM.length - 1);
    if (index === lastIndex) return linkStartM + to.behindM;
    linkStartM += lengthM;
  }
}

function addRun(
  network: Network,
  first: number,
  count: number,
  step: number,
  edgeStartM: number,
): void {
  const start = alongM.extend(count);
  points.extend(2 * count);
  heightsM.extend(count);
  for (let at = start, point = first; at < start + count; at++, point += step) {
    points.values[2 * at] = network.points[2 * point];
    points.values[2 * at + 1] = network.points[2 * point + 1];
    alongM.values[at] = edgeStartM + step * network.alongM[point];
    if (network.heightsM) heightsM.values[at] = network.heightsM[point];
  }
}
