export interface Row {
  /** The number of a CSV line or a GeoJSON feature, from 1. */
  number: number;
  cells: string[];
}

/** An inventory of either format, read as it is consumed. */
export interface Table {
  rowNoun: "line" | "feature";
  /** In GeoJSON it grows as features bring new properties. */
  columns: string[];
  /** The coordinate system that the file itself declares. */
  crs?: string;
  rows: AsyncGenerator<Row>;
}

const NO_VALUE = /^([.\-–?]+|none|null|<null>|nan|#?n\/?a|n\.a\.|k\.a\.)$/i;

/** Trimmed, and empty for any of the usual ways to say that there is no value. */
export function cellOf({ cells }: Row, column: number): string {
  const text = cells[column]?.trim() ?? "";
  return NO_VALUE.test(text) ? "" : text;
}

/** The first value that the row has in any of the columns. */
export function firstCellOf(row: Row, columns: readonly number[]): string {
  return columns.map((column) => cellOf(row, column)).find(Boolean) ?? "";
}

export function shareOf<Item>(items: readonly Item[], test: (item: Item) => unknown): number {
  return items.length && items.filter(test).length / items.length;
}
