import { buffer } from "node:stream/consumers";
import { t } from "@/core/i18n";
import type { NamedColumns } from "../columns/columnNames";
import { tooLarge } from "../ListFault";
import { unpack } from "./archive";
import { csvTable } from "./csvTable";
import { unknownFormat, type Table } from "./table";
import { glimpseOf, textOf, type Bytes } from "./text";

export const START_BYTES = 64 * 1024;

export interface ListFile {
  size: number;
  /** A copy of the first `START_BYTES`. */
  start: Uint8Array;
  bytes: Bytes;
}

export interface ListLimits {
  rows: number;
  /** Of a workbook or a KMZ file. */
  unpackedMegabytes: number;
  /** KML and GPX are parsed whole, which takes some fifty times their size. */
  xmlMegabytes: number;
}

// Each format's library is loaded only for a file that needs it.

async function openXml(size: number, bytes: Bytes, { xmlMegabytes }: ListLimits): Promise<Table> {
  if (size <= xmlMegabytes * 1e6) return (await import("./xmlTable")).xmlTable(bytes);
  throw tooLarge(
    t("A list in KML or GPX can be at most {megabytes, number} MB. Split it, or save it as CSV.", {
      megabytes: xmlMegabytes,
    }),
  );
}

async function openArchive(bytes: Bytes, limits: ListLimits, named: NamedColumns): Promise<Table> {
  const parts = unpack(await buffer(bytes as AsyncIterable<Uint8Array>), limits.unpackedMegabytes);
  if ("xl/workbook.xml" in parts) return (await import("./excelTable")).excelTable(parts, named);
  const kml = Object.entries(parts).find(([name]) => /\.kml$/i.test(name))?.[1];
  if (!kml) throw unknownFormat();
  return openXml(kml.length, [kml], limits);
}

/** Tells the format by the content, whatever the file is called. */
export async function openTable(
  { size, start, bytes }: ListFile,
  limits: ListLimits,
  named: NamedColumns = {},
): Promise<Table> {
  const glimpse = glimpseOf(start);
  if (glimpse.startsWith("PK\x03\x04")) return openArchive(bytes, limits, named);
  if (glimpse.slice(0, 100).includes("\0")) throw unknownFormat();
  if (/^\s*</.test(glimpse)) return openXml(size, bytes, limits);
  return /^\s*(\{|\[\s*\{)/.test(glimpse)
    ? (await import("./geoJsonTable")).geoJsonTable(glimpse, textOf(bytes))
    : csvTable(glimpse, textOf(bytes), named);
}
