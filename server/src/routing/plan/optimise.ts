import { cheapestTour } from "../order/cheapestTour";
import type { ConnectionTable } from "./ConnectionTable";

/** The fastest order in which to visit the table's stops, beginning with the first. */
export function fastestOrder(table: ConnectionTable, roundTrip: boolean): number[] {
  const size = table.stops.length;
  const costs: number[] = [];
  const estimates = new Set<number>();
  for (let from = 0; from < size; from++) {
    // An open route is a tour whose last leg, back to the first stop, is free.
    if (!roundTrip) costs.push(0);
    for (let to = roundTrip ? 0 : 1; to < size; to++) {
      const { kind, durationS } = table.choose(from, to);
      if (kind === "estimate") estimates.add(costs.length);
      costs.push(durationS);
    }
  }
  if (estimates.size > 0) {
    if (roundTrip) barShortCuts(costs, size, estimates);
    // An estimate outweighs all other legs together, so the order with the fewest wins.
    const penalty = size * Math.max(...costs);
    for (const pair of estimates) costs[pair] += penalty;
  }
  return cheapestTour(costs, size);
}

/**
 * A round trip to stops off its own roads must come back to them, and could do so far from where it
 * left, as across a lake. So it pays double for the roads between either end and the gate: the stop
 * that is nearest to those it cannot reach.
 */
function barShortCuts(costs: number[], size: number, estimates: Set<number>): void {
  const stops = Array.from({ length: size }, (_, stop) => stop);
  const reachable = stops.filter((stop) => !estimates.has(stop));
  const beyond = stops.filter((stop) => estimates.has(stop));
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
