import { t } from "../i18n";
import { lookAlikesOf, plantLabel, type Plant } from "./catalogue";
import { CAUTIONS, LETHAL_CAUTIONS } from "./cautions";
import { plantsNamed } from "./plantNames";
import { PLANT_PARTS } from "./plantParts";
import { plantOfSpot, type PlantFields } from "./spotPlant";

/** What the catalogue says of a plant, in the reader's language, for the app and the share page. */
export interface PlantAdvice {
  name: string;
  botanicalName: string;
  parts: string[];
  cautions: string[];
  lookAlikesHeading: string;
  lookAlikes: { name: string; botanicalName: string; canKill: boolean }[];
}

/** Goes wherever the catalogue's advice is shown. */
export function adviceOrigin(): string {
  return t(
    "These plant notes are model-labelled: written by an AI model, and not checked by a botanist. A missing warning proves nothing.",
  );
}

export function plantAdvice(plant: Plant): PlantAdvice {
  return {
    name: plantLabel(plant),
    botanicalName: plant.botanicalName,
    parts: plant.parts.map((part) => PLANT_PARTS[part]()),
    cautions: plant.cautions.map((caution) => CAUTIONS[caution]()),
    lookAlikesHeading: plant.isPoisonous ? t("Mistaken for") : t("Poisonous look-alikes"),
    lookAlikes: lookAlikesOf(plant).map((other) => ({
      name: plantLabel(other),
      botanicalName: other.botanicalName,
      canKill: other.cautions.some((caution) => LETHAL_CAUTIONS.includes(caution)),
    })),
  };
}

/** For a spot that names a poisonous plant, or whose free text may mean one, as "Kastanie" may. */
export function poisonWarning(spot: PlantFields & { isPoisonous?: boolean }): string | undefined {
  const plant = plantOfSpot(spot);
  if (spot.isPoisonous || plant?.isPoisonous)
    return t(
      "Poisonous. Do not eat it. If anyone has, call a poison centre or the emergency number now.",
    );
  const namesake = !plant && plantsNamed(spot.plantName ?? "").find((each) => each.isPoisonous);
  if (!namesake) return undefined;
  return t("This name is also used for a poisonous plant: {plant}.", {
    plant: plantLabel(namesake),
  });
}
