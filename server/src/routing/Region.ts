import type { Bbox, LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { JoinFinder, type Join } from "./network/joins";
import type { RegionData } from "./regionData";
import { nameAt } from "./scenery/nameAt";
import { namedPlacesOf, type NamedPlace } from "./scenery/namedPlaces";
import { Scenery, type SceneryFeature } from "./scenery/Scenery";

export type { NamedPlace, SceneryFeature };

/** A prepared extract, ready to be routed on, drawn and searched. */
export class Region {
  readonly bbox: Bbox;
  private readonly joins: JoinFinder;
  private readonly scenery: Scenery;

  constructor(
    readonly name: string,
    readonly data: RegionData,
  ) {
    this.bbox = data.bbox;
    this.joins = new JoinFinder(data.network, data.stretches);
    this.scenery = new Scenery(data.scenery, data.names);
  }

  /** Where a stop meets the nearest way that the mode can use, if there is one within reach. */
  join(stop: LatLng, mode: TravelMode): Join | undefined {
    return this.joins.join(stop, this.data.modes[mode]);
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
  namedPlaces(): NamedPlace[] {
    return namedPlacesOf(this.scenery);
  }

  nameAt(position: LatLng, withinM: number): string | undefined {
    return nameAt(this.scenery, position, withinM);
  }
}
