import type { LatLng } from "@/core/geo";
import { greatestDistanceM, leastDistanceM } from "./boxes";
import type { MapIndex } from "./mapIndex";
import { areaHolds, areaTouches, type SpotSearch } from "./spotSearch";
import type { SquareCount } from "./squareCounts";
import { BOTTOM_LEVEL, boundsOf, quartersOf, TOP_LEVEL, WORLD, type Square } from "./squares";

export type NearbySearch = SpotSearch & { origin: LatLng };

interface Candidate extends Square {
  leastM: number;
  greatestM: number;
  /** Every spot in it belongs to the rest of the list. */
  isWhollyWanted: boolean;
}

type CountedCandidate = SquareCount<Candidate>;

/** Scanning a square of this many spots costs about as much as counting its quarters. */
const SCANNED_CROWD = 1000;

/** The levels by which one round descends, shared among the squares that it splits. */
const LEVELS_PER_ROUND = 18;

/** A distance within which the squares surely hold `wanted` spots. */
function sureReachM(counted: CountedCandidate[], wanted: number): number {
  const sure = counted
    .filter(({ square }) => square.isWhollyWanted)
    .sort((a, b) => a.square.greatestM - b.square.greatestM);
  let found = 0;
  return sure.find(({ count }) => (found += count) >= wanted)?.square.greatestM ?? Infinity;
}

/**
 * Squares that are quick to scan and hold every spot of the search from `afterM` out to `reachM`,
 * which is far enough for `wanted` of them. Each round counts squares, drops those out of reach
 * and splits the crowded ones, so an empty ocean costs no more than an empty street.
 */
export async function findNearestSquares(
  index: MapIndex,
  search: NearbySearch,
  afterM: number,
  wanted: number,
): Promise<{ squares: Square[]; reachM: number }> {
  let reachM = Infinity;

  const toCandidates = (square: Square): Candidate[] => {
    const bounds = boundsOf(square);
    const leastM = leastDistanceM(search.origin, bounds);
    if (leastM > reachM || !areaTouches(search, bounds)) return [];
    const greatestM = greatestDistanceM(search.origin, bounds);
    if (greatestM < afterM) return [];
    const isWhollyWanted = leastM > afterM && areaHolds(search, bounds);
    return [{ ...square, leastM, greatestM, isWhollyWanted }];
  };

  /** Quarters a square, then its nearest quarter, and so on. */
  const split = (square: Square, levels: number): Candidate[] =>
    quartersOf(square)
      .flatMap(toCandidates)
      .sort((a, b) => a.leastM - b.leastM)
      .flatMap((quarter, place) =>
        quarter.level < TOP_LEVEL || (place === 0 && levels > 1 && quarter.level < BOTTOM_LEVEL)
          ? split(quarter, place === 0 ? levels - 1 : 1)
          : quarter,
      );

  const isSlowToScan = ({ square, crowd }: CountedCandidate): boolean =>
    crowd > SCANNED_CROWD && square.level < BOTTOM_LEVEL;

  let quick: CountedCandidate[] = [];
  let slow = [WORLD];
  while (slow.length > 0) {
    const levels = Math.floor(LEVELS_PER_ROUND / slow.length);
    const parts = slow.flatMap((square) => split(square, levels));
    const counted = [...quick, ...(await index.countSquares(search, parts))];
    reachM = Math.min(reachM, sureReachM(counted, wanted));
    const inReach = counted.filter(({ square }) => square.leastM <= reachM);
    quick = inReach.filter((candidate) => !isSlowToScan(candidate));
    slow = inReach.filter(isSlowToScan).map(({ square }) => square);
  }
  return { squares: quick.map(({ square }) => square), reachM };
}
