import type { LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { costOfSeconds, secondsToCover, USUAL_KMH } from "../network/costs";
import { CourseTable, type Stage } from "../network/CourseTable";
import type { Join } from "../network/joins";
import { walkingSeconds } from "../profiles/slopes";
import type { Region } from "../Region";
import { approachOf } from "./approaches";
import { shareTrailheads, walksAmong, type ParkedApproach } from "./sharedTrailheads";

/** Few routes take longer than this, counted in straight lines at the usual speed. */
const LIKELY_DETOUR = { factor: 2.5, extraM: 2000, inHills: 2 };

/** A stop, as one region sees it. */
export interface Landing {
  join: Join;
  /** Of the stop itself. NaN without terrain. */
  heightM: number;
  /** Over the gap from the stop to its join, and back. */
  leaveS: number;
  reachS: number;
  /** The places of the stop and of its trailhead among the walks, if it has one. */
  onPaths?: { stop: number; trailhead: number };
}

/** The time of a walk off the ways. Where its rise is not known, it counts as flat. */
export function pathlessSeconds(lengthM: number, riseM: number): number {
  return walkingSeconds(lengthM, riseM || 0, USUAL_KMH.walk);
}

/** The way from each stop to each other over one region, with any walk to and from a vehicle. */
export class RegionRoutes {
  readonly landings: (Landing | undefined)[];
  private readonly rides: CourseTable;
  private readonly walks: CourseTable;

  /** `spanM` is about the greatest distance between two of the stops. */
  constructor(
    readonly region: Region,
    mode: TravelMode,
    stops: readonly LatLng[],
    spanM: number,
  ) {
    const { modes } = region.data;
    const approaches = stops.map((stop) => approachOf(region, stop, mode));
    const parked = approaches.filter((each): each is ParkedApproach => Boolean(each?.trailhead));
    this.walks = walksAmong(modes.walk, parked);
    const hosts = shareTrailheads(parked, this.walks);

    const rideJoins = approaches.map((approach) => approach?.join);
    this.landings = approaches.map((approach, stop) => {
      if (!approach) return undefined;
      const { join } = approach;
      const place = parked.findIndex((each) => each === approach);
      if (place >= 0) rideJoins[stop] = parked[hosts[place]].trailhead.byVehicle;
      const riseM = region.terrain?.riseBetween(join.position, stops[stop]) ?? NaN;
      return {
        join,
        heightM: join.heightM + riseM,
        leaveS: pathlessSeconds(join.gapM, -riseM),
        reachS: pathlessSeconds(join.gapM, riseM),
        onPaths: place >= 0 ? { stop: place, trailhead: parked.length + hosts[place] } : undefined,
      };
    });

    const { factor, extraM, inHills } = LIKELY_DETOUR;
    const likelyM = (factor * spanM + extraM) * (region.terrain ? inHills : 1);
    const likelyCost = costOfSeconds(secondsToCover(likelyM, USUAL_KMH[mode]));
    // The guess only speeds up the search. A wrong one changes no result.
    const likely = new CourseTable(modes[mode], mode, rideJoins, likelyCost);
    this.rides = likely.isComplete() ? likely : new CourseTable(modes[mode], mode, rideJoins);
  }

  /** Undefined if the region does not connect the two. */
  durationS(from: number, to: number): number | undefined {
    const start = this.landings[from];
    const end = this.landings[to];
    if (!start || !end) return undefined;
    const onWaysS =
      start.onPaths || end.onPaths
        ? this.secondsOfStages(from, to)
        : (this.rides.durationS(from, to) ?? NaN);
    return Number.isNaN(onWaysS) ? undefined : start.leaveS + end.reachS + onWaysS;
  }

  /** Only for a pair that has a duration. */
  stages(from: number, to: number): Stage[] {
    const stages: Stage[] = [];
    this.eachStage(from, to, (table, a, b) => stages.push(table.stage(a, b)));
    return stages;
  }

  private secondsOfStages(from: number, to: number): number {
    let seconds = 0;
    this.eachStage(from, to, (table, a, b) => (seconds += table.durationS(a, b) ?? NaN));
    return seconds;
  }

  private eachStage(
    from: number,
    to: number,
    visit: (table: CourseTable, from: number, to: number) => void,
  ): void {
    const { walks, rides, landings } = this;
    const start = landings[from]?.onPaths;
    const end = landings[to]?.onPaths;
    const sharesTrailhead = start && end && start.trailhead === end.trailhead;
    if (sharesTrailhead && walks.durationS(start.stop, end.stop) !== undefined) {
      return visit(walks, start.stop, end.stop);
    }
    if (start) visit(walks, start.stop, start.trailhead);
    visit(rides, from, to);
    if (end) visit(walks, end.trailhead, end.stop);
  }
}
