import { foldText } from "@/core/foldText";
import { distanceM, type LatLng } from "@/core/geo";
import type { NamedPlace, Region } from "../../routing/Region";
import { Gazetteer } from "./Gazetteer";
import { packGazetteer, type GazetteerEntry, type Surroundings } from "./gazetteerData";
import { nearestTown, worldTownAt, worldTowns } from "./worldTowns";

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
function surroundingsOf(place: NamedPlace, settlements: NamedPlace[]): Surroundings {
  const ownTown = place.locality && worldTownNamed(place.locality, place, OWN_TOWN_M);
  const centre = settlements.find(
    (each) => each.name === place.locality && distanceM(each, place) <= OWN_TOWN_M,
  );
  const { country = "", codes = "" } =
    (ownTown || nearestTown(centre ?? place))?.surroundings ?? {};
  return {
    area: place.locality ?? null,
    country,
    codes: ownTown ? `${ownTown.name} ${codes}` : codes,
  };
}

/** Looks up a town once for its whole neighbourhood, since a region may have 100,000 streets. */
function oncePerNeighbourhood<Place extends LatLng & { locality?: string }, Found>(
  find: (place: Place) => Found,
): (place: Place) => Found {
  const found = new Map<string, Found>();
  return (place) => {
    const cellsPerDegree = place.locality ? 10 : 100;
    const cell = [place.lat, place.lng].map((degrees) => Math.floor(degrees * cellsPerDegree));
    const key = `${place.locality} ${cell}`;
    if (!found.has(key)) found.set(key, find(place));
    return found.get(key) as Found;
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
  const places = region.namedPlaces(oncePerNeighbourhood((place) => worldTownAt(place)?.name));
  const settlements = places.filter(({ kind, locality }) => kind === "settlement" && !locality);
  const findSurroundings = oncePerNeighbourhood((place: NamedPlace) =>
    surroundingsOf(place, settlements),
  );
  const entries = places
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
