import { t } from "../i18n";

export const PLANT_PARTS = {
  fruit: () => t("Ripe fruit"),
  nuts: () => t("Nuts"),
  seeds: () => t("Seeds"),
  pods: () => t("Pods"),
  podPulp: () => t("Pulp of ripe pods"),
  leaves: () => t("Leaves"),
  youngLeaves: () => t("Young leaves"),
  shoots: () => t("Young shoots"),
  stalks: () => t("Stalks"),
  needles: () => t("Young needles"),
  pads: () => t("Young pads"),
  flowers: () => t("Flowers"),
  petals: () => t("Petals"),
  buds: () => t("Flower buds"),
  roots: () => t("Roots"),
  tubers: () => t("Tubers"),
  bulbs: () => t("Bulbs"),
  sap: () => t("Sap"),
  mushroom: () => t("Young, fresh mushrooms"),
} satisfies Record<string, () => string>;

export type PlantPart = keyof typeof PLANT_PARTS;
