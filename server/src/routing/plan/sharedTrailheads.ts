import { distanceM } from "@/core/geo";
import { CourseTable } from "../network/CourseTable";
import type { ModeGraph } from "../network/modeGraph";
import type { Approach } from "./approaches";

export type ParkedApproach = Required<Approach>;

/** Among `n` stops on paths, and their trailheads as the places from `n` on. */
export function walksAmong(graph: ModeGraph, parked: ParkedApproach[]): CourseTable {
  const joins = [
    ...parked.map(({ join }) => join),
    ...parked.map(({ trailhead }) => trailhead.onFoot),
  ];
  // No walk that is taken is longer than fetching the vehicle and walking in again.
  const longestCost = 2 * Math.max(0, ...parked.map(({ trailhead }) => trailhead.cost));
  return new CourseTable(graph, "walk", joins, longestCost);
}

/**
 * Per stop, the stop whose trailhead it is reached from. Those in one wood share one, where walking
 * on beats fetching the vehicle, so that it never has to move with nobody in it. The order in which
 * the stops are given makes no difference.
 */
export function shareTrailheads(parked: ParkedApproach[], walks: CourseTable): number[] {
  const walkS = (from: number, to: number): number => walks.durationS(from, to) ?? Infinity;
  const trailheadOf = (stop: number): number => parked.length + stop;
  const nearestFirst = [...parked.keys()].sort(
    (a, b) =>
      parked[a].trailhead.cost - parked[b].trailhead.cost ||
      parked[a].join.position.lat - parked[b].join.position.lat ||
      parked[a].join.position.lng - parked[b].join.position.lng,
  );
  const hosts = [...parked.keys()];
  nearestFirst.forEach((stop, rank) => {
    const ownS = walkS(trailheadOf(stop), stop) + walkS(stop, trailheadOf(stop));
    let leastS = Infinity;
    for (const other of nearestFirst.slice(0, rank)) {
      const host = hosts[other];
      const shared = trailheadOf(host);
      const addedS = walkS(other, stop) + walkS(stop, shared) - walkS(other, shared);
      const [own, theirs] = [stop, host].map((each) => parked[each].trailhead.onFoot.position);
      const isWorthIt = addedS < ownS || distanceM(own, theirs) === 0;
      if (!isWorthIt || addedS >= leastS || walkS(shared, stop) === Infinity) continue;
      leastS = addedS;
      hosts[stop] = host;
    }
  });
  return hosts;
}
