import type { Leg } from "@/core/api/plans";
import type { LatLng } from "@/core/geo";
import { linesOf } from "@/core/legLines";
import { toWorld } from "@/core/mercator";
import { bboxOfTile, MAX_TILE_ZOOM, type TileAddress } from "@/core/tiles";
import type { Region } from "../../routing/Region";
import { groundOf } from "../tiles/ground";
import { clipToTile, extentOf, TILE_EXTENT, TILE_MARGIN, type Shape } from "../tiles/tileShapes";

type Point = number[];

export interface RoutePicture {
  width: number;
  height: number;
  /** SVG paths in the order of painting, each with its CSS class. */
  paths: { look: string; path: string }[];
  stops: Point[];
}

const [WIDTH, HEIGHT, MARGIN] = [600, 480, 48];
/** About 600 m across, as a share of the world. */
const LEAST_SPAN = 2 ** -15.5;
const MAX_SHAPES_PER_TILE = 3000;
const LAYERS = ["ocean", "continent", "sea", "land", "green", "water", "waterway", "path", "road"];

/** The picture's top left corner in the world, and its points to the world's side. */
interface Frame {
  left: number;
  top: number;
  scale: number;
}

function frameAround(points: Point[]): Frame {
  const [left, top, right, bottom] = extentOf(points);
  const scale = Math.min(
    (WIDTH - 2 * MARGIN) / (right - left),
    (HEIGHT - 2 * MARGIN) / (bottom - top),
    WIDTH / LEAST_SPAN,
  );
  return {
    left: (left + right - WIDTH / scale) / 2,
    top: (top + bottom - HEIGHT / scale) / 2,
    scale,
  };
}

function inPicture({ left, top, scale }: Frame, [x, y]: Point): Point {
  return [Math.round((x - left) * scale), Math.round((y - top) * scale)];
}

/** Nothing for a line that lies wholly outside the picture. */
function pathOf(frame: Frame, line: Point[]): string {
  const points = line.map((point) => inPicture(frame, point));
  const [left, top, right, bottom] = extentOf(points);
  if (right < 0 || bottom < 0 || left > WIDTH || top > HEIGHT) return "";
  const pairs = points.map(String).filter((pair, index, all) => pair !== all[index - 1]);
  return `M${pairs.join(" ")}`;
}

function shapesOf(regions: readonly Region[], tile: TileAddress): Shape[] {
  const bbox = bboxOfTile(tile, TILE_MARGIN);
  const scenery = regions
    .flatMap((region) => region.sceneryIn(bbox, tile.z, MAX_SHAPES_PER_TILE))
    .filter(
      ({ properties }) => LAYERS.includes(properties.layer) && properties.class !== "pavement",
    );
  return [...groundOf(regions, tile, scenery.length > 0), ...scenery];
}

/** Water, green and streets, from the up to four map tiles that the picture touches. */
function drawGround(regions: readonly Region[], frame: Frame): RoutePicture["paths"] {
  const z = Math.max(0, Math.min(MAX_TILE_ZOOM, Math.floor(Math.log2(frame.scale / WIDTH))));
  const across = 2 ** z;
  const tilesOver = (from: number, length: number): Set<number> =>
    new Set([from, from + length / frame.scale].map((edge) => Math.floor(edge * across)));

  const paths = new Map(LAYERS.map((layer) => [layer, [] as string[]]));
  for (const y of tilesOver(frame.top, HEIGHT)) {
    if (y < 0 || y >= across) continue;
    for (const x of tilesOver(frame.left, WIDTH)) {
      const tile = { z, x: (x + across) % across, y };
      for (const { tags, geometry } of clipToTile(tile, shapesOf(regions, tile))) {
        for (const line of geometry as Point[][]) {
          const inWorld = line.map(([right, down]) =>
            [x + right / TILE_EXTENT, y + down / TILE_EXTENT].map((tiles) => tiles / across),
          );
          paths.get(String(tags?.layer))?.push(pathOf(frame, inWorld));
        }
      }
    }
  }
  return Array.from(paths, ([look, parts]) => ({ look, path: parts.join("") }));
}

/** A small map that fits at least one stop, and the legs between them. */
export function drawRoute(regions: readonly Region[], stops: LatLng[], legs: Leg[]): RoutePicture {
  const firstX = toWorld(stops[0]).x;
  // A route across the antimeridian runs on beyond the world's edge.
  const inWorld = (position: LatLng): Point => {
    const { x, y } = toWorld(position);
    return [x + Math.round(firstX - x), y];
  };
  const lines = legs.flatMap(linesOf);
  const frame = frameAround([...stops, ...lines.flatMap(({ points }) => points)].map(inWorld));
  const linePath = (isDashed: boolean): string =>
    lines
      .filter((line) => line.isDashed === isDashed)
      .map(({ points }) => pathOf(frame, points.map(inWorld)))
      .join("");
  const paths = [
    ...drawGround(regions, frame),
    { look: "way", path: linePath(false) },
    { look: "way dashed", path: linePath(true) },
  ];
  return {
    width: WIDTH,
    height: HEIGHT,
    paths: paths.filter(({ path }) => path),
    stops: stops.map((stop) => inPicture(frame, inWorld(stop))),
  };
}
