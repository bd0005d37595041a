import type { Leg, Parking } from "@/core/api/plans";
import { edgeOf } from "../network/network";
import { cautionsIn, type CautionSet } from "../profiles/cautions";
import type { RegionData } from "../regionData";
import { climbOf } from "./climbs";
import type { Connection } from "./connection";
import { directionsOf } from "./directions";
import { encodePairs } from "./encodePairs";
import { lengthOn, NO_DISTANCE_M, positionOn, trackOf, type Track } from "./track";

export function legOf(connection: Connection, hasSteps: boolean): Leg {
  const { mode, durationS, isEstimate, crossesObstacle, ways } = connection;
  const track = trackOf(connection);
  const { stages } = track;
  const lengthM = track.alongM[track.count - 1];
  const walkM = isEstimate ? 0 : lengthM;
  const startGapM = stages[0]?.stage.from.gapM ?? walkM;
  const endGapM = stages.at(-1)?.stage.to.gapM ?? walkM;
  const { ascentM, descentM, profile } = climbOf(track);
  const ride = stages.find(({ stage }) => stage.mode !== "walk");

  function parkingAt(point: number, stopAtM: number): Parking {
    const { lat, lng } = positionOn(track, point);
    return { lat, lng, point, walkM: Math.round(Math.abs(track.alongM[point] - stopAtM)) };
  }

  const leg: Leg = {
    distanceM: Math.round(lengthM),
    durationS,
    ascentM,
    descentM,
    cautions: cautionsIn(ways ? cautionsAlong(track, ways.region) : 0),
    offRoadM: Math.round(ways ? startGapM + endGapM : walkM),
    estimated: isEstimate,
    crossesObstacle,
    onFoot: mode !== "walk" && !isEstimate && !ride,
    startParking: ride && ride !== stages[0] ? parkingAt(ride.starts[0], 0) : null,
    endParking:
      ride && ride !== stages.at(-1)
        ? parkingAt(ride.starts[ride.starts.length - 1], lengthM)
        : null,
    line: encodePairs(track.points, track.count),
    profile,
    startsOffRoad: startGapM >= NO_DISTANCE_M,
    endsOffRoad: endGapM >= NO_DISTANCE_M,
  };
  if (hasSteps) leg.steps = directionsOf(connection, track);
  return leg;
}

/** Of the ways that are followed, and of the fords and gates between one and the next. */
function cautionsAlong(track: Track, { network, modes }: RegionData): CautionSet {
  let cautions = 0;
  let hasSetOut = false;
  for (const traced of track.stages) {
    const { edgeCautions, junctionCautions } = modes[traced.stage.mode];
    const { links } = traced.stage.course;
    for (let index = 0; index < links.length; index++) {
      if (lengthOn(track, traced, index) < NO_DISTANCE_M) continue;
      cautions |= edgeCautions[edgeOf(links[index])];
      if (hasSetOut) cautions |= junctionCautions[network.startJunction[links[index]]];
      hasSetOut = true;
    }
  }
  return cautions;
}
