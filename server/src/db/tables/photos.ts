import { sql } from "drizzle-orm";
import { index, pgTable, primaryKey, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { bytes, instant } from "../columns";
import { owningSpot } from "../spotColumns";
import { creditedUser } from "../userColumns";
import { visits } from "./visits";

export const photos = pgTable(
  "photos",
  {
    spotId: owningSpot(),
    id: uuid().notNull(),
    /** Who sent it, and whose room for photos it takes. */
    userId: creditedUser(),
    /** Null in one of the spot's own photos, which are its author's. */
    visitId: uuid().references(() => visits.id, { onDelete: "cascade" }),
    /** A JPEG with no metadata. */
    image: bytes().notNull(),
    /** The same for lists. Null in a photo from release 1.0.0, until a job has made it. */
    small: bytes(),
    createdAt: instant().notNull(),
  },
  (photo) => [
    primaryKey({ columns: [photo.spotId, photo.id] }),
    uniqueIndex("photos_one_per_visit").on(photo.visitId),
    index("photos_by_user").on(photo.userId),
    index("photos_without_small")
      .on(photo.spotId)
      .where(sql`small is null`),
  ],
);
