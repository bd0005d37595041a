import polyline from "@mapbox/polyline";
import { Refusal } from "@/core/api/errors";
import { LINE_PRECISION, PROFILE_PRECISION, type Leg } from "@/core/api/plans";
import { availableSpots, tooFewStops, type Itinerary } from "@/core/api/routes";
import { distanceM } from "@/core/geo";
import { markedIfPoisonous, spotTitle } from "@/core/snacks";
import { descriptionOf } from "@/core/spotDescription";
import { gpxDocument, gpxPoint } from "../../gpx";

const point = (lat: number, lng: number): Record<string, string> =>
  gpxPoint(lat, lng, LINE_PRECISION);

/** Each point takes its height from where it falls on the leg's profile. */
function trackPointsOf({ line, profile }: Leg): Record<string, string>[] {
  const positions = polyline.decode(line, LINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
  if (!profile) return positions.map(({ lat, lng }) => point(lat, lng));
  const corners = polyline.decode(profile, PROFILE_PRECISION);
  let [alongM, next] = [0, 1];
  return positions.map((position, index) => {
    alongM += distanceM(positions[index - 1] ?? position, position);
    while (next < corners.length - 1 && corners[next][0] < alongM) next++;
    const [[fromM, fromHeightM], [toM, toHeightM]] = corners.slice(next - 1, next + 1);
    const share = Math.min(1, (alongM - fromM) / (toM - fromM) || 0);
    const heightM = fromHeightM + share * (toHeightM - fromHeightM);
    return { ...point(position.lat, position.lng), ele: heightM.toFixed(PROFILE_PRECISION) };
  });
}

/** The stops are written as waypoints and as a route, since apps show one or the other. */
export function toGpx({ name, stops, legs }: Itinerary & { name: string }): string {
  if (legs.length === 0) throw new Refusal("conflict", tooFewStops());
  const stopPoints = availableSpots(stops).map((spot, index) => ({
    ...point(spot.lat, spot.lng),
    name: `${index + 1}. ${markedIfPoisonous(spotTitle(spot), spot)}`,
    desc: descriptionOf(spot),
    type: spot.snackType,
  }));
  const trackPoints = legs.flatMap((leg, index) => trackPointsOf(leg).slice(index === 0 ? 0 : 1));

  return gpxDocument({
    metadata: {
      name,
      copyright: {
        "@author": "OpenStreetMap contributors",
        license: "https://www.openstreetmap.org/copyright",
      },
    },
    wpt: stopPoints,
    rte: { name, rtept: stopPoints },
    trk: { name, trkseg: { trkpt: trackPoints } },
  });
}
