import { foldedSpellings, foldText } from "../foldText";
import { currentLanguage, LANGUAGES, type Language } from "../i18n";
import { isPlantUnder, PLANTS, type Plant } from "./catalogue";

interface Naming {
  plant: Plant;
  language: Language | "latin";
  isSynonym: boolean;
}

const NAMING_LANGUAGES = [...LANGUAGES, "latin"] as const;
const PLURALS = [
  [/s$/, ""],
  [/es$/, ""],
  [/ies$/, "y"],
  [/en$/, "e"],
  [/nusse$/, "nuss"],
] as const;

let namings: Map<string, Naming[]> | undefined;

function foldName(text: string): string {
  return foldText(text).replace(" x ", " ");
}

/** By folded name. Made on first use, which keeps it out of the app's start. */
function allNamings(): Map<string, Naming[]> {
  if (namings) return namings;
  namings = new Map();
  for (const plant of PLANTS) {
    const names = { ...plant.names, latin: [plant.botanicalName, ...plant.botanicalSynonyms] };
    for (const language of NAMING_LANGUAGES) {
      for (const [place, name] of names[language].entries()) {
        const naming = { plant, language, isSynonym: place > 0 };
        for (const key of foldedSpellings(name)) {
          namings.set(key, [...(namings.get(key) ?? []), naming]);
        }
      }
    }
  }
  return namings;
}

function listedInLatin(foldedName: string): Plant | undefined {
  return allNamings()
    .get(foldedName)
    ?.find(({ language }) => language === "latin")?.plant;
}

/**
 * `words` are folded: the genus, then any species and lower ranks. The most exact listed name wins,
 * and an unlisted species counts as its genus only where the genus's entry allows it.
 */
export function plantOfBotanicalName([genus, species, ...lowerRanks]: string[]): Plant | undefined {
  const wholeGenus = listedInLatin(genus);
  if (!species) return wholeGenus;
  const names = [...lowerRanks.map((rank) => `${genus} ${species} ${rank}`), `${genus} ${species}`];
  const listed = names.map(listedInLatin).find(Boolean);
  return listed ?? (wholeGenus?.takesUnlistedSpecies ? wholeGenus : undefined);
}

/** Every plant that the whole text is a name of. "Kastanie" gives several. */
export function plantsNamed(
  text: string,
  languages: readonly Naming["language"][] = NAMING_LANGUAGES,
): Plant[] {
  const key = foldName(text);
  const found = [key, foldName(text.replaceAll("-", "")), key.replaceAll(" ", "")]
    .flatMap((each) => [each, ...PLURALS.map(([ending, stem]) => each.replace(ending, stem))])
    .map((each) => allNamings().get(each))
    .find(Boolean);
  const spoken = found?.filter(({ language }) => languages.includes(language));
  return [...new Set(spoken?.map(({ plant }) => plant))];
}

/** The plant that the whole text names beyond doubt. A name of a genus and its species is the genus. */
export function plantNamed(text: string): Plant | undefined {
  const plants = plantsNamed(text);
  return plants.find((plant) =>
    plants.every(
      (each) => isPlantUnder(each.id, plant.id) && each.isPoisonous === plant.isPoisonous,
    ),
  );
}

/** Lower is better: the whole name, its start, the start of a later word, or inside a word. */
function closeness(name: string, query: string): number | undefined {
  if (name.startsWith(query)) return name === query ? 0 : 1;
  if (name.includes(` ${query}`)) return 2;
  // German joins its words, so "Kirsche" has to find "Kornelkirsche".
  return query.length > 3 && name.endsWith(query) ? 3 : undefined;
}

/** The plants with a name that starts with the text, in any language, best first. */
export function searchPlants(text: string): Plant[] {
  const query = foldName(text);
  if (!query) return [];
  const readers = currentLanguage();
  const ranks = new Map(plantsNamed(text).map((plant) => [plant, 10]));
  for (const [name, namesakes] of allNamings()) {
    const close = closeness(name, query);
    if (close === undefined) continue;
    for (const { plant, language, isSynonym } of namesakes) {
      // A whole foreign name beats the start of one in the reader's language, and no part does.
      const foreignness = language === readers ? 0 : close === 0 ? 2 : 12;
      const rank = close * 4 + foreignness + Number(isSynonym);
      ranks.set(plant, Math.min(rank, ranks.get(plant) ?? Infinity));
    }
  }
  if (ranks.size === 0) return [plantOfBotanicalName(query.split(" ")) ?? []].flat();
  return PLANTS.filter((plant) => ranks.has(plant)).sort((a, b) => ranks.get(a)! - ranks.get(b)!);
}
