import { pipeline, type Readable } from "node:stream";
import { CsvError, parse, type Options } from "csv-parse";
import { parse as parseWhole } from "csv-parse/sync";
import { COLUMN_KINDS, Header, type NamedColumns } from "../columns/columnNames";
import type { Row, Table } from "./table";

const SEPARATORS = [",", ";", "\t", "|"];
const MAX_ROWS_ABOVE_HEADER = 50;
const MAX_ROW_BYTES = 1_000_000;
const AS_PEOPLE_SAVE_IT: Options = {
  bom: true,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

interface Layout {
  delimiter: string;
  columns: string[];
  rowsAbove: number;
  knownKinds: number;
}

/** The header is the row that names the most kinds of column, under any of the separators. */
function findLayout(start: Buffer, named: NamedColumns): Layout | undefined {
  const layouts = SEPARATORS.flatMap((delimiter) => {
    const options = { delimiter, to: MAX_ROWS_ABOVE_HEADER + 1, skip_records_with_error: true };
    const rows: string[][] = parseWhole(start, { ...AS_PEOPLE_SAVE_IT, ...options });
    return rows.map((cells, rowsAbove) => {
      const header = new Header(cells, named);
      const knownKinds = COLUMN_KINDS.filter((kind) => header.columnsOf(kind).length > 0).length;
      return { delimiter, columns: cells.map((cell) => cell.trim()), rowsAbove, knownKinds };
    });
  });
  return layouts
    .filter(({ columns }) => columns.filter(Boolean).length > 1)
    .sort((a, b) => b.knownKinds - a.knownKinds || a.rowsAbove - b.rowsAbove)[0];
}

function unclosedQuote(line: number): Error {
  return new Error(`Line ${line} opens a quote that it does not close, or is longer than 1 MB.`);
}

async function* readRows(bytes: Readable, { delimiter, rowsAbove }: Layout): AsyncGenerator<Row> {
  let nextLine = 1;
  const parser = parse({ ...AS_PEOPLE_SAVE_IT, delimiter, max_record_size: MAX_ROW_BYTES });
  let recordsRead = 0;
  try {
    for await (const cells of pipeline(bytes, parser, () => {}) as AsyncIterable<string[]>) {
      const number = nextLine++;
      for (const cell of cells) {
        if (!cell.includes("\n")) continue;
        // The parser hands back a stray quote with all the rows that it ran over.
        if (cell.startsWith('"') && cell.includes(delimiter)) throw unclosedQuote(number);
        nextLine += cell.split("\n").length - 1;
      }
      if (recordsRead++ > rowsAbove && cells.some((cell) => cell.trim())) yield { number, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unclosedQuote(nextLine + parser.info.records - recordsRead);
  }
}

/** `start` is a copy of the first of the `bytes`. */
export function csvTable(start: Buffer, bytes: Readable, named: NamedColumns): Table {
  const layout = findLayout(start, named);
  if (!layout) throw new Error("The file is neither GeoJSON nor CSV with a header row.");
  return { rowNoun: "line", columns: layout.columns, rows: readRows(bytes, layout) };
}
