import type { Bbox, LatLng } from "./geo";
import { fromWorld, sideAt, toGrid } from "./mercator";

/** The vector tiles of streets, which are drawn 512 points wide. */
export const TILES_PATH = "/tiles";
export const TILE_MEDIA_TYPE = "application/vnd.mapbox-vector-tile";

/** Tiles of this zoom hold every detail, and closer views enlarge them. */
export const MAX_TILE_ZOOM = 14;

/** The world is 2^z tiles wide, counted from the north-west. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function tileName({ z, x, y }: TileAddress): string {
  return `${z}-${x}-${y}`;
}

export function tileNamed(name: string): TileAddress {
  const [z, x, y] = name.split("-").map(Number);
  return { z, x, y };
}

export function tileAt(position: LatLng, z: number): TileAddress {
  const { x, y } = toGrid(position);
  return { z, x: Math.floor(x / sideAt(z)), y: Math.floor(y / sideAt(z)) };
}

/** `margin` is a share of the tile's side. It stops at the antimeridian. */
export function bboxOfTile({ z, x, y }: TileAddress, margin = 0): Bbox {
  const corner = (right: number, down: number) =>
    fromWorld({ x: (x + right) / 2 ** z, y: (y + down) / 2 ** z });
  const [first, last] = [corner(-margin, -margin), corner(1 + margin, 1 + margin)];
  return [Math.max(-180, first.lng), last.lat, Math.min(180, last.lng), first.lat];
}

/** The tile of that zoom which holds this one, or this one if it is wider still. */
export function widenedTo(zoom: number, { z, x, y }: TileAddress): TileAddress {
  const steps = Math.max(0, z - zoom);
  return { z: z - steps, x: x >> steps, y: y >> steps };
}

/** The names of a tile and of all that hold it, from the whole world down. */
export function namesDownTo(tile: TileAddress): string[] {
  return Array.from({ length: tile.z + 1 }, (_, zoom) => tileName(widenedTo(zoom, tile)));
}

export function isWithinAny(names: ReadonlySet<string>, tile: TileAddress): boolean {
  return namesDownTo(tile).some((name) => names.has(name));
}

/** The tiles that a box touches, or null if they are more than `most`. */
export function tilesOver(
  [west, south, east, north]: Bbox,
  z: number,
  most: number,
): TileAddress[] | null {
  const across = 2 ** z;
  const first = tileAt({ lat: north, lng: west }, z);
  const last = tileAt({ lat: south, lng: east }, z);
  const columns = Math.min(across, last.x - first.x + 1 + (west > east ? across : 0));
  const length = columns * (last.y - first.y + 1);
  if (length > most) return null;
  return Array.from({ length }, (_, place) => ({
    z,
    x: (first.x + (place % columns)) % across,
    y: first.y + Math.floor(place / columns),
  }));
}

/** The smallest tiles, from zoom `z` outwards, of which at most so many cover a box. */
export function finestTilesOver(box: Bbox, z: number, most: number): TileAddress[] {
  return tilesOver(box, z, most) ?? finestTilesOver(box, z - 1, most);
}
