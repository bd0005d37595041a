import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { COLUMN_KINDS, Header, type NamedColumns } from "./columns/columnNames";
import { exportedFactsReader, type ExportedFacts } from "./columns/exportedFacts";
import { nameReader, type RowNames } from "./columns/nameReader";
import { positionReader } from "./columns/positionReader";
import { refReader } from "./columns/refReader";
import { ripeMonthsReader, type DateOrder } from "./columns/ripeMonths";
import { standingReader, type Standing } from "./columns/standingReader";
import { cellsOf, type Row, type Table } from "./files/table";
import { ListFault, tooLarge } from "./ListFault";

export interface ReadingOptions {
  crs?: string;
  columns?: NamedColumns;
  dateOrder?: DateOrder;
}

/** What a row says. What becomes of it is for the member's or the operator's import to decide. */
export interface RowReader {
  flaw(row: Row): "misaligned" | "no_point" | undefined;
  names(row: Row): RowNames;
  position(row: Row): LatLng | undefined;
  /** None if the row does not say, and null if it cannot be read. */
  ripeMonths(row: Row): number[] | null;
  standing(row: Row): Standing;
  /** The list's own id for the row. */
  ref(row: Row): string | null;
  notes(row: Row): string[];
  exportedFacts(row: Row): ExportedFacts | undefined;
}

/** The first batch is also the sample by which the columns are chosen. */
const BATCH_ROWS = 5_000;
const LINE_OR_AREA = /linestring|polygon/i;

export function refuseManyRows(count: number, max: number): void {
  if (count > max)
    throw tooLarge(t("A list can have at most {max, number} rows. Split it.", { max }));
}

async function* inBatches({ rows }: Table, maxRows: number): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  let count = 0;
  for await (const row of rows) {
    refuseManyRows(++count, maxRows);
    if (batch.push(row) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (count === 0) throw new ListFault(t("The file lists no plants."));
  if (batch.length > 0) yield batch;
}

function isMisaligned({ cells }: Row, { names }: Header): boolean {
  return cells.slice(names.length).some((cell) => cell.trim());
}

function checkedHeader(names: string[], named: NamedColumns, sample: Row[]): Header {
  const header = new Header([...names], named);
  const missing = COLUMN_KINDS.find((kind) => named[kind] && header.columnsOf(kind).length === 0);
  if (missing) throw header.lacks(`The file has no column "${named[missing]}".`);
  const misaligned = sample.filter((row) => isMisaligned(row, header));
  if (2 * misaligned.length > sample.length) {
    throw new ListFault(
      t(
        "Most lines, from line {line} on, have more cells than the header has columns. Put quotes around values that hold the separator, such as decimal commas.",
        { line: misaligned[0].number },
      ),
    );
  }
  return header;
}

function rowReader(table: Table, sample: Row[], options: ReadingOptions): RowReader {
  const header = checkedHeader(table.columns, options.columns ?? {}, sample);
  const [shapes, notes] = [header.columnsOf("point"), header.columnsOf("note")];
  const names = nameReader(header, sample);
  const position = positionReader(header, sample, options.crs ?? table.crs);
  return {
    flaw(row) {
      if (isMisaligned(row, header)) return "misaligned";
      const isShape = cellsOf(row, shapes).some((cell) => LINE_OR_AREA.test(cell));
      return isShape && !position(row) ? "no_point" : undefined;
    },
    names,
    position,
    ripeMonths: ripeMonthsReader(header, sample, options.dateOrder),
    standing: standingReader(header),
    ref: refReader(header, sample),
    notes: (row) => cellsOf(row, notes),
    exportedFacts: exportedFactsReader(header),
  };
}

/** A table's rows in batches, each with the means to read them. */
export async function* readRows(
  table: Table,
  maxRows: number,
  options: ReadingOptions = {},
): AsyncGenerator<{ rows: Row[]; read: RowReader }> {
  let known: { columnCount: number; sample: Row[]; read: RowReader } | undefined;
  for await (const rows of inBatches(table, maxRows)) {
    if (known?.columnCount !== table.columns.length) {
      const sample: Row[] = [...(known?.sample.slice(0, BATCH_ROWS) ?? []), ...rows];
      known = {
        columnCount: table.columns.length,
        sample,
        read: rowReader(table, sample, options),
      };
    }
    yield { rows, read: known.read };
  }
}
