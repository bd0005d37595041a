import { z } from "zod";
import { foldText } from "@/core/foldText";
import { genusIdOf, plantById, type Plant } from "@/core/plants/catalogue";
import { plantNamed, plantOfBotanicalName, plantsNamed } from "@/core/plants/plantNames";
import { parseBotanicalName } from "./botanicalName";

const MAX_PLANTS_IN_A_ROW = 30;
const BETWEEN_NAMES = /[,;/+&|\n]| (?:and|und|et|y|e) /i;
const BRACKETED = /[([]([^()[\]]+)[)\]]/;
const nameList = z.array(z.string().trim());

function kindOf({ id, snackType }: Plant): string {
  return `${genusIdOf(id)} ${snackType}`;
}

/** Only a listed species or a bare genus, since "Rosa Parks Garden" is no rose. */
function plantInLatin(text: string): Plant | undefined {
  const { words } = parseBotanicalName(text);
  const isListed = plantsNamed(words.slice(0, 2).join(" "), ["latin"]).length > 0;
  return isListed ? plantOfBotanicalName(words) : undefined;
}

/** "Cherry" is the sweet one or the sour one, and either way a cherry. */
function genusNamed(text: string): Plant | undefined {
  const plants = plantsNamed(text);
  const areAlike =
    new Set(plants.map(kindOf)).size === 1 && !plants.some((each) => each.isPoisonous);
  return areAlike ? plantById(genusIdOf(plants[0].id)) : undefined;
}

/** As an index has it: "Cherry, sour". */
function inverted(text: string): string {
  return text.split(",").reverse().join(" ");
}

/** The one plant that a title means: "Figueira", "Malus domestica 'Boskoop'" or "Fig (Ficus carica)". */
export function plantWrittenAs(text: string): Plant | undefined {
  return (
    plantNamed(text) ??
    genusNamed(text) ??
    plantNamed(inverted(text)) ??
    plantInLatin(text) ??
    plantInLatin(BRACKETED.exec(text)?.[1] ?? "")
  );
}

/** Also true of a name that several plants share. */
export function namesAPlant(text: string): boolean {
  return plantsNamed(text).length > 0 || !!plantWrittenAs(text);
}

function jsonList(cell: string): string[] | undefined {
  try {
    return cell.startsWith("[") ? nameList.parse(JSON.parse(cell)) : undefined;
  } catch {
    return undefined;
  }
}

/** Inventories also write one plant as "Nussbaum, Walnuss", and a poisonous one as "Kirsche, Kirschlorbeer". */
function areSeveralPlants(names: string[], isLatin: boolean): boolean {
  const kinds = names.map((name) => {
    const plants = isLatin ? [plantInLatin(name)] : [plantWrittenAs(name), ...plantsNamed(name)];
    const plant = plants.find((each) => each && !each.isPoisonous);
    return plant && kindOf(plant);
  });
  const folded = names.map(foldText);
  return (
    new Set(kinds.filter(Boolean)).size === names.length &&
    folded.every((name) => folded.filter((other) => other.includes(name)).length === 1)
  );
}

/** The names in a cell such as `["Apple", "Pear"]` or "Apfel und Birne". Anything else is one name. */
export function namesInCell(cell: string, isLatin: boolean): string[] {
  const listed = jsonList(cell)?.filter(Boolean);
  const names =
    listed ??
    cell
      .split(BETWEEN_NAMES)
      .map((name) => name.trim())
      .filter(Boolean);
  if (names.length > MAX_PLANTS_IN_A_ROW) return [cell];
  if (listed) return listed.length > 0 ? listed : [""];
  return names.length > 1 && areSeveralPlants(names, isLatin) ? names : [cell];
}
