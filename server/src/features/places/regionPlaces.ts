import { foldText } from "@/core/foldText";
import { distanceM, type LatLng } from "@/core/geo";
import type { NamedPlace, Region } from "../../routing/Region";
import { Gazetteer } from "./Gazetteer";
import { packGazetteer, type GazetteerEntry, type Surroundings } from "./gazetteerData";
import { nearestTown, worldTowns } from "./worldTowns";

const RANKS_LIKE_POPULATION: Record<NamedPlace["kind"], number> = {
  street: 1500,
  park: 2500,
  settlement: 2500,
};
/** The extract and the world's list each put a town's centre in a slightly different place. */
const SAME_TOWN_M = 5_000;
const OWN_TOWN_M = 20_000;

const gazetteers = new WeakMap<Region, Gazetteer | undefined>();

function worldTownNamed(name: string, near: LatLng, withinM: number): GazetteerEntry | undefined {
  return worldTowns()
    .named(foldText(name))
    .find((town) => distanceM(near, town) <= withinM);
}

/** An extract names no countries. A place's own town is a better guide by a border than the nearest. */
function surroundingsOf(place: NamedPlace): Surroundings {
  const ownTown = place.locality && worldTownNamed(place.locality, place, OWN_TOWN_M);
  const { country = "", codes = "" } = (ownTown || nearestTown(place))?.surroundings ?? {};
  return {
    area: place.locality ?? null,
    country,
    codes: ownTown ? `${ownTown.name} ${codes}` : codes,
  };
}

/** Looks up a town once for its whole neighbourhood, since a region may have 100,000 streets. */
function surroundingsFinder(): (place: NamedPlace) => Surroundings {
  const found = new Map<string, Surroundings>();
  return (place) => {
    const cellsPerDegree = place.locality ? 10 : 100;
    const cell = [place.lat, place.lng].map((degrees) => Math.floor(degrees * cellsPerDegree));
    const key = `${place.locality} ${cell}`;
    const surroundings = found.get(key) ?? surroundingsOf(place);
    found.set(key, surroundings);
    return surroundings;
  };
}

function toEntry(
  { name, kind, locality, lat, lng }: NamedPlace,
  surroundings: Surroundings,
): GazetteerEntry {
  const settlementKind = locality ? "district" : "town";
  const population = RANKS_LIKE_POPULATION[kind];
  return {
    name,
    kind: kind === "settlement" ? settlementKind : kind,
    population,
    surroundings,
    lat,
    lng,
  };
}

function buildGazetteer(region: Region): Gazetteer | undefined {
  const findSurroundings = surroundingsFinder();
  const entries = region
    .namedPlaces()
    .filter(
      (place) => place.kind !== "settlement" || !worldTownNamed(place.name, place, SAME_TOWN_M),
    )
    .map((place) => toEntry(place, findSurroundings(place)));
  return entries.length > 0 ? new Gazetteer(packGazetteer(entries)) : undefined;
}

/** The regions' streets and parks, and those of their settlements that the world's list lacks. */
export function regionPlaces(regions: readonly Region[]): Gazetteer[] {
  return regions.flatMap((region) => {
    if (!gazetteers.has(region)) gazetteers.set(region, buildGazetteer(region));
    return gazetteers.get(region) ?? [];
  });
}
