import { and, desc, type SQL } from "drizzle-orm";
import type { Page, PageQuery } from "@/core/api/paging";
import type { Spot } from "@/core/api/spots";
import type { Db } from "../../db/database";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { spots } from "../../db/tables/spots";
import { listSpots } from "./spotReads";

/** A page of the matching spots that the viewer can see. */
export async function listNewestSpots(
  db: Db,
  viewerId: string | null,
  where: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<Spot>> {
  const found = await listSpots(db, viewerId, {
    where: and(where, afterTimeCursor(cursor, spots)),
    orderBy: [desc(spots.createdAt), desc(spots.id)],
    limit: limit + 1,
  });
  return toPage(found, limit, timeKey);
}
