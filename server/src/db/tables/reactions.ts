import { index, pgTable, primaryKey, smallint, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { audienceColumns } from "../audienceColumns";
import { instant } from "../columns";
import { owningSpot } from "../spotColumns";
import { creditedUser, owningUser } from "../userColumns";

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
    ...audienceColumns,
    createdAt: instant().notNull(),
  },
  (comment) => [
    index("comments_by_spot").on(comment.spotId, comment.createdAt, comment.id),
    index("comments_by_user").on(comment.userId, comment.createdAt, comment.id),
    index("comments_by_audience").on(comment.audienceGroupId),
  ],
);
