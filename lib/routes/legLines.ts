import polyline from "@mapbox/polyline";
import { LINE_PRECISION, type Leg } from "@/core/api/plans";
import type { LatLng } from "@/core/geo";

interface LinePart {
  points: LatLng[];
  isDashed: boolean;
}

export function pointsOf({ line }: Leg): LatLng[] {
  return polyline.decode(line, LINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

/** A leg as it is drawn: solid along the ways, and dashed off them or where it is an estimate. */
export function linesOf(leg: Leg): LinePart[] {
  const { estimated, startsOffRoad, endsOffRoad } = leg;
  const points = pointsOf(leg);
  const onWays = points.slice(startsOffRoad ? 1 : 0, endsOffRoad ? -1 : undefined);
  if (estimated || onWays.length < 2) return [{ points, isDashed: true }];
  return [
    startsOffRoad && { points: points.slice(0, 2), isDashed: true },
    { points: onWays, isDashed: false },
    endsOffRoad && { points: points.slice(-2), isDashed: true },
  ].filter((part) => part !== false);
}
