import { strFromU8, zipSync, type Unzipped } from "fflate";
import readWorkbook from "read-excel-file/universal";
import { t } from "@/core/i18n";
import type { ColumnKind, NamedColumns } from "../columns/columnNames";
import { asListFault, tooLarge } from "../ListFault";
import { findHeaderRow, holdsData, likeliestFirst, type HeaderRow } from "./headerRow";
import { tableOfNamedCells, unknownFormat, type NamedCells, type Table } from "./table";

type Sheet = HeaderRow & { rows: string[][] };

const MAX_SHEET_CELLS = 20_000_000;
const EXCELS_LAST_ROW = 2 ** 20;
const ROW_OR_CELL = /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>]{0,200}?(\/?)>/g;
const POSITION_KINDS: ColumnKind[] = ["lat", "y", "point"];

/** The library fills in every cell up to the farthest one that has a value. */
function refuseVastSheet(part: Uint8Array): void {
  let [rows, columns] = [0, 0];
  for (const [, letters, row, isEmpty] of strFromU8(part).matchAll(ROW_OR_CELL)) {
    if (letters && !isEmpty) {
      const column = [...letters].reduce((sum, letter) => 26 * sum + parseInt(letter, 36) - 9, 0);
      [rows, columns] = [Math.max(rows, Number(row)), Math.max(columns, column)];
    }
    if (rows * columns > MAX_SHEET_CELLS || Number(row) > EXCELS_LAST_ROW || letters.length > 3) {
      throw tooLarge(t("A sheet has cells far outside its list. Copy the list to a new workbook."));
    }
  }
}

function cellText(value: unknown): string {
  return value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? "") : String(value ?? "");
}

async function readSheets(parts: Unzipped): Promise<string[][][]> {
  try {
    Object.values(parts).forEach(refuseVastSheet);
    // Packed again, so that the library meets only what has been measured.
    const sheets = await readWorkbook(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
    return sheets.map(({ data }) => data.map((row) => row.map(cellText)));
  } catch (error) {
    throw asListFault(error, t("The file is cut short or damaged. Save it again."));
  }
}

function* rowsOf(sheets: Sheet[]): Iterable<NamedCells> {
  for (const sheet of sheets) {
    for (const [index, cells] of sheet.rows.entries()) {
      if (index <= sheet.rowsAbove || !holdsData(cells, sheet)) continue;
      yield {
        number: index + 1,
        cells: cells.map((text, column) => [sheet.columns[column], text]),
      };
    }
  }
}

/** Every sheet that has positions, as one table. The others hold a cover, a legend or totals. */
export async function excelTable(parts: Unzipped, named: NamedColumns): Promise<Table> {
  const sheets = (await readSheets(parts)).flatMap((rows) => {
    const header = findHeaderRow(rows, named);
    return header ? { ...header, rows } : [];
  });
  if (sheets.length === 0) throw unknownFormat();
  const lists = sheets.filter(({ kinds }) => POSITION_KINDS.some((kind) => kinds.includes(kind)));
  return tableOfNamedCells(
    "row",
    rowsOf(lists.length > 0 ? lists : sheets.sort(likeliestFirst).slice(0, 1)),
  );
}
