import { open, stat } from "node:fs/promises";
import type { NamedColumns } from "../lists/columns/columnNames";
import { extractTable } from "../lists/files/extractTable";
import { openTable, START_BYTES, type ListLimits } from "../lists/files/openTable";
import type { Table } from "../lists/files/table";
import { ListFault } from "../lists/ListFault";

export const INVENTORY_LIMITS: ListLimits = {
  rows: 5_000_000,
  unpackedMegabytes: 250,
  xmlMegabytes: 25,
};
const MAX_FILE_GIGABYTES = 2;

async function startOf(file: string): Promise<Buffer> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new Error(`There is no file ${file}.`);
  const handle = await open(file);
  const { buffer, bytesRead } = await handle
    .read({ buffer: Buffer.alloc(START_BYTES) })
    .finally(() => handle.close());
  return buffer.subarray(0, bytesRead);
}

export async function isExtract(file: string): Promise<boolean> {
  return (await startOf(file)).subarray(0, 32).includes("OSMHeader");
}

/** Opens a list or an OpenStreetMap extract for the length of `work`. */
export async function withTable<Result>(
  file: string,
  named: NamedColumns,
  work: (table: Table, shareRead: () => number) => Promise<Result>,
): Promise<Result> {
  if (await isExtract(file)) return work(await extractTable(file), () => 1);
  const { size } = await stat(file);
  if (size > MAX_FILE_GIGABYTES * 1e9)
    throw new Error(`A list can be at most ${MAX_FILE_GIGABYTES} GB. Split it.`);
  const bytes = (await open(file)).createReadStream();
  try {
    const table = await openTable(
      { size, start: await startOf(file), bytes },
      INVENTORY_LIMITS,
      named,
    );
    return await work(table, () => bytes.bytesRead / size);
  } catch (error) {
    if (error instanceof ListFault && error.commandAdvice)
      error.message += ` ${error.commandAdvice}`;
    throw error;
  } finally {
    bytes.destroy();
  }
}
