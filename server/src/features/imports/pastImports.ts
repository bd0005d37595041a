import { and, desc, eq } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { PastImport } from "@/core/api/imports";
import type { Page, PageQuery } from "@/core/api/paging";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { memberImports } from "../../db/tables/imports";
import { spots } from "../../db/tables/spots";
import { withUserLock } from "../../policy/userLock";
import { eraseSpots } from "../spots/spotDeletion";

export async function listImports(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PastImport>> {
  const { id, fileName, createdAt } = memberImports;
  const rows = await db
    .select({ id, fileName, createdAt, spotCount: db.$count(spots, eq(spots.importId, id)) })
    .from(memberImports)
    .where(and(eq(memberImports.userId, userId), afterTimeCursor(cursor, memberImports)))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  const items = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return toPage(items, limit, timeKey);
}

export function undoImport(
  context: Context,
  userId: string,
  id: string,
): Promise<{ spotIds: string[] }> {
  return withUserLock(context, userId, async ({ tx, now }) => {
    const isOwn = and(eq(memberImports.id, id), eq(memberImports.userId, userId));
    if (!(await tx.$count(memberImports, isOwn))) throw notFound("import");
    const made = await tx.select({ id: spots.id }).from(spots).where(eq(spots.importId, id));
    const spotIds = made.map((spot) => spot.id);
    await eraseSpots(tx, spotIds, now);
    await tx.delete(memberImports).where(isOwn);
    return { spotIds };
  });
}
