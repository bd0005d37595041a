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

const FREE_LIMIT_MESSAGES: Record<TierLimit, (free: { count: number }) => string> = {
  collections: (free) =>
    t("The free plan allows {count, plural, one {# collection} other {# collections}}.", free),
  zones: (free) =>
    t("The free plan allows {count, plural, one {# watch zone} other {# watch zones}}.", free),
  groups: (free) =>
    t("The free plan allows {count, plural, one {# group} other {# groups}}.", free),
  harvests: (free) =>
    t(
      "The free plan allows {count, plural, one {# harvest a month} other {# harvests a month}}.",
      free,
    ),
  routeStops: (free) =>
    t("The free plan allows {count, plural, one {# route stop} other {# route stops}}.", free),
};

export function freeLimitMessage(limit: TierLimit): string {
  return FREE_LIMIT_MESSAGES[limit]({ count: TIER_LIMITS[limit].free });
}
