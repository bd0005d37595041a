import { Refusal } from "@/core/api/errors";
import { freeLimitMessage, tierAllowance, type TierLimit } from "@/core/tierLimits";

interface Tiered {
  premiumUntil: Date | null;
}

export function isPremium(user: Tiered, now: Date): boolean {
  return user.premiumUntil !== null && user.premiumUntil > now;
}

/** `total` includes the new item. Count stored items in the user's turn, so that no two pass at once. */
export function enforceTierLimit(
  { user, now }: { user: Tiered; now: Date },
  limit: TierLimit,
  total: number,
): void {
  if (total > tierAllowance(limit, isPremium(user, now))) {
    throw new Refusal("limit_reached", freeLimitMessage(limit), { limit });
  }
}
