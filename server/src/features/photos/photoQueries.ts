import { and, eq, isNull, type SQL } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import { MAX_PHOTOS } from "@/core/api/photos";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { photos } from "../../db/tables/photos";
import type { Viewer } from "../../http/route";
import type { Upload } from "../../http/uploads";
import { canSeePhoto } from "../../policy/photoSight";
import { withUserLock } from "../../policy/userLock";
import { getSpot } from "../spots/spotReads";
import { lockOwnSpot } from "../spots/spotWrites";
import { storePhoto } from "./photoStorage";

interface PhotoAddress {
  /** The spot's. */
  id: string;
  photoId: string;
}

function isPhotoAt({ id, photoId }: PhotoAddress): SQL | undefined {
  return and(eq(photos.spotId, id), eq(photos.id, photoId));
}

export function isPhotoInSight(viewer: Viewer | null, address: PhotoAddress): SQL | undefined {
  return and(isPhotoAt(address), canSeePhoto(viewer));
}

export async function uploadPhoto(
  context: Context,
  authorId: string,
  { id, photoId }: PhotoAddress,
  upload: Upload,
): Promise<Spot> {
  await storePhoto(context, {
    userId: authorId,
    photoId,
    upload,
    async claimPlace(lock) {
      await lockOwnSpot(lock, id);
      if (
        (await lock.tx.$count(photos, and(eq(photos.spotId, id), isNull(photos.visitId)))) >=
        MAX_PHOTOS
      ) {
        throw new Refusal(
          "conflict",
          t("A spot can have at most {count} photos.", { count: MAX_PHOTOS }),
        );
      }
      return { spotId: id };
    },
  });
  return getSpot(context.db, authorId, id);
}

export function deletePhoto(
  context: Context,
  authorId: string,
  address: PhotoAddress,
): Promise<Spot> {
  return withUserLock(context, authorId, async (lock) => {
    await lockOwnSpot(lock, address.id);
    await lock.tx.delete(photos).where(isPhotoAt(address));
    return getSpot(lock.tx, authorId, address.id);
  });
}
