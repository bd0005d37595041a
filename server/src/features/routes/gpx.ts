import polyline from "@mapbox/polyline";
import XMLBuilder from "fast-xml-builder";
import { Refusal } from "@/core/api/errors";
import { LINE_PRECISION, PROFILE_PRECISION, type Leg } from "@/core/api/plans";
import { availableSpots, tooFewStops, type Itinerary } from "@/core/api/routes";
import { distanceM } from "@/core/geo";
import { markedIfPoisonous, spotTitle } from "@/core/snacks";

/** XML 1.0 has no way to write these, not even as a character reference. */
const NOT_IN_XML = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XMLBuilder({
  format: true,
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  tagValueProcessor: (_tag, value) => String(value).replace(NOT_IN_XML, "\uFFFD"),
});

/** GPX takes plain decimals, and writes the antimeridian as −180 only. */
function point(lat: number, lng: number): Record<"@lat" | "@lon", string> {
  const lon = lng.toFixed(LINE_PRECISION);
  return { "@lat": lat.toFixed(LINE_PRECISION), "@lon": Number(lon) === 180 ? `-${lon}` : lon };
}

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
    desc: spot.description,
    type: spot.snackType,
  }));
  const trackPoints = legs.flatMap((leg, index) => trackPointsOf(leg).slice(index === 0 ? 0 : 1));

  return builder.build({
    "?xml": { "@version": "1.0", "@encoding": "UTF-8" },
    gpx: {
      "@xmlns": "http://www.topografix.com/GPX/1/1",
      "@version": "1.1",
      "@creator": "Plumward",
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
    },
  });
}
