import { cellOf, type Row } from "../files/table";
import { columnKey, type Header } from "./columnNames";

const MAX_REF_LENGTH = 60;
const LEAST_UNIQUE_SHARE = 0.8;
/** What a program numbers afresh at each export. */
const LIKELY_ROW_NUMBER = /^(id|fid|gid|oid|objectid|nr|no|number)$/;

/** Reads the id that is likeliest to name the same tree in next year's file. */
export function refReader(header: Header, sample: readonly Row[]): (row: Row) => string | null {
  const isRowNumber = (column: number): number =>
    Number(LIKELY_ROW_NUMBER.test(columnKey(header.names[column])));
  const column = header
    .columnsOf("id")
    .sort((a, b) => isRowNumber(a) - isRowNumber(b))
    .find((each) => {
      const refs = sample.map((row) => cellOf(row, each)).filter(Boolean);
      return header.named.id || new Set(refs).size > LEAST_UNIQUE_SHARE * refs.length;
    });
  if (column === undefined) return () => null;
  // A spreadsheet drops the zeros before a number, and some programs add one behind it.
  return (row) =>
    cellOf(row, column)
      .slice(0, MAX_REF_LENGTH)
      .replace(/\p{C}/gu, "")
      .replace(/^0*(\d+)(\.0)?$/, "$1")
      .toLowerCase() || null;
}
