import type { OsmMember } from "../osm/elements";
import type { WayShapes } from "../osm/WayShapes";
import { buildBoxIndex } from "../packed/BoxIndex";
import { groupByKey } from "../packed/grouping";
import { intList } from "../packed/NumberList";
import { UNITS_PER_DEGREE, type Points } from "../packed/points";
import { joinIntoRings, ringContains, signedArea } from "./rings";
import type { SceneryCollector, Sight } from "./SceneryCollector";
import { SCENERY_KINDS } from "./sceneryKinds";

/** What a map draws. A point or a line has one part; an area has its outline, then its holes. */
export interface SceneryData {
  /** Per feature, an index into `SCENERY_KINDS`. */
  kind: Uint8Array;
  name: Int32Array;
  firstPart: Int32Array;
  /** Per part. */
  firstPoint: Int32Array;
  points: Points;
  /** The features by the zoom at which they appear, so that a wide view never meets small ones. */
  tiers: { minZoom: number; features: Int32Array; boxes: Uint8Array }[];
}

/** From this zoom on, nothing is left out. */
export const FULL_DETAIL_ZOOM = 14;
/** An area appears once its side is this share of a map tile's. */
const MIN_SHARE_OF_TILE = 1 / 100;

export function buildScenery(collected: SceneryCollector, shapes: WayShapes): SceneryData {
  const [kinds, names, minZooms] = [intList(), intList(), intList()];
  const [firstPart, firstPoint, points] = [intList(), intList(), intList()];
  firstPart.push(0);
  firstPoint.push(0);

  function add({ kind, name }: Sight, parts: number[][], zoomForSize = 0): void {
    for (const part of parts) {
      for (const coordinate of part) points.push(coordinate);
      firstPoint.push(points.length / 2);
    }
    firstPart.push(firstPoint.length - 1);
    kinds.push(kind);
    names.push(name);
    minZooms.push(Math.min(FULL_DETAIL_ZOOM, Math.max(SCENERY_KINDS[kind].minZoom, zoomForSize)));
  }

  function outlineOf(nodes: number[]): number[] {
    const outline: number[] = [];
    for (const node of nodes) outline.push(shapes.points[2 * node], shapes.points[2 * node + 1]);
    return outline;
  }

  /** Closes rings over the nodes that the extract lacks, and winds them as GeoJSON wants. */
  function wound(rings: number[][], sign: 1 | -1): number[][] {
    return rings.flatMap((ring) => {
      const placed = ring.filter((node) => shapes.isPlaced(node));
      if (placed[0] !== placed.at(-1)) placed.push(placed[0]);
      if (placed.length < 4) return [];
      const outline = outlineOf(placed);
      return [signedArea(outline) * sign > 0 ? outline : outlineOf(placed.reverse())];
    });
  }

  function addAreas(sight: Sight, outerRings: number[][], innerRings: number[][]): void {
    const holes = wound(innerRings, -1);
    for (const outline of wound(outerRings, 1)) {
      const sideDegrees = Math.sqrt(signedArea(outline)) / UNITS_PER_DEGREE;
      const zoomForSize = Math.ceil(Math.log2((360 * MIN_SHARE_OF_TILE) / sideDegrees));
      const own = holes.filter(
        ([lat, lng]) => outerRings.length === 1 || ringContains(outline, lat, lng),
      );
      if (sideDegrees > 0) add(sight, [outline, ...own], zoomForSize);
    }
  }

  function ringsOf(members: OsmMember[]): number[][] {
    const memberShapes = members.map(({ id }) => collected.memberShapes.get(id));
    return joinIntoRings(
      memberShapes.map((shape) => (shape === undefined ? [] : shapes.nodesOf(shape))),
    );
  }

  for (const place of collected.places) add(place, [[place.lat, place.lng]]);
  for (const way of collected.ways) {
    if (SCENERY_KINDS[way.kind].shape === "area") addAreas(way, [shapes.nodesOf(way.shape)], []);
    else for (const run of shapes.runsOf(way.shape)) add(way, [outlineOf(run)]);
  }
  for (const area of collected.multipolygons) {
    const outer = area.members.filter(({ role }) => role !== "inner");
    const inner = area.members.filter(({ role }) => role === "inner");
    addAreas(area, ringsOf(outer), ringsOf(inner));
  }

  const geometry = {
    firstPart: firstPart.toArray(),
    firstPoint: firstPoint.toArray(),
    points: points.toArray(),
  };
  return {
    kind: new Uint8Array(kinds.toArray()),
    name: names.toArray(),
    ...geometry,
    tiers: indexByZoom(geometry, minZooms.toArray()),
  };
}

function indexByZoom(
  { firstPart, firstPoint, points }: Pick<SceneryData, "firstPart" | "firstPoint" | "points">,
  minZooms: Int32Array,
): SceneryData["tiers"] {
  const { first, members } = groupByKey(minZooms, FULL_DETAIL_ZOOM + 1);
  const widestFirst = [...new Set(minZooms)].sort((a, b) => a - b);
  return widestFirst.map((minZoom) => {
    const features = members.slice(first[minZoom], first[minZoom + 1]);
    const boxes = buildBoxIndex(points, features.length, (item) => {
      const outline = firstPart[features[item]];
      return [firstPoint[outline], firstPoint[outline + 1]];
    });
    return { minZoom, features, boxes };
  });
}
