import {
  hasAny,
  isSet,
  tagValues,
  type OsmRelation,
  type OsmWay,
  type Tags,
} from "../osm/elements";
import type { Collector } from "../osm/readExtract";
import type { WayShapes } from "../osm/WayShapes";
import { intList } from "../packed/NumberList";
import { cutIntoStretches } from "../packed/stretches";
import { isMotorway, isOnGround } from "../profiles/wayKinds";
import type { ObstacleData } from "./Obstacles";

const LINES = {
  waterway: tagValues("river", "canal", "tidal_channel"),
  railway: tagValues("rail", "narrow_gauge", "light_rail", "subway", "funicular"),
  natural: tagValues("cliff", "arete"),
};

const SHORES = {
  natural: tagValues("water", "coastline"),
  waterway: tagValues("riverbank", "dock"),
  landuse: tagValues("reservoir"),
};

/** One walks under a viaduct and over a culvert. */
const isInTheWay = (tags: Tags): boolean => isOnGround(tags) && !isSet(tags.covered);

export class ObstacleCollector implements Collector {
  private readonly ways: { shape: number; isShore: boolean }[] = [];
  private readonly shoreIds = new Set<number>();

  takeRelation({ tags, members }: OsmRelation): void {
    if (tags.type !== "multipolygon" || !hasAny(tags, SHORES) || !isInTheWay(tags)) return;
    for (const { type, id } of members) if (type === "way") this.shoreIds.add(id);
  }

  takeWay({ id, tags }: OsmWay, shape: number): boolean {
    const isLine = hasAny(tags, LINES) || isMotorway(tags);
    const isKept = (isLine || hasAny(tags, SHORES) || this.shoreIds.has(id)) && isInTheWay(tags);
    if (isKept) this.ways.push({ shape, isShore: !isLine });
    return isKept;
  }

  build(shapes: WayShapes): ObstacleData | null {
    const [points, firstPoint, shores] = [intList(), intList(), intList()];
    firstPoint.push(0);
    for (const { shape, isShore } of this.ways) {
      for (const run of shapes.runsOf(shape)) {
        for (const node of run) shapes.copyPosition(node, points);
        firstPoint.push(points.length / 2);
        shores.push(Number(isShore));
      }
    }
    if (shores.length === 0) return null;
    const lines = { points: points.toArray(), firstPoint: firstPoint.toArray() };
    const isShore = new Uint8Array(shores.toArray());
    return { ...lines, isShore, stretches: cutIntoStretches(lines) };
  }
}
