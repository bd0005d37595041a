import { positionSchema } from "@/core/api/fields";
import type { LatLng } from "@/core/geo";
import { parseCoordinates } from "./typedCoordinates";

export interface LinkedPosition extends LatLng {
  zoom?: number;
}

/** Where geo: links, Google and Apple put a position: a pin's before the view's. */
const POSITION_PARAMETERS = [
  "q",
  "query",
  "destination",
  "daddr",
  "coordinate",
  "ll",
  "center",
  "sll",
];
const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const GOOGLE_PIN = new RegExp(`!3d${DEGREES}!4d${DEGREES}(?!.*!4d)`);
const GOOGLE_VIEW = new RegExp(`@${DEGREES},${DEGREES}(?:,${DEGREES}z)?`);
const GOOGLE_PATH = /\/maps\/(?:place|search)\/([^/]+)/;
const OSM_VIEW = new RegExp(`map=${DEGREES}/${DEGREES}/${DEGREES}`);
const OSM_SHORT_LINK = /(?:osm|openstreetmap)\.org\/go\/([\w~@]{1,10})/;
const OSM_DIGITS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~";

function positionAt(lat?: string | null, lng?: string | null): LatLng | undefined {
  return lat && lng
    ? positionSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data
    : undefined;
}

/** Each digit holds three bits of longitude and three of latitude, by turns. */
function fromOsmShortCode(code: string): LatLng {
  const bits = [...code.replaceAll("@", "~")]
    .map((digit) => OSM_DIGITS.indexOf(digit).toString(2).padStart(6, "0"))
    .join("");
  const [east, north] = ["$1", "$2"].map(
    (half) => parseInt(bits.replace(/(.)(.)/g, half), 2) / 2 ** (3 * code.length),
  );
  return { lat: north * 180 - 90, lng: east * 360 - 180 };
}

/** Unlike `decodeURIComponent`, it lets a stray percent sign pass. */
function unescaped(text: string): string {
  return new URLSearchParams(`text=${text.replaceAll("&", "%26")}`).get("text") ?? "";
}

/** The position that a link spells out. No link is ever fetched, so a shortened one gives none. */
export function positionInLink(link: string): LinkedPosition | undefined {
  const [, address, query = ""] = /^([^?#]*)(\?[^#]*)?/.exec(link)!;
  const path = unescaped(address);
  const parameters = new URLSearchParams(query);
  const [, googleLat, googleLng, googleZoom] = GOOGLE_VIEW.exec(path) ?? [];
  const [, osmZoom, osmLat, osmLng] = OSM_VIEW.exec(link) ?? [];
  const shortCode = OSM_SHORT_LINK.exec(path)?.[1];
  const written = [
    ...POSITION_PARAMETERS.map((name) => parameters.get(name)?.replace(/^loc:|\(.*/g, "")),
    GOOGLE_PATH.exec(path)?.[1],
    // Android writes geo:0,0 where the rest of the link names the place.
    /^geo:(?!0,0$)([^,;]+,[^,;]+)/i.exec(path)?.[1],
  ];
  const position = [
    positionAt(...(GOOGLE_PIN.exec(path)?.slice(1) ?? [])),
    positionAt(parameters.get("mlat"), parameters.get("mlon")),
    positionAt(parameters.get("lat"), parameters.get("lon")),
    ...written.map((text) => parseCoordinates(text ?? "")),
    positionAt(googleLat, googleLng),
    positionAt(osmLat, osmLng),
    shortCode ? fromOsmShortCode(shortCode) : undefined,
  ].find(Boolean);
  const zoom = Number(googleZoom ?? osmZoom ?? parameters.get("z") ?? parameters.get("zoom"));
  return position && { ...position, zoom: zoom > 0 ? zoom : undefined };
}
