import type { Place } from "@/core/api/places";
import type { FoundPlant } from "@/core/api/plants";
import { foldText } from "@/core/foldText";
import { currentLanguage } from "@/core/i18n";
import { plantsNamed } from "@/core/plants/plantNames";

export type SearchResult = Place | FoundPlant;

const MAX_PLANTS = 3;
const LEADING_PLACES = 3;

/**
 * A plant that grows nearby comes first. So does one named in full in the reader's language or in
 * Latin, unless a place has that very name. Other plants follow the best places.
 */
export function orderResults(text: string, places: Place[], found: FoundPlant[]): SearchResult[] {
  const isPlaceName = places.length > 0 && foldText(places[0].name) === foldText(text);
  const namedIds = isPlaceName
    ? []
    : plantsNamed(text, [currentLanguage(), "latin"]).map(({ id }) => id);
  const plants = found.slice(0, MAX_PLANTS);
  const leading = plants.filter(({ id, growsNearby }) => growsNearby || namedIds.includes(id));
  return [
    ...leading,
    ...places.slice(0, LEADING_PLACES),
    ...plants.filter((plant) => !leading.includes(plant)),
    ...places.slice(LEADING_PLACES),
  ];
}
