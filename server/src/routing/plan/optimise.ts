import { cheapestTour } from "../order/cheapestTour";
import type { ConnectionTable } from "./ConnectionTable";

/** More seconds than all the legs of any plan, so that the fewest estimates come first. */
const ESTIMATE_PENALTY = 2 ** 32;

/** The fastest order in which to visit the table's stops, beginning with the first. */
export function fastestOrder(table: ConnectionTable, roundTrip: boolean): number[] {
  const size = table.stops.length;
  // An open route is a tour whose last leg, back to the first stop, is free.
  const costs = new Float64Array(size * size);
  for (let from = 0; from < size; from++) {
    for (let to = roundTrip ? 0 : 1; to < size; to++) {
      const { kind, durationS } = table.choose(from, to);
      costs[from * size + to] = kind === "estimate" ? ESTIMATE_PENALTY + durationS : durationS;
    }
  }
  if (roundTrip) barShortCuts(costs, size);
  return cheapestTour(costs, size);
}

/**
 * A round trip to stops off its own roads must come back to them, and could do so far from where it
 * left, as across a lake. So it pays double for the roads between either end and the gate: the stop
 * that is nearest to those it cannot reach.
 */
function barShortCuts(costs: Float64Array, size: number): void {
  const stops = Array.from({ length: size }, (_, stop) => stop);
  const reachable = stops.filter((stop) => costs[stop] < ESTIMATE_PENALTY);
  const beyond = stops.filter((stop) => costs[stop] >= ESTIMATE_PENALTY);
  const leapFrom = (stop: number): number =>
    Math.min(...beyond.map((far) => costs[stop * size + far]));
  const gate = reachable.reduce((best, stop) => (leapFrom(stop) < leapFrom(best) ? stop : best));
  for (const near of reachable) {
    for (const far of beyond) {
      costs[near * size + far] += 2 * costs[near * size + gate];
      costs[far * size + near] += 2 * costs[gate * size + near];
    }
  }
}
