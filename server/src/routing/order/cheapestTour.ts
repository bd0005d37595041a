import { exactTour, MAX_EXACT_PLACES } from "./exactTour";
import { searchTour } from "./searchTour";

/**
 * The order, beginning with 0, that visits every place and returns at the least cost.
 * `costs[from * size + to]` is a whole number, and may differ from the cost of the way back.
 */
export function cheapestTour(costs: Float64Array, size: number): number[] {
  return size <= MAX_EXACT_PLACES ? exactTour(costs, size) : searchTour(costs, size);
}
