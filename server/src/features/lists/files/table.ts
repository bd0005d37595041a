import { t } from "@/core/i18n";
import { ListFault, tooLarge } from "../ListFault";

export interface Row {
  /** The number of a line, row or feature, from 1, or the id of a node. */
  number: number;
  cells: string[];
}

/** A list of any format. The large formats are read as they are consumed. */
export interface Table {
  rowNoun: "line" | "row" | "feature" | "node";
  /** It grows as features bring new properties. */
  columns: string[];
  /** The coordinate system that the file itself declares. */
  crs?: string;
  rows: AsyncIterable<Row> | Iterable<Row>;
}

/** A row that names its own columns. */
export interface NamedCells {
  number: number;
  cells: [name: string, text: string][];
}

const MAX_COLUMNS = 1000;
const NO_VALUE = /^([.\-–?]+|none|null|<null>|nan|#?n\/?a|n\.a\.|k\.a\.)$/i;

export function refuseManyColumns(count: number): void {
  if (count <= MAX_COLUMNS) return;
  throw tooLarge(t("A list can have at most {max, number} columns.", { max: MAX_COLUMNS }));
}

export function unknownFormat(): ListFault {
  return new ListFault(
    t(
      "The file is not a list that Plumward reads. Save it as CSV or Excel (.xlsx) with a header row, or as GeoJSON, KML, KMZ or GPX.",
    ),
  );
}

export function tableOfNamedCells(
  rowNoun: Table["rowNoun"],
  records: AsyncIterable<NamedCells> | Iterable<NamedCells>,
): Table {
  const columns: string[] = [];
  const columnOf = new Map<string, number>();
  async function* rows(): AsyncGenerator<Row> {
    for await (const record of records) {
      const cells: string[] = [];
      for (const [name, text] of record.cells) {
        const column = columnOf.get(name) ?? columns.push(name) - 1;
        columnOf.set(name, column);
        cells[column] ||= text;
      }
      refuseManyColumns(columns.length);
      yield { number: record.number, cells };
    }
  }
  return { rowNoun, columns, rows: rows() };
}

/** Trimmed, and empty for any of the usual ways to say that there is no value. */
export function cellOf({ cells }: Row, column: number): string {
  const text = cells[column]?.trim() ?? "";
  return NO_VALUE.test(text) ? "" : text;
}

/** The values that the row has in these columns. */
export function cellsOf(row: Row, columns: readonly number[]): string[] {
  return columns.map((column) => cellOf(row, column)).filter(Boolean);
}

export function firstCellOf(row: Row, columns: readonly number[]): string {
  return cellsOf(row, columns)[0] ?? "";
}

export function shareOf<Item>(items: readonly Item[], test: (item: Item) => unknown): number {
  return items.length && items.filter(test).length / items.length;
}
