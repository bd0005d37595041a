import { greatestDistanceM, leastDistanceM } from "@/core/boxes";
import type { LatLng } from "@/core/geo";
import type { MapIndex } from "./mapIndex";
import { areaHolds, areaTouches, type SpotSearch } from "./spotSearch";
import type { SquareCount } from "./squareCounts";
import { BOTTOM_LEVEL, boundsOf, quartersOf, TOP_SQUARES, type Square } from "./squares";

export type NearbySearch = SpotSearch & { origin: LatLng };

interface Candidate extends Square {
  leastM: number;
  greatestM: number;
  /** Every spot in it belongs to the rest of the list. */
  isWhollyWanted: boolean;
}

type CountedCandidate = SquareCount<Candidate>;

/** Scanning a square of this many spots costs about as much as counting its quarters. */
const MOST_SPOTS_SCANNED = 500;

/** A square is near when the gap to it is under this share of its own depth. */
const NEAR_SHARE = 0.1;

/** The nearest few squares usually put all the rest out of reach, uncounted. */
const FIRST_BATCH_SIZE = 8;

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
  const spotCounts = await index.talliedSquares.read();
  let reachM = Infinity;

  const toCandidates = (square: Square): Candidate[] => {
    const bounds = boundsOf(square);
    const leastM = leastDistanceM(search.origin, bounds);
    if (leastM > reachM || !areaTouches(search, bounds)) return [];
    const greatestM = greatestDistanceM(search.origin, bounds);
    if (greatestM < afterM) return [];
    const isWhollyWanted = leastM > afterM && areaHolds(search, bounds);
    const { level, column, row, id } = square;
    return [{ level, column, row, id, leastM, greatestM, isWhollyWanted }];
  };

  const isSlowToScan = ({ id, level }: Square): boolean =>
    !search.groupId &&
    !search.mine &&
    level < BOTTOM_LEVEL &&
    (spotCounts.get(id) ?? 0) > MOST_SPOTS_SCANNED;

  const split = (square: Square): Candidate[] => quartersOf(square).flatMap(toCandidates);

  /** A near square is all but sure to be in reach, so it is split without waiting for its count. */
  const splitNearest = (square: Candidate): Candidate[] =>
    isSlowToScan(square) && square.leastM - afterM < NEAR_SHARE * (square.greatestM - square.leastM)
      ? split(square).flatMap(splitNearest)
      : [square];

  let quick: CountedCandidate[] = [];
  let uncounted = TOP_SQUARES.flatMap(toCandidates).flatMap(splitNearest);
  for (let batchSize = FIRST_BATCH_SIZE; uncounted.length > 0; batchSize *= 4) {
    const nearest = uncounted.sort((a, b) => a.leastM - b.leastM).splice(0, batchSize);
    const counted = [...quick, ...(await index.countSquares(search, nearest, []))];
    reachM = Math.min(reachM, sureReachM(counted, wanted));
    const inReach = counted.filter(({ square }) => square.leastM <= reachM);
    quick = inReach.filter(({ square }) => !isSlowToScan(square));
    uncounted = [
      ...uncounted.filter(({ leastM }) => leastM <= reachM),
      ...inReach.flatMap(({ square }) => (isSlowToScan(square) ? split(square) : [])),
    ];
  }
  return { squares: quick.map(({ square }) => square), reachM };
}
