import type { Bbox } from "@/core/geo";
import { fromWorld } from "@/core/mercator";

export interface TileAddress {
  z: number;
  x: number;
  y: number;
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
