import type { LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { findTrailhead } from "../network/findTrailhead";
import type { Join } from "../network/joins";
import { edgeOf, linksAfter, reverseOf } from "../network/network";
import type { Region } from "../Region";

/** Where a car or bicycle is left, as a place on its own ways and as one on the paths. */
export interface Trailhead {
  byVehicle: Join;
  onFoot: Join;
  /** Of the walk to the stop and back. */
  cost: number;
}

/** How a stop is reached. With a trailhead, its join is on a path that leads there. */
export interface Approach {
  join: Join;
  trailhead?: Trailhead;
}

/** A vehicle that gets this close has come near, whatever paths there are. */
const NEAR_M = 50;
/** A path must lead at least this much closer to be worth following. */
const LEAST_GAIN_M = 20;
/** One crosses a verge gladly and a wood not at all: a path may be 500 m long to spare 100 m. */
const PATHLESS_SCALE_M = 25;
const LONGEST_WALK_M = 10_000;

export function approachOf(region: Region, stop: LatLng, mode: TravelMode): Approach | undefined {
  const direct = region.joins.nearest(stop, mode);
  const isNear = direct && !direct.crossesObstacle && direct.gapM <= NEAR_M;
  const join = mode !== "walk" && !isNear ? region.joins.nearest(stop, "walk") : undefined;
  const trailhead = join && trailheadOf(region, join, mode, worthWalkingM(direct, join));
  return trailhead ? { join, trailhead } : direct && { join: direct };
}

function worthWalkingM(direct: Join | undefined, onPath: Join): number {
  if (!direct || direct.crossesObstacle > onPath.crossesObstacle) return LONGEST_WALK_M;
  const gainM = direct.gapM - onPath.gapM;
  if (gainM < LEAST_GAIN_M || onPath.crossesObstacle > direct.crossesObstacle) return 0;
  return gainM + gainM ** 2 / PATHLESS_SCALE_M;
}

function trailheadOf(
  { data: { network, modes }, joins }: Region,
  onPath: Join,
  mode: TravelMode,
  limitM: number,
): Trailhead | undefined {
  if (limitM === 0) return undefined;
  const { parkingRanks, isJoinable } = modes[mode];
  const found = findTrailhead(network, modes.walk, parkingRanks, onPath, limitM);
  if (!found) return undefined;
  const { link, cost } = found;
  const roads = linksAfter(network, link).filter((next) => isJoinable[edgeOf(next)]);
  return {
    byVehicle: joins.atStartOf(roads, mode),
    onFoot: joins.atStartOf([reverseOf(link)], "walk"),
    cost,
  };
}
