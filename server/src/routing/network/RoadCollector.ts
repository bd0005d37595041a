import type { WayKind } from "@/core/api/plans";
import { TRAVEL_MODES, type TravelMode } from "@/core/travelModes";
import type { OsmRelation, OsmWay } from "../osm/elements";
import type { Collector, TaggedNode } from "../osm/readExtract";
import { NO_NODE } from "../osm/WayShapes";
import type { NameCollector } from "../packed/names";
import { isStoppedAt } from "../profiles/accessRules";
import { cautionsOf, type CautionSet } from "../profiles/cautions";
import { isFord } from "../profiles/hazards";
import { parseDuration } from "../profiles/measures";
import { isPublicCarPark, parkingRankOf, type ParkingRank } from "../profiles/parkingRules";
import { perMode, PROFILES } from "../profiles/profiles";
import {
  highwayOf,
  isFerry,
  isMotorway,
  isOnGround,
  isTunnel,
  wayKindOf,
} from "../profiles/wayKinds";
import { passageOf, type Passage } from "../profiles/wayRules";

/** A way or a ferry, with how each mode may use it. */
export interface Road {
  wayId: number;
  shape: number;
  name: number;
  kind: WayKind;
  isOnGround: boolean;
  parkingRank: ParkingRank;
  /** Whether one can leave it part-way to walk to a stop. */
  allowsStopping: boolean;
  /** A ferry's timetabled time from end to end. */
  durationS: number | undefined;
  passages: Record<TravelMode, Passage | undefined>;
}

/** Ways of these classes are kept even when closed to all, since they make forks in the others. */
const KNOWN_HIGHWAYS = new Set(
  Object.values(PROFILES)
    .flatMap(({ openHighways, signedHighways }) => [
      ...openHighways.keys(),
      ...signedHighways.keys(),
    ])
    .concat("via_ferrata"),
);

export class RoadCollector implements Collector {
  readonly roads: Road[] = [];
  readonly restrictions: OsmRelation[] = [];
  /** The nodes that each mode cannot pass. */
  readonly barriers = perMode(() => new Set<number>());
  /** By node, what each mode should expect at a ford or a gate. */
  readonly nodeCautions = perMode(() => new Map<number, CautionSet>());
  /** Those mapped as outlines, and the latitude and longitude of those mapped as points. */
  readonly carParks: { shapes: number[]; points: number[] } = { shapes: [], points: [] };
  /** The traffic lights that one faces when following a way's nodes, and when going against them. */
  readonly signals = { forward: new Set<number>(), backward: new Set<number>() };

  constructor(private readonly names: NameCollector) {}

  takeRelation(relation: OsmRelation): void {
    if (relation.tags.type === "restriction") this.restrictions.push(relation);
  }

  takeWay({ id, tags }: OsmWay, shape: number): boolean {
    const isCarPark = isPublicCarPark(tags);
    if (isCarPark) this.carParks.shapes.push(shape);
    if (!KNOWN_HIGHWAYS.has(highwayOf(tags)) && !isFerry(tags)) return isCarPark;
    this.roads.push({
      wayId: id,
      shape,
      name: this.names.idOf(tags.name ?? tags.ref),
      kind: wayKindOf(tags),
      isOnGround: isOnGround(tags),
      parkingRank: parkingRankOf(tags),
      allowsStopping: !(isTunnel(tags) || isFerry(tags) || isMotorway(tags)),
      durationS: isFerry(tags) ? parseDuration(tags.duration) : undefined,
      passages: perMode((mode) => passageOf(PROFILES[mode], tags)),
    });
    return true;
  }

  takeNode({ node, lat, lng, tags }: TaggedNode): void {
    if (isPublicCarPark(tags)) this.carParks.points.push(lat, lng);
    if (node === NO_NODE) return;
    for (const mode of TRAVEL_MODES) {
      if (isStoppedAt(PROFILES[mode], tags)) this.barriers[mode].add(node);
      const cautions = tags.barrier || isFord(tags) ? cautionsOf(PROFILES[mode], tags) : 0;
      if (cautions) this.nodeCautions[mode].set(node, cautions);
    }
    if (tags.highway !== "traffic_signals") return;
    const direction = tags["traffic_signals:direction"] ?? tags.direction;
    if (direction !== "backward") this.signals.forward.add(node);
    if (direction !== "forward") this.signals.backward.add(node);
  }
}
