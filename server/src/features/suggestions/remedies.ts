import { MIN_STOPS } from "@/core/api/routes";
import { MAX_LOOP_MINUTES, type Remedies } from "@/core/api/suggestions";
import { addMonths, monthsFrom } from "@/core/seasons";
import { TRAVEL_MODES, type TravelMode } from "@/core/travelModes";
import { MAX_GAP_M } from "../../routing/network/joins";
import type { Region } from "../../routing/Region";
import { isInSeason, type Candidate, type CandidateReads, type Wish } from "./candidates";
import { loopProblem, quickestPair } from "./search/loopProblem";
import { nearestChoices } from "./shortlist";

/** What would give a loop, for a wish that nothing fits. */
export async function findRemedies(
  regions: readonly Region[],
  reads: CandidateReads,
  wish: Wish,
): Promise<Remedies> {
  const { start, mode, minutes, month } = wish;
  const hasRoads = regions.some(
    (region) =>
      region.isNear(start, MAX_GAP_M) &&
      TRAVEL_MODES.some((each) => region.joins.nearest(start, each)),
  );
  if (!hasRoads) return { hasRoads, minutes: null, mode: null, month: null };

  function leastMinutes(by: TravelMode, candidates: Candidate[]): number {
    if (candidates.length < MIN_STOPS) return Infinity;
    const problem = loopProblem(regions, by, start, nearestChoices(candidates));
    return Math.ceil(quickestPair(problem).totalS / 60);
  }

  const ripe = await reads.listRipe({ ...wish, mode: "drive", minutes: MAX_LOOP_MINUTES });
  const needed = leastMinutes(mode, ripe);
  const fasterModes = TRAVEL_MODES.slice(TRAVEL_MODES.indexOf(mode) + 1);
  const fasterMode = fasterModes.find((faster) => leastMinutes(faster, ripe) <= minutes);

  const growing = await reads.listInAnySeason(wish);
  const ripeIn = (later: number): Candidate[] => growing.filter((spot) => isInSeason(spot, later));
  const laterMonths = monthsFrom(addMonths(month, 1), addMonths(month, -1));
  return {
    hasRoads,
    minutes: needed > minutes && needed <= MAX_LOOP_MINUTES ? needed : null,
    mode: fasterMode ?? null,
    month: laterMonths.find((later) => leastMinutes(mode, ripeIn(later)) <= minutes) ?? null,
  };
}
