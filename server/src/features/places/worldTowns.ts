import { readFileSync } from "node:fs";
import { deserialize } from "node:v8";
import { distanceM, type LatLng } from "@/core/geo";
import { packageFile } from "../../packageFiles";
import { Gazetteer } from "./Gazetteer";
import type { GazetteerData, GazetteerEntry } from "./gazetteerData";

/** Written by scripts/buildPlaces.ts. */
export const WORLD_TOWNS_FILE = packageFile("dist/places/towns.bin");

const WIDENING_RADII_M = [5_000, 50_000, 300_000];

let loaded: Gazetteer | undefined;

export function worldTowns(): Gazetteer {
  return (loaded ??= new Gazetteer(deserialize(readFileSync(WORLD_TOWNS_FILE)) as GazetteerData));
}

export function leastBy<Item>(items: Item[], measure: (item: Item) => number): Item | undefined {
  let least: { item?: Item; value: number } = { value: Infinity };
  for (const item of items) {
    const value = measure(item);
    if (value < least.value) least = { item, value };
  }
  return least.item;
}

/** There is none far out at sea or on the ice. */
export function nearestTown(position: LatLng): GazetteerEntry | undefined {
  for (const radiusM of WIDENING_RADII_M) {
    const towns = worldTowns().around(position, radiusM);
    const nearest = leastBy(towns, (town) => distanceM(position, town));
    if (nearest && distanceM(position, nearest) <= radiusM) return nearest;
  }
  return undefined;
}
