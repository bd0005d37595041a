import { and, eq, or } from "drizzle-orm";
import { notFound, Refusal } from "@/core/api/errors";
import { MAX_PHOTOS } from "@/core/api/photos";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { photos } from "../../db/tables/photos";
import { spots } from "../../db/tables/spots";
import type { Viewer } from "../../http/route";
import { isFirstDelivery } from "../../policy/clientWrites";
import { drawOnQuota } from "../../policy/quotas";
import { isReviewable } from "../../policy/reviewSight";
import { canSeeSpot } from "../../policy/spotSight";
import { withUserLock } from "../../policy/userLock";
import { getSpot } from "../spots/spotReads";
import { lockOwnSpot, requireAuthor } from "../spots/spotWrites";
import { cleanPhoto } from "./cleanPhoto";

interface PhotoAddress {
  /** The spot's. */
  id: string;
  photoId: string;
}

export async function getPhoto(
  { db }: Context,
  viewer: Viewer | null,
  { id, photoId }: PhotoAddress,
): Promise<Uint8Array> {
  const sight = or(canSeeSpot(viewer?.id ?? null), viewer?.isAdmin ? isReviewable() : undefined);
  const [photo] = await db
    .select({ image: photos.image })
    .from(photos)
    .innerJoin(spots, eq(spots.id, photos.spotId))
    .where(and(eq(photos.spotId, id), eq(photos.id, photoId), sight));
  if (!photo) throw notFound("photo");
  return photo.image;
}

export async function uploadPhoto(
  context: Context,
  authorId: string,
  { id, photoId }: PhotoAddress,
  upload: Buffer,
): Promise<Spot> {
  // Decoding is slow, so it is done only for the author, and while no row is locked.
  requireAuthor(await getSpot(context.db, authorId, id), authorId);
  const image = await cleanPhoto(upload);

  return withUserLock(context, authorId, async (lock) => {
    const { tx, now } = lock;
    await lockOwnSpot(lock, id);
    if (await isFirstDelivery(lock, photoId)) {
      if ((await tx.$count(photos, eq(photos.spotId, id))) >= MAX_PHOTOS) {
        throw new Refusal(
          "conflict",
          t("A spot can have at most {max} photos.", { max: MAX_PHOTOS }),
        );
      }
      await drawOnQuota(lock, "photos", context.settings);
      await tx.insert(photos).values({ spotId: id, id: photoId, image, createdAt: now });
    }
    return getSpot(tx, authorId, id);
  });
}

export function deletePhoto(
  context: Context,
  authorId: string,
  { id, photoId }: PhotoAddress,
): Promise<Spot> {
  return withUserLock(context, authorId, async (lock) => {
    await lockOwnSpot(lock, id);
    await lock.tx.delete(photos).where(and(eq(photos.spotId, id), eq(photos.id, photoId)));
    return getSpot(lock.tx, authorId, id);
  });
}
