import polyline from "@mapbox/polyline";
import XMLBuilder from "fast-xml-builder";
import { Refusal } from "@/core/api/errors";
import { LINE_PRECISION } from "@/core/api/plans";
import { availableSpots, tooFewStops, type Itinerary } from "@/core/api/routes";
import { spotTitle } from "@/core/snacks";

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

/** The stops are written as waypoints and as a route, since apps show one or the other. */
export function toGpx({ name, stops, legs }: Itinerary & { name: string }): string {
  if (legs.length === 0) throw new Refusal("conflict", tooFewStops());
  const stopPoints = availableSpots(stops).map((spot, index) => ({
    ...point(spot.lat, spot.lng),
    name: `${index + 1}. ${spotTitle(spot)}`,
    desc: spot.description,
    type: spot.snackType,
  }));
  const trackPoints = legs
    .flatMap(({ line }, index) => polyline.decode(line, LINE_PRECISION).slice(index === 0 ? 0 : 1))
    .map(([lat, lng]) => point(lat, lng));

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
