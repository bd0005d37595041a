import { foldText } from "../foldText";
import type { SnackType } from "../snacks";
import { plantById, plantIdsUnder, type Plant } from "./catalogue";
import { plantOfBotanicalName, plantsNamed } from "./plantNames";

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

/** The plant whose advice a spot shows. A poisonous one named in free text outweighs the choice. */
export function plantOfSpot({ plantId, plantName }: PlantFields): Plant | undefined {
  const chosen = plantById(plantId);
  if (chosen?.isPoisonous || !plantName) return chosen;
  return poisonousPlantNamed(plantName) ?? chosen;
}

export function namesPoisonousPlant(spot: PlantFields): boolean {
  return plantOfSpot(spot)?.isPoisonous ?? false;
}

/** A plant has one type, but a genus such as Prunus may stand under that of any of its species. */
export function plantFitsType(plant: Plant, snackType: SnackType): boolean {
  return plantIdsUnder(plant.id).some((id) => plantById(id)?.snackType === snackType);
}
