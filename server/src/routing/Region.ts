import { bboxAround, distanceM, type Bbox, type LatLng } from "@/core/geo";
import { JoinFinder } from "./network/joins";
import { Obstacles } from "./obstacles/Obstacles";
import { toUnits } from "./packed/points";
import type { RegionData } from "./regionData";
import { nameAt } from "./scenery/nameAt";
import { namedPlacesOf, type LocalityFinder, type NamedPlace } from "./scenery/namedPlaces";
import { Scenery, type SceneryFeature } from "./scenery/Scenery";
import { Terrain } from "./terrain/Terrain";

export type { NamedPlace, SceneryFeature };

/** A prepared extract, ready to be routed on, drawn and searched. */
export class Region {
  readonly bbox: Bbox;
  readonly joins: JoinFinder;
  readonly terrain: Terrain | undefined;
  private readonly obstacles: Obstacles | undefined;
  private readonly scenery: Scenery;

  constructor(
    readonly name: string,
    readonly data: RegionData,
  ) {
    this.bbox = data.bbox;
    this.obstacles = data.obstacles ? new Obstacles(data.obstacles) : undefined;
    this.joins = new JoinFinder(data, this.obstacles);
    this.terrain = data.terrain.length > 0 ? new Terrain(data.terrain) : undefined;
    this.scenery = new Scenery(data.scenery, data.names);
  }

  /** Whether the box around its ways comes within so many metres of a position. */
  isNear(position: LatLng, withinM: number): boolean {
    const [west, south, east, north] = bboxAround(position, withinM);
    const [reachesEast, reachesWest] = [east >= this.bbox[0], west <= this.bbox[2]];
    const isAbreast = west <= east ? reachesEast && reachesWest : reachesEast || reachesWest;
    return isAbreast && north >= this.bbox[1] && south <= this.bbox[3];
  }

  /** Whether a straight walk crosses no water, railway, motorway or cliff. */
  isClearBetween(from: LatLng, to: LatLng): boolean {
    const isClear = this.obstacles?.around(from, distanceM(from, to));
    return isClear?.(toUnits(to.lat), toUnits(to.lng)) ?? true;
  }

  /**
   * What a map shows of `bbox` at this zoom. Features come whole: not clipped, not simplified.
   * Beyond `limit`, those that appear at the latest zooms are left out.
   */
  sceneryIn(bbox: Bbox, zoom: number, limit: number = Infinity): SceneryFeature[] {
    const features = this.scenery.featuresIn(bbox, zoom).slice(0, limit);
    return features.map((feature) => this.scenery.toGeoJson(feature));
  }

  /** Worked out on each call, so keep the result. */
  namedPlaces(outsideLocalityAt?: LocalityFinder): NamedPlace[] {
    return namedPlacesOf(this.scenery, outsideLocalityAt);
  }

  nameAt(position: LatLng, withinM: number): string | undefined {
    return nameAt(this.scenery, position, withinM);
  }
}
