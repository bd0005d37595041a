import { SNACK_TYPES, type SnackType } from "../snacks";
import { genusIdOf } from "./catalogue";

/** The plants, or whole genera, that are drawn as themselves and not as their snack type. */
const PLANT_GLYPHS = {
  almond: ["prunus-dulcis"],
  avocado: ["persea"],
  chestnut: ["castanea"],
  cornel: ["cornus-mas"],
  currant: ["ribes"],
  garlic: ["allium"],
  grape: ["vitis"],
  hawthorn: ["crataegus"],
  hazel: ["corylus"],
  lemon: ["citrus-limon", "citrus-aurantiifolia"],
  loquat: ["eriobotrya"],
  mango: ["mangifera"],
  nettle: ["urtica"],
  olive: ["olea"],
  orange: ["citrus"],
  peach: ["prunus-persica", "prunus-armeniaca"],
  persimmon: ["diospyros"],
  pomegranate: ["punica"],
  quince: ["cydonia", "chaenomeles"],
  rosehip: ["rosa"],
  rowan: ["sorbus"],
  serviceberry: ["amelanchier"],
  strawberry: ["fragaria"],
  walnut: ["juglans", "carya"],
};

export type PlantGlyph = keyof typeof PLANT_GLYPHS | "poisonous";
/** Each has a drawing in assets/glyphs. */
export type Glyph = SnackType | PlantGlyph;

export const GLYPHS = [...SNACK_TYPES, ...Object.keys(PLANT_GLYPHS), "poisonous"] as Glyph[];

const GLYPHS_BY_ID = new Map(
  Object.entries(PLANT_GLYPHS).flatMap(([glyph, ids]) => ids.map((id) => [id, glyph as Glyph])),
);

/** A spot, a harvest, or just a snack type. */
export interface GlyphSubject {
  snackType: SnackType;
  plantId?: string | null;
  isPoisonous?: boolean;
}

export function glyphOf({ snackType, plantId, isPoisonous }: GlyphSubject): Glyph {
  if (isPoisonous) return "poisonous";
  if (!plantId) return snackType;
  return GLYPHS_BY_ID.get(plantId) ?? GLYPHS_BY_ID.get(genusIdOf(plantId)) ?? snackType;
}
