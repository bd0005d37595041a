import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { distanceM, offsetBy, type LatLng } from "@/core/geo";
import { TOWN_CENTRE } from "./town";

const VALLEY_M = 210;
const HILL = { northM: 560, eastM: 420, heightM: 85, radiusM: 520 };

/** The name and bytes of the `.hgt` tile that holds a position. */
export function hgtTile(
  within: LatLng,
  heightAt: (position: LatLng) => number,
  side = 1201,
): [name: string, bytes: Buffer] {
  const [south, west] = [Math.floor(within.lat), Math.floor(within.lng)];
  const bytes = Buffer.alloc(2 * side * side);
  for (let cell = 0; cell < side * side; cell++) {
    const lat = south + 1 - Math.floor(cell / side) / (side - 1);
    bytes.writeInt16BE(
      Math.round(heightAt({ lat, lng: west + (cell % side) / (side - 1) })),
      2 * cell,
    );
  }
  const digits = (degrees: number, count: number): string =>
    String(Math.abs(degrees)).padStart(count, "0");
  const corner = `${south < 0 ? "S" : "N"}${digits(south, 2)}${west < 0 ? "W" : "E"}${digits(west, 3)}`;
  return [`${corner}.hgt`, bytes];
}

/** Terrain for the made-up town, which has a hill in its north-east. */
export async function writeHill(folder: string, centre = TOWN_CENTRE): Promise<string> {
  const top = offsetBy(centre, HILL.northM, HILL.eastM);
  const [name, bytes] = hgtTile(centre, (position) => {
    const radii = distanceM(position, top) / HILL.radiusM;
    return VALLEY_M + HILL.heightM * Math.exp(-(radii ** 2));
  });
  const file = join(folder, `${name}.gz`);
  await writeFile(file, gzipSync(bytes));
  return file;
}
