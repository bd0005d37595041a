import { distanceM } from "@/core/geo";
import { groupsBy } from "../../groupsBy";
import type { Candidate } from "./candidates";
import type { Reach } from "./reach";
import { ownScoreOf, SAME_PLACE_M } from "./search/loopProblem";

const NEAREST_COUNT = 12;
/** Travel times are needed between all pairs, so the list is kept short. */
const LENGTH = { least: 60, perStop: 1.2 };
/** Only one of them can be a stop, so a herb bed must not fill the list. */
const MOST_IN_ONE_PLACE = 3;

/** The first of each list, then the second of each, and so on. */
function interleaved<Item>(lists: Item[][]): Item[] {
  return lists
    .flatMap((list) => list.map((item, place) => ({ item, place })))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}

function plantByPlant(candidates: Candidate[]): Candidate[] {
  return interleaved([...groupsBy(candidates, ({ plant }) => plant).values()]);
}

function addsChoice(candidate: Candidate, listed: Candidate[]): boolean {
  const asGood = listed.filter(
    (other) =>
      Math.abs(other.distanceM - candidate.distanceM) <= SAME_PLACE_M &&
      ownScoreOf(other) >= ownScoreOf(candidate) &&
      distanceM(other, candidate) <= SAME_PLACE_M / 2,
  );
  return (
    asGood.length < MOST_IN_ONE_PLACE && asGood.every(({ plant }) => plant !== candidate.plant)
  );
}

function firstChoices(candidates: Candidate[], count: number): Candidate[] {
  const listed: Candidate[] = [];
  for (const candidate of candidates) {
    if (listed.length >= count) break;
    if (addsChoice(candidate, listed)) listed.push(candidate);
  }
  return listed;
}

/** Enough to tell whether any loop fits. Every shortlist begins with them. */
export function nearestChoices(nearestFirst: Candidate[]): Candidate[] {
  return firstChoices(nearestFirst, NEAREST_COUNT);
}

/** The candidates that a good loop is likeliest to call at, some for each thing that it prefers. */
export function shortlist(
  nearestFirst: Candidate[],
  { turningM }: Reach,
  maxStops: number,
): Candidate[] {
  const offTurningM = (spot: Candidate): number => Math.abs(spot.distanceM - turningM);
  const seenRipe = nearestFirst.filter(({ isSeenRipe }) => isSeenRipe);
  const inEasyReach = nearestFirst.filter((spot) => spot.distanceM <= 1.5 * turningM);
  const picks = interleaved([
    seenRipe,
    plantByPlant(seenRipe),
    plantByPlant(nearestFirst),
    plantByPlant(inEasyReach.toSorted((a, b) => ownScoreOf(b) - ownScoreOf(a))),
    plantByPlant(inEasyReach.toSorted((a, b) => offTurningM(a) - offTurningM(b))),
    nearestFirst,
  ]);
  const count = LENGTH.least + LENGTH.perStop * maxStops;
  return firstChoices([...nearestChoices(nearestFirst), ...picks], count);
}
