import { seededRandom, type Random } from "./seededRandom";
import { Tour } from "./Tour";

// Work is counted and chance is seeded, so that the same costs always give the same order.
const KICK_COUNT = 300;
const SEED = 1;
const FRUITLESS_KICKS_BEFORE_RESTART = 10;

/** Iterated local search: disturb a good tour, let it settle, and keep it if it is no worse. */
export function searchTour(costs: Float64Array, size: number): number[] {
  const random = seededRandom(SEED);
  const tour = new Tour(costs, size);
  const best = tour.places.slice();
  const kept = tour.places.slice();
  let [bestCost, keptCost, fruitless] = [tour.cost, Infinity, Infinity];
  for (let kicks = 0; kicks < KICK_COUNT; kicks++) {
    if (fruitless < FRUITLESS_KICKS_BEFORE_RESTART) kick(tour, size, random);
    else {
      tour.shuffle(random);
      keptCost = Infinity;
    }
    tour.descend();
    fruitless = tour.cost < keptCost ? 0 : fruitless + 1;
    if (tour.cost > keptCost) {
      tour.restore(kept);
      continue;
    }
    kept.set(tour.places);
    keptCost = tour.cost;
    if (keptCost < bestCost) {
      best.set(kept);
      bestCost = keptCost;
    }
  }
  return Array.from(best.subarray(0, size));
}

/** A double bridge: three stretches change from ABC to CBA, which no single local change undoes. */
function kick(tour: Tour, size: number, random: Random): void {
  const cuts: number[] = [];
  for (let position = 1; cuts.length < 4; position++) {
    if (random() * (size + 1 - position) < 4 - cuts.length) cuts.push(position);
  }
  const [a, b, c, end] = cuts;
  tour.swap(a, b, c);
  tour.swap(a, c, end);
}
