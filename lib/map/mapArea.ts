import type { Bbox } from "@/core/geo";
import { toWorld } from "@/core/mercator";
import { bboxBetween, worldSizeAt, type MapView } from "./camera";

export interface MapArea {
  bbox: Bbox;
  zoom: number;
}

const GRID_POINTS = 128;
/** A phone's map may come to rest just short of the zoom that it was sent to. */
const ZOOM_SLACK = 0.2;

/** The view widened to a grid, so that a small pan, or one back again, needs no new answer. */
export function areaToLoad({ bbox: [west, south, east, north], ...view }: MapView): MapArea {
  const zoom = Math.floor(view.zoom + ZOOM_SLACK);
  const cells = worldSizeAt(zoom) / GRID_POINTS;
  const down = (share: number): number => Math.floor(share * cells) / cells;
  const up = (share: number): number => Math.ceil(share * cells) / cells;
  const first = toWorld({ lat: north, lng: west });
  const last = toWorld({ lat: south, lng: east < west ? east + 360 : east });
  return { bbox: bboxBetween(down(first.x), down(first.y), up(last.x), up(last.y)), zoom };
}
