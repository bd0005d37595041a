import { t } from "./i18n";

export const GRANTS = { pin: 10, harvest: 2, rating: 3 } as const;
export type GrantReason = keyof typeof GRANTS;

export const DAILY_GRANT_CAP = 100;

const RANK_FLOORS = { Master: 2000, Gatherer: 500, Picker: 100, Seedling: 0 } as const;
export type Rank = keyof typeof RANK_FLOORS;

/** Highest first. */
export const RANKS = Object.keys(RANK_FLOORS) as [Rank, ...Rank[]];

export function rankFor(earnedTotal: number): Rank {
  return RANKS.find((rank) => earnedTotal >= RANK_FLOORS[rank]) ?? "Seedling";
}

export function rankLabel(rank: Rank): string {
  return {
    Master: t("Master"),
    Gatherer: t("Gatherer"),
    Picker: t("Picker"),
    Seedling: t("Seedling"),
  }[rank];
}
