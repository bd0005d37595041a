import { eq, sql, type SQL } from "drizzle-orm";
import { fieldRefusal, Refusal } from "@/core/api/errors";
import { HOUR_MS, shiftedBy } from "@/core/time";
import type { Db } from "../db/database";
import { attempts } from "../db/tables/limits";
import { digest } from "./digest";

export interface HourlyLimit {
  /** What is tried and by whom, such as "join:USER_ID". */
  key: string;
  tries: number;
  message: string;
  /** The form field that the message belongs under, if any. */
  field?: string;
}

function recentTimes(now: Date): SQL {
  const hourAgo = shiftedBy(now, -HOUR_MS).toISOString();
  return sql`array(select tried from unnest(${attempts.times}) tried where tried > ${hourAgo}::timestamptz)`;
}

/** Counts a try, or refuses it past the limit. A transaction that rolls back forgets the try. */
export async function countAttempt(db: Db, limit: HourlyLimit, now: Date): Promise<void> {
  const counted = await db
    .insert(attempts)
    .values({ keyHash: digest(limit.key), times: [now] })
    .onConflictDoUpdate({
      target: attempts.keyHash,
      set: { times: sql`${recentTimes(now)} || excluded.times` },
      setWhere: sql`cardinality(${recentTimes(now)}) < ${limit.tries}::float8`,
    })
    .returning({ keyHash: attempts.keyHash });
  if (counted.length > 0) return;
  throw limit.field
    ? fieldRefusal(limit.field, limit.message, "too_fast")
    : new Refusal("too_fast", limit.message);
}

/** Gives back the latest try, for one that turned out not to count. */
export async function refundAttempt(db: Db, limit: HourlyLimit): Promise<void> {
  await db
    .update(attempts)
    .set({ times: sql`(${attempts.times})[:cardinality(${attempts.times}) - 1]` })
    .where(eq(attempts.keyHash, digest(limit.key)));
}

export async function deleteOldAttempts(db: Db, now: Date): Promise<void> {
  await db.delete(attempts).where(sql`cardinality(${recentTimes(now)}) = 0`);
}
