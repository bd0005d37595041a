import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Collection, CollectionEntry } from "@/core/api/collections";
import { notFound } from "@/core/api/errors";
import type { Page, PageQuery } from "@/core/api/paging";
import type { SnackType } from "@/core/snacks";
import type { Db } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterTimeCursor, readCursor, timeKey, toPage } from "../../db/paging";
import { collections } from "../../db/tables/collections";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { canSeeSpot } from "../../policy/spotSight";
import { findSpots } from "../spots/spotReads";

const offsetKey = z.tuple([z.coerce.number().int().min(0)]);

/** Every collection that leaves the server is read here, as far as the viewer can see it. */
async function readCollections(
  db: Db,
  viewerId: string | null,
  where: SQL | undefined,
  limit: number,
): Promise<Collection[]> {
  const rows = await db
    .select({
      collection: collections,
      owner: foragerColumns,
      visible: sql<[id: string, snackType: SnackType][]>`(
        select coalesce(json_agg(json_build_array(${spots.id}, ${spots.snackType}) order by entry.place), '[]')
        from unnest(${collections.spotIds}) with ordinality entry(spot_id, place)
        join ${spots} on ${spots.id} = entry.spot_id where ${canSeeSpot(viewerId)})`,
    })
    .from(collections)
    .innerJoin(users, eq(users.id, collections.ownerId))
    .where(and(where, sql`(${collections.isPublic} or ${collections.ownerId} = ${viewerId})`))
    .orderBy(desc(collections.createdAt), desc(collections.id))
    .limit(limit);

  return rows.map(({ collection, owner, visible }) => ({
    ...collection,
    owner: toForager(owner),
    spotIds: owner.id === viewerId ? collection.spotIds : visible.map(([id]) => id),
    spotCount: visible.length,
    snackTypes: [...new Set(visible.map(([, snackType]) => snackType))],
    createdAt: collection.createdAt.toISOString(),
  }));
}

export async function listCollections(
  db: Db,
  viewerId: string | null,
  { ownerId, isPublicOnly = false }: { ownerId: string; isPublicOnly?: boolean },
  { cursor, limit }: PageQuery,
): Promise<Page<Collection>> {
  const where = and(
    eq(collections.ownerId, ownerId),
    isPublicOnly ? eq(collections.isPublic, true) : undefined,
    afterTimeCursor(cursor, collections),
  );
  return toPage(await readCollections(db, viewerId, where, limit + 1), limit, timeKey);
}

export async function getCollection(
  db: Db,
  viewerId: string | null,
  id: string,
): Promise<Collection> {
  const [collection] = await readCollections(db, viewerId, eq(collections.id, id), 1);
  if (!collection) throw notFound("collection");
  return collection;
}

export async function listCollectionSpots(
  db: Db,
  viewerId: string | null,
  id: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CollectionEntry>> {
  const { spotIds } = await getCollection(db, viewerId, id);
  // The cursor counts only the viewer's own rows, so it tells nothing of spots hidden from them.
  const [offset] = cursor === undefined ? [0] : readCursor(cursor, offsetKey);
  const { items, nextCursor } = toPage(spotIds.slice(offset), limit, () => [offset + limit]);
  const found = await findSpots(db, viewerId, items);
  return {
    items: items.map((spotId) => ({ spotId, spot: found.get(spotId) ?? null })),
    nextCursor,
  };
}
