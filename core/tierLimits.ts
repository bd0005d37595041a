interface TierLimitRule {
  label: string;
  /** What is counted, as it reads after the free figure. */
  unit: string;
  free: number;
  premium: number;
}

export const TIER_LIMITS = {
  collections: { label: "Collections", unit: "collections", free: 3, premium: Infinity },
  zones: { label: "Watch zones", unit: "watch zone", free: 1, premium: Infinity },
  groups: { label: "Groups", unit: "groups", free: 2, premium: Infinity },
  harvests: { label: "Harvests a month", unit: "harvests a month", free: 30, premium: Infinity },
  routeStops: { label: "Route stops", unit: "route stops", free: 5, premium: 25 },
} as const satisfies Record<string, TierLimitRule>;

export type TierLimit = keyof typeof TIER_LIMITS;

export const TIER_LIMIT_NAMES = Object.keys(TIER_LIMITS) as [TierLimit, ...TierLimit[]];

export function tierAllowance(limit: TierLimit, isPremium: boolean): number {
  return TIER_LIMITS[limit][isPremium ? "premium" : "free"];
}

export function freeLimitMessage(limit: TierLimit): string {
  const { free, unit } = TIER_LIMITS[limit];
  return `The free plan allows ${free} ${unit}.`;
}
