import { currentLanguage, LANGUAGES, type Language } from "../i18n";
import { monthsFrom } from "../seasons";
import type { SnackType } from "../snacks";
import type { Caution } from "./cautions";
import { BERRIES } from "./entries/berries";
import { GREENS } from "./entries/greens";
import { HERBS } from "./entries/herbs";
import { MUSHROOMS } from "./entries/mushrooms";
import { NUTS } from "./entries/nuts";
import { ORCHARD_FRUIT } from "./entries/orchardFruit";
import { POISONOUS_PLANTS } from "./entries/poisonousPlants";
import { WARM_FRUIT } from "./entries/warmFruit";
import type { PlantEntries, PlantEntry } from "./plantEntry";
import type { PlantPart } from "./plantParts";

/** A species or a genus. */
export interface Plant extends Pick<PlantEntry, "inInventories"> {
  /** The botanical name as a slug, such as "juglans-regia". */
  id: string;
  botanicalName: string;
  botanicalSynonyms: string[];
  isGenus: boolean;
  takesUnlistedSpecies: boolean;
  /** The name to show, and then its synonyms. */
  names: Record<Language, string[]>;
  snackType: SnackType;
  isPoisonous: boolean;
  parts: PlantPart[];
  northernMonths: number[];
  cautions: Caution[];
  lookAlikeIds: string[];
}

function toPlant(entry: PlantEntry, snackType: SnackType, isPoisonous: boolean): Plant {
  const [botanicalName, ...botanicalSynonyms] = entry.latin.replace(" *", "").split(", ");
  const names = LANGUAGES.map((language) => [language, entry[language].split(", ")]);
  return {
    id: botanicalName.toLowerCase().replace(" ", "-"),
    botanicalName,
    botanicalSynonyms,
    isGenus: !botanicalName.includes(" "),
    takesUnlistedSpecies: entry.latin.includes("*"),
    names: Object.fromEntries(names) as Plant["names"],
    snackType,
    isPoisonous,
    parts: entry.parts ?? [],
    northernMonths: entry.months ? monthsFrom(...entry.months) : [],
    cautions: entry.cautions ?? [],
    lookAlikeIds: entry.lookAlikes ?? [],
    inInventories: entry.inInventories,
  };
}

function toPlants(files: PlantEntries[], { isPoisonous }: Pick<Plant, "isPoisonous">): Plant[] {
  return files
    .flatMap((file) => Object.entries(file) as [SnackType, PlantEntry[]][])
    .flatMap(([type, entries]) => entries.map((entry) => toPlant(entry, type, isPoisonous)));
}

const EDIBLE_FILES = [ORCHARD_FRUIT, NUTS, BERRIES, GREENS, WARM_FRUIT, HERBS, MUSHROOMS];

/** Within a file, the plants that more people look for come first. */
export const PLANTS: readonly Plant[] = [
  ...toPlants(EDIBLE_FILES, { isPoisonous: false }),
  ...toPlants([POISONOUS_PLANTS], { isPoisonous: true }),
];

const PLANTS_BY_ID = new Map(PLANTS.map((plant) => [plant.id, plant]));

export function plantById(id: string | null | undefined): Plant | undefined {
  return id ? PLANTS_BY_ID.get(id) : undefined;
}

/** In the reader's language. */
export function plantLabel(plant: Plant): string {
  return plant.names[currentLanguage()][0];
}

export function genusIdOf(plantId: string): string {
  return plantId.split("-")[0];
}

/** Whether a spot's plant passes a filter by `filterId`: a genus includes its species. */
export function isPlantUnder(plantId: string | null | undefined, filterId: string): boolean {
  return !!plantId && (plantId === filterId || genusIdOf(plantId) === filterId);
}

/** The ids that a filter by `filterId` lets through. None for an id that is not listed. */
export function plantIdsUnder(filterId: string): string[] {
  if (!PLANTS_BY_ID.has(filterId)) return [];
  return PLANTS.map(({ id }) => id).filter((id) => isPlantUnder(id, filterId));
}

/** The poisonous plants that are taken for an edible one, or the other way round. */
export function lookAlikesOf(plant: Plant): Plant[] {
  return plant.isPoisonous
    ? PLANTS.filter(({ lookAlikeIds }) => lookAlikeIds.includes(plant.id))
    : plant.lookAlikeIds.flatMap((id) => plantById(id) ?? []);
}
