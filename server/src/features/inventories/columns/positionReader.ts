import { foldText } from "@/core/foldText";
import { bboxContains, type LatLng } from "@/core/geo";
import {
  coordinateSystem,
  PLAIN_DEGREES,
  type CoordinateSystem,
  type Pair,
} from "../../../routing/coordinateSystem";
import { cellOf, shareOf, type Row } from "../files/table";
import { columnKey, type ColumnKind, type Header } from "./columnNames";
import { couldBeDegrees, parseAxes, parsePoint } from "./positionCells";

/** One or two columns that may hold the position. */
interface Source {
  label: string;
  pairOf(row: Row, isDegrees: boolean): Pair | undefined;
}

const ADVICE = "Name them with --lng-column (east) and --lat-column (north), or --point-column.";

function axisSources(header: Header, east: ColumnKind, north: ColumnKind): Source[] {
  const northColumns = header.columnsOf(north);
  const eastColumns = header.columnsOf(east).slice(0, northColumns.length);
  return eastColumns.map((x, index) => {
    const y = northColumns[index];
    return {
      label: `${header.names[x]} and ${header.names[y]}`,
      pairOf: (row, isDegrees) => parseAxes([cellOf(row, x), cellOf(row, y)], isDegrees),
    };
  });
}

function pointSources(header: Header): Source[] {
  return header.columnsOf("point").map((column) => {
    const label = header.names[column];
    const isEastFirst = /^(lon|lng)/.test(columnKey(label));
    return { label, pairOf: (row) => parsePoint(cellOf(row, column), isEastFirst) };
  });
}

/** The surest first. */
function sourcesOf(header: Header): Source[] {
  const { lat, lng, point } = header.named;
  if (point) return pointSources(header);
  const degrees = axisSources(header, "lng", "lat");
  if (lat || lng) return degrees;
  return [...degrees, ...pointSources(header), ...axisSources(header, "x", "y")];
}

function positionIn(system: CoordinateSystem, pair: Pair | undefined): LatLng | undefined {
  const position = pair && system.toPosition(pair);
  return position && bboxContains(system.area, position) ? position : undefined;
}

/** "Länge" may be a crown's length, and "position" a number in a row. Those have few decimals. */
function isMeasurement(label: string, pairs: Pair[]): boolean {
  const hasOtherMeanings = /^(lae?nge|e|position|location)\b/.test(foldText(label));
  return hasOtherMeanings && shareOf(pairs, (pair) => /\d{3}|\.\d\d/.test(pair.join())) < 0.5;
}

/** Why these cannot be positions in this system, as the end of a sentence. */
function faultOf(pairs: Pair[], system: CoordinateSystem): string | undefined {
  const lookLikeDegrees = shareOf(pairs, couldBeDegrees) >= 0.5;
  if (system.isDegrees && !lookLikeDegrees) {
    return "look like metres or feet, not degrees. Name their coordinate system with --crs EPSG:N.";
  }
  if (!system.isDegrees && lookLikeDegrees) {
    return `look like degrees, which ${system.name} does not use. Leave out --crs, or give EPSG:4326.`;
  }
  if (shareOf(pairs, (pair) => positionIn(system, pair)) >= 0.5) return undefined;
  return `lie outside the area of ${system.name}. Check --crs, and whether the columns are swapped. ${ADVICE}`;
}

/** Finds where the sample's rows keep their position, and refuses one that cannot be right. */
export function positionReader(
  header: Header,
  sample: readonly Row[],
  crs: string | undefined,
): (row: Row) => LatLng | undefined {
  const system = crs ? coordinateSystem(crs) : PLAIN_DEGREES;
  const filled = sourcesOf(header)
    .map((source) => {
      const pairs = sample.map((row) => source.pairOf(row, system.isDegrees));
      return { ...source, pairs: pairs.filter((pair) => !!pair) };
    })
    .filter(({ label, pairs }) => !isMeasurement(label, pairs))
    .filter(({ pairs }, _, all) => all.every((other) => 2 * pairs.length > other.pairs.length));
  if (filled.length === 0) throw header.lacks("columns with positions", ADVICE);

  const source = filled.find(({ pairs }) => !faultOf(pairs, system));
  if (source) return (row) => positionIn(system, source.pairOf(row, system.isDegrees));
  const [{ label, pairs }] = filled;
  throw new Error(
    `The positions in ${label}, such as ${pairs[0].join(", ")}, ${faultOf(pairs, system)}`,
  );
}
