import type { LatLng } from "@/core/geo";
import type { Pair } from "../../../routing/coordinateSystem";
import { positionInLink } from "../../places/mapLinks";
import { parseCoordinates } from "../../places/typedCoordinates";

/** A longer cell holds a line or an outline. */
const MAX_POSITION_LENGTH = 1000;
const NUMBER = /-?\d+(?:\.\d+)?(?:e[+-]?\d+)?/gi;
const WHOLE_IN_THOUSANDS = /^-?\d{1,3}([.,]\d{3})*$/;
const NUMBER_WITH_COMMA = /-?\d+(?:,\d+)?/g;

/** Reads "48.3", "48,3", "14.29° W" and "5.351.763,2". NaN for anything else. */
function parseCoordinate(cell: string): number {
  const written = /^([+\-−]?)([\d.,]+(?:e[+-]?\d+)?)°?([NSEW]?)$/i.exec(
    cell.normalize("NFKC").replace(/[\s'’]/g, ""),
  );
  if (!written) return NaN;
  const [, sign, digits, side] = written;
  const marks = digits.match(/[.,]/g) ?? [];
  const areAllGrouping = marks.length > 1 && marks[0] === marks.at(-1);
  const plain = digits.replace(areAllGrouping ? /[.,]/g : /[.,](?=.*[.,])/g, "").replace(",", ".");
  return /[-−SW]/i.test(sign + side) ? -Number(plain) : Number(plain);
}

export function couldBeDegrees([x, y]: Pair): boolean {
  return Math.abs(x) <= 180 && Math.abs(y) <= 180;
}

/** Inventories put zeros where a tree was never surveyed. */
function toPair(x: number, y: number): Pair | undefined {
  return Number.isFinite(x) && Number.isFinite(y) && (x !== 0 || y !== 0) ? [x, y] : undefined;
}

function pairOf(position: LatLng | undefined): Pair | undefined {
  return position && toPair(position.lng, position.lat);
}

/** In metres, "513.000" beside "5.404.000" groups thousands, and beside "5404000.25" it does not. */
export function parseAxes(cells: string[], isDegrees: boolean): Pair | undefined {
  if (cells.some((cell) => !cell || cell.length > MAX_POSITION_LENGTH)) return undefined;
  const areGrouped = !isDegrees && cells.every((cell) => WHOLE_IN_THOUSANDS.test(cell));
  const [x, y] = cells.map((cell) =>
    parseCoordinate(areGrouped ? cell.replace(/[.,]/g, "") : cell),
  );
  const hasMinutes = cells.every((cell) => /[°º]\s*\d/.test(cell));
  return hasMinutes ? pairOf(parseCoordinates(`${cells[1]} ${cells[0]}`)) : toPair(x, y);
}

/** A GeoJSON or WKT point, a link to a map, or two numbers, of which degrees have latitude first. */
export function parsePoint(cell: string, isEastFirst: boolean): Pair | undefined {
  if (cell.length > MAX_POSITION_LENGTH) return undefined;
  if (/^(https?|geo):/i.test(cell)) return pairOf(positionInLink(cell));
  const isGeometry = /point/i.test(cell) || cell.startsWith("[");
  if (!isGeometry && /[a-z°º−]/i.test(cell)) return pairOf(parseCoordinates(cell));
  const coordinates = isGeometry
    ? (/[[(][^a-df-z}]*/i.exec(cell.replace(/^.*coordinates/s, ""))?.[0] ?? "")
    : cell;
  const hasDecimalCommas = !isGeometry && /\d,\d+[;, ]+-?\d+,\d/.test(cell);
  const numbers = coordinates.match(hasDecimalCommas ? NUMBER_WITH_COMMA : NUMBER) ?? [];
  // A third number is a height.
  if (numbers.length > 3) return undefined;
  const [first, second] = numbers.map(parseCoordinate);
  const isLatFirst = !isGeometry && !isEastFirst && couldBeDegrees([first, second]);
  return isLatFirst ? toPair(second, first) : toPair(first, second);
}
