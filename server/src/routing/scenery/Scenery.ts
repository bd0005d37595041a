import type { Feature, LineString, Point, Polygon, Position } from "geojson";
import type { Bbox } from "@/core/geo";
import { BoxIndex } from "../packed/BoxIndex";
import { nameOf, type Names } from "../packed/names";
import { UNITS_PER_DEGREE, type Points } from "../packed/points";
import type { SceneryData } from "./buildScenery";
import { SCENERY_KINDS, type SceneryKind, type SceneryLayer } from "./sceneryKinds";

export type SceneryFeature = Feature<
  Point | LineString | Polygon,
  { layer: SceneryLayer; class: string; name?: string }
>;

/** Looks up a region's features, which are known by their numbers. */
export class Scenery {
  private readonly indexes: BoxIndex[];

  constructor(
    private readonly data: SceneryData,
    private readonly names: Names,
  ) {
    this.indexes = data.tiers.map(({ boxes }) => new BoxIndex(boxes));
  }

  get featureCount(): number {
    return this.data.kind.length;
  }

  /** Those drawn at this zoom whose boxes touch `bbox`. */
  featuresIn(bbox: Bbox, zoom: number): number[] {
    return this.data.tiers.flatMap(({ minZoom, features }, tier) =>
      zoom < minZoom ? [] : this.indexes[tier].itemsIn(bbox).map((item) => features[item]),
    );
  }

  kindOf(feature: number): SceneryKind {
    return SCENERY_KINDS[this.data.kind[feature]];
  }

  nameOf(feature: number): string | undefined {
    return nameOf(this.names, this.data.name[feature]);
  }

  partsOf(feature: number): Points[] {
    const { firstPart, firstPoint, points } = this.data;
    const parts: Points[] = [];
    for (let part = firstPart[feature]; part < firstPart[feature + 1]; part++) {
      parts.push(points.subarray(2 * firstPoint[part], 2 * firstPoint[part + 1]));
    }
    return parts;
  }

  toGeoJson(feature: number): SceneryFeature {
    const { layer, class: kind } = this.kindOf(feature);
    const name = this.nameOf(feature);
    const properties = name ? { layer, class: kind, name } : { layer, class: kind };
    return { type: "Feature", geometry: this.geometryOf(feature), properties };
  }

  private geometryOf(feature: number): SceneryFeature["geometry"] {
    const parts = this.partsOf(feature).map(toPositions);
    switch (this.kindOf(feature).shape) {
      case "point":
        return { type: "Point", coordinates: parts[0][0] };
      case "line":
        return { type: "LineString", coordinates: parts[0] };
      case "area":
        return { type: "Polygon", coordinates: parts };
    }
  }
}

function toPositions(points: Points): Position[] {
  const positions: Position[] = [];
  for (let at = 0; at < points.length; at += 2) {
    positions.push([points[at + 1] / UNITS_PER_DEGREE, points[at] / UNITS_PER_DEGREE]);
  }
  return positions;
}
