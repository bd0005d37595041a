import type { LatLng } from "@/core/geo";
import { COLUMN_KINDS, Header, type NamedColumns } from "./columns/columnNames";
import { nameReader } from "./columns/nameReader";
import { positionReader } from "./columns/positionReader";
import { ripeMonthsReader, type DateOrder } from "./columns/ripeMonths";
import { standingReader } from "./columns/standingReader";
import type { Row, Table } from "./files/table";
import type { ImportReport, SkipReason } from "./importReport";
import { plantJudge } from "./plantJudge";
import type { EdiblePlant } from "./plants/plantVerdict";
import { treeIdMaker, type TreeIdentity } from "./treeIds";

export interface ReadingOptions {
  crs?: string;
  columns?: NamedColumns;
  dateOrder?: DateOrder;
}

export interface Tree extends LatLng, TreeIdentity {
  plant: EdiblePlant;
  botanicalName: string;
  /** Empty unless the inventory gives them. */
  ripeMonths: number[];
}

/** The first batch is also the sample by which the columns are chosen. */
const BATCH_ROWS = 5_000;

async function* inBatches(rows: AsyncIterable<Row>): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  for await (const row of rows) {
    if (batch.push(row) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

function isMisaligned({ cells }: Row, { names }: Header): boolean {
  return cells.slice(names.length).some((cell) => cell.trim());
}

function checkedHeader(names: string[], named: NamedColumns, sample: Row[]): Header {
  const header = new Header([...names], named);
  const missing = COLUMN_KINDS.find((kind) => named[kind] && header.columnsOf(kind).length === 0);
  if (missing) throw header.lacks(`column "${named[missing]}"`, "Check its spelling.");
  const misaligned = sample.filter((row) => isMisaligned(row, header));
  if (2 * misaligned.length > sample.length) {
    throw new Error(
      `Most lines, from line ${misaligned[0].number} on, have more cells than the header has columns. Put quotes around values that hold the separator, such as decimal commas.`,
    );
  }
  return header;
}

/** The table's edible trees, in batches. Every other row is noted in the report. */
export async function* readTrees(
  table: Table,
  { crs = table.crs, columns = {}, dateOrder }: ReadingOptions,
  report: ImportReport,
): AsyncGenerator<Tree[]> {
  const judge = plantJudge();
  const idOf = treeIdMaker();

  function treeReader(sample: Row[]): (row: Row) => Tree | [] {
    const header = checkedHeader(table.columns, columns, sample);
    const namesOf = nameReader(header, sample);
    const positionOf = positionReader(header, sample, crs);
    const ripeMonthsOf = ripeMonthsReader(header, sample, dateOrder);
    const objectionOf = standingReader(header);

    return (row) => {
      function skip(reason: SkipReason, example = `${table.rowNoun} ${row.number}`): [] {
        report.noteSkipped(reason, example);
        return [];
      }
      if (isMisaligned(row, header)) return skip("misaligned");
      const judged = judge(namesOf(row));
      if (!judged) return skip("unnamed");
      const { verdict: plant, botanicalName, key } = judged;
      if (typeof plant === "string") return skip(plant, botanicalName);
      const objection = objectionOf(row);
      if (objection) return skip(objection);
      const position = positionOf(row);
      if (!position) return skip("position");

      const ripeMonths = ripeMonthsOf(row);
      report.trees++;
      if (!ripeMonths) report.unreadableSeasons++;
      return {
        plant,
        botanicalName,
        ripeMonths: ripeMonths ?? [],
        ...position,
        ...idOf(position, key),
      };
    };
  }

  let reader: { columnCount: number; sample: Row[]; treeOf: (row: Row) => Tree | [] } | undefined;
  for await (const rows of inBatches(table.rows)) {
    if (reader?.columnCount !== table.columns.length) {
      const sample: Row[] = [...(reader?.sample.slice(0, BATCH_ROWS) ?? []), ...rows];
      reader = { columnCount: table.columns.length, sample, treeOf: treeReader(sample) };
    }
    yield rows.flatMap(reader.treeOf);
  }
  if (!reader) throw new Error(`The file has no ${table.rowNoun}s with trees.`);
}
