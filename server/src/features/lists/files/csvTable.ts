import { pipeline } from "node:stream";
import { CsvError, parse, type Options } from "csv-parse";
import { parse as parseWhole } from "csv-parse/sync";
import { t } from "@/core/i18n";
import type { NamedColumns } from "../columns/columnNames";
import { ListFault } from "../ListFault";
import {
  findHeaderRow,
  holdsData,
  likeliestFirst,
  MAX_ROWS_ABOVE_HEADER,
  type HeaderRow,
} from "./headerRow";
import { refuseManyColumns, unknownFormat, type Row, type Table } from "./table";

const SEPARATORS = [",", ";", "\t", "|"];
const MAX_ROW_BYTES = 1_000_000;
const AS_PEOPLE_SAVE_IT: Options = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

type Layout = HeaderRow & { delimiter: string };

function findLayout(start: string, named: NamedColumns): Layout | undefined {
  return SEPARATORS.flatMap((delimiter) => {
    const options = { delimiter, to: MAX_ROWS_ABOVE_HEADER + 1, skip_records_with_error: true };
    const header = findHeaderRow(parseWhole(start, { ...AS_PEOPLE_SAVE_IT, ...options }), named);
    return header ? { ...header, delimiter } : [];
  }).sort(likeliestFirst)[0];
}

function unclosedQuote(line: number): ListFault {
  return new ListFault(
    t("Line {line} opens a quote that it does not close, or is longer than 1 MB.", { line }),
  );
}

async function* readRows(text: AsyncIterable<string>, layout: Layout): AsyncGenerator<Row> {
  const { delimiter, rowsAbove } = layout;
  let nextLine = 1;
  const parser = parse({ ...AS_PEOPLE_SAVE_IT, delimiter, max_record_size: MAX_ROW_BYTES });
  let recordsRead = 0;
  try {
    for await (const cells of pipeline(text, parser, () => {}) as AsyncIterable<string[]>) {
      const number = nextLine++;
      refuseManyColumns(cells.length);
      for (const cell of cells) {
        if (!cell.includes("\n")) continue;
        // The parser hands back a stray quote with all the rows that it ran over.
        if (cell.startsWith('"') && cell.includes(delimiter)) throw unclosedQuote(number);
        nextLine += cell.split("\n").length - 1;
      }
      if (recordsRead++ > rowsAbove && holdsData(cells, layout)) yield { number, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unclosedQuote(nextLine + parser.info.records - recordsRead);
  }
}

/** `start` is a copy of the first of the `text`. */
export function csvTable(start: string, text: AsyncIterable<string>, named: NamedColumns): Table {
  const layout = findLayout(start, named);
  if (!layout) throw unknownFormat();
  return { rowNoun: "line", columns: layout.columns, rows: readRows(text, layout) };
}
