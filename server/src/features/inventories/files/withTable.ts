import { open, stat } from "node:fs/promises";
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
  const handle = await open(file);
  const bytes = handle.createReadStream({ start: 0 });
  try {
    const { buffer, bytesRead } = await handle.read({
      buffer: Buffer.alloc(START_BYTES),
      position: 0,
    });
    const start = buffer.subarray(0, bytesRead);
    const startText = start.toString();
    const isJson = /^\s*(\{|\[\s*\{)/.test(startText);
    const table = isJson ? geoJsonTable(startText, bytes) : csvTable(start, bytes, named);
    return await work(table, () => bytes.bytesRead / found.size);
  } finally {
    bytes.destroy();
  }
}
