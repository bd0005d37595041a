import { and, eq, type SQL } from "drizzle-orm";
import {
  MAX_COLLECTION_SPOTS,
  type Collection,
  type CollectionChanges,
  type EntryRef,
  type NewCollection,
} from "@/core/api/collections";
import { notFound, Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import { withMove } from "@/core/lists";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { collections, type CollectionRow } from "../../db/tables/collections";
import { makeOnce } from "../../policy/clientWrites";
import { drawOnQuota } from "../../policy/quotas";
import { enforceTierLimit } from "../../policy/tiers";
import { withUserLock } from "../../policy/userLock";
import { getSpot } from "../spots/spotReads";
import { getCollection } from "./collectionReads";

function isOwnCollection(ownerId: string, id: string): SQL | undefined {
  return and(eq(collections.id, id), eq(collections.ownerId, ownerId));
}

function editCollection(
  context: Context,
  ownerId: string,
  id: string,
  changesTo: (spotIds: string[], tx: Tx) => Promise<Partial<CollectionRow>>,
): Promise<Collection> {
  return withUserLock(context, ownerId, async ({ tx }) => {
    const [row] = await tx.select().from(collections).where(isOwnCollection(ownerId, id));
    if (!row) throw notFound("collection");
    await tx
      .update(collections)
      .set({ name: row.name, ...(await changesTo(row.spotIds, tx)) })
      .where(eq(collections.id, id));
    return getCollection(tx, ownerId, id);
  });
}

export function createCollection(
  context: Context,
  ownerId: string,
  { firstSpotId, ...fields }: NewCollection,
): Promise<Collection> {
  return withUserLock(context, ownerId, async (lock) => {
    const { tx, now } = lock;
    const id = await makeOnce(lock, fields.id, async (id) => {
      const owned = await tx.$count(collections, eq(collections.ownerId, ownerId));
      enforceTierLimit(lock, "collections", owned + 1);
      await drawOnQuota(lock, "collections", context.settings);
      const spotIds = firstSpotId ? [(await getSpot(tx, ownerId, firstSpotId)).id] : [];
      return tx
        .insert(collections)
        .values({ ...fields, id, ownerId, spotIds, createdAt: now })
        .onConflictDoNothing()
        .returning();
    });
    return getCollection(tx, ownerId, id);
  });
}

export function updateCollection(
  context: Context,
  ownerId: string,
  id: string,
  changes: CollectionChanges,
): Promise<Collection> {
  return editCollection(context, ownerId, id, async () => changes);
}

export function deleteCollection(context: Context, ownerId: string, id: string): Promise<void> {
  return withUserLock(context, ownerId, async ({ tx }) => {
    const deleted = await tx.delete(collections).where(isOwnCollection(ownerId, id)).returning();
    if (deleted.length === 0) throw notFound("collection");
  });
}

export function addCollectionSpot(
  context: Context,
  ownerId: string,
  { id, spotId }: EntryRef,
): Promise<Collection> {
  return editCollection(context, ownerId, id, async (spotIds, tx) => {
    await getSpot(tx, ownerId, spotId);
    if (spotIds.includes(spotId)) return {};
    if (spotIds.length >= MAX_COLLECTION_SPOTS) {
      throw new Refusal(
        "conflict",
        t("A collection can hold at most {max} spots.", { max: MAX_COLLECTION_SPOTS }),
      );
    }
    return { spotIds: [...spotIds, spotId] };
  });
}

export function moveCollectionSpot(
  context: Context,
  ownerId: string,
  { id, spotId }: EntryRef,
  index: number,
): Promise<Collection> {
  return editCollection(context, ownerId, id, async (spotIds) => {
    if (!spotIds.includes(spotId)) throw notFound("spot");
    return { spotIds: withMove(spotIds, spotIds.indexOf(spotId), index) };
  });
}

export function removeCollectionSpot(
  context: Context,
  ownerId: string,
  { id, spotId }: EntryRef,
): Promise<Collection> {
  return editCollection(context, ownerId, id, async (spotIds) => ({
    spotIds: spotIds.filter((kept) => kept !== spotId),
  }));
}
