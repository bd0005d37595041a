import { Duplex, pipeline, type Readable } from "node:stream";
import { TextDecoderStream } from "node:stream/web";
import { pick } from "stream-json/filters/pick.js";
import { streamArray } from "stream-json/streamers/stream-array.js";
import type { Row, Table } from "./table";

type Feature = { geometry?: unknown; properties?: object | null } | null;

/** The 2008 form of GeoJSON, which city portals still serve, may name a projected system. */
const DECLARED_CRS = /"crs"\s*:\s*\{[^}]*?EPSG\D{1,3}(?:0\/)?(\d{4,6})"/i;

async function* readRows(bytes: Readable, columns: string[]): AsyncGenerator<Row> {
  const features: AsyncIterable<{ key: number; value: Feature }> = pipeline(
    bytes,
    Duplex.fromWeb(new TextDecoderStream()),
    pick.withParserAsStream({ filter: "features", streamValues: false }),
    streamArray.asStream(),
    () => {},
  );
  const columnOf = new Map<string, number>();
  try {
    for await (const { key, value: feature } of features) {
      const cells = [JSON.stringify(feature?.geometry ?? null)];
      for (const [name, value] of Object.entries(feature?.properties ?? {})) {
        const column = columnOf.get(name) ?? columns.push(name) - 1;
        columnOf.set(name, column);
        cells[column] = typeof value === "string" ? value : JSON.stringify(value);
      }
      yield { number: key + 1, cells };
    }
  } catch (error) {
    throw new Error(`The file is cut short or is not valid GeoJSON (${(error as Error).message}).`);
  }
}

/** A FeatureCollection as a table: the geometry, then a column for each property. */
export function geoJsonTable(start: string, bytes: Readable): Table {
  const columns = ["geometry"];
  const code = DECLARED_CRS.exec(start)?.[1];
  return {
    rowNoun: "feature",
    columns,
    crs: code && `EPSG:${code}`,
    rows: readRows(bytes, columns),
  };
}
