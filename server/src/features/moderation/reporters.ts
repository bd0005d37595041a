import { and, eq, lt, sql } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import { SPOT_REPORTS_PER_DAY } from "@/core/api/reports";
import { t } from "@/core/i18n";
import { startOfUtcDay } from "@/core/time";
import type { Context } from "../../context";
import type { Db, Tx } from "../../db/database";
import { reporters } from "../../db/tables/reports";
import type { UserRow } from "../../db/tables/users";
import { digest } from "../../policy/digest";

type Reporter = typeof reporters.$inferSelect;

const GMAIL_DOMAINS = ["gmail.com", "googlemail.com"];

/** The same for all addresses of one mailbox: a "+" starts a tag, and Gmail also ignores dots. */
export function mailboxHashOf({ id, email }: Pick<UserRow, "id" | "email">): string {
  if (!email) return digest(id);
  const [tagged, domain] = email.split("@");
  const [name] = tagged.split("+");
  return digest(
    GMAIL_DOMAINS.includes(domain) ? `${name.replaceAll(".", "")}@gmail.com` : `${name}@${domain}`,
  );
}

/** Holds a mailbox's row, with today's count. Lock it after any user and before any spot. */
export async function lockReporter(tx: Tx, mailboxHash: string, now: Date): Promise<Reporter> {
  const day = startOfUtcDay(now);
  const [reporter] = await tx
    .insert(reporters)
    .values({ mailboxHash, day })
    .onConflictDoUpdate({
      target: reporters.mailboxHash,
      set: {
        day,
        spotsThatDay: sql`case when ${reporters.day} = excluded.day then ${reporters.spotsThatDay} else 0 end`,
      },
    })
    .returning();
  return reporter;
}

export async function updateReporter(
  db: Db,
  mailboxHash: string,
  changes: Partial<Reporter>,
): Promise<void> {
  await db.update(reporters).set(changes).where(eq(reporters.mailboxHash, mailboxHash));
}

export function countReportedSpot(tx: Tx, { mailboxHash, spotsThatDay }: Reporter): Promise<void> {
  if (spotsThatDay >= SPOT_REPORTS_PER_DAY) {
    throw new Refusal(
      "too_fast",
      t("You can report at most {max} spots a day. Try again tomorrow.", {
        max: SPOT_REPORTS_PER_DAY,
      }),
    );
  }
  return updateReporter(tx, mailboxHash, { spotsThatDay: spotsThatDay + 1 });
}

export async function forgetPastReporters({ db, now }: Context): Promise<void> {
  await db
    .delete(reporters)
    .where(and(eq(reporters.isTrusted, true), lt(reporters.day, startOfUtcDay(now()))));
}
