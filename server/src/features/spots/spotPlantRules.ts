import { fieldRefusal } from "@/core/api/errors";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { genusIdOf, plantById } from "@/core/plants/catalogue";
import { plantsNamed } from "@/core/plants/plantNames";
import {
  plantFitsType,
  plantMeantBy,
  snackTypeFor,
  type PlantFields,
} from "@/core/plants/spotPlant";

type Named = PlantFields & Pick<Spot, "snackType">;

/** For a caller that sends only a name. A poisonous one marks its spot for just as long as it stands. */
function plantByName({ plantName, snackType }: Named): Partial<Named> {
  const plant = plantMeantBy(plantName ?? "", snackType);
  return plant && !plant.isPoisonous ? { plantId: plant.id } : {};
}

/**
 * What else must change so that a new or edited spot's plant, name and type agree. A newly chosen
 * plant sets the type and takes the last plant's name away. An earlier one is dropped when the type
 * or name changes to something that it is not.
 */
export function plantConsequences(spot: Named, before?: Named): Partial<Named> {
  const { plantId, plantName, snackType } = spot;
  if (!before && plantId === undefined) return plantByName(spot);
  if (!plantId) return {};
  const plant = plantById(plantId);
  if (!plant) throw fieldRefusal("plantId", t("That plant is not in the catalogue."));
  const namedIds = plantsNamed(plantName ?? "").map(({ id }) => id);
  if (plantId !== before?.plantId) {
    const isNameStale =
      before?.plantId && namedIds.includes(before.plantId) && !namedIds.includes(plantId);
    return { snackType: snackTypeFor(plant, snackType), ...(isNameStale && { plantName: null }) };
  }

  const isOtherType =
    snackType !== before.snackType && !plant.isPoisonous && !plantFitsType(plant, snackType);
  const isOtherGenus =
    plantName !== before.plantName &&
    namedIds.length > 0 &&
    !namedIds.map(genusIdOf).includes(genusIdOf(plantId));
  return isOtherType || isOtherGenus ? { plantId: null } : {};
}
