import { randomUUID } from "node:crypto";
import type { NewSpot } from "@/core/api/spots";
import type { LatLng } from "@/core/geo";
import { MONTHS, usualSeason } from "@/core/seasons";
import { YIELDS, type SnackType } from "@/core/snacks";
import type { Dice } from "./town/Dice";

interface SamplePlant {
  snackType: SnackType;
  description: string;
  plantName?: string;
  /** In place of the usual season of its type. */
  months?: number[];
}

// Between them, something is ripe in every month.
const PLANTS: SamplePlant[] = [
  {
    snackType: "plum",
    description: "Three old trees along the path. Sweet, dark fruit, easy to reach.",
  },
  { snackType: "apple", description: "Sharp cookers on a low, spreading tree." },
  {
    snackType: "apple",
    description: "Small and sour, and they hang on through the frost.",
    plantName: "Crab apple",
    months: [10, 11, 12, 1],
  },
  { snackType: "pear", description: "Tall tree, so bring a picker or wait for windfalls." },
  { snackType: "cherry", description: "Get here before the starlings do." },
  { snackType: "fig", description: "Leans over the pavement from a warm wall." },
  { snackType: "blackberry", description: "Sunny hedge with plenty at shoulder height." },
  { snackType: "raspberry", description: "A patch of wild canes at the edge of the trees." },
  { snackType: "blueberry", description: "Low bushes on the bank. Slow picking, but worth it." },
  { snackType: "mulberry", description: "Look for the stained paving." },
  {
    snackType: "elderberry",
    description: "Flowers in early summer. Cook the berries before eating.",
  },
  {
    snackType: "nut",
    description: "Nuts drop onto the grass after a windy night.",
    plantName: "Walnut",
  },
  {
    snackType: "herb",
    description: "A big bush in the public bed.",
    plantName: "Rosemary",
    months: MONTHS,
  },
  {
    snackType: "herb",
    description: "Young tops for soup. Bring gloves.",
    plantName: "Nettle",
    months: [3, 4, 5],
  },
  {
    snackType: "mushroom",
    description: "On the fallen beech after rain.",
    plantName: "Oyster mushroom",
    months: [11, 12, 1, 2],
  },
  {
    snackType: "other",
    description: "Softest after the first frost.",
    plantName: "Rose hip",
    months: [10, 11, 12, 1],
  },
];

export function sampleSpot(position: LatLng, dice: Dice): NewSpot {
  const { snackType, description, plantName, months } = dice.pick(PLANTS);
  return {
    id: randomUUID(),
    ...position,
    snackType,
    plantName,
    description: `${description} (Sample spot)`,
    yield: dice.pick([...YIELDS]),
    seasonMonths: months ?? usualSeason(snackType, position.lat),
    visibility: "public",
  };
}
