import { and, eq, isNull, sql, sum } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { photos } from "../../db/tables/photos";
import type { Upload } from "../../http/uploads";
import { makeOnce, wasDelivered } from "../../policy/clientWrites";
import { drawOnQuota } from "../../policy/quotas";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { cleanPhoto, smallCopyOf } from "./cleanPhoto";

const SMALL_COPIES_PER_RUN = 50;

type PhotoPlace = Omit<
  typeof photos.$inferInsert,
  "id" | "userId" | "image" | "small" | "createdAt"
>;

interface NewPhoto {
  userId: string;
  photoId: string;
  upload: Upload;
  /** Refuses, or says where the photo belongs. Runs before the file is read, and again to store it. */
  claimPlace: (lock: UserLock) => Promise<PhotoPlace>;
}

async function requireRoom(
  { tx, user }: UserLock,
  bytes: number,
  megabytes: number,
): Promise<void> {
  const [{ kept }] = await tx
    .select({
      kept: sum(sql`octet_length(${photos.image}) + coalesce(octet_length(${photos.small}), 0)`),
    })
    .from(photos)
    .where(eq(photos.userId, user.id));
  if (Number(kept) + bytes <= megabytes * 1_000_000) return;
  throw new Refusal(
    "too_large",
    t("Your photos fill the {megabytes, number} MB that an account can keep. Remove some first.", {
      megabytes,
    }),
  );
}

/** The one way in for any photo. One that was accepted before is not read again. */
export async function storePhoto(
  context: Context,
  { userId, photoId, upload, claimPlace }: NewPhoto,
): Promise<void> {
  const { settings } = context;
  const isWanted = await withUserLock(context, userId, async (lock) => {
    if (await wasDelivered(lock, photoId)) return false;
    await claimPlace(lock);
    await requireRoom(lock, 1, settings.PHOTO_MB_PER_ACCOUNT);
    // Drawn for the try, since a file that turns out broken has cost as much work.
    await drawOnQuota(lock, "photos", settings);
    return true;
  });
  if (!isWanted) return;

  const { image, small } = await upload(cleanPhoto);
  await withUserLock(context, userId, (lock) =>
    makeOnce(lock, photoId, async (id) => {
      const place = await claimPlace(lock);
      await requireRoom(lock, image.length + small.length, settings.PHOTO_MB_PER_ACCOUNT);
      return lock.tx
        .insert(photos)
        .values({ ...place, id, userId, image, small, createdAt: lock.now })
        .onConflictDoNothing()
        .returning({ id: photos.id });
    }),
  );
}

/** Gives photos from release 1.0.0 their small size. */
export async function addMissingSmallCopies({ db }: Context): Promise<void> {
  for (let count = 0; count < SMALL_COPIES_PER_RUN; count++) {
    const [photo] = await db.select().from(photos).where(isNull(photos.small)).limit(1);
    if (!photo) return;
    await db
      .update(photos)
      .set({ small: await smallCopyOf(photo.image) })
      .where(and(eq(photos.spotId, photo.spotId), eq(photos.id, photo.id)));
  }
}
