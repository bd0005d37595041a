import type { Place } from "@/core/api/places";
import { distanceM, formatCoordinates, type LatLng } from "@/core/geo";
import type { Region } from "../../routing/Region";
import type { GazetteerEntry } from "./gazetteerData";
import { namePlace } from "./placeNames";
import { readingsOf } from "./queryReadings";
import { regionPlaces } from "./regionPlaces";
import { parseCoordinates } from "./typedCoordinates";
import { nearestTown, worldTowns } from "./worldTowns";

const MAX_RESULTS = 8;
const STREET_ZOOM = 16;
/** Regions that overlap each hold the streets that they share. */
const SAME_PLACE_M = 500;

function zoomFor({ kind, population }: GazetteerEntry): number {
  if (kind === "street" || kind === "park") return STREET_ZOOM;
  if (population >= 1_000_000) return 11;
  if (population >= 100_000) return 12;
  return population >= 10_000 ? 13 : 14;
}

function toPlace(entry: GazetteerEntry): Place {
  const { name, lat, lng, surroundings } = entry;
  const kind = entry.kind === "district" ? "town" : entry.kind;
  const { area, country } = surroundings;
  return { name, kind, area, country, lat, lng, zoom: zoomFor(entry) };
}

function coordinatesPlace(regions: readonly Region[], position: LatLng): Place {
  return {
    name: formatCoordinates(position),
    kind: "coordinates",
    area: namePlace(regions, position),
    country: nearestTown(position)?.surroundings.country ?? "",
    ...position,
    zoom: STREET_ZOOM,
  };
}

function isSamePlace(a: Place, b: Place): boolean {
  return a.name === b.name && a.kind === b.kind && distanceM(a, b) < SAME_PLACE_M;
}

/** Best first: by how well the name fits, how large the place is and how close to `near`. */
export function searchPlaces(regions: readonly Region[], query: string, near?: LatLng): Place[] {
  const position = parseCoordinates(query);
  if (position) return [coordinatesPlace(regions, position)];

  const gazetteers = [worldTowns(), ...regionPlaces(regions)];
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
