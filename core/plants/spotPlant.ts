import { foldText } from "../foldText";
import type { SnackType } from "../snacks";
import { plantById, plantIdsUnder, plantLabel, type Plant } from "./catalogue";
import { plantNamed, plantOfBotanicalName, plantsNamed } from "./plantNames";

/** How a spot says what grows there: a plant from the catalogue, free text, both or neither. */
export interface PlantFields {
  plantId?: string | null;
  plantName?: string | null;
}

/** A name that an edible plant shares, such as "Kastanie", names no poisonous one. */
function poisonousPlantNamed(text: string): Plant | undefined {
  const words = foldText(text).split(" ");
  const named = plantsNamed(text);
  const plants = named.length === 0 && words.length === 2 ? [plantOfBotanicalName(words)] : named;
  return plants.every((plant) => plant?.isPoisonous) ? plants[0] : undefined;
}

const NAMES_REMEMBERED = 5000;
const poisonousByName = new Map<string, Plant | undefined>();

/** Every spot in every answer is asked about, and they share few names. */
function rememberedPoisonousPlant(text: string): Plant | undefined {
  if (poisonousByName.size > NAMES_REMEMBERED) poisonousByName.clear();
  if (!poisonousByName.has(text)) poisonousByName.set(text, poisonousPlantNamed(text));
  return poisonousByName.get(text);
}

/** The plant whose advice a spot shows. A poisonous one named in free text outweighs the choice. */
export function plantOfSpot({ plantId, plantName }: PlantFields): Plant | undefined {
  const chosen = plantById(plantId);
  if (chosen?.isPoisonous || !plantName) return chosen;
  return rememberedPoisonousPlant(plantName) ?? chosen;
}

export function namesPoisonousPlant(spot: PlantFields): boolean {
  return plantOfSpot(spot)?.isPoisonous ?? false;
}

/** A plant has one type, but a genus such as Prunus may stand under that of any of its species. */
export function plantFitsType(plant: Plant, snackType: SnackType): boolean {
  return plantIdsUnder(plant.id).some((id) => plantById(id)?.snackType === snackType);
}

export function snackTypeFor(plant: Plant, wanted: SnackType | undefined): SnackType {
  return wanted && plantFitsType(plant, wanted) ? wanted : plant.snackType;
}

/** The plant that free text means beyond doubt. A type that is at odds with it is a doubt. */
export function plantMeantBy(text: string, snackType: SnackType = "other"): Plant | undefined {
  const plant = plantNamed(text);
  const agrees =
    plant && (plant.isPoisonous || snackType === "other" || plantFitsType(plant, snackType));
  return agrees ? plant : undefined;
}

/** A name from the catalogue is shown in the reader's language, and an author's own as written. */
export function shownPlantName(spot: PlantFields & { snackType: SnackType }): string | undefined {
  const { plantName, snackType } = spot;
  const plant = plantById(spot.plantId);
  const isListedName = plant && Object.values(plant.names).some(([shown]) => shown === plantName);
  // An import calls a Prunus of unknown species by its type, in English.
  const isTypeName = plant?.id === "prunus" && plantName?.toLowerCase() === snackType;
  if (plantName && !isListedName && !isTypeName) return plantName;
  // "Plum" says more than "Cherry or plum".
  const isTypeMoreExact = plant?.isGenus && snackType !== plant.snackType && snackType !== "other";
  return plant && (plant.isPoisonous || !isTypeMoreExact) ? plantLabel(plant) : undefined;
}
