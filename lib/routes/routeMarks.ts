import type { Leg } from "@/core/api/plans";
import { availableSpots, type Stop, type StopSpot } from "@/core/api/routes";
import { bboxContains, type LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { toWorld } from "@/core/mercator";
import { beadKey, type Bead } from "../map/beads";
import { worldSizeAt, ZOOMS, type MapView } from "../map/camera";
import { MARKER_SIZES, spotMarkerName, type MarkedSpot } from "../map/markers";

export type StopMark = MarkedSpot & { stopNumber: number };

/** With more markers than this in view, little is left to see of the line. */
const MOST_MARKERS = 8;
const BEADS_APART = 18;

export function numberedStops(stops: Stop[]): (StopSpot & StopMark)[] {
  return availableSpots(stops).map((spot, index) => ({ ...spot, stopNumber: index + 1 }));
}

/** Stops get their full markers where there is room, and are beads on the line where there is not. */
export function markStops(
  stops: StopMark[],
  view: MapView | null,
): { spots: StopMark[]; beads: Bead[] } {
  if (!view || view.zoom >= ZOOMS.tree) return { spots: stops, beads: [] };
  const isWithin = (points: number, one: LatLng, other: LatLng): boolean => {
    const [a, b] = [toWorld(one), toWorld(other)];
    return one !== other && Math.hypot(a.x - b.x, a.y - b.y) * worldSizeAt(view.zoom) < points;
  };
  const areFew = stops.filter((stop) => bboxContains(view.bbox, stop)).length <= MOST_MARKERS;
  const hasRoom = (stop: StopMark): boolean =>
    areFew && !stops.some((other) => isWithin(MARKER_SIZES.disc, stop, other));
  const spots = stops.filter((stop) => stop.isPoisonous || hasRoom(stop));

  const beads: Bead[] = [];
  for (const stop of stops.filter((each) => !spots.includes(each))) {
    const isCovered = beads.some(
      (bead) => bead.face !== "dot" && isWithin(BEADS_APART, stop, bead),
    );
    const { lat, lng, stopNumber } = stop;
    beads.push({ lat, lng, face: isCovered ? "dot" : stopNumber, name: spotMarkerName(stop) });
  }
  return { spots, beads };
}

export function parkingBeads(legs: Leg[]): Bead[] {
  const beads = legs
    .flatMap((leg) => [leg.startParking ?? [], leg.endParking ?? []].flat())
    .map(({ lat, lng }): Bead => ({ lat, lng, face: "parking", name: t("Park here") }));
  return [...new Map(beads.map((bead) => [beadKey(bead), bead])).values()];
}
