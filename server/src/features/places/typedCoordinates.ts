import { positionSchema } from "@/core/api/fields";
import type { LatLng } from "@/core/geo";

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees, perhaps with minutes and seconds. */
const ANGLE = `[+-]?${NUMBER}(?: ${NUMBER}){0,2}`;
const PAIR_FORMS = [
  `([+-]?${NUMBER}) ([+-]?${NUMBER})`,
  `(${ANGLE}) , (${ANGLE})`,
  `(${ANGLE} [NSEW])(?: ,)? (${ANGLE} [NSEW])`,
  `([NSEW] ${ANGLE})(?: ,)? ([NSEW] ${ANGLE})`,
].map((form) => new RegExp(`^${form}$`));

/** Leaves numbers with decimal points, letters and commas, one space apart. */
function tidy(typed: string): string {
  const hasDecimalCommas = !typed.includes(".") && (typed.match(/\d,\d/g)?.length ?? 0) > 1;
  return (hasDecimalCommas ? typed.replace(/(\d),(\d+)/g, "$1.$2") : typed)
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/^GEO:|\b(LAT(ITUDE)?|LON(G|GITUDE)?|LNG)\b[:=]?|[()[\]°º'"′″’”]/g, " ")
    .replace(/[,;/]/g, " , ")
    .replace(/[NSEW]/g, " $& ")
    .replace(/\s+/g, " ")
    .trim();
}

function toDegrees(angle: string): number {
  const [degrees, minutes = 0, seconds = 0] = (angle.match(/[\d.]+/g) ?? []).map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (/[-SW]/.test(angle) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads "48.3001, 14.294", "48,3 14,29" or 48°18'N 14°17'E. Latitude is first unless marked. */
export function parseCoordinates(typed: string): LatLng | undefined {
  const text = tidy(typed);
  const pair = PAIR_FORMS.map((form) => form.exec(text)).find(Boolean);
  if (!pair) return undefined;
  const [lat, lng] = /[EW]/.test(pair[1]) ? [pair[2], pair[1]] : [pair[1], pair[2]];
  if (/[EW]/.test(lat) || /[NS]/.test(lng)) return undefined;
  return positionSchema.safeParse({ lat: toDegrees(lat), lng: toDegrees(lng) }).data;
}

/** As in the message that shares a spot: "Walnut at 47.14100, 9.52100". */
export function coordinatesWithin(text: string): LatLng | undefined {
  return parseCoordinates(/(?<!\S)-?\d+\.\d{4,}, ?-?\d+\.\d{4,}$/.exec(text)?.[0] ?? "");
}
