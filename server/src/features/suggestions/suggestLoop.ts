import { PICKING_S_PER_STOP, type Suggestion } from "@/core/api/suggestions";
import type { Context } from "../../context";
import { planItinerary } from "../routes/itinerary";
import type { Candidate, CandidateReads, Wish } from "./candidates";
import { reachOf } from "./reach";
import { findRemedies } from "./remedies";
import { findLoop } from "./search/findLoop";
import { loopProblem } from "./search/loopProblem";
import { shortlist } from "./shortlist";

const MOST_TRIES = 4;

const NO_LOOP = { stops: [], legs: [], distanceM: null, durationS: null, pickingS: 0 };

function ripeDaysOf(stops: Candidate[]): Suggestion["seenRipeOn"] {
  return Object.fromEntries(
    stops.flatMap(({ id, recentlySeenOn }) => (recentlySeenOn ? [[id, recentlySeenOn]] : [])),
  );
}

export async function suggestLoop(
  context: Context,
  reads: CandidateReads,
  wish: Wish,
  maxStops: number,
): Promise<Suggestion> {
  const { viewerId, mode, start, minutes, variant = 0 } = wish;
  const regions = context.regionStore.regions();
  const candidates = shortlist(await reads.listRipe(wish), reachOf(wish), maxStops);
  const problem = loopProblem(regions, mode, start, candidates);

  // Where a vehicle is left depends on the other stops, so the plan itself has the last word.
  for (let tries = 1, maxS = 60 * minutes; tries <= MOST_TRIES; tries++) {
    const loop = await findLoop(problem, { maxS, maxStops }, variant);
    if (!loop) break;
    const chosen = loop.stops.map((place) => candidates[place - 1]);
    const stopSpotIds = chosen.map(({ id }) => id);
    const request = { mode, start, stopSpotIds, roundTrip: true, optimise: true };
    const { stops, legs, distanceM, durationS } = await planItinerary(context, viewerId, request);
    const pickingS = PICKING_S_PER_STOP * stops.length;
    const overS = (durationS ?? 0) + pickingS - 60 * minutes;
    const isSound =
      stops.every(({ spot }) => spot) && !legs.some((leg) => leg.estimated || leg.crossesObstacle);
    if (isSound && overS <= 0) {
      const seenRipeOn = ripeDaysOf(chosen);
      return { stops, legs, distanceM, durationS, pickingS, seenRipeOn, remedies: null };
    }
    maxS = loop.totalS - tries * Math.max(overS, 60);
  }
  return { ...NO_LOOP, seenRipeOn: {}, remedies: await findRemedies(regions, reads, wish) };
}
