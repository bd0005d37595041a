import { pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { bytes, instant } from "../columns";
import { owningSpot } from "../spotColumns";

export const photos = pgTable(
  "photos",
  {
    spotId: owningSpot(),
    id: uuid().notNull(),
    /** A JPEG with no metadata. */
    image: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (photo) => [primaryKey({ columns: [photo.spotId, photo.id] })],
);
