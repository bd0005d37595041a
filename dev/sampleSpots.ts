import { randomUUID } from "node:crypto";
import type { NewSpot } from "@/core/api/spots";
import type { LatLng } from "@/core/geo";
import { PICKING_ACCESSES } from "@/core/pickingAccess";
import { plantById } from "@/core/plants/catalogue";
import { seasonAtLatitude } from "@/core/seasons";
import { YIELDS } from "@/core/snacks";
import type { Dice } from "./town/Dice";

// Between them, something is ripe in every month.
const DESCRIPTIONS = {
  "prunus-domestica": "Three old trees along the path. Sweet, dark fruit, easy to reach.",
  "malus-domestica": "Sharp cookers on a low, spreading tree.",
  "malus-sylvestris": "Small and sour, and they hang on through the frost.",
  "pyrus-communis": "Tall tree, so bring a picker or wait for windfalls.",
  "prunus-avium": "Get here before the starlings do.",
  "ficus-carica": "Leans over the pavement from a warm wall.",
  "rubus-fruticosus": "Sunny hedge with plenty at shoulder height.",
  "rubus-idaeus": "A patch of wild canes at the edge of the trees.",
  "vaccinium-myrtillus": "Low bushes on the bank. Slow picking, but worth it.",
  morus: "Look for the stained paving.",
  "sambucus-nigra": "Flowers in early summer, and berries behind the bench later.",
  "juglans-regia": "Nuts drop onto the grass after a windy night.",
  "corylus-avellana": "Shake a branch, and beat the squirrels to it.",
  "castanea-sativa": "Open the husks with your boots.",
  "salvia-rosmarinus": "A big bush in the public bed.",
  "urtica-dioica": "Young tops for soup. Bring gloves.",
  "allium-ursinum": "Carpets the damp ground under the beeches.",
  pleurotus: "On the fallen beech after rain.",
  "rosa-canina": "The hips are softest after the first frost.",
  "cydonia-oblonga": "You will smell them before you see them.",
  amelanchier: "A row of five that nobody seems to notice.",
  "aesculus-hippocastanum": "Pinned as a warning: people take these for sweet chestnuts.",
};

function seasonOf(plantId: string, { lat }: LatLng): number[] {
  return seasonAtLatitude(plantById(plantId)!.northernMonths, lat);
}

/** Given a `month`, its plant is one that is then in season. */
export function sampleSpot(position: LatLng, dice: Dice, month?: number): NewSpot {
  const [plantId, description] = dice.pick(
    Object.entries(DESCRIPTIONS).filter(([id]) => !month || seasonOf(id, position).includes(month)),
  );
  const { snackType } = plantById(plantId)!;
  return {
    id: randomUUID(),
    ...position,
    snackType,
    plantId,
    description: `${description} (Sample spot)`,
    yield: dice.pick([...YIELDS]),
    access: dice.pick(["public", "public", ...PICKING_ACCESSES]),
    seasonMonths: seasonOf(plantId, position),
    visibility: "public",
  };
}
