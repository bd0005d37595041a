import { and, eq, sql } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import { DAY_MS, SECOND_MS, startOfUtcDay } from "@/core/time";
import { dailyUsage } from "../db/tables/limits";
import type { UserLock } from "./userLock";

/** What one user of either tier may add in a UTC day. Set far above real use, against floods. */
export const DAILY_QUOTAS = {
  spots: 1000,
  photos: 1500,
  comments: 1000,
  visits: 500,
  goneVisits: 20,
  corrections: 100,
  reports: 200,
  harvests: 1000,
  routes: 200,
  collections: 200,
  groups: 100,
  zones: 100,
  reminders: 500,
} as const;

type Quota = keyof typeof DAILY_QUOTAS;
type QuotaSettings = { RATE_LIMIT_FACTOR: number };

function allowance(quota: Quota, settings: QuotaSettings): number {
  return Math.ceil(DAILY_QUOTAS[quota] * settings.RATE_LIMIT_FACTOR);
}

export async function quotaLeft(
  { tx, user, now }: UserLock,
  quota: Quota,
  settings: QuotaSettings,
): Promise<number> {
  const { userId, day, used } = dailyUsage;
  const [today] = await tx
    .select({ used })
    .from(dailyUsage)
    .where(and(eq(userId, user.id), eq(dailyUsage.quota, quota), eq(day, startOfUtcDay(now))));
  return Math.max(0, allowance(quota, settings) - (today?.used ?? 0));
}

export async function drawOnQuota(
  { tx, user, now }: UserLock,
  quota: Quota,
  settings: QuotaSettings,
  count: number = 1,
): Promise<void> {
  const day = startOfUtcDay(now);
  const [{ used }] = await tx
    .insert(dailyUsage)
    .values({ userId: user.id, quota, day, used: count })
    .onConflictDoUpdate({
      target: [dailyUsage.userId, dailyUsage.quota],
      set: {
        day,
        used: sql`case when ${dailyUsage.day} = excluded.day then ${dailyUsage.used} else 0 end + excluded.used`,
      },
    })
    .returning({ used: dailyUsage.used });
  if (used > allowance(quota, settings)) {
    throw new Refusal(
      "too_fast",
      t("You have added as many of these as one day allows. Try again tomorrow."),
      {
        retryAfterS: Math.ceil((day.getTime() + DAY_MS - now.getTime()) / SECOND_MS),
      },
    );
  }
}
