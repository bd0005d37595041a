import { foldText } from "@/core/foldText";
import { bboxContains, type LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import {
  coordinateSystem,
  PLAIN_DEGREES,
  type CoordinateSystem,
  type Pair,
} from "../../../routing/coordinateSystem";
import { cellOf, shareOf, type Row } from "../files/table";
import { ListFault } from "../ListFault";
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

/** Why these cannot be positions in this system. */
function faultOf(columns: string, pairs: Pair[], system: CoordinateSystem): ListFault | undefined {
  const values = { columns, example: pairs[0].join(", "), system: system.name };
  const lookLikeDegrees = shareOf(pairs, couldBeDegrees) >= 0.5;
  if (system.isDegrees && !lookLikeDegrees) {
    return new ListFault(
      t(
        "The positions in {columns}, such as {example}, look like metres or feet, not degrees.",
        values,
      ),
      "Name their coordinate system with --crs EPSG:N.",
    );
  }
  if (!system.isDegrees && lookLikeDegrees) {
    return new ListFault(
      t(
        "The positions in {columns}, such as {example}, look like degrees, which {system} does not use.",
        values,
      ),
      "Leave out --crs, or give EPSG:4326.",
    );
  }
  if (shareOf(pairs, (pair) => positionIn(system, pair)) >= 0.5) return undefined;
  return new ListFault(
    t(
      "The positions in {columns}, such as {example}, lie outside the area of {system}. Check whether the columns are swapped.",
      values,
    ),
    `Check --crs too. ${ADVICE}`,
  );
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
  if (filled.length === 0)
    throw header.lacks(
      t("The file has no columns with positions, such as Latitude and Longitude, and no points."),
      ADVICE,
    );

  const source = filled.find(({ label, pairs }) => !faultOf(label, pairs, system));
  if (source) return (row) => positionIn(system, source.pairOf(row, system.isDegrees));
  const [{ label, pairs }] = filled;
  throw faultOf(label, pairs, system);
}
