import { offsetBy, type Bbox, type LatLng } from "@/core/geo";
import type { Bead } from "@/lib/map/beads";
import type { MarkedSpot } from "@/lib/map/markers";
import type { MapCircle } from "./mapProps";

export const LINE_WIDTHS = { casing: 10, solid: 6, dashed: 4, circle: 1.5 };
/** Dash, then gap, in points. */
export const DASHES = { line: [7, 6], circle: [4, 3] };

/** Which lies on which. A badge takes the level above its marker's. */
export const MARKER_LEVELS = { user: 1, spot: 2, cluster: 4, raisedSpot: 6, pin: 8 };

/** A stop or an unsent spot is in no cluster, and must not hide under one. */
export function levelOf({
  stopNumber,
  isWaiting,
}: Pick<MarkedSpot, "stopNumber" | "isWaiting">): number {
  return stopNumber || isWaiting ? MARKER_LEVELS.raisedSpot : MARKER_LEVELS.spot;
}

export function beadLevel({ face }: Bead): number {
  return typeof face === "number" ? MARKER_LEVELS.raisedSpot : MARKER_LEVELS.spot;
}

/** A closed ring. */
export function cornersOf([west, south, east, north]: Bbox): LatLng[] {
  const lngs = [west, east, east, west, west];
  return [south, south, north, north, south].map((lat, corner) => ({ lat, lng: lngs[corner] }));
}

const CIRCLE_SIDES = 72;

/** A closed ring. */
export function outlineOf({ centre, radiusM }: MapCircle): LatLng[] {
  return Array.from({ length: CIRCLE_SIDES + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CIRCLE_SIDES)) / CIRCLE_SIDES;
    return offsetBy(centre, radiusM * Math.sin(angle), radiusM * Math.cos(angle));
  });
}
