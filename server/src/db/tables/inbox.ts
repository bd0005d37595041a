import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { INBOX_KINDS } from "@/core/api/inbox";
import { instant } from "../columns";
import { creditedUser, owningUser } from "../userColumns";
import { corrections } from "./corrections";
import { comments } from "./reactions";
import { routes } from "./routes";
import { spots } from "./spots";
import { visits } from "./visits";
import { pushes } from "./zones";

/** An item only points at what it tells of, so that it goes when that goes and copies no text. */
export const inboxItems = pgTable(
  "inbox_items",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The reader. */
    userId: owningUser(),
    kind: text({ enum: INBOX_KINDS }).notNull(),
    /** Set only where the item names who did it. */
    foragerId: creditedUser(),
    spotId: uuid().references(() => spots.id, { onDelete: "cascade" }),
    commentId: uuid().references(() => comments.id, { onDelete: "cascade" }),
    visitId: uuid().references(() => visits.id, { onDelete: "cascade" }),
    correctionId: uuid().references(() => corrections.id, { onDelete: "cascade" }),
    pushId: uuid().references(() => pushes.id, { onDelete: "cascade" }),
    routeId: uuid().references(() => routes.id, { onDelete: "cascade" }),
    isRead: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (item) => [
    index("inbox_by_user").on(item.userId, item.createdAt, item.id),
    index("inbox_by_age").on(item.createdAt),
    // Undoing and redoing a like or a follow tells nobody a second time.
    uniqueIndex("inbox_likes_once")
      .on(item.spotId, item.foragerId)
      .where(sql`kind = 'like'`),
    uniqueIndex("inbox_follows_once")
      .on(item.userId, item.foragerId)
      .where(sql`kind = 'follow'`),
    ...(["forager", "spot", "comment", "visit", "correction", "push", "route"] as const).map(
      (subject) =>
        index(`inbox_by_${subject}`)
          .on(item[`${subject}Id`])
          .where(sql.raw(`${subject}_id is not null`)),
    ),
  ],
);
