import { MAX_STOPS } from "@/core/api/routes";
import { PICKING_S_PER_STOP } from "@/core/api/suggestions";
import { distanceM, type LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import type { Region } from "../../../routing/Region";
import { travelTimes } from "../../../routing/travelTimes";

export interface Prospect extends LatLng {
  isSeenRipe: boolean;
  /** The same for two of one plant. */
  plant: string;
  /** In tenths of a star. */
  rating: number;
}

/** No two stops are this near. */
export const SAME_PLACE_M = 30;

// Each outweighs all that the next can add up to in one loop.
export const PLANT_SCORE = 50 * MAX_STOPS + 1;
export const RIPE_SCORE = PLANT_SCORE * (MAX_STOPS + 1);

/** Longer than any loop, and short enough for a loop of them to add up in 32 bits. */
export const BARRED_S = 1_000_000;

/** Place 0 is the start, and place `n` the prospect at `n - 1`. Pairs are at `from * size + to`. */
export interface LoopProblem {
  size: number;
  /** Of each leg, with the picking at its end. */
  seconds: Int32Array;
  /** Without `PLANT_SCORE`, which a loop earns once for each of its plants. */
  scores: number[];
  /** Numbered below `size`. */
  plants: number[];
  /** Per place, those that cannot join a loop that has it, itself among them. */
  rivals: number[][];
}

export function ownScoreOf({ isSeenRipe, rating }: Prospect): number {
  return (isSeenRipe ? RIPE_SCORE : 0) + rating;
}

export function loopProblem(
  regions: readonly Region[],
  mode: TravelMode,
  start: LatLng,
  prospects: readonly Prospect[],
): LoopProblem {
  const size = prospects.length + 1;
  const seconds = new Int32Array(size * size);
  travelTimes(regions, mode, [start, ...prospects]).forEach((row, from) =>
    row.forEach(({ durationS, estimated, crossesObstacle }, to) => {
      if (from === to) return;
      const pickingS = to === 0 ? 0 : PICKING_S_PER_STOP;
      seconds[from * size + to] = estimated || crossesObstacle ? BARRED_S : durationS + pickingS;
    }),
  );
  const places = prospects.map((_, index) => index + 1);
  const plants = prospects.map(({ plant }) => plant);
  const rivalsOf = (prospect: Prospect): number[] =>
    places.filter((place) => distanceM(prospect, prospects[place - 1]) <= SAME_PLACE_M);
  return {
    size,
    seconds,
    scores: [0, ...prospects.map(ownScoreOf)],
    plants: [0, ...plants.map((plant) => plants.indexOf(plant) + 1)],
    rivals: [[], ...prospects.map(rivalsOf)],
  };
}

/** The quickest loop of two stops. If it does not fit, none does. */
export function quickestPair({ size, seconds, rivals }: LoopProblem): {
  stops: number[];
  totalS: number;
} {
  let quickest = { stops: [] as number[], totalS: BARRED_S };
  for (let first = 1; first < size; first++) {
    for (let second = 1; second < size; second++) {
      const totalS = seconds[first] + seconds[first * size + second] + seconds[second * size];
      if (totalS < quickest.totalS && !rivals[first].includes(second)) {
        quickest = { stops: [first, second], totalS };
      }
    }
  }
  return quickest;
}
