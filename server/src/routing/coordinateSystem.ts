import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import proj4 from "proj4";
import { wrapLng, type Bbox, type LatLng } from "@/core/geo";

/** East then north, in a coordinate system's own units. */
export type Pair = [x: number, y: number];

export interface CoordinateSystem {
  name: string;
  isDegrees: boolean;
  /** Where its positions can plausibly lie. */
  area: Bbox;
  toPosition(pair: Pair): LatLng;
  toPair(position: LatLng): Pair;
}

interface EpsgEntry {
  name: string;
  proj4: string | null;
  bbox: [north: number, west: number, south: number, east: number] | null;
}

const WORLD: Bbox = [-180, -90, 180, 90];
/** Degrees. A country often stretches one zone over its whole width. */
const AREA_MARGIN = { lat: 0.5, lng: 4 };
/** Arc seconds. With the wrong sign, this much moves a position by a few metres. */
const HARMLESS_ROTATION = 0.2;

export const PLAIN_DEGREES: CoordinateSystem = {
  name: "WGS 84",
  isDegrees: true,
  area: WORLD,
  toPosition: ([lng, lat]) => ({ lat, lng }),
  toPair: ({ lat, lng }) => [lng, lat],
};

/**
 * Shifts to WGS 84 by datum. epsg-index gives many rotations the wrong sign or unit, which moves a
 * Dutch tree by 170 m, and for other datums it names a grid file that it does not ship.
 */
const DATUM_SHIFTS: Partial<Record<string, string>> = {
  Amersfoort: "565.4171,50.3319,465.5524,-0.398957,0.343988,-1.8774,4.0725",
  BD72: "-106.8686,52.2978,-103.7239,0.3366,-0.457,1.8422,-1.2747",
  DHDN: "598.1,73.7,418.2,0.202,0.045,-2.455,6.7",
  "Hong Kong 1980 Grid System": "-162.619,-276.959,-161.764,0.067753,-2.243648,-1.158828,-1.094246",
  KKJ: "-96.062,-82.428,-121.753,4.801,0.345,-1.376,1.496",
  LUREF: "-189.6806,18.3463,-42.7695,-0.33746,-3.09264,2.53861,0.4598",
  MGI: "577.326,90.129,463.919,5.137,1.474,5.297,2.4232",
  "MGI (Ferro)": "577.326,90.129,463.919,5.137,1.474,5.297,2.4232",
  "Monte Mario": "-104.1,-49.1,-9.9,0.971,-2.917,0.714,-11.68",
  NZGD49: "59.47,-5.04,187.44,0.47,-0.1,1.024,-4.5993",
  OSGB36: "446.448,-125.157,542.06,0.15,0.247,0.842,-20.489",
  TM65: "482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15",
  TM75: "482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15",
};

function readEpsgEntry(code: string): EpsgEntry | undefined {
  const folder = path.dirname(createRequire(import.meta.url).resolve("epsg-index/package.json"));
  const file = path.join(folder, "s", `${code}.json`);
  return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : undefined;
}

/** Undefined where positions could come out tens of metres off. */
function trustedDefinition({ name, proj4: definition }: EpsgEntry): string | undefined {
  if (!definition || definition.includes("+axis=")) return undefined;
  const shift = DATUM_SHIFTS[name.split(" / ")[0]];
  if (shift) return `${definition.replace(/\+(towgs84|nadgrids)=\S+/, "")} +towgs84=${shift}`;
  const ownShift = /\+towgs84=(\S+)/.exec(definition)?.[1].split(",").map(Number);
  const isTrusted = ownShift
    ? /=(WGS84|GRS80|bessel|intl|clrk80ign) /.test(definition) &&
      ownShift.slice(3, 6).every((rotation) => Math.abs(rotation) < HARMLESS_ROTATION)
    : /=(WGS84|GRS80|NAD83|@null) /.test(definition) && !/\.gsb/i.test(definition);
  return isTrusted ? definition : undefined;
}

function areaOf({ bbox }: EpsgEntry): Bbox {
  if (!bbox) return WORLD;
  const [north, west, south, east] = bbox;
  if (east - west > 180) return WORLD;
  const { lat, lng } = AREA_MARGIN;
  return [wrapLng(west - lng), south - lat, wrapLng(east + lng), north + lat];
}

function systemOf(name: string, definition: string, area: Bbox): CoordinateSystem {
  const converter = proj4(definition, "WGS84");
  return {
    name,
    isDegrees: definition.includes("+proj=longlat"),
    area,
    toPosition: (pair) => PLAIN_DEGREES.toPosition(converter.forward(pair)),
    toPair: (position) => converter.inverse(PLAIN_DEGREES.toPair(position)),
  };
}

/** From "EPSG:31255", its number alone, or a PROJ definition. */
export function coordinateSystem(crs: string): CoordinateSystem {
  if (crs.includes("+proj=")) return systemOf("the given system", crs, WORLD);
  const code = /^\s*(?:EPSG[: ]*)?(\d+)\s*$/i.exec(crs)?.[1];
  const entry = code && readEpsgEntry(code);
  if (!entry)
    throw new Error(
      `"${crs}" is not a known coordinate system. Give --crs a code such as EPSG:25832.`,
    );
  const name = `EPSG:${code} (${entry.name})`;
  const definition = trustedDefinition(entry);
  if (definition) return systemOf(name, definition, areaOf(entry));
  throw new Error(
    `Plumward cannot convert ${name} exactly enough to find a tree. Export the file in EPSG:4326, or give --crs a PROJ definition with +towgs84.`,
  );
}
