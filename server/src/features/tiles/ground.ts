import type { LineString } from "geojson";
import type { Bbox } from "@/core/geo";
import { bboxOfTile, widenedTo, type TileAddress } from "@/core/tiles";
import type { Region } from "../../routing/Region";
import { isClosed, joinPieces, landRings } from "./coast";
import { areaShape, extentOf, ringAround, TILE_MARGIN, type Shape } from "./tileShapes";
import { hasLandIn, worldOutlineIn } from "./worldOutline";

const MIN_COAST_ZOOM = 8;
/** Beyond this, the world outline's errors fill the screen. */
const MAX_OUTLINE_ZOOM = 10;
const OUTLINE_ERROR_DEGREES = 0.1;

const shores = new WeakMap<Region, Shape[]>();

function coastlinesIn(region: Region, bbox: Bbox): LineString["coordinates"][] {
  return region
    .sceneryIn(bbox, 0)
    .filter(({ properties }) => properties.layer === "coastline")
    .map(({ geometry }) => (geometry as LineString).coordinates);
}

/** Sea that blots out the world outline, and the region's true land on top of it. */
function drawShore(region: Region): Shape[] {
  const coasts = joinPieces(coastlinesIn(region, [-180, -90, 180, 90]));
  const frame = extentOf([...coasts.flat(), ...ringAround(region.bbox)]);
  const [west, south, east, north] = frame;
  const reach = coasts.every(isClosed) ? OUTLINE_ERROR_DEGREES : 0;
  return [
    areaShape("sea", [ringAround([west - reach, south - reach, east + reach, north + reach])]),
    ...landRings(coasts, frame).map((ring) => areaShape("land", [ring])),
  ];
}

function shoreOf(region: Region): Shape[] {
  const shore = shores.get(region) ?? drawShore(region);
  shores.set(region, shore);
  return shore;
}

/** Water and land, in the order they are painted: ocean, continent, sea, land. */
export function groundOf(
  regions: readonly Region[],
  tile: TileAddress,
  hasStreets: boolean,
): Shape[] {
  const surroundings = bboxOfTile(widenedTo(MAX_OUTLINE_ZOOM, tile), 1 / 4);
  const coastal =
    tile.z < MIN_COAST_ZOOM
      ? []
      : regions.filter((region) => coastlinesIn(region, surroundings).length > 0);

  // With no true coast to go by, plain land is better than a tree that stands in the sea.
  const isGuesswork = tile.z > MAX_OUTLINE_ZOOM && coastal.length === 0;
  if (isGuesswork && (hasStreets || hasLandIn(surroundings))) return [];

  const bbox = bboxOfTile(tile, TILE_MARGIN);
  return [
    areaShape("ocean", [ringAround(bbox)]),
    ...worldOutlineIn(bbox, tile.z),
    ...coastal.flatMap(shoreOf),
  ];
}
