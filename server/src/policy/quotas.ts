import { sql } from "drizzle-orm";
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

export async function drawOnQuota(
  { tx, user, now }: UserLock,
  quota: keyof typeof DAILY_QUOTAS,
  settings: { RATE_LIMIT_FACTOR: number },
): Promise<void> {
  const day = startOfUtcDay(now);
  const [{ used }] = await tx
    .insert(dailyUsage)
    .values({ userId: user.id, quota, day, used: 1 })
    .onConflictDoUpdate({
      target: [dailyUsage.userId, dailyUsage.quota],
      set: {
        day,
        used: sql`case when ${dailyUsage.day} = excluded.day then ${dailyUsage.used} + 1 else 1 end`,
      },
    })
    .returning({ used: dailyUsage.used });
  if (used > Math.ceil(DAILY_QUOTAS[quota] * settings.RATE_LIMIT_FACTOR)) {
    throw new Refusal(
      "too_fast",
      t("You have added as many of these as one day allows. Try again tomorrow."),
      {
        retryAfterS: Math.ceil((day.getTime() + DAY_MS - now.getTime()) / SECOND_MS),
      },
    );
  }
}
