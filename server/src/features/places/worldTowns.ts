import { readFileSync } from "node:fs";
import { deserialize } from "node:v8";
import { distanceM, type LatLng } from "@/core/geo";
import { leastBy } from "@/core/lists";
import { packageFile } from "../../packageFiles";
import type { Country } from "./countries";
import { Gazetteer } from "./Gazetteer";
import { packGazetteer, type GazetteerData, type GazetteerEntry } from "./gazetteerData";

/** Written by scripts/buildPlaces.ts. */
export const WORLD_TOWNS_FILE = packageFile("dist/places/towns.bin");

const SMALLEST_TOWN_M = 1_000;
const NEAR_TOWN_M = 30_000;
const WIDENING_RADII_M = [5_000, 50_000, 300_000];

export interface WorldData {
  towns: GazetteerData;
  countries: Country[];
}

interface World {
  towns: Gazetteer;
  countries: Gazetteer;
  countriesByName: Map<string, Country>;
}

let loaded: World | undefined;

function world(): World {
  if (loaded) return loaded;
  const { towns, countries } = deserialize(readFileSync(WORLD_TOWNS_FILE)) as WorldData;
  return (loaded = {
    towns: new Gazetteer(towns),
    countries: new Gazetteer(packGazetteer(countries)),
    countriesByName: new Map(countries.map((country) => [country.name, country])),
  });
}

export function worldTowns(): Gazetteer {
  return world().towns;
}

export function worldCountries(): Gazetteer {
  return world().countries;
}

export function countryNamed(englishName: string): Country | undefined {
  return world().countriesByName.get(englishName);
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

/** The list has only a point for each town, so its extent is guessed from its population. */
function extentM({ population }: GazetteerEntry): number {
  return Math.max(SMALLEST_TOWN_M, 11 * Math.sqrt(population));
}

export function worldTownAt(position: LatLng): { name: string; isInside: boolean } | undefined {
  const towns = worldTowns()
    .around(position, NEAR_TOWN_M)
    .filter((town) => town.kind === "town");
  const enclosing = leastBy(
    towns.filter((town) => distanceM(position, town) <= extentM(town)),
    (town) => distanceM(position, town) / extentM(town),
  );
  const town = enclosing ?? leastBy(towns, (each) => distanceM(position, each) - extentM(each));
  return town && { name: town.name, isInside: town === enclosing };
}
