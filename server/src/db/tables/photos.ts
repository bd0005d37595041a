import { index, pgTable, uuid } from "drizzle-orm/pg-core";
import { bytes, instant } from "../columns";
import { owningSpot } from "../spotColumns";

export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey(),
    spotId: owningSpot(),
    image: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (photo) => [index("photos_by_spot").on(photo.spotId, photo.createdAt, photo.id)],
);
