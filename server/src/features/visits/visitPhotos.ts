import { and, eq, isNotNull } from "drizzle-orm";
import { notFound, Refusal } from "@/core/api/errors";
import type { Spot } from "@/core/api/spots";
import type { VisitAddress } from "@/core/api/visits";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { photos } from "../../db/tables/photos";
import { spots } from "../../db/tables/spots";
import { visits } from "../../db/tables/visits";
import type { Viewer } from "../../http/route";
import type { Upload } from "../../http/uploads";
import { audienceOf } from "../../policy/audience";
import { canSeePhoto } from "../../policy/photoSight";
import type { UserLock } from "../../policy/userLock";
import { storePhoto } from "../photos/photoStorage";
import { getSpot, lockSpot } from "../spots/spotReads";

export async function uploadVisitPhoto(
  context: Context,
  userId: string,
  { id: spotId, visitId, photoId }: VisitAddress & { photoId: string },
  upload: Upload,
): Promise<Spot> {
  await storePhoto(context, {
    userId,
    photoId,
    upload,
    async claimPlace({ tx }) {
      const spot = await lockSpot(tx, userId, spotId);
      const isTheVisit = and(eq(visits.id, visitId), eq(visits.spotId, spotId));
      const [visit] = await tx.select().from(visits).where(isTheVisit);
      if (!visit) throw notFound("visit");
      if (visit.userId !== userId)
        throw new Refusal("forbidden", t("Only its maker can give a visit a photo."));
      if (await tx.$count(photos, eq(photos.visitId, visitId)))
        throw new Refusal("conflict", t("A visit can have one photo."));
      // The spot may have been taken out of public sight since the visit.
      if (visit.audience === "public")
        await tx.update(visits).set(audienceOf(spot)).where(isTheVisit);
      return { spotId, visitId };
    },
  });
  return getSpot(context.db, userId, spotId);
}

export async function deleteVisitPhoto(
  { db }: Context,
  viewer: Viewer,
  { id: spotId, visitId }: VisitAddress,
): Promise<void> {
  const isThePhoto = and(eq(photos.spotId, spotId), eq(photos.visitId, visitId));
  const [photo] = await db
    .select({ makerId: photos.userId, authorId: spots.authorId })
    .from(photos)
    .innerJoin(spots, eq(spots.id, photos.spotId))
    .where(and(isThePhoto, canSeePhoto(viewer)));
  if (!photo) throw notFound("photo");
  if (!viewer.isAdmin && ![photo.makerId, photo.authorId].includes(viewer.id)) {
    throw new Refusal(
      "forbidden",
      t("Only its maker or the spot's author can remove a visit's photo."),
    );
  }
  await db.delete(photos).where(isThePhoto);
}

export async function eraseVisitPhotos({ tx, user }: UserLock): Promise<void> {
  await tx.delete(photos).where(and(eq(photos.userId, user.id), isNotNull(photos.visitId)));
}
