import { exactTour, MAX_EXACT_PLACES } from "./exactTour";
import { searchTour } from "./searchTour";

/** The solvers add in 32 bits. Only a trip between continents has to be coarsened to fit. */
const MAX_TOUR_COST = 2 ** 29;

/**
 * The order, beginning with 0, that visits every place and returns at the least cost.
 * `costs[from * size + to]` is a whole number, and may differ from the cost of the way back.
 */
export function cheapestTour(costs: number[], size: number): number[] {
  const unit = Math.max(1, (Math.max(...costs) * size) / MAX_TOUR_COST);
  const fitted = new Int32Array(unit === 1 ? costs : costs.map((cost) => cost / unit));
  return size <= MAX_EXACT_PLACES ? exactTour(fitted, size) : searchTour(fitted, size);
}
