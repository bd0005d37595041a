import { MAX_ZOOM } from "@/core/api/map";
import { linkIn, MAX_PLACE_NAME_LENGTH, type Place } from "@/core/api/places";
import { distanceM, formatCoordinates, type LatLng } from "@/core/geo";
import type { Region } from "../../routing/Region";
import { countryName } from "./countries";
import type { GazetteerEntry } from "./gazetteerData";
import { positionInLink, type LinkedPosition } from "./mapLinks";
import { namePlace } from "./placeNames";
import { parsePlusCode } from "./plusCodes";
import { readingsOf } from "./queryReadings";
import { regionPlaces } from "./regionPlaces";
import { coordinatesWithin, parseCoordinates } from "./typedCoordinates";
import { countryNamed, nearestTown, worldCountries, worldTowns } from "./worldTowns";

const MAX_RESULTS = 8;
const STREET_ZOOM = 16;
/** Regions that overlap each hold the streets that they share. */
const SAME_PLACE_M = 500;

function zoomFor({ name, kind, population }: GazetteerEntry): number {
  const country = kind === "country" && countryNamed(name);
  if (country) return country.zoom;
  if (kind === "street" || kind === "park") return STREET_ZOOM;
  if (population >= 1_000_000) return 11;
  if (population >= 100_000) return 12;
  return population >= 10_000 ? 13 : 14;
}

function shownCountry(englishName = ""): string {
  const country = countryNamed(englishName);
  return country ? countryName(country.code) : englishName;
}

function toPlace(entry: GazetteerEntry): Place {
  const { lat, lng, surroundings } = entry;
  const kind = entry.kind === "district" ? "town" : entry.kind;
  const country = shownCountry(surroundings.country);
  const name = kind === "country" ? country : entry.name;
  return { name, kind, area: surroundings.area, country, lat, lng, zoom: zoomFor(entry) };
}

function coordinatesPlace(
  regions: readonly Region[],
  { zoom = STREET_ZOOM, ...position }: LinkedPosition,
): Place {
  return {
    name: formatCoordinates(position),
    kind: "coordinates",
    area: namePlace(regions, position),
    country: shownCountry(nearestTown(position)?.surroundings.country),
    ...position,
    zoom: Math.min(MAX_ZOOM, Math.round(zoom)),
  };
}

function isSamePlace(a: Place, b: Place): boolean {
  return a.name === b.name && a.kind === b.kind && distanceM(a, b) < SAME_PLACE_M;
}

/** Best first: by how well the name fits, how large the place is and how close to `near`. */
function placesNamed(regions: readonly Region[], query: string, near?: LatLng): Place[] {
  const gazetteers = [worldTowns(), worldCountries(), ...regionPlaces(regions)];
  for (const readings of readingsOf(query)) {
    const places = gazetteers
      .flatMap((gazetteer) => gazetteer.search(readings, near, MAX_RESULTS))
      .sort((a, b) => b.score - a.score)
      .map(({ entry }) => toPlace(entry))
      .filter((place, _, all) => all.find((other) => isSamePlace(place, other)) === place);
    if (places.length > 0) return places.slice(0, MAX_RESULTS);
  }
  return [];
}

/** Takes a name, coordinates, a plus code or a map's link, also amid the words shared with it. */
export function searchPlaces(regions: readonly Region[], query: string, near?: LatLng): Place[] {
  const link = linkIn(query) ?? "";
  const words = query.replace(link, "").trim().slice(0, MAX_PLACE_NAME_LENGTH);
  const position =
    positionInLink(link) ??
    parseCoordinates(words) ??
    parsePlusCode(words || link, (town) =>
      town ? placesNamed(regions, town, near).at(0) : near,
    ) ??
    coordinatesWithin(words);
  return position ? [coordinatesPlace(regions, position)] : placesNamed(regions, words, near);
}
