import { Refusal } from "@/core/api/errors";
import { freeLimitMessage, tierAllowance, type TierLimit } from "@/core/tierLimits";

export interface TierContext {
  now: () => Date;
  settings: { EVERYONE_PREMIUM: boolean };
}

export function isPremium(
  { now, settings }: TierContext,
  { premiumUntil }: { premiumUntil: Date | null },
): boolean {
  return settings.EVERYONE_PREMIUM || (premiumUntil !== null && premiumUntil > now());
}

/** `total` includes the new item. Count stored items in the user's turn, so that no two pass at once. */
export function enforceTierLimit(
  caller: { isPremium: boolean },
  limit: TierLimit,
  total: number,
): void {
  if (total > tierAllowance(limit, caller.isPremium)) {
    throw new Refusal("limit_reached", freeLimitMessage(limit), { limit });
  }
}
