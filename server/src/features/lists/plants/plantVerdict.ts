import { foldText } from "@/core/foldText";
import { PLANTS, type Plant } from "@/core/plants/catalogue";
import { plantOfBotanicalName } from "@/core/plants/plantNames";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import type { BotanicalName } from "./botanicalName";
import {
  FRUITLESS_CULTIVARS,
  FRUITLESS_WORDS,
  LOOK_ALIKE_NAMES,
  SHOWY_OR_BITTER_WORDS,
} from "./unfitPlants";

/** What an imported spot says of its plant. The name is the English one. */
export type EdiblePlant = Pick<Plant, "id" | "snackType" | "northernMonths"> & { name: string };

/** Fruit and nuts, or also the limes, oaks and herbs that would bury them in a town's inventory. */
export type PlantChoice = "crops" | "all edible";

export type PlantVerdict = EdiblePlant | "poisonous" | "ornamental" | "vague" | "unlisted";

const SOME_PLUM: EdiblePlant = {
  id: "prunus",
  name: "Plum",
  snackType: "plum",
  northernMonths: [7, 8, 9],
};
const SOME_CHERRY: EdiblePlant = {
  id: "prunus",
  name: "Cherry",
  snackType: "cherry",
  northernMonths: [6, 7],
};
const PLUM_WORDS =
  /plum|damson|gage\b|pflaume|zwetsch|mirabell|prunier|pruim|ciruelo|ameix|susino|plommon/;
const CHERRY_WORDS = /cherry|kirsch|weichsel|[cm]erisier|kers\b|cerezo|cerej|ciliegio|korsbar/;

/** Towns plant the species of these that the catalogue does not list for their blossom. */
const SHOWY_GENERA = ["prunus", "cerasus", "padus", "pyrus"];

export const LISTED_GENERA = PLANTS.flatMap((plant) =>
  [plant.botanicalName, ...plant.botanicalSynonyms].map((name) => foldText(name).split(" ")[0]),
);

export function listedPlant({ words, cultivar, remark }: BotanicalName): Plant | undefined {
  const lowerRanks = words.length > 1 ? foldText(`${cultivar} ${remark}`).split(" ") : [];
  return plantOfBotanicalName([...words, ...lowerRanks]);
}

function listedVerdict(name: BotanicalName, choice: PlantChoice): PlantVerdict {
  const [genus, species] = name.words;
  const plant = listedPlant(name);
  if (plant?.isPoisonous) return "poisonous";
  if (SHOWY_GENERA.includes(genus) && (!plant || (species && plant.isGenus))) return "ornamental";
  if (plant?.inInventories === "ornamental") return "ornamental";
  if (!plant || (choice === "crops" && !plant.inInventories)) return "unlisted";
  const { id, snackType, northernMonths, names } = plant;
  return { id, snackType, northernMonths, name: names.en[0] };
}

/** The botanical name decides. A common name can only rule a plant out, or sort a bare Prunus. */
export function judgePlant(
  name: BotanicalName,
  commonNames: string[],
  choice: PlantChoice,
): PlantVerdict {
  const { words, cultivar, remark } = name;
  const [genus, species] = words;
  const verdict = listedVerdict(name, choice);
  const isBarePrunus = genus === "prunus" && !species;
  if (typeof verdict === "string" && !isBarePrunus) return verdict;

  const otherWords = foldText([...words.slice(1), cultivar, remark, ...commonNames].join(" "));
  const isCalledPoisonous = commonNames.some((plantName) => namesPoisonousPlant({ plantName }));
  if (isCalledPoisonous || LOOK_ALIKE_NAMES.test(otherWords)) return "poisonous";
  if (FRUITLESS_WORDS.test(otherWords) || FRUITLESS_CULTIVARS[genus]?.test(otherWords))
    return "ornamental";
  const isBarePyrus = genus === "pyrus" && !species;
  if ((isBarePrunus || isBarePyrus) && SHOWY_OR_BITTER_WORDS.test(otherWords)) return "ornamental";
  if (!isBarePrunus) return verdict;
  // In this order, since a cherry plum is a plum.
  if (PLUM_WORDS.test(otherWords)) return SOME_PLUM;
  return CHERRY_WORDS.test(otherWords) ? SOME_CHERRY : "vague";
}
