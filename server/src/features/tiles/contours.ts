import { contours } from "d3-contour";
import type { Position } from "geojson";
import type { Bbox } from "@/core/geo";
import { bboxOfTile, type TileAddress } from "@/core/tiles";
import type { Region } from "../../routing/Region";
import { heightBetween, Terrain } from "../../routing/terrain/Terrain";
import { TILE_MARGIN, type Shape } from "./tileShapes";

/** By zoom, the metres from one line to the next. Wider views have none. */
const INTERVALS_M: Partial<Record<number, number>> = { 11: 100, 12: 50, 13: 20, 14: 10 };
/** So many lines apart, one is drawn bolder and says its height. */
const INDEX_EVERY = 5;
const STEPS_PER_TILE = 64;
const STEPS_BEYOND = STEPS_PER_TILE * TILE_MARGIN;
const SIDE = STEPS_PER_TILE + 2 * STEPS_BEYOND + 1;

/** Lines of equal height. They end where the terrain does. */
export function contoursOf(regions: readonly Region[], tile: TileAddress): Shape[] {
  const intervalM = INTERVALS_M[tile.z];
  const bbox = bboxOfTile(tile, TILE_MARGIN);
  const terrain = intervalM && terrainUnder(regions, bbox);
  if (!terrain) return [];

  const [west, south, east, north] = bbox;
  const positionAt = (column: number, row: number): Position => [
    west + (column / (SIDE - 1)) * (east - west),
    north - (row / (SIDE - 1)) * (north - south),
  ];
  const heightsM = Array.from({ length: SIDE * SIDE }, (_, at) => {
    const [lng, lat] = positionAt(at % SIDE, Math.floor(at / SIDE));
    return terrain.smoothHeightAt({ lat, lng });
  });
  const levels = heightsM.filter(Number.isFinite).map((heightM) => heightM / intervalM);
  const [lowest, highest] = [Math.ceil(Math.min(...levels)), Math.max(...levels)];

  const tracer = contours().size([SIDE, SIDE]);
  const shapes: Shape[] = [];
  // The coast is already drawn, and some terrain goes on under the sea.
  for (let level = Math.max(1, lowest); level < highest; level++) {
    // Terrain often comes in whole metres, and a line at just a plain's height would wander on it.
    const levelM = level * intervalM + 0.5;
    const rings = tracer.contour(heightsM, levelM).coordinates.flat();
    const coordinates = rings
      .flatMap((ring) => levelParts(ring, heightsM, levelM))
      .map((part) => part.map(([column, row]) => positionAt(column, row)));
    const own = level % INDEX_EVERY === 0 && { class: "index", name: `${level * intervalM} m` };
    shapes.push({
      type: "Feature",
      geometry: { type: "MultiLineString", coordinates },
      properties: { layer: "contour", ...own },
    });
  }
  return shapes;
}

function terrainUnder(
  regions: readonly Region[],
  [west, south, east, north]: Bbox,
): Terrain | undefined {
  const grids = regions
    .flatMap(({ data }) => data.terrain)
    .filter((grid) => grid.west <= east && grid.west + grid.columns * grid.lngStep >= west)
    .filter((grid) => grid.north >= south && grid.north - grid.rows * grid.latStep <= north);
  return grids.length > 0 ? new Terrain(grids) : undefined;
}

/** The library closes each ring along the edge of what is known, and counts from the first sample's corner. */
function levelParts(ring: Position[], heightsM: number[], levelM: number): Position[][] {
  const parts: Position[][] = [[]];
  for (const [x, y] of ring) {
    const [column, row] = [x - 0.5, y - 0.5];
    const offM = Math.abs(
      heightBetween({ rows: SIDE, columns: SIDE, heightsM }, row, column) - levelM,
    );
    if (offM < 0.01) parts[parts.length - 1].push([column, row]);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 1);
}
