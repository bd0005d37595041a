import { pipeline, Readable, type Duplex } from "node:stream";
import { pick } from "stream-json/filters/pick.js";
import { streamArray } from "stream-json/streamers/stream-array.js";
import { streamValues } from "stream-json/streamers/stream-values.js";
import { t } from "@/core/i18n";
import { asListFault } from "../ListFault";
import { cellsOfFeature, type LooseFeature } from "./featureCells";
import { tableOfNamedCells, type NamedCells, type Table } from "./table";

/** The 2008 form of GeoJSON, which city portals still serve, may name a projected system. */
const DECLARED_CRS = /"crs"\s*:\s*\{[^}]{0,500}?EPSG\D{1,3}(?:0\/)?(\d{4,6})"/i;

/** For a bare list of features, a collection, or features one after another. */
function parsersFor(start: string): Duplex[] {
  const options = { streamValues: false };
  if (/^\s*\[/.test(start)) return [streamArray.withParserAsStream(options)];
  return /"features"\s*:|"FeatureCollection"/.test(start)
    ? [pick.withParserAsStream({ ...options, filter: "features" }), streamArray.asStream()]
    : [streamValues.withParserAsStream({ ...options, jsonStreaming: true })];
}

async function* featuresIn(start: string, text: AsyncIterable<string>): AsyncGenerator<NamedCells> {
  const features = pipeline([Readable.from(text), ...parsersFor(start)], () => {}) as Duplex;
  try {
    for await (const { key, value } of features as AsyncIterable<{
      key: number;
      value: LooseFeature;
    }>) {
      yield cellsOfFeature(value, key + 1);
    }
  } catch (error) {
    throw asListFault(error, t("The file is cut short or is not valid GeoJSON."));
  }
}

export function geoJsonTable(start: string, text: AsyncIterable<string>): Table {
  const code = DECLARED_CRS.exec(start)?.[1];
  return { ...tableOfNamedCells("feature", featuresIn(start, text)), crs: code && `EPSG:${code}` };
}
