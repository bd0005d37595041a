import { t } from "../i18n";

/** Every warning that an entry can give. None of them may call anything safe. */
export const CAUTIONS = {
  // Telling it apart
  mixedGenus: () => t("Some kinds are poisonous. Find out which this is before eating any."),
  ornamentalKinds: () => t("Its relatives in gardens can be poisonous."),
  carrotFamily: () =>
    t("Its family holds deadly plants that look much the same. Leave it unless you are an expert."),
  garlicSmell: () =>
    t("Check every leaf: deadly plants grow among it. Smell misleads once it is on your hands."),
  chestnut: () =>
    t(
      "Sweet chestnuts have a pointed tip and a husk of dense, fine spines. Poisonous horse chestnuts are round, in a husk with few spikes or none.",
    ),
  bitterAlmond: () =>
    t("Bitter almonds look the same, and a few can kill a child. Eat none that tastes bitter."),
  bitterNuts: () => t("Some wild kinds release cyanide. Eat none that tastes bitter."),
  bitterSquash: () =>
    t("Ornamental and self-sown kinds can be poisonous, even cooked. Eat none that tastes bitter."),
  sumac: () => t("Do not touch a sumac with white or pale berries: it is poisonous."),
  milkySap: () => t("A stem that bleeds milky sap is a poisonous spurge."),
  puffball: () =>
    t(
      "Cut each one in half. Leave any that is not plain white inside, or shows the outline of a cap.",
    ),
  whiteGills: () => t("One with white gills, or a bag at the foot of its stem, may be deadly."),
  hostTree: () =>
    t("Leave any that grows on yew, laburnum, black locust, eucalyptus or a conifer."),

  // Parts to leave
  pips: () => t("Do not chew or crush the pips: they release cyanide."),
  stones: () => t("Do not eat the kernels in the stones, or the leaves: they release cyanide."),
  apricotKernels: () =>
    t("Do not eat the kernels in the stones: they release cyanide, and a few can kill a child."),
  cyanideSeeds: () => t("Do not eat the seeds: they release cyanide."),
  notSeeds: () => t("Do not eat the seeds."),
  notSkinOrSeeds: () => t("Do not eat the skin or the seeds."),
  notRootsOrSeeds: () => t("Do not eat the roots or the seeds."),
  notBark: () => t("The roots and bark are poisonous."),
  onlyLeaves: () => t("Only the leaves are used, and taken out before eating."),
  onlyRipe: () => t("Unripe fruit can make you ill. Eat it only fully ripe."),
  restPoisonous: () => t("The rest of the plant is poisonous."),
  leavesPoisonous: () => t("The leaves are poisonous."),
  berriesPoisonous: () => t("The berries are poisonous."),
  hardSeeds: () => t("The seeds are hard enough to break a tooth."),
  choking: () => t("Children can choke on the slippery seed."),
  roseHairs: () => t("Strain out the hairs inside the hips: they irritate the throat and gut."),
  safrole: () => t("The roots and bark hold safrole, which may cause cancer."),
  mapleSeeds: () => t("The seeds and seedlings of some maples are poisonous."),
  cashew: () =>
    t("Do not open or roast the nut yourself: the oil in its shell burns skin and lungs."),

  // Preparing it
  cookFirst: () => t("It can make you ill raw. Cook it well."),
  elder: () =>
    t(
      "Raw or unripe berries, and the leaves and stalks, are poisonous. Cook the ripe berries well.",
    ),
  letSoften: () => t("Let the fruit go soft before eating it."),
  cure: () => t("It needs curing in salt or brine."),
  tannins: () => t("The bitter tannins harm the gut and kidneys unless they are soaked out."),
  roastNuts: () => t("The nuts are slightly poisonous raw. Roast them."),
  mould: () => t("Throw away any that are mouldy."),
  freshFlowers: () => t("Use only flowers that have just opened."),
  stings: () => t("It stings until it is cooked or dried. Wear gloves."),
  fiddleheads: () =>
    t(
      "Raw or lightly cooked, it causes food poisoning. Boil it for 15 minutes and discard the water.",
    ),
  morels: () =>
    t(
      "Raw or undercooked morels have killed. Thorough cooking lowers the risk, but does not end it.",
    ),
  whiteInside: () => t("Use it within hours, and only while its gills are white."),
  liverFluke: () => t("Wild plants can carry liver fluke, which washing does not remove. Cook it."),
  cleanWater: () => t("It takes up germs and pollution from the water it grows in."),
  acai: () => t("Raw pulp can carry Chagas disease. Scald the fruit first."),
  nitrates: () => t("On fertilised ground it gathers nitrates, which harm babies most."),

  // Who should be wary, and of how much
  smallAmounts: () => t("Large amounts can make you ill."),
  spiceOnly: () => t("Use it only in small amounts, as a flavouring."),
  upsetsSome: () => t("It makes some people sick."),
  allergy: () => t("Some people are allergic to it."),
  nutAllergy: () => t("It can cause a severe reaction in people with a nut allergy."),
  daisyAllergy: () => t("People who are allergic to ragweed or daisies may react to it."),
  ivyAllergy: () => t("It is related to poison ivy, and its sap or skin gives some people a rash."),
  pregnancy: () => t("Avoid it if you are pregnant or breastfeeding."),
  unripePregnancy: () => t("Avoid the unripe fruit if you are pregnant."),
  notChildren: () => t("Do not give it to children."),
  kidneys: () => t("Avoid it if you have kidney disease."),
  oxalates: () =>
    t("It holds oxalates. Eat little, and none if you have kidney disease or stones."),
  medicines: () => t("It changes how some medicines work. Ask a pharmacist if you take any."),
  heartMedicine: () =>
    t("Ask a doctor first if you take medicine for your heart or blood pressure."),
  bloodThinners: () => t("Ask a doctor first if you take blood thinners."),
  aspirin: () =>
    t("It acts like aspirin. Keep it from children, and from anyone who must avoid aspirin."),
  thujone: () => t("It holds thujone, which causes fits in large amounts. Avoid it in pregnancy."),
  liverAlkaloids: () =>
    t("It can harm the liver. Eat it rarely, never in pregnancy, and keep it from children."),
  annonacin: () => t("It holds a nerve poison that may do harm if eaten often."),
  persimmon: () => t("Unripe fruit, or a great deal at once, can block the stomach."),
  lychee: () =>
    t("It can drop a child’s blood sugar dangerously, above all unripe or on an empty stomach."),
  starFruit: () => t("Even one fruit can kill someone with kidney disease. Many can harm anyone."),
  ginkgo: () =>
    t(
      "The seeds can cause fits even when cooked. Never eat them raw or more than a few, and keep them from children.",
    ),
  headache: () => t("Its scent gives some people a bad headache."),

  // Picking it
  thorns: () => t("Mind the thorns."),
  fineSpines: () => t("Fine spines lodge in the skin and throat. Remove them all."),
  sapBurns: () => t("The sap can blister skin in sunlight."),
  sapIrritates: () => t("The sap irritates the skin and eyes."),
  citrusPeel: () => t("Juice and peel oil can blister skin in sunlight."),
  skinRash: () => t("Handling it gives some people a rash."),
  heavyCones: () => t("What falls from it is heavy. Do not linger underneath."),
  knotweed: () =>
    t(
      "It is often sprayed with weedkiller. Drop no scraps: spreading it is illegal in many places.",
    ),
  protected: () => t("It is protected by law in some places."),
  digging: () => t("Digging needs the landowner’s permission."),
  tapping: () => t("Tapping wounds the tree and needs the owner’s permission. Boil the sap."),

  // Poisonous plants
  deadly: () => t("Eating even a little can kill."),
  canKill: () => t("Eating it can kill."),
  deadlyKinds: () => t("Several kinds are deadly, and cooking does not help."),
  onceCalledEdible: () => t("Old books call it edible, but it has killed people."),
  allParts: () => t("All parts are poisonous."),
  delayed: () => t("Signs of poisoning may take hours or days. Do not wait for them."),
  doNotTouch: () => t("Do not touch it."),
  heart: () => t("Its poison acts on the heart."),
  liver: () => t("It damages the liver, fresh, dried or cooked."),
  nerves: () => t("It causes confusion, fits and coma."),
  sickness: () => t("It causes severe vomiting and diarrhoea, even when cooked."),
  alcohol: () => t("It is poisonous with alcohol, even if that is drunk days later."),
  cancer: () => t("It may cause cancer."),
  burnsMouth: () => t("It burns the mouth, and can swell the throat shut."),
  cyanide: () => t("The leaves and seeds release cyanide."),
  podsPoisonous: () => t("The pods and seeds are poisonous."),
  mostBerries: () => t("The berries of most kinds are poisonous."),
  berriesSicken: () => t("The berries can make you ill."),
  greenBerries: () => t("The leaves and unripe berries are poisonous, and have killed children."),
  yew: () => t("The needles, the bark and the seed inside each red berry can stop the heart."),
  redElder: () => t("The raw berries are poisonous, and their seeds stay so when cooked."),
  moonseed: () => t("Its fruit looks like a grape, but has one flat, crescent-shaped seed."),
  mayapple: () => t("The leaves, roots, seeds and any fruit that is not fully ripe can kill."),
  pennyroyal: () =>
    t(
      "Though used as a herb in places, it harms the liver and causes miscarriage. Its oil has killed.",
    ),
  ackee: () => t("The seeds, and any fruit that has not opened by itself, can kill."),
  robinia: () =>
    t(
      "The bark, leaves, pods and seeds are poisonous. Some people cook the flowers, and mistake laburnum for it.",
    ),
} satisfies Record<string, () => string>;

export type Caution = keyof typeof CAUTIONS;

export const LETHAL_CAUTIONS: readonly Caution[] = [
  "deadly",
  "canKill",
  "deadlyKinds",
  "onceCalledEdible",
];
