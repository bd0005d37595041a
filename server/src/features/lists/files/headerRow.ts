import { COLUMN_KINDS, Header, type ColumnKind, type NamedColumns } from "../columns/columnNames";

export const MAX_ROWS_ABOVE_HEADER = 50;

export interface HeaderRow {
  columns: string[];
  rowsAbove: number;
  kinds: ColumnKind[];
}

export function likeliestFirst(a: HeaderRow, b: HeaderRow): number {
  return b.kinds.length - a.kinds.length || a.rowsAbove - b.rowsAbove;
}

/** The header is the row that names the most kinds of column. */
export function findHeaderRow(rows: string[][], named: NamedColumns): HeaderRow | undefined {
  return rows
    .slice(0, MAX_ROWS_ABOVE_HEADER + 1)
    .map((cells, rowsAbove) => {
      const header = new Header(cells, named);
      const kinds = COLUMN_KINDS.filter((kind) => header.columnsOf(kind).length > 0);
      return { columns: cells.map((cell) => cell.trim()), rowsAbove, kinds };
    })
    .filter(({ columns }) => columns.filter(Boolean).length > 1)
    .sort(likeliestFirst)[0];
}

/** Neither empty, nor the header again, as where two lists were pasted together. */
export function holdsData(cells: string[], { columns }: HeaderRow): boolean {
  return cells.some((cell, column) => cell.trim() && cell.trim() !== columns[column]);
}
