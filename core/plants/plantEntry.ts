import type { Language } from "../i18n";
import type { SnackType } from "../snacks";
import type { Caution } from "./cautions";
import type { PlantPart } from "./plantParts";

/**
 * A plant as the files in entries/ write it. Each language gives the name to show and then, after
 * commas, everyday synonyms. A name that people use for several plants is given to all of them.
 */
export interface PlantEntry extends Record<Language, string> {
  /**
   * The botanical name, without a hybrid's ×, and then others that count as it. The first makes
   * the id, so it never changes. "Genus *" also stands for every species that is not listed, which
   * an edible entry may do only when the genus has no poisonous member.
   */
  latin: string;
  parts?: PlantPart[];
  /** In the northern hemisphere. */
  months?: [first: number, last: number];
  cautions?: Caution[];
  /** The ids of the poisonous plants that are taken for it. */
  lookAlikes?: string[];
  /**
   * What it is in a town's list of trees. Only a crop becomes a spot: an ornamental one is grown
   * for show, and the rest, such as limes and oaks, would bury the fruit.
   */
  inInventories?: "crop" | "ornamental";
}

export type PlantEntries = Partial<Record<SnackType, PlantEntry[]>>;
