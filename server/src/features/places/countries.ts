import { wrapLng } from "@/core/geo";
import { currentLanguage, LANGUAGES } from "@/core/i18n";
import { middleRange } from "@/core/lists";
import { toWorld } from "@/core/mercator";
import type { GazetteerEntry } from "./gazetteerData";

export interface Country extends GazetteerEntry {
  code: string;
  zoom: number;
}

const EVERYDAY_NAMES: Partial<Record<string, string[]>> = {
  AE: ["UAE"],
  CZ: ["Czech Republic"],
  GB: ["UK", "Great Britain"],
  NL: ["Holland"],
  TR: ["Turkey"],
  US: ["USA"],
};
/** So that "Par" offers Paris before Paraguay. */
const RANKING_SHARE = 0.1;
/** The share of its towns left out on each side, such as those on far islands. */
const OUTLYING_SHARE = 0.02;
const CLOSEST_ZOOM = 12;

const displayNames = new Map<string, Intl.DisplayNames>();

export function countryName(code: string, language: string = currentLanguage()): string {
  const names =
    displayNames.get(language) ?? new Intl.DisplayNames([language, "en"], { type: "region" });
  displayNames.set(language, names);
  return names.of(code) ?? code;
}

/** In English first, then in Plumward's other languages and the country's own. */
export function countryNames(code: string): string[] {
  const languages = [...LANGUAGES, new Intl.Locale(`und-${code}`).maximize().language];
  const names = languages.map((language) => countryName(code, language));
  return [...new Set([...names, ...(EVERYDAY_NAMES[code] ?? [])])];
}

/** A country is where its towns are. */
export function countryOf(code: string, towns: GazetteerEntry[]): Country {
  const [name, ...otherNames] = countryNames(code);
  const lats = towns.map(({ lat }) => lat);
  const [south, north] = middleRange(lats, OUTLYING_SHARE);
  // Measured from one town, since a country may cross the antimeridian.
  const lngs = towns.map(({ lng }) => wrapLng(lng - towns[0].lng));
  const [west, east] = middleRange(lngs, OUTLYING_SHARE);
  const height = toWorld({ lat: south, lng: 0 }).y - toWorld({ lat: north, lng: 0 }).y;
  return {
    code,
    name,
    otherNames,
    kind: "country",
    population: Math.ceil(RANKING_SHARE * towns.reduce((sum, town) => sum + town.population, 0)),
    surroundings: { area: null, country: name, codes: "" },
    lat: (south + north) / 2,
    lng: wrapLng(towns[0].lng + (west + east) / 2),
    zoom: Math.min(
      CLOSEST_ZOOM,
      Math.floor(-Math.log2(Math.max(height, (east - west) / 360)) + 0.5),
    ),
  };
}
