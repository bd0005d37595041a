import type { Plant } from "@/core/plants/catalogue";
import { plantsNamed, searchPlants } from "@/core/plants/plantNames";

const MAX_SUGGESTIONS = 5;
/** Enough of "Brombeerhecke" to find the blackberry, and too much of "Bench" to find anything. */
const STEM_LENGTH = 5;

/** The plants that a search finds or, before one, that an unknown name hints at. */
export function suggestedPlants(unknownName: string, search: string): Plant[] {
  const words = unknownName.split(/[^\p{L}]+/u);
  const stems = words.filter((word) => word.length >= STEM_LENGTH);
  const plants = search.trim()
    ? searchPlants(search)
    : [
        ...[unknownName, ...words].flatMap((name) => plantsNamed(name)),
        ...stems.flatMap((word) => searchPlants(word.slice(0, STEM_LENGTH))),
      ];
  return [...new Set(plants)].slice(0, MAX_SUGGESTIONS);
}
