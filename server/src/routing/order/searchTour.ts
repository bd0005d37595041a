import { seededRandom, type Random } from "./seededRandom";
import { Tour } from "./Tour";

// Work is counted and chance is seeded, so that the same costs always give the same order.
const SEED = 1;
const MIN_RUNS = 12;
const MAX_RUNS = 80;
const AGREEING_RUNS = 9;
const FRUITLESS_KICKS = 3;
const REBUILT_SHARE = 0.6;
/** Starts that are all built with care share one outline, and would agree on it even when it is wrong. */
const SCATTERED_PLACES = 8;

/** Runs a local search from fresh starts until several agree, so that hard cases get more work. */
export function searchTour(costs: Int32Array, size: number): number[] {
  const random = seededRandom(SEED);
  const tour = new Tour(levelled(costs, size), size);
  const kept = tour.places.slice();
  const best = tour.places.slice();
  let bestCost = Infinity;
  let agreeing = 0;
  for (let runs = 0; runs < (agreeing < AGREEING_RUNS ? MAX_RUNS : MIN_RUNS); runs++) {
    searchAfresh(tour, kept, random);
    if (tour.cost === bestCost) agreeing++;
    if (tour.cost >= bestCost) continue;
    best.set(tour.places);
    bestCost = tour.cost;
    agreeing = 1;
  }
  return Array.from(best.subarray(0, size));
}

/** Iterated local search: disturb a good tour, let it settle, and keep it if it is no worse. */
function searchAfresh(tour: Tour, kept: Int32Array, random: Random): void {
  tour.rebuild(SCATTERED_PLACES, random);
  tour.descend();
  for (let fruitless = 0; fruitless < FRUITLESS_KICKS;) {
    const keptCost = tour.cost;
    kept.set(tour.places);
    if (fruitless % 2 === 0) rebuildPart(tour, random);
    else kick(tour, random);
    tour.descend(keptCost);
    fruitless = tour.cost < keptCost ? 0 : fruitless + 1;
    if (tour.cost > keptCost) tour.restore(kept);
  }
}

/**
 * Takes from each cost the mean cost of arriving at its place. That changes all tours alike, and it
 * puts a remote place early among its neighbours' nearest, where the search looks first.
 */
function levelled(costs: Int32Array, size: number): Int32Array {
  const result = costs.slice();
  for (let to = 0; to < size; to++) {
    let total = 0;
    for (let from = 0; from < size; from++) total += costs[from * size + to];
    const mean = Math.round(total / size);
    for (let from = 0; from < size; from++) result[from * size + to] -= mean;
  }
  return result;
}

function rebuildPart(tour: Tour, random: Random): void {
  const movable = tour.places.length - 2;
  tour.rebuildStretch(
    1 + Math.floor(random() * movable),
    Math.round(REBUILT_SHARE * movable),
    random,
  );
}

/** Makes two overlapping changes at four random cuts, which no single change undoes. */
function kick(tour: Tour, random: Random): void {
  const cuts: number[] = [];
  for (let position = 1; cuts.length < 4; position++) {
    if (random() * (tour.places.length - position) < 4 - cuts.length) cuts.push(position);
  }
  const [a, b, c, end] = cuts;
  if (random() < 0.5) {
    tour.swap(a, b, c);
    tour.swap(a, c, end);
  } else {
    tour.reverse(a, c);
    tour.reverse(b, end);
  }
}
