import { distanceM } from "@/core/geo";
import { cheapestTour } from "../order/cheapestTour";
import type { ConnectionTable } from "./ConnectionTable";

/** More seconds than all the legs of any plan, so that the fewest estimates come first. */
const ESTIMATE_PENALTY = 2 ** 40;
/** Seconds per metre. Above it, penalties could outgrow the one for an estimate. */
const SLOWEST_PACE = 1000;

/** The fastest order in which to visit the table's stops, beginning with the first. */
export function fastestOrder(table: ConnectionTable, roundTrip: boolean): number[] {
  const { stops } = table;
  const size = stops.length;
  // An open route is a tour whose last leg, back to the first stop, is free.
  const costs = new Float64Array(size * size);
  const estimates = new Set<number>();
  for (let from = 0; from < size; from++) {
    for (let to = roundTrip ? 0 : 1; to < size; to++) {
      const { kind, durationS } = table.choose(from, to);
      costs[from * size + to] = durationS;
      if (kind === "estimate") estimates.add(from * size + to);
    }
  }

  if (estimates.size > 0) {
    // Priced at the slowest pace of any leg, two straight lines never undercut a routed one.
    const apartM = costs.map((_, pair) =>
      distanceM(stops[Math.floor(pair / size)], stops[pair % size]),
    );
    const pace = Math.min(
      SLOWEST_PACE,
      Math.max(...costs.map((cost, pair) => cost / (apartM[pair] || 1))),
    );
    for (const pair of estimates) costs[pair] = ESTIMATE_PENALTY + Math.round(pace * apartM[pair]);
  }
  return cheapestTour(costs, size);
}
