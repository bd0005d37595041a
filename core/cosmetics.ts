import { t, type Words } from "./i18n";

export const COSMETIC_KINDS = ["frame", "badge", "title"] as const;
export type CosmeticKind = (typeof COSMETIC_KINDS)[number];

export const MAX_WORN_BADGES = 3;

export interface Cosmetic {
  id: string;
  kind: CosmeticKind;
  price: number;
  /** Only a premium user can buy or equip it. */
  exclusive: boolean;
}

/** The shop's stock. Each has its artwork in assets/cosmetics, under its id. */
export const COSMETICS = [
  { id: "willow-wreath", kind: "frame", price: 50, exclusive: false },
  { id: "daisy-chain", kind: "frame", price: 120, exclusive: false },
  { id: "bramble-ring", kind: "frame", price: 250, exclusive: false },
  { id: "autumn-hazel", kind: "frame", price: 500, exclusive: false },
  { id: "plum-blossom", kind: "frame", price: 90, exclusive: true },
  { id: "golden-laurel", kind: "frame", price: 400, exclusive: true },
  { id: "first-sprout", kind: "badge", price: 10, exclusive: false },
  { id: "full-basket", kind: "badge", price: 30, exclusive: false },
  { id: "early-riser", kind: "badge", price: 60, exclusive: false },
  { id: "busy-bee", kind: "badge", price: 150, exclusive: false },
  { id: "moonlit", kind: "badge", price: 40, exclusive: true },
  { id: "golden-plum", kind: "badge", price: 300, exclusive: true },
  { id: "windfall-finder", kind: "title", price: 20, exclusive: false },
  { id: "jam-maker", kind: "title", price: 100, exclusive: false },
  { id: "orchard-keeper", kind: "title", price: 350, exclusive: false },
  { id: "hedgerow-royal", kind: "title", price: 200, exclusive: true },
] as const satisfies Cosmetic[];

export type StockedCosmetic = (typeof COSMETICS)[number];

const NAMES: Record<StockedCosmetic["id"], Words> = {
  "willow-wreath": () => t("Willow Wreath"),
  "daisy-chain": () => t("Daisy Chain"),
  "bramble-ring": () => t("Bramble Ring"),
  "autumn-hazel": () => t("Autumn Hazel"),
  "plum-blossom": () => t("Plum Blossom"),
  "golden-laurel": () => t("Golden Laurel"),
  "first-sprout": () => t("First Sprout"),
  "full-basket": () => t("Full Basket"),
  "early-riser": () => t("Early Riser"),
  "busy-bee": () => t("Busy Bee"),
  moonlit: () => t("Moonlit"),
  "golden-plum": () => t("Golden Plum"),
  "windfall-finder": () => t("Windfall Finder"),
  "jam-maker": () => t("Jam Maker"),
  "orchard-keeper": () => t("Orchard Keeper"),
  "hedgerow-royal": () => t("Hedgerow Royal"),
};

export function cosmeticName({ id }: Pick<StockedCosmetic, "id">): string {
  return NAMES[id]();
}

export function findCosmetic(id: string | null): StockedCosmetic | undefined {
  return COSMETICS.find((cosmetic) => cosmetic.id === id);
}

/** What a user wears. */
export interface Outfit {
  avatarFrameId: string | null;
  titleId: string | null;
  badgeIds: string[];
}

export function isWorn({ avatarFrameId, titleId, badgeIds }: Outfit, id: string): boolean {
  return [avatarFrameId, titleId, ...badgeIds].includes(id);
}
