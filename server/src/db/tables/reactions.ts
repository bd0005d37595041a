import { index, pgTable, primaryKey, smallint, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningSpot } from "../spotColumns";
import { creditedUser, owningUser } from "../userColumns";
import { groups } from "./groups";
import { visibility } from "./spots";

export const ratings = pgTable(
  "ratings",
  {
    id: uuid().primaryKey().defaultRandom(),
    spotId: owningSpot(),
    userId: creditedUser(),
    stars: smallint().notNull(),
    createdAt: instant().notNull(),
  },
  (rating) => [
    uniqueIndex("ratings_once_each").on(rating.spotId, rating.userId),
    index("ratings_by_user").on(rating.userId),
  ],
);

export const likes = pgTable("likes", { spotId: owningSpot(), userId: owningUser() }, (like) => [
  primaryKey({ columns: [like.spotId, like.userId] }),
  index("likes_by_user").on(like.userId),
]);

export const comments = pgTable(
  "comments",
  {
    id: uuid().primaryKey().defaultRandom(),
    spotId: owningSpot(),
    userId: creditedUser(),
    text: text().notNull(),
    /** The spot's visibility when this was written, which a later, wider one does not widen. */
    audience: visibility().notNull(),
    audienceGroupId: uuid().references(() => groups.id, { onDelete: "set null" }),
    createdAt: instant().notNull(),
  },
  (comment) => [
    index("comments_by_spot").on(comment.spotId, comment.createdAt, comment.id),
    index("comments_by_user").on(comment.userId, comment.createdAt, comment.id),
    index("comments_by_audience").on(comment.audienceGroupId),
  ],
);
