import { and, eq } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Db } from "../db/database";
import { memberships } from "../db/tables/groups";

/** Refuses a non-member. In a transaction, the membership then lasts until it commits. */
export async function requireMembership(db: Db, groupId: string, userId: string): Promise<void> {
  const [membership] = await db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, userId)))
    .for("key share");
  if (!membership) throw notFound("group");
}
