import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import type { NamedColumns } from "../columns/columnNames";
import { csvTable } from "./csvTable";
import { geoJsonTable } from "./geoJsonTable";
import type { Table } from "./table";

const START_BYTES = 64 * 1024;

/** Opens a CSV or GeoJSON file, whatever it is called, for the length of `work`. */
export async function withTable<Result>(
  file: string,
  named: NamedColumns,
  work: (table: Table, shareRead: () => number) => Promise<Result>,
): Promise<Result> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new Error(`There is no file ${file}.`);
  const start = await buffer(createReadStream(file, { end: START_BYTES - 1 }));
  const startText = start.toString();
  const bytes = createReadStream(file);
  try {
    const isJson = /^\s*(\{|\[\s*\{)/.test(startText);
    const table = isJson ? geoJsonTable(startText, bytes) : csvTable(start, bytes, named);
    return await work(table, () => bytes.bytesRead / found.size);
  } finally {
    bytes.destroy();
  }
}
