import { foldText } from "@/core/foldText";
import { monthsFrom } from "@/core/seasons";
import type { SnackType } from "@/core/snacks";
import type { BotanicalName } from "./botanicalName";
import { EDIBLE_PLANTS } from "./ediblePlants";
import {
  FRUITLESS_CULTIVARS,
  FRUITLESS_WORDS,
  LOOK_ALIKE_NAMES,
  ORNAMENTAL_PLANTS,
  POISONOUS_PLANTS,
  SHOWY_OR_BITTER_WORDS,
} from "./unfitPlants";

export interface EdiblePlant {
  name: string;
  snackType: SnackType;
  northernMonths: number[];
  caution?: string;
}

export type PlantVerdict = EdiblePlant | "poisonous" | "ornamental" | "vague" | "unlisted";

const SOME_PLUM: EdiblePlant = { name: "Plum", snackType: "plum", northernMonths: [7, 8, 9] };
const SOME_CHERRY: EdiblePlant = { name: "Cherry", snackType: "cherry", northernMonths: [6, 7] };
const PLUM_WORDS =
  /plum|damson|gage\b|pflaume|zwetsch|mirabell|prunier|pruim|ciruelo|ameix|susino|plommon/;
const CHERRY_WORDS = /cherry|kirsch|weichsel|[cm]erisier|kers\b|cerezo|cerej|ciliegio|korsbar/;

const VERDICTS = new Map<string, PlantVerdict>();

function enter(botanicalNames: string, verdict: PlantVerdict): void {
  for (const name of botanicalNames.split(",")) {
    VERDICTS.set(foldText(name) + (name.endsWith("*") ? " *" : ""), verdict);
  }
}

for (const [snackType, rows] of Object.entries(EDIBLE_PLANTS)) {
  for (const [name, botanicalNames, months, caution] of rows) {
    const northernMonths = months ? monthsFrom(...months) : [];
    enter(botanicalNames, { name, snackType: snackType as SnackType, northernMonths, caution });
  }
}
enter(ORNAMENTAL_PLANTS, "ornamental");
enter(POISONOUS_PLANTS, "poisonous");

export const LISTED_GENERA = Array.from(VERDICTS.keys(), (name) => name.split(" ")[0]);

function listedVerdict([genus, species, ...lowerRanks]: string[]): PlantVerdict {
  const names = species
    ? [...lowerRanks.map((rank) => `${genus} ${species} ${rank}`), `${genus} ${species}`]
    : [genus];
  return [...names, `${genus} *`].map((name) => VERDICTS.get(name)).find(Boolean) ?? "unlisted";
}

/** The botanical name decides. A common name can only rule a plant out, or sort a bare Prunus. */
export function judgePlant(
  { words, cultivar, remark }: BotanicalName,
  commonName: string,
): PlantVerdict {
  const [genus, species] = words;
  const verdict = listedVerdict(
    species ? [...words, ...foldText(`${cultivar} ${remark}`).split(" ")] : words,
  );
  const isBarePrunus = genus === "prunus" && !species;
  if (typeof verdict === "string" && !isBarePrunus) return verdict;

  const otherWords = foldText([...words.slice(1), cultivar, remark, commonName].join(" "));
  if (LOOK_ALIKE_NAMES.test(otherWords)) return "poisonous";
  if (FRUITLESS_WORDS.test(otherWords) || FRUITLESS_CULTIVARS[genus]?.test(otherWords))
    return "ornamental";
  const isBarePyrus = genus === "pyrus" && !species;
  if ((isBarePrunus || isBarePyrus) && SHOWY_OR_BITTER_WORDS.test(otherWords)) return "ornamental";
  if (!isBarePrunus) return verdict;
  // In this order, since a cherry plum is a plum.
  if (PLUM_WORDS.test(otherWords)) return SOME_PLUM;
  return CHERRY_WORDS.test(otherWords) ? SOME_CHERRY : "vague";
}
