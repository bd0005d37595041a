import { TRAVEL_MODES, type TravelMode } from "@/core/travelModes";
import { tagTable, tagValues, type OsmRelation, type OsmWay, type Tags } from "../osm/elements";
import type { Collector, TaggedNode } from "../osm/readExtract";
import { NO_NODE } from "../osm/WayShapes";
import type { NameCollector } from "../packed/names";
import { isStoppedAt } from "../profiles/accessRules";
import { parseDuration } from "../profiles/measures";
import { perMode, PROFILES } from "../profiles/profiles";
import { highwayOf, isFerry, isRoundabout, passageOf, type Passage } from "../profiles/wayRules";
import type { EdgeKind } from "./network";

/** A way that at least one mode may use. */
export interface Road {
  wayId: number;
  shape: number;
  name: number;
  kind: EdgeKind;
  /** Whether one can leave it part-way to walk to a stop. */
  allowsStopping: boolean;
  /** A ferry's timetabled time from end to end. */
  durationS: number | undefined;
  passages: Record<TravelMode, Passage | undefined>;
}

const KINDS_BY_HIGHWAY = tagTable<EdgeKind>({
  motorway: "motorway",
  motorway_link: "slipRoad",
  trunk_link: "slipRoad",
  track: "track",
  bridleway: "path",
  footway: "path",
  path: "path",
  pedestrian: "path",
  platform: "path",
  cycleway: "cycleway",
  steps: "steps",
});

const MOTORWAYS = tagValues("motorway", "motorway_link");
const AT_GROUND_LEVEL = tagValues("no", "building_passage");

export class RoadCollector implements Collector {
  readonly roads: Road[] = [];
  readonly restrictions: OsmRelation[] = [];
  /** The nodes that each mode cannot pass. */
  readonly barriers = perMode(() => new Set<number>());
  /** The traffic lights that one faces when following a way's nodes, and when going against them. */
  readonly signals = { forward: new Set<number>(), backward: new Set<number>() };

  constructor(private readonly names: NameCollector) {}

  takeRelation(relation: OsmRelation): void {
    if (relation.tags.type === "restriction") this.restrictions.push(relation);
  }

  takeWay({ id, tags }: OsmWay, shape: number): boolean {
    if (!highwayOf(tags) && !isFerry(tags)) return false;
    const passages = perMode((mode) => passageOf(PROFILES[mode], tags));
    if (!TRAVEL_MODES.some((mode) => passages[mode])) return false;
    this.roads.push({
      wayId: id,
      shape,
      name: this.names.idOf(tags.name ?? tags.ref),
      kind: edgeKindOf(tags),
      allowsStopping: allowsStopping(tags),
      durationS: isFerry(tags) ? parseDuration(tags.duration) : undefined,
      passages,
    });
    return true;
  }

  takeNode({ node, tags }: TaggedNode): void {
    if (node === NO_NODE) return;
    for (const mode of TRAVEL_MODES) {
      if (isStoppedAt(PROFILES[mode], tags)) this.barriers[mode].add(node);
    }
    if (tags.highway !== "traffic_signals") return;
    const direction = tags["traffic_signals:direction"] ?? tags.direction;
    if (direction !== "backward") this.signals.forward.add(node);
    if (direction !== "forward") this.signals.backward.add(node);
  }
}

function edgeKindOf(tags: Tags): EdgeKind {
  if (isFerry(tags)) return "ferry";
  return isRoundabout(tags) ? "roundabout" : (KINDS_BY_HIGHWAY.get(highwayOf(tags)) ?? "road");
}

function allowsStopping(tags: Tags): boolean {
  const isTunnel = tags.tunnel !== undefined && !AT_GROUND_LEVEL.has(tags.tunnel);
  return !(isTunnel || isFerry(tags) || MOTORWAYS.has(tags.highway) || tags.motorroad === "yes");
}
