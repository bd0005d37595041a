export const COSMETIC_KINDS = ["frame", "badge", "title"] as const;
export type CosmeticKind = (typeof COSMETIC_KINDS)[number];

export const MAX_WORN_BADGES = 3;

export interface Cosmetic {
  id: string;
  kind: CosmeticKind;
  name: string;
  price: number;
  /** Only a premium user can buy or equip it. */
  exclusive: boolean;
}

/** The shop's stock. Each has its artwork in assets/cosmetics, under its id. */
export const COSMETICS = [
  { id: "willow-wreath", kind: "frame", name: "Willow Wreath", price: 50, exclusive: false },
  { id: "daisy-chain", kind: "frame", name: "Daisy Chain", price: 120, exclusive: false },
  { id: "bramble-ring", kind: "frame", name: "Bramble Ring", price: 250, exclusive: false },
  { id: "autumn-hazel", kind: "frame", name: "Autumn Hazel", price: 500, exclusive: false },
  { id: "plum-blossom", kind: "frame", name: "Plum Blossom", price: 90, exclusive: true },
  { id: "golden-laurel", kind: "frame", name: "Golden Laurel", price: 400, exclusive: true },
  { id: "first-sprout", kind: "badge", name: "First Sprout", price: 10, exclusive: false },
  { id: "full-basket", kind: "badge", name: "Full Basket", price: 30, exclusive: false },
  { id: "early-riser", kind: "badge", name: "Early Riser", price: 60, exclusive: false },
  { id: "busy-bee", kind: "badge", name: "Busy Bee", price: 150, exclusive: false },
  { id: "moonlit", kind: "badge", name: "Moonlit", price: 40, exclusive: true },
  { id: "golden-plum", kind: "badge", name: "Golden Plum", price: 300, exclusive: true },
  { id: "windfall-finder", kind: "title", name: "Windfall Finder", price: 20, exclusive: false },
  { id: "jam-maker", kind: "title", name: "Jam Maker", price: 100, exclusive: false },
  { id: "orchard-keeper", kind: "title", name: "Orchard Keeper", price: 350, exclusive: false },
  { id: "hedgerow-royal", kind: "title", name: "Hedgerow Royal", price: 200, exclusive: true },
] as const satisfies Cosmetic[];

export function findCosmetic(id: string | null): (typeof COSMETICS)[number] | undefined {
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
