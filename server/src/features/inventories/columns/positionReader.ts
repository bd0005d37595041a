import { bboxContains, type LatLng } from "@/core/geo";
import { cellOf, shareOf, type Row } from "../files/table";
import { columnKey, type ColumnKind, type Header } from "./columnNames";
import { coordinateSystem, PLAIN_DEGREES, type Pair } from "./coordinateSystem";
import { couldBeDegrees, parseCoordinate, parsePoint, toPair } from "./positionCells";

/** One or two columns that may hold the position. */
interface Source {
  label: string;
  pairOf(row: Row): Pair | undefined;
}

const ADVICE = "Name them with --lng-column (east) and --lat-column (north), or --point-column.";

function axisSources(header: Header, east: ColumnKind, north: ColumnKind): Source[] {
  const northColumns = header.columnsOf(north);
  const eastColumns = header.columnsOf(east).slice(0, northColumns.length);
  return eastColumns.map((x, index) => {
    const y = northColumns[index];
    return {
      label: `${header.names[x]} and ${header.names[y]}`,
      pairOf: (row) => toPair(parseCoordinate(cellOf(row, x)), parseCoordinate(cellOf(row, y))),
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

function sourcesOf(header: Header): Source[] {
  const { lat, lng, point } = header.named;
  if (point) return pointSources(header);
  const degrees = axisSources(header, "lng", "lat");
  if (lat || lng) return degrees;
  return [...degrees, ...pointSources(header), ...axisSources(header, "x", "y")];
}

/** Finds where the sample's rows keep their position, and refuses one that cannot be right. */
export function positionReader(
  header: Header,
  sample: readonly Row[],
  crs: string | undefined,
): (row: Row) => LatLng | undefined {
  const system = crs ? coordinateSystem(crs) : PLAIN_DEGREES;
  function positionOf(pair: Pair | undefined): LatLng | undefined {
    const position = pair && system.toPosition(pair);
    return position && bboxContains(system.area, position) ? position : undefined;
  }

  const filled = sourcesOf(header)
    .map((source) => ({ ...source, pairs: sample.map(source.pairOf).filter((pair) => !!pair) }))
    .filter(({ pairs }) => pairs.length > 0)
    .sort((a, b) => b.pairs.length - a.pairs.length);
  if (filled.length === 0) throw header.lacks("columns with positions", ADVICE);

  const source = filled.find(
    ({ pairs }) => shareOf(pairs, couldBeDegrees) > 0.5 === system.isDegrees,
  );
  const { label, pairs } = source ?? filled[0];
  const subject = `The positions in ${label}, such as ${pairs[0].join(", ")},`;
  if (!source) {
    throw new Error(
      system.isDegrees
        ? `${subject} look like metres or feet, not degrees. Name their coordinate system with --crs EPSG:N.`
        : `${subject} look like degrees, which ${system.name} does not use. Leave out --crs, or save them without thousands separators.`,
    );
  }
  if (shareOf(pairs, positionOf) < 0.5) {
    throw new Error(
      `${subject} lie outside the area of ${system.name}. Check --crs, or whether the columns are swapped. ${ADVICE}`,
    );
  }
  return (row) => positionOf(source.pairOf(row));
}
