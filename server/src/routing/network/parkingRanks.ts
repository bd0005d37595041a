import { bboxAround } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { BoxIndex, buildBoxIndex } from "../packed/BoxIndex";
import { intList } from "../packed/NumberList";
import { pointAt } from "../packed/points";
import { PARKING } from "../profiles/parkingRules";
import type { Survey } from "./buildNetwork";

/** A path that starts this near to a car park's edge starts from it. */
const BESIDE_CAR_PARK_M = 40;

/** Per junction, how good a place it is to leave the mode's vehicle. A bicycle may stand anywhere. */
export function rankParking(survey: Survey, mode: TravelMode, isJoinable: Uint8Array): Uint8Array {
  const { network, roads, firstEdge, junctionNodes, shapes } = survey;
  if (mode === "walk") return new Uint8Array();
  const ranks = new Uint8Array(junctionNodes.length);
  const carParks = mode === "drive" ? indexCarParks(survey) : undefined;
  const isBesideCarPark = (junction: number): boolean => {
    const position = pointAt(shapes.points, junctionNodes[junction]);
    return Boolean(carParks?.itemsIn(bboxAround(position, BESIDE_CAR_PARK_M)).length);
  };
  const isSeen = new Uint8Array(ranks.length);
  roads.forEach(({ parkingRank }, road) => {
    for (let link = 2 * firstEdge[road]; link < 2 * firstEdge[road + 1]; link++) {
      if (!isJoinable[link >> 1]) continue;
      const junction = network.startJunction[link];
      const isIdeal = mode === "cycle" || (!isSeen[junction] && isBesideCarPark(junction));
      isSeen[junction] = 1;
      ranks[junction] = Math.max(ranks[junction], isIdeal ? PARKING.carPark : parkingRank);
    }
  });
  return ranks;
}

function indexCarParks({ carParks, shapes }: Survey): BoxIndex | undefined {
  const corners = intList();
  for (const coordinate of carParks.points) corners.push(coordinate);
  for (const shape of carParks.shapes) {
    for (const node of shapes.runsOf(shape).flat()) shapes.copyPosition(node, corners);
  }
  if (corners.length === 0) return undefined;
  return new BoxIndex(buildBoxIndex(corners.values, corners.length / 2, (at) => [at, at + 1]));
}
