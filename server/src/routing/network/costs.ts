import type { TravelMode } from "@/core/travelModes";

/** For where no way gives a speed. */
export const USUAL_KMH: Record<TravelMode, number> = { walk: 4.5, cycle: 15, drive: 40 };

/** Searches count time in whole ticks, so that sums are exact and every search agrees. */
const TICKS_PER_SECOND = 10;

/**
 * Added for entering streets that are only for local traffic. It outweighs any real journey (19
 * days), so they are entered only when there is no other way, and it divides out of the total.
 */
export const LOCAL_ENTRY_COST = 2 ** 24;

export function costOfSeconds(seconds: number): number {
  return Math.round(seconds * TICKS_PER_SECOND);
}

export function secondsOfCost(cost: number): number {
  return (cost % LOCAL_ENTRY_COST) / TICKS_PER_SECOND;
}

export function secondsToCover(distanceM: number, speedKmh: number): number {
  return (distanceM * 3.6) / speedKmh;
}
