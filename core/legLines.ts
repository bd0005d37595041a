import polyline from "@mapbox/polyline";
import { LINE_PRECISION, type Leg } from "./api/plans";
import type { LatLng } from "./geo";

interface LinePart {
  points: LatLng[];
  isDashed: boolean;
}

export function pointsOf({ line }: Leg): LatLng[] {
  return polyline.decode(line, LINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

/** A leg as it is drawn: dashed off the ways, on foot from a vehicle, or where it is an estimate. */
export function linesOf(leg: Leg): LinePart[] {
  const points = pointsOf(leg);
  const first = leg.startParking?.point ?? (leg.startsOffRoad ? 1 : 0);
  const last = leg.endParking?.point ?? points.length - (leg.endsOffRoad ? 2 : 1);
  const isAllDashed = leg.estimated || leg.onFoot || last <= first;
  if (isAllDashed) return [{ points, isDashed: true }];
  return [
    { points: points.slice(0, first + 1), isDashed: true },
    { points: points.slice(first, last + 1), isDashed: false },
    { points: points.slice(last), isDashed: true },
  ].filter((part) => part.points.length > 1);
}
