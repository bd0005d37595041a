import { t, type Words } from "./i18n";
import { shownPlantName, type PlantFields } from "./plants/spotPlant";

export const SNACK_TYPES = [
  "apple",
  "pear",
  "plum",
  "cherry",
  "fig",
  "blackberry",
  "raspberry",
  "blueberry",
  "mulberry",
  "elderberry",
  "nut",
  "herb",
  "mushroom",
  "other",
] as const;
export type SnackType = (typeof SNACK_TYPES)[number];

export const YIELDS = ["small", "medium", "large"] as const;
export type Yield = (typeof YIELDS)[number];

export const yieldLabels = (): Record<Yield, string> => ({
  small: t("Small"),
  medium: t("Medium"),
  large: t("Large"),
});

const SNACK_LABELS: Record<SnackType, Words> = {
  apple: () => t("Apple"),
  pear: () => t("Pear"),
  plum: () => t("Plum"),
  cherry: () => t("Cherry"),
  fig: () => t("Fig"),
  blackberry: () => t("Blackberry"),
  raspberry: () => t("Raspberry"),
  blueberry: () => t("Blueberry"),
  mulberry: () => t("Mulberry"),
  elderberry: () => t("Elderberry"),
  nut: () => t("Nut"),
  herb: () => t("Herb"),
  mushroom: () => t("Mushroom"),
  other: () => t("Other"),
};

export function snackLabel(snackType: SnackType): string {
  return SNACK_LABELS[snackType]();
}

export function yieldPhrase(size: Yield): string {
  return t("{size, select, small {Small yield} medium {Medium yield} other {Large yield}}", {
    size,
  });
}

export function spotTitle(spot: PlantFields & { snackType: SnackType }): string {
  return shownPlantName(spot) ?? snackLabel(spot.snackType);
}

/** For plain text, where no pill or glyph can say so. */
export function markedIfPoisonous(name: string, { isPoisonous }: { isPoisonous: boolean }): string {
  return isPoisonous ? t("Poisonous: {name}", { name }) : name;
}

export function safetyAdvice(snackType: SnackType): string {
  return snackType === "mushroom"
    ? t(
        "Look-alike mushrooms can kill. Eat none that an expert has not identified in person, and check your right to pick.",
      )
    : t("Identify the plant and check your right to pick.");
}
