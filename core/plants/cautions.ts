import { t } from "../i18n";

/** Every warning that an entry can give. None of them may call anything safe. */
export const CAUTIONS = {
  // Parts to leave
  pips: () => t("Do not chew or crush the pips: they release cyanide."),
  stones: () => t("Do not eat the kernels in the stones, or the leaves: they release cyanide."),
  notSeeds: () => t("Do not eat the seeds."),
  notSkinOrSeeds: () => t("Do not eat the skin or the seeds."),
  onlyRipe: () => t("Unripe fruit can make you ill. Eat it only fully ripe."),
  restPoisonous: () => t("The rest of the plant is poisonous."),
  leavesPoisonous: () => t("The leaves are poisonous."),
  berriesPoisonous: () => t("The berries are poisonous."),
  notRootsOrSeeds: () => t("Do not eat the roots or the seeds."),

  // Preparing it
  cookFirst: () => t("It can make you ill raw. Cook it well."),
  letSoften: () => t("Let the fruit go soft before eating it."),

  // Who should be wary, and how much
  nutAllergy: () => t("It can cause a severe reaction in people with a nut allergy."),
  mould: () => t("Throw away any that are mouldy."),
  bitterAlmond: () =>
    t("Bitter almonds look the same, and a few can kill a child. Eat none that tastes bitter."),
  mixedGenus: () => t("Some kinds are poisonous. Find out which this is before eating any."),

  // Poisonous plants
  deadly: () => t("Eating even a little can kill."),
  allParts: () => t("All parts are poisonous."),
  yew: () => t("The needles, the bark and the seed inside each red berry can stop the heart."),
  cyanide: () => t("The leaves and seeds release cyanide."),
} satisfies Record<string, () => string>;

export type Caution = keyof typeof CAUTIONS;
