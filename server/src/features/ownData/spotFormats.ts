import type { Spot } from "@/core/api/spots";
import { markedIfPoisonous, spotTitle } from "@/core/snacks";
import { gpxDocument, gpxPoint, xmlOf } from "../../gpx";

/** With any further fields, which are written as they are. */
type ExportedSpot = Pick<
  Spot,
  | "id"
  | "lat"
  | "lng"
  | "snackType"
  | "plantId"
  | "plantName"
  | "isPoisonous"
  | "description"
  | "visibility"
>;

export interface SpotFormat {
  entry(spot: ExportedSpot): string;
  file(entries: string[]): string;
}

const GPX_DECIMALS = 9;

export const GEO_JSON: SpotFormat = {
  entry: ({ id, lat, lng, ...properties }) =>
    JSON.stringify({
      type: "Feature",
      id,
      geometry: { type: "Point", coordinates: [lng, lat] },
      properties,
    }),
  file: (features) => `{"type":"FeatureCollection","features":[${features.join()}]}`,
};

/** Other apps drop extensions but keep a waypoint's type, so the audience is written there too. */
export const GPX: SpotFormat = {
  entry({ lat, lng, description, ...fields }) {
    const extensions = Object.entries(fields).map(([name, value]) => [
      `plumward:${name}`,
      String(value ?? ""),
    ]);
    return xmlOf({
      wpt: {
        ...gpxPoint(lat, lng, GPX_DECIMALS),
        name: markedIfPoisonous(spotTitle(fields), fields),
        desc: description,
        type: fields.visibility,
        extensions: Object.fromEntries(extensions),
      },
    });
  },
  file: (waypoints) =>
    gpxDocument({ "@xmlns:plumward": "urn:plumward:spots" }).replace(
      "</gpx>",
      (end) => `\n${waypoints.join("")}${end}`,
    ),
};
