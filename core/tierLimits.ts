import { t, type Words } from "./i18n";

interface TierLimitRule {
  label: Words;
  free: number;
  premium: number;
}

export const TIER_LIMITS = {
  collections: { label: () => t("Collections"), free: 3, premium: Infinity },
  zones: { label: () => t("Watch zones"), free: 1, premium: Infinity },
  groups: { label: () => t("Groups"), free: 2, premium: Infinity },
  harvests: { label: () => t("Harvests a month"), free: 30, premium: Infinity },
  routeStops: { label: () => t("Route stops"), free: 5, premium: 25 },
} as const satisfies Record<string, TierLimitRule>;

export type TierLimit = keyof typeof TIER_LIMITS;

export const TIER_LIMIT_NAMES = Object.keys(TIER_LIMITS) as [TierLimit, ...TierLimit[]];

export function tierAllowance(limit: TierLimit, isPremium: boolean): number {
  return TIER_LIMITS[limit][isPremium ? "premium" : "free"];
}

export function freeLimitMessage(limit: TierLimit): string {
  const values = { count: TIER_LIMITS[limit].free };
  return {
    collections: t(
      "The free plan allows {count, plural, one {# collection} other {# collections}}.",
      values,
    ),
    zones: t(
      "The free plan allows {count, plural, one {# watch zone} other {# watch zones}}.",
      values,
    ),
    groups: t("The free plan allows {count, plural, one {# group} other {# groups}}.", values),
    harvests: t(
      "The free plan allows {count, plural, one {# harvest a month} other {# harvests a month}}.",
      values,
    ),
    routeStops: t(
      "The free plan allows {count, plural, one {# route stop} other {# route stops}}.",
      values,
    ),
  }[limit];
}
